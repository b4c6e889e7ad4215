import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'tenders', {
    scope: 'project',
    text: ['boq_id', 'title', 'deadline', 'status', 'awarded_partner_id'],
  });
  await createEntityTable(db, 'offers', {
    scope: 'project',
    text: ['tender_id', 'partner_id', 'node_id', 'unit_price'],
    indexed: ['tender_id', 'partner_id'],
  });
}
