import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';

import { readSettings } from '../settings';
import { freshStorage } from '../test/storage';
import { connect } from './connect';

it('answers a read from the last commit while a transaction is open', async () => {
  const storage = await freshStorage();
  const db = connect(readSettings(storage.settings));
  onTestFinished(() => db.destroy().then(() => storage.remove()));
  const count = async (on = db) => (await sql`select 1 from notes`.execute(on)).rows.length;
  await sql`create table notes (id integer)`.execute(db);

  const seen = await db.transaction().execute(async (transaction) => {
    await sql`insert into notes values (1)`.execute(transaction);
    return { inside: await count(transaction), outside: await count() };
  });
  expect({ ...seen, after: await count() }).toEqual({ inside: 1, outside: 0, after: 1 });
});

it('lets a write whose caller has gone finish before it closes', async () => {
  const storage = await freshStorage();
  onTestFinished(() => storage.remove());
  const db = connect(readSettings(storage.settings));
  let closed;
  await db.transaction().execute(async (transaction) => {
    closed = db.destroy();
    await setTimeout(20);
    await sql`create table notes (id integer)`.execute(transaction);
  });
  await closed;

  const reopened = connect(readSettings(storage.settings));
  expect((await sql`select 1 from notes`.execute(reopened)).rows).toEqual([]);
  await reopened.destroy();
});
