import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createIndex('boq_nodes_usage')
    .on('boq_nodes')
    .columns(['company_id', 'rev', 'position'])
    .where(sql.ref('library_item_id'), 'is not', null)
    .execute();
}
