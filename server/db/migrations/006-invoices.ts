import type { Kysely } from 'kysely';

import { createEntityTable } from './entity-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createEntityTable(db, 'invoices', {
    text: [
      ...['project_id', 'buyer_id', 'certificate_id', 'reverses_id', 'series', 'number', 'status'],
      ...[
        'issue_date',
        'issue_time',
        'due_date',
        'delivery_date',
        'payment_ref',
        'contract_ref',
        'order_ref',
      ],
      ...['exemption_reason', 'note', 'total_net', 'total_vat', 'parties', 'lines'],
    ],
    indexed: ['project_id', 'certificate_id', 'reverses_id'],
  });
  await db.schema
    .createTable('einvoices')
    .addColumn('invoice_id', 'text', (column) => column.primaryKey())
    .addColumn('company_id', 'text', (column) => column.notNull())
    .addColumn('series', 'text', (column) => column.notNull())
    .addColumn('year', 'integer', (column) => column.notNull())
    .addColumn('sequence', 'integer', (column) => column.notNull())
    .addColumn('unit_codes', 'text', (column) => column.notNull())
    .addColumn('xml', 'text', (column) => column.notNull())
    .addUniqueConstraint('einvoices_number', ['company_id', 'series', 'year', 'sequence'])
    .execute();
}
