import { z } from 'zod';

import { evaluateFormula, FORMULA_MAX_LENGTH } from '../formula';
import { LIMITS } from '../limits';
import { NO_PRICE, NO_QUANTITY } from '../money';
import { Refusal } from '../refusal';
import { PROJECT_ROLES } from '../roles';
import { defineEntity, inheritedProject } from './entity';
import * as field from './fields';

const boq = defineEntity(
  {
    fields: { project_id: field.id, title: field.requiredText(), locked: field.flag(false) },
    owned: { version: z.int().default(1), created_at: z.string().default(() => new Date().toISOString()) },
  },
  {
    scope: 'project',
    write: ['estimator'],
    read: PROJECT_ROLES,
    checkSave: (row, before, actor) => {
      if (before?.locked && !row.locked && actor.role !== 'admin') throw new Refusal('unlock_needs_admin');
    },
    checkDelete: (row) => {
      if (row.locked) throw new Refusal('boq_locked');
    },
    label: (row) => row.title,
  },
);

/** What an update may change. A row's kind stays, and its place changes by a move. */
export const nodeContent = {
  /** Empty while the row numbers itself. */
  number: field.optionalText(60),
  short_text: field.optionalText(LIMITS.titleLength),
  description: field.longText(),
  spec: field.longText(),
  unit: field.optionalText(60),
  quantity: field.quantity.default(NO_QUANTITY),
  formula: z
    .string()
    .trim()
    .max(FORMULA_MAX_LENGTH)
    .refine((formula) => formula === '' || evaluateFormula(formula) !== null, 'invalid_formula')
    .default(''),
  unit_price: field.money.default(NO_PRICE),
  library_item_id: field.optionalId,
  classification_code: field.optionalKpd,
};

export const nodeKind = field.setting(z.enum(['section', 'item']).default('item'));

const POSITION =
  'Orders the rows of one parent, with gaps. A PUT adds a row last; place it with `after_id` in POST /boqs/{id}/nodes, or a `move` in POST /boqs/{id}/operations';

const boqNode = defineEntity(
  {
    fields: { boq_id: field.id, parent_id: field.optionalId, kind: nodeKind, ...nodeContent },
    owned: { ...inheritedProject, position: z.int().default(0).describe(POSITION) },
  },
  {
    scope: 'project',
    write: ['estimator', 'site'],
    read: PROJECT_ROLES,
    references: { boq_id: { to: 'boqs', onDelete: 'cascade' } },
    fixed: ['boq_id', 'kind'],
    label: (row) => `${row.number} ${row.short_text}`.trim(),
  },
);

export const boqEntities = { boqs: boq, 'boq-nodes': boqNode };
