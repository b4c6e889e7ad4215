import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'materials', { text: ['code', 'name', 'unit'] });
  await createEntityTable(db, 'stores', { text: ['name'] });
  await createEntityTable(db, 'stock_docs', { text: ['kind', 'date', 'number', 'status'] });
}
