import { z } from 'zod';

import { LIMITS } from '../limits';
import { nodeContent, nodeKind } from '../models/boq';
import { withoutDefaults } from '../models/entity';
import * as field from '../models/fields';

/** A new row. `parent_id` names an earlier section of its batch; without it the row lands at the batch's place. */
export const newNode = z.object({
  id: field.id,
  parent_id: field.optionalId,
  kind: nodeKind,
  ...nodeContent,
});
export type NewNode = z.output<typeof newNode>;
export type NewNodeInput = z.input<typeof newNode>;

const place = z.object({
  parent_id: field.optionalId,
  after_id: field.id.nullable().optional(),
});
/** Inside `parent_id` (null is the top level) and after `after_id`: null is first, and absent is last. */
export type Place = z.output<typeof place>;

const nodes = z.array(newNode).min(1, 'required').max(LIMITS.boqRows);
const ids = z.array(field.id).min(1, 'required').max(LIMITS.boqRows);

export const nodePatch = z.object(withoutDefaults(nodeContent));
export type NodePatch = z.output<typeof nodePatch>;

const operation = z.discriminatedUnion('type', [
  place.extend({ type: z.literal('insert'), nodes }),
  z.object({ type: z.literal('update'), id: field.id, fields: nodePatch, base_rev: z.int().optional() }),
  place.extend({ type: z.literal('move'), ids }),
  z.object({ type: z.literal('delete'), ids }),
  place.extend({ type: z.literal('restore'), nodes }),
]);
export type Operation = z.output<typeof operation>;
export type OperationInput = z.input<typeof operation>;
export type OperationOf<T extends Operation['type']> = Extract<Operation, { type: T }>;

export const operations = z.array(operation).min(1, 'required').max(LIMITS.boqRows);
