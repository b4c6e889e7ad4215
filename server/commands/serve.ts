import { fileURLToPath } from 'node:url';

import { buildApp } from '../app';
import type { Settings } from '../settings';

function listenProblem({ code, message }: NodeJS.ErrnoException, { PORT, HOST }: Settings): Error {
  if (code === 'EADDRINUSE') return new Error(`Port ${PORT} is already in use. Set PORT to a free one.`);
  return new Error(`Cannot listen on ${HOST}:${PORT} (${message}). Check HOST and PORT.`);
}

/** Serves until a signal, then finishes the requests that it has begun. */
export async function serve(settings: Settings, webRoot: URL): Promise<void> {
  const app = await buildApp(settings, fileURLToPath(webRoot));
  const address = await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error) => {
    throw listenProblem(error, settings);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(`Construction Bill Quantities is at ${address}`);
}
