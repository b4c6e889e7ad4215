import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'proof_sheets', { scope: 'project', text: ['title', 'lines', 'total'] });
  await createEntityTable(db, 'log_entries', {
    scope: 'project',
    text: ['node_id', 'date', 'location', 'proof_sheet_id', 'quantity'],
    indexed: ['node_id', 'proof_sheet_id'],
  });
  await createEntityTable(db, 'certificates', {
    scope: 'project',
    text: ['boq_id', 'period_from', 'period_to', 'status', 'lines'],
    integer: ['number'],
    indexed: ['boq_id'],
  });
}
