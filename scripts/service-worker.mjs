import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const WORKER = 'service-worker.js';

/** Tells the web build's service worker which files to keep, under a version that follows their content. */
export function completeServiceWorker(webRoot) {
  const paths = readdirSync(webRoot, { recursive: true })
    .filter((path) => ![WORKER, 'metadata.json'].includes(path) && statSync(join(webRoot, path)).isFile())
    .sort();
  const hash = createHash('sha256');
  for (const path of paths) hash.update(path).update(readFileSync(join(webRoot, path)));
  const build = { version: hash.digest('hex'), files: paths.map((path) => `/${path.replaceAll(sep, '/')}`) };

  const worker = join(webRoot, WORKER);
  const line = `const BUILD = ${JSON.stringify(build)};`;
  writeFileSync(
    worker,
    readFileSync(worker, 'utf8').replace(/^const BUILD = .*/m, () => line),
  );
}
