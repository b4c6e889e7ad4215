import { z } from 'zod';

import { showDay } from '../days';
import { QUANTITY_PLACES } from '../money';
import { inProject, ROLES } from '../roles';
import { checkDraftChange, checkDraftSave } from '../stock/drafts';
import { defineEntity } from './entity';
import * as field from './fields';

export const STOCK_DOC_KINDS = ['receipt', 'issue', 'transfer'] as const;
export type StockDocKind = (typeof STOCK_DOC_KINDS)[number];

const LINES_A_DOCUMENT = 5000;

const material = defineEntity(
  { fields: { code: field.optionalText(100), name: field.requiredText(), unit: field.requiredText(60) } },
  { scope: 'company', write: ['warehouse'], read: ROLES, label: (row) => row.name },
);

const store = defineEntity(
  { fields: { name: field.requiredText(), project_id: field.optionalId } },
  {
    scope: 'company',
    write: ['warehouse'],
    read: ROLES,
    references: { project_id: { to: 'projects', onDelete: 'clear' } },
    // Stock is the company's, on whichever site it lies.
    visible: () => true,
    label: (row) => row.name,
  },
);

export const stockLine = z.object({
  material_id: field.id,
  quantity: field.positive(QUANTITY_PLACES),
  unit_price: field.money
    .refine((price) => !price.startsWith('-'), 'negative_price')
    .nullable()
    .default(null),
  node_id: field.optionalId,
});
export type StockLine = z.output<typeof stockLine>;

export const stockDocHeader = z.object({
  kind: z.enum(STOCK_DOC_KINDS),
  date: field.day,
  store_from: field.optionalId,
  store_to: field.optionalId,
  partner_id: field.optionalId,
  project_id: field.optionalId,
});
export type StockDocHeader = z.output<typeof stockDocHeader>;

const stockDoc = defineEntity(
  {
    fields: { ...stockDocHeader.shape, lines: z.array(stockLine).max(LINES_A_DOCUMENT).default([]) },
    owned: {
      number: z.string().default(''),
      status: z.enum(['draft', 'posted']).default('draft'),
      /** On a counter-document, the document that it reverses. */
      reverses_id: field.optionalId,
      reversed_by_id: field.optionalId,
      /** The revision that the draft was first stored at, once `rev` has moved on from it. */
      first_rev: z.int().nullable().default(null),
    },
  },
  {
    scope: 'company',
    write: ['warehouse', 'site'],
    read: ROLES,
    references: {
      store_from: { to: 'stores' },
      store_to: { to: 'stores' },
      partner_id: { to: 'partners' },
      project_id: { to: 'projects' },
    },
    fixed: ['kind'],
    visible: ({ project_id }, actor) =>
      actor.role === 'warehouse' || !project_id || inProject(actor, project_id),
    checkSave: checkDraftSave,
    checkDelete: checkDraftChange,
    label: (row) => row.number || showDay(row.date, 'hr'),
  },
);

export type StockDoc = Parameters<typeof stockDoc.label>[0];
/** What a list shows of a document. */
export type StockDocSummary = Omit<StockDoc, 'lines'>;

export const stockEntities = { materials: material, stores: store, 'stock-docs': stockDoc };
