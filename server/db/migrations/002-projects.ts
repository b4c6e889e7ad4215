import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'classifications', { text: ['parent_id', 'code', 'name'] });
  await createEntityTable(db, 'partners', {
    text: ['name', 'oib', 'address', 'postal_code', 'city', 'country', 'email', 'phone', 'kind'],
    integer: ['vat_payer', 'private_person', 'archived'],
  });
  await createEntityTable(db, 'projects', {
    text: [
      'name',
      'code',
      'client_id',
      'classification_id',
      'status',
      'start',
      'end',
      'classification_code',
      'created_by',
    ],
    indexed: ['created_by'],
  });
  await createEntityTable(db, 'boqs', {
    scope: 'project',
    text: ['title', 'created_at'],
    integer: ['version', 'locked'],
  });
  await createEntityTable(db, 'boq_nodes', {
    scope: 'project',
    integer: ['position'],
    text: [
      'boq_id',
      'parent_id',
      'kind',
      'number',
      'unit',
      'quantity',
      'unit_price',
      'library_item_id',
      'classification_code',
      'formula',
      'short_text',
      'description',
      'spec',
    ],
  });
  // Holds all that an operation needs of the rows it does not change, so their text is never read.
  await db.schema
    .createIndex('boq_nodes_tree')
    .on('boq_nodes')
    .columns(['boq_id', 'deleted', 'parent_id', 'position', 'kind', 'number', 'id'])
    .execute();
}
