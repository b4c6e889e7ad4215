import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { EXPO_ENV, root } from './fresh.mjs';

const address = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!address) throw new Error('This computer is on no network that a phone could reach.');

const port = process.env.PORT || '3000';
const server = spawn(process.execPath, [join(root, 'dist/server/cli.mjs')], {
  env: { ...process.env, HOST: '0.0.0.0', PORT: port },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn('npx', ['expo', 'start', '--lan'], {
  cwd: join(root, 'mobile'),
  env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://${address}:${port}` },
  stdio: 'inherit',
  shell: process.platform === 'win32',
});

server.on('exit', () => expo.kill());
expo.on('exit', () => server.kill());
