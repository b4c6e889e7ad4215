import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { EXPO_ENV, root } from './fresh.mjs';

/** Networks of containers, virtual machines and VPNs, which a phone is not on. */
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tap|wg|tailscale)|virtual|vmware/i;

const addresses = Object.entries(networkInterfaces())
  .flatMap(([name, entries]) => (VIRTUAL.test(name) ? [] : entries))
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => address);
const address = process.argv[2] ?? addresses[0];
if (!address) {
  console.error('No network that a phone could reach was found. Name it: npm run phone -- 192.168.1.10');
  process.exit(1);
}

const port = process.env.PORT || '3000';
const serverUrl = `http://${address}:${port}`;
console.error(`The phone will use ${serverUrl}. For another address: npm run phone -- ADDRESS`);

const server = spawn(process.execPath, [join(root, 'dist/server/cli.mjs')], {
  env: { ...process.env, HOST: address, PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
// Run without npx, which would not pass a signal on.
const mobile = join(root, 'mobile');
const cli = createRequire(join(mobile, 'package.json')).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [cli, 'start', address === '127.0.0.1' ? '--localhost' : '--lan'], {
  cwd: mobile,
  env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  stdio: 'inherit',
});

function stop(code) {
  process.exitCode ||= code;
  server.kill();
  expo.kill();
}
for (const child of [server, expo]) child.on('exit', (code) => stop(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
