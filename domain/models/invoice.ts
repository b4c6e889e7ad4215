import { z } from 'zod';

import { defineEntity } from './entity';
import * as field from './fields';

const invoice = defineEntity(
  {
    fields: { project_id: field.optionalId, buyer_id: field.optionalId },
    owned: {
      number: z.string().nullable().default(null),
      status: z.enum(['draft', 'issued', 'exported']).default('draft'),
    },
  },
  {
    scope: 'company',
    write: ['accountant'],
    read: ['estimator'],
    references: { project_id: { to: 'projects' }, buyer_id: { to: 'partners' } },
    label: (row) => row.number ?? '',
  },
);

export const invoiceEntities = { invoices: invoice };
