import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'workers', { text: ['name', 'hourly_rate'] });
  await createEntityTable(db, 'machines', { text: ['name', 'hourly_rate'] });
  await createEntityTable(db, 'time_entries', {
    scope: 'project',
    text: ['worker_id', 'date', 'hours', 'node_id'],
    indexed: ['node_id'],
  });
  await db.schema.createIndex('time_entries_day').on('time_entries').columns(['worker_id', 'date']).execute();
  await createEntityTable(db, 'machine_entries', {
    scope: 'project',
    text: ['machine_id', 'date', 'hours', 'node_id'],
    indexed: ['machine_id', 'node_id'],
  });
  await createEntityTable(db, 'material_entries', {
    scope: 'project',
    text: ['doc_id', 'number', 'date', 'material_id', 'quantity', 'node_id'],
    indexed: ['doc_id', 'node_id'],
  });
}
