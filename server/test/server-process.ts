import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { People } from './api-user';

const BUILT = ['dist/server/cli.mjs'];
export const FROM_SOURCE = ['--import', 'tsx', 'server/cli.ts'];

export type ServerProcess = People & {
  pid: number;
  log: string[];
  /** Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** The server as users run it: its own process, with sign-in codes on standard output. */
export async function startServerProcess(
  settings: Record<string, string>,
  command = BUILT,
  /** Takes the log's lines, which are otherwise shown. */
  log?: string[],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, command, {
    env: {
      ...process.env,
      PORT: '0',
      HOST: '127.0.0.1',
      SMTP_URL: '',
      SIGN_INS_PER_MINUTE: '10000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const codes = new Map<string, string>();
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The server did not start')));
    createInterface(child.stdout).on('line', (line) => {
      const [, email, code] = /^Sign-in code for (\S+): (\d{6})$/.exec(line) ?? [];
      const [, address] = / is at (http\S+)$/.exec(line) ?? [];
      if (email) codes.set(email, code);
      else if (address) resolve(address);
      else if (log) log.push(line);
      else if (!line.startsWith('Invitation for ')) console.error(line);
    });
  });

  async function codeFor(email: string) {
    for (let tries = 0; !codes.has(email) && tries < 1000; tries++) await setTimeout(10);
    const code = codes.get(email)!;
    codes.delete(email);
    return code;
  }
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return Object.assign(new People(url, codeFor), { pid: child.pid!, log: log ?? [], stop });
}
