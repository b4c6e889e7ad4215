import { readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { build } from 'esbuild';

import { EXPO_ENV, root, run, unlessFresh } from './fresh.mjs';
import { completeServiceWorker } from './service-worker.mjs';

const server = join(root, 'server');

function buildServer() {
  const workers = readdirSync(server, { recursive: true }).filter((path) => path.endsWith('.worker.ts'));
  rmSync(join(root, 'dist/server'), { recursive: true, force: true });
  return build({
    entryPoints: ['cli.ts', ...workers].map((path) => ({
      in: join(server, path),
      out: basename(path, '.ts'),
    })),
    outdir: join(root, 'dist/server'),
    outExtension: { '.js': '.mjs' },
    alias: { '@cbq/domain': join(root, 'domain') },
    packages: 'external',
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
}

function buildWeb() {
  // Not through npx, which looks in the wrong place while npm prepares a global install.
  const expo = createRequire(join(root, 'mobile/package.json')).resolve('expo/bin/cli');
  const exported = [expo, 'export', '--platform', 'web', '--output-dir', '../dist/web'];
  run(process.execPath, exported, { cwd: join(root, 'mobile'), env: EXPO_ENV, shell: false });
  completeServiceWorker(join(root, 'dist/web'));
}

const only = process.argv[2];
const shared = ['domain', 'package.json', 'package-lock.json', 'scripts/build.mjs'];
if (only !== 'web') await unlessFresh('dist/server.stamp', ['server', ...shared], buildServer);
if (only !== 'server')
  await unlessFresh('dist/web.stamp', ['mobile', 'scripts/service-worker.mjs', ...shared], buildWeb);
