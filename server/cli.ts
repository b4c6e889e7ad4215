#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { buildApp } from './app';
import { readSettings } from './settings';

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await buildApp(settings, fileURLToPath(new URL('../web', import.meta.url)));
  const address = await app.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Construction Bill Quantities is at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
