// Starts the web app without a server. The build fills in the line below, so each build is a new worker.
const BUILD = { version: '', files: [] };

const SHELL = '/index.html';
/** On a weak signal, how long a start waits to learn of a newer build. */
const PATIENCE_MS = 1500;

async function install() {
  await (await caches.open(BUILD.version)).addAll(BUILD.files);
  await self.skipWaiting();
}

async function activate() {
  for (const name of await caches.keys()) if (name !== BUILD.version) await caches.delete(name);
  await self.clients.claim();
}

const stored = (path) => caches.match(path, { cacheName: BUILD.version, ignoreVary: true });

/** The server's page if it comes soon, since that names the newest build, else the stored one. */
async function page(request) {
  const fresh = fetch(request);
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh.catch(() => undefined), patience]);
  return response && response.status < 500 ? response : ((await stored(SHELL)) ?? fresh);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || request.method !== 'GET' || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD.files.includes(pathname))
    event.respondWith(stored(pathname).then((response) => response ?? fetch(request)));
});
