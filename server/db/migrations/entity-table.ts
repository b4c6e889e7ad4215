import type { Kysely } from 'kysely';

interface EntityTable {
  /** Text, decimals, dates, ids and JSON. */
  text: string[];
  /** Whole numbers and flags. */
  integer?: string[];
  /** Columns to look rows up by. */
  indexed?: string[];
  /** A project's table gets `project_id`, and its change feed is indexed by it. */
  scope?: 'company' | 'project';
}

/** Released migrations call this, so what it creates must never change. */
export async function createEntityTable(
  db: Kysely<unknown>,
  name: string,
  table: EntityTable,
): Promise<void> {
  const { text, integer = [], indexed = [], scope = 'company' } = table;
  let create = db.schema
    .createTable(name)
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('company_id', 'text', (column) => column.notNull())
    .addColumn('rev', 'integer', (column) => column.notNull())
    .addColumn('deleted', 'integer', (column) => column.notNull());
  if (scope === 'project') create = create.addColumn('project_id', 'text', (column) => column.notNull());
  for (const column of integer) create = create.addColumn(column, 'integer');
  for (const column of text) create = create.addColumn(column, 'text');
  await create.execute();

  await db.schema
    .createIndex(`${name}_feed`)
    .on(name)
    .columns([`${scope}_id`, 'rev'])
    .execute();
  for (const column of indexed) {
    await db.schema.createIndex(`${name}_${column}`).on(name).columns([column, 'company_id']).execute();
  }
}
