import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'documents', {
    text: ['name', 'project_id', 'boq_id', 'node_id', 'partner_id', 'file_path', 'mime', 'uploaded_at'],
    integer: ['size'],
    indexed: ['project_id', 'boq_id', 'partner_id'],
  });
}
