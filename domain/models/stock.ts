import { z } from 'zod';

import { ROLES } from '../roles';
import { defineEntity } from './entity';
import * as field from './fields';

const material = defineEntity(
  { fields: { code: field.optionalText(100), name: field.requiredText(), unit: field.optionalText(60) } },
  { scope: 'company', write: ['warehouse'], read: ROLES, label: (row) => row.name },
);

const store = defineEntity(
  { fields: { name: field.requiredText() } },
  { scope: 'company', write: ['warehouse'], read: ROLES, label: (row) => row.name },
);

const stockDoc = defineEntity(
  {
    fields: { kind: z.enum(['receipt', 'issue', 'transfer']), date: field.day },
    owned: { number: z.string().default(''), status: z.enum(['draft', 'posted']).default('draft') },
  },
  { scope: 'company', write: ['warehouse'], read: ROLES, label: (row) => row.number || row.date },
);

export const stockEntities = { materials: material, stores: store, 'stock-docs': stockDoc };
