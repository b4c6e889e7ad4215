import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'tenders', {
    scope: 'project',
    text: ['boq_id', 'title', 'deadline', 'status', 'awarded_partner_id'],
  });
  await createEntityTable(db, 'tender_bidders', {
    scope: 'project',
    text: ['tender_id', 'partner_id'],
    indexed: ['tender_id'],
  });
  await createEntityTable(db, 'offers', {
    scope: 'project',
    text: ['tender_id', 'partner_id', 'node_id', 'unit_price', 'base_price', 'caption'],
    indexed: ['partner_id'],
  });
  await db.schema
    .createIndex('offers_place')
    .on('offers')
    .columns(['tender_id', 'partner_id', 'node_id'])
    .execute();
  await db.schema
    .createTable('tender_rows')
    .addColumn('tender_id', 'text', (column) => column.primaryKey())
    .addColumn('rows', 'text', (column) => column.notNull())
    .execute();
}
