#!/usr/bin/env node
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { backUp, restore } from './commands/backup';
import { serve } from './commands/serve';
import { readSettings } from './settings';

const HELP = `Usage: construction-bill-quantities [COMMAND]

  (no command)     Serve the web app and the API
  backup FOLDER    Copy the SQLite database and the files into a new folder
  restore FOLDER   Replace them with that copy, after setting the present ones aside
  --help, --version

Settings are environment variables:
  PORT (3000), HOST (127.0.0.1)
  DATA_DIR         The database and files (~/.construction-bill-quantities)
  DATABASE_URL     Use this PostgreSQL in place of SQLite
  SMTP_URL         Mail sign-in codes; without it they are printed here
  MAIL_FROM, KPD_FILE, TRUST_PROXY, SIGN_INS_PER_MINUTE, LOG_LEVEL: see docs/server.md`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    allowPositionals: true,
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env);
  const [command, folder, ...rest] = positionals;
  if (command === undefined) return serve(settings, new URL('../web', import.meta.url));
  if (!folder || rest.length > 0 || !['backup', 'restore'].includes(command))
    throw new Error(`"${positionals.join(' ')}" is not a command.\n\n${HELP}`);
  if (command === 'backup') return console.log(`The backup is in ${await backUp(settings, folder)}`);
  const earlier = await restore(settings, folder);
  console.log(`Restored.${earlier ? ` The data that it replaced is in ${earlier}` : ''}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
