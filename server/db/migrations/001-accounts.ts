import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .execute();
  await db.schema
    .createTable('sign_in_codes')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('code_hash', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();
  await db.schema.createIndex('sign_in_codes_email').on('sign_in_codes').column('email').execute();
  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('user_id', 'text', required)
    .addColumn('expires_at', 'text', required)
    .execute();
  await db.schema
    .createTable('change_counters')
    .addColumn('company_id', 'text', key)
    .addColumn('rev', 'integer', required)
    .addColumn('epoch', 'text', required)
    .execute();
  await db.schema
    .createTable('write_receipts')
    .addColumn('user_id', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('status', 'integer', required)
    .addColumn('answer', 'text', required)
    .addColumn('created_at', 'text', required)
    .addPrimaryKeyConstraint('write_receipts_key', ['user_id', 'key'])
    .execute();
  await db.schema.createIndex('write_receipts_age').on('write_receipts').column('created_at').execute();

  await createEntityTable(db, 'companies', {
    text: ['name', 'oib', 'address', 'postal_code', 'city', 'country', 'iban'],
    integer: ['vat_payer'],
  });
  await createEntityTable(db, 'members', {
    text: ['user_id', 'email', 'role', 'name', 'oib', 'project_ids'],
    integer: ['invitation_failed'],
    indexed: ['user_id'],
  });
  await createEntityTable(db, 'units', { text: ['name', 'code'] });
  await createEntityTable(db, 'invoice_series', { text: ['name'] });
}
