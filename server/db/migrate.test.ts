import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../settings';
import { freshStorage } from '../test/storage';
import { connect } from './connect';
import { migrate } from './migrate';

test('a migration that fails halfway leaves nothing behind, and runs at the next start', async () => {
  const storage = await freshStorage();
  const db = connect(readSettings(storage.settings));
  onTestFinished(() => db.destroy().then(storage.remove));

  await db.schema.createTable('offers').addColumn('id', 'text').execute();
  await expect(migrate(db)).rejects.toThrow('already exists');
  await db.schema.dropTable('offers').execute();
  await migrate(db);
  expect(await db.selectFrom('offers').select('unit_price').execute()).toEqual([]);
});
