import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { version } from '../../package.json';
import { filesFolder, sqliteFile } from '../data-folder';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { FROM_SOURCE, startServerProcess } from '../test/server-process';
import { freshStorage } from '../test/storage';
import { startTestServer } from '../test/test-server';
import { backUp, restore } from './backup';

const onSqlite = !process.env.TEST_DATABASE_URL;
const server = await startTestServer();

async function storage() {
  const { settings, remove } = await freshStorage();
  onTestFinished(remove);
  return settings;
}

async function command(args: string[], settings: Record<string, string> = {}) {
  const env = { ...process.env, PORT: '0', HOST: '127.0.0.1', SMTP_URL: '', ...settings };
  const {
    code = 0,
    stdout,
    stderr,
  }: any = await promisify(execFile)(process.execPath, [...FROM_SOURCE, ...args], { env }).catch(
    (error) => error,
  );
  return `${code} ${stdout}${stderr}`.trim();
}

test('data from a newer version is refused, and left as it is', async () => {
  const settings = readSettings(await storage());
  const db = await openDatabase(settings);
  await sql`insert into kysely_migration values ('999-later', '2999-01-01')`.execute(db);
  await db.destroy();
  await expect(openDatabase(settings)).rejects.toThrow(/written by a newer version/);
});

test('the log is JSON without tokens or codes, and a signal ends the server cleanly', async () => {
  const running = await startServerProcess({ ...(await storage()), LOG_LEVEL: 'debug' }, FROM_SOURCE, []);
  const admin = await running.founder();
  await admin.createBoq([{ short_text: 'Iskop' }]);
  expect(await running.stop()).toBe(0);
  expect(running.log.map((line) => JSON.parse(line).req?.url)).toContain('/api/auth/verify');
  expect(running.log.join()).not.toMatch(new RegExp(`${admin.token}|"code"|${admin.email}`));
});

describe.runIf(onSqlite)('on SQLite', () => {
  test('the command explains itself, and names what stops it', async () => {
    const settings = await storage();
    const PORT = new URL(server.url).port;
    const [help, told, unknown, bad, taken] = await Promise.all([
      command(['--help']),
      command(['--version']),
      command(['bakup', 'x'], settings),
      command([], { ...settings, PORT: 'http' }),
      command([], { ...settings, PORT }),
    ]);
    expect(help).toMatch(/^0 Usage:[^]*backup FOLDER[^]*DATA_DIR/);
    expect(told).toBe(`0 ${version}`);
    expect(unknown).toMatch(/^1 "bakup x" is not a command/);
    expect(bad).toMatch(/^1 Bad settings. PORT/);
    expect(taken).toMatch(new RegExp(`^1 [^]*Port ${PORT} is already in use`));
  });

  test('a backup of a running server restores its rows and files, there and elsewhere', async () => {
    const { DATA_DIR } = server.app.settings;
    const admin = await server.founder();
    const boq = await admin.createBoq([{ short_text: 'Iskop', quantity: '2', unit_price: '10' }]);
    mkdirSync(filesFolder(DATA_DIR), { recursive: true });
    writeFileSync(join(filesFolder(DATA_DIR), 'plan'), 'tlocrt');
    const folder = join((await storage()).DATA_DIR, 'copy');
    expect(await command(['backup', folder], { DATA_DIR })).toBe(`0 The backup is in ${folder}`);
    await expect(backUp(server.app.settings, folder)).rejects.toThrow(/is not empty/);

    await admin.ok('DELETE', `~/boq-nodes/${boq.nodes[0].id}`);
    const { access } = await admin.ok('GET', '~/changes');
    expect(await command(['restore', folder], { DATA_DIR })).toMatch(/^0 Restored.*before-restore/);
    expect(await admin.ok('GET', `/boqs/${boq.id}`)).toEqual(boq);
    expect((await admin.ok('GET', '~/changes')).access).not.toBe(access);

    const elsewhere = readSettings(await storage());
    await restore(elsewhere, folder);
    expect(readFileSync(join(filesFolder(elsewhere.DATA_DIR), 'plan'), 'utf8')).toBe('tlocrt');
    const db = await openDatabase(elsewhere);
    expect(
      await db.selectFrom('boq_nodes').select('short_text').where('boq_id', '=', boq.id).execute(),
    ).toEqual([{ short_text: 'Iskop' }]);
    await db.destroy();
  });

  test('a damaged backup changes nothing', async () => {
    const [damaged, live] = [await storage(), readSettings(await storage())];
    writeFileSync(sqliteFile(damaged.DATA_DIR), 'not a database'.repeat(100));
    await expect(restore(live, damaged.DATA_DIR)).rejects.toThrow(/cannot be read/);
    await expect(restore(live, live.DATA_DIR)).rejects.toThrow(/is not a backup/);
    expect(readdirSync(live.DATA_DIR)).toEqual([]);
  });

  test('a full disk is named, stores nothing, and passes once there is room', async () => {
    const admin = await server.founder();
    const boq = await admin.createBoq();
    const nodes = Array(300).fill({ description: 'x'.repeat(5000) });
    const insert = () =>
      admin.call('POST', `/boqs/${boq.id}/nodes`, { nodes }, { 'idempotency-key': 'same' });
    await sql`pragma max_page_count = 1`.execute(server.app.db);
    expect(await insert()).toMatchObject({ status: 507, body: { code: 'disk_full' } });
    await sql`pragma max_page_count = 1000000`.execute(server.app.db);
    expect((await admin.ok('GET', `/boqs/${boq.id}`)).nodes).toEqual([]);
    expect((await insert()).status).toBeLessThan(300);
  });
});
