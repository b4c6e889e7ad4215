import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'materials', { text: ['code', 'name', 'unit'] });
  await createEntityTable(db, 'stores', { text: ['name', 'project_id'] });
  await createEntityTable(db, 'stock_docs', {
    integer: ['first_rev'],
    text: [
      ...['kind', 'date', 'number', 'status', 'store_from', 'store_to', 'partner_id', 'project_id'],
      ...['reverses_id', 'reversed_by_id', 'lines'],
    ],
    indexed: ['store_from', 'store_to', 'partner_id', 'project_id'],
  });
  await db.schema
    .createIndex('stock_docs_status')
    .on('stock_docs')
    .columns(['company_id', 'status', 'date'])
    .execute();
  await db.schema
    .createTable('stock_levels')
    .addColumn('company_id', 'text', (column) => column.notNull())
    .addColumn('material_id', 'text', (column) => column.notNull())
    .addColumn('store_id', 'text', (column) => column.notNull())
    .addColumn('quantity', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('stock_levels_key', ['company_id', 'material_id', 'store_id'])
    .execute();
  await db.schema
    .createTable('stock_numbers')
    .addColumn('company_id', 'text', (column) => column.notNull())
    .addColumn('kind', 'text', (column) => column.notNull())
    .addColumn('year', 'integer', (column) => column.notNull())
    .addColumn('sequence', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('stock_numbers_key', ['company_id', 'kind', 'year'])
    .execute();
}
