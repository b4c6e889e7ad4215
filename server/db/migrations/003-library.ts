import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'library_items', {
    integer: ['archived', 'starter'],
    text: [
      'code',
      'unit',
      'default_price',
      'price_date',
      'classification_code',
      'category',
      'short_text',
      'description',
      'spec',
    ],
  });
  await createEntityTable(db, 'library_sets', { text: ['name', 'unit', 'lines'], integer: ['starter'] });
  await createEntityTable(db, 'library_favourites', { text: ['library_item_id', 'member_id'] });
}
