import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** Settings for an empty data folder, and for a new database where there is a PostgreSQL to make it on. */
export async function freshStorage(postgresUrl = process.env.TEST_DATABASE_URL) {
  const settings: Record<string, string> = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'cbq-test-')),
    DATABASE_URL: '',
  };
  if (postgresUrl) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new pg.Client(postgresUrl);
    await client.connect();
    await client.query(`create database ${name}`);
    await client.end();
    settings.DATABASE_URL = new URL(name, postgresUrl).href;
  }
  return { settings, remove: () => rmSync(settings.DATA_DIR, { recursive: true, force: true }) };
}
