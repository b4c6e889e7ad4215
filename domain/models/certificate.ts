import { z } from 'zod';

import { FORMULA_MAX_LENGTH } from '../formula';
import { NO_QUANTITY } from '../money';
import { PROJECT_ROLES } from '../roles';
import { defineEntity, inheritedProject } from './entity';
import * as field from './fields';

const proofSheet = defineEntity(
  {
    fields: {
      project_id: field.id,
      title: field.optionalText(),
      lines: z
        .array(z.object({ text: field.optionalText(1000), formula: field.optionalText(FORMULA_MAX_LENGTH) }))
        .max(2000)
        .default([]),
    },
  },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    label: (row) => row.title,
  },
);

const logEntry = defineEntity(
  {
    fields: {
      node_id: field.id,
      date: field.day,
      location: field.optionalText(),
      proof_sheet_id: field.optionalId,
      quantity: field.quantity.default(NO_QUANTITY),
    },
    owned: inheritedProject,
  },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    references: { node_id: { to: 'boq-nodes' }, proof_sheet_id: { to: 'proof-sheets' } },
    label: (row) => `${row.date} ${row.location}`.trim(),
  },
);

/** An item as it stood when its certificate was approved. */
const certificateLine = z.object({
  node_id: field.id,
  number: z.string(),
  short_text: z.string(),
  unit: z.string(),
  unit_price: field.money,
  classification_code: z.string(),
  contracted_qty: field.quantity,
  previous_qty: field.quantity,
  period_qty: field.quantity,
  cumulative_qty: field.quantity,
  amount: field.money,
});

const certificate = defineEntity(
  {
    fields: { boq_id: field.id, period_from: field.day, period_to: field.day },
    owned: {
      ...inheritedProject,
      number: z.int().default(0),
      status: z.enum(['draft', 'approved', 'invoiced']).default('draft'),
      lines: z.array(certificateLine).default([]),
    },
  },
  {
    scope: 'project',
    write: ['estimator', 'site'],
    read: PROJECT_ROLES,
    references: { boq_id: { to: 'boqs' } },
    fixed: ['boq_id'],
    label: (row) => `${row.period_from} – ${row.period_to}`,
  },
);

export const certificateEntities = {
  'proof-sheets': proofSheet,
  'log-entries': logEntry,
  certificates: certificate,
};
