import { z } from 'zod';

import { countedResult, sheetTotal } from '../certificates/proof-lines';
import { fitsColumn } from '../decimal';
import { FORMULA_MAX_LENGTH } from '../formula';
import { NO_QUANTITY, QUANTITY_PLACES } from '../money';
import { Refusal } from '../refusal';
import { PROJECT_ROLES } from '../roles';
import { defineEntity, inheritedProject } from './entity';
import * as field from './fields';

export const PROOF_SHEET_LINES = 2000;

export const sheetContent = {
  title: field.optionalText(),
  lines: z
    .array(
      z.object({
        text: field.optionalText(1000),
        formula: field.optionalText(FORMULA_MAX_LENGTH),
        result: z.string().default(NO_QUANTITY).describe('Always worked out from `formula`'),
      }),
    )
    .max(PROOF_SHEET_LINES)
    .default([]),
};

const proofSheet = defineEntity(
  {
    fields: { project_id: field.id, ...sheetContent },
    owned: { total: z.string().default(NO_QUANTITY) },
  },
  {
    scope: 'project',
    write: ['site'],
    read: PROJECT_ROLES,
    derive: ({ lines }) => ({
      lines: lines.map((line) => ({ ...line, result: countedResult(line) })),
      total: sheetTotal(lines),
    }),
    checkSave: ({ total }) => {
      if (!fitsColumn(total, QUANTITY_PLACES)) throw new Refusal('number_too_large');
    },
    label: (row) => row.title,
  },
);

export const entryContent = { node_id: field.id, date: field.day, location: field.optionalText() };

const logEntry = defineEntity(
  {
    fields: {
      ...entryContent,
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
    checkSave: (row, before) => {
      if (before && before.status !== 'draft') throw new Refusal('certificate_approved');
      if (row.period_to < row.period_from) throw new Refusal('ends_before_start').at('period_to');
    },
    checkDelete: ({ status }) => {
      if (status !== 'draft') throw new Refusal('certificate_approved');
    },
    label: (row) => `${row.period_from} – ${row.period_to}`,
  },
);

export const certificateEntities = {
  'proof-sheets': proofSheet,
  'log-entries': logEntry,
  certificates: certificate,
};

export type ProofSheet = Parameters<typeof proofSheet.label>[0];
export type LogEntry = Parameters<typeof logEntry.label>[0];
export type Certificate = Parameters<typeof certificate.label>[0];
export type CertificateLine = z.output<typeof certificateLine>;
