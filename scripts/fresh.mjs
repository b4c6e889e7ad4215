import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Expo's commands would otherwise call its hosted services. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const NOT_SOURCE =
  /^(node_modules|dist|test|android|ios|expo-env\.d\.ts|\..*|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function addToHash(hash, path) {
  if (!statSync(join(root, path)).isDirectory())
    return hash.update(path).update(readFileSync(join(root, path)));
  for (const name of readdirSync(join(root, path)).sort())
    if (!NOT_SOURCE.test(name)) addToHash(hash, join(path, name));
  return hash;
}

/** Does the work unless `stamp` shows that it was done for these same inputs. */
export async function unlessFresh(stamp, inputs, work) {
  const digest = () => inputs.reduce(addToHash, createHash('sha256')).digest('hex');
  const file = join(root, stamp);
  const before = digest();
  if (existsSync(file) && readFileSync(file, 'utf8') === before) return;
  await work();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, before);
}

/** Progress goes to standard error, which leaves standard output to the command that was asked for. */
export function run(command, args, options = {}) {
  const shell = process.platform === 'win32';
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: ['ignore', 2, 2],
    shell,
    ...options,
  });
  if (status !== 0) throw error ?? new Error(`${command} ${args.join(' ')} failed`);
}
