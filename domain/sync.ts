import { z } from 'zod';

import { asSeenBy } from './access';
import { valuesFor } from './collections';
import { LIMITS } from './limits';
import { type AnyRow, type Resource, RESOURCES } from './models';
import * as field from './models/fields';
import type { Actor } from './roles';

const target = { resource: z.enum(RESOURCES), id: field.id };
const values = z.record(z.string(), z.unknown());

/** One REST write, as a value that can wait in a queue or travel in a batch. */
export const rowWrite = z.discriminatedUnion('method', [
  z.object({ method: z.literal('put'), ...target, values }),
  z.object({ method: z.literal('patch'), ...target, values, base_rev: z.int().optional() }),
  z.object({ method: z.literal('delete'), ...target }),
]);
export type RowWrite = z.output<typeof rowWrite>;

export const rowWrites = z.array(rowWrite).min(1).max(LIMITS.libraryItems);

export const conflict = z.object({
  ...target,
  /** The values that the write replaced, for the fields that it changed. */
  overwritten: values,
});
/** A write whose `base_rev` was stale. It won all the same. */
export type Conflict = z.output<typeof conflict>;

/** The conflict, if any, that changing `fields` of `before` on the strength of `baseRev` makes. */
export function conflictOf(
  actor: Actor,
  resource: Resource,
  before: AnyRow,
  fields: object,
  baseRev?: number,
): Conflict[] {
  if (baseRev === undefined || baseRev === before.rev) return [];
  return [{ resource, id: before.id, overwritten: valuesFor(asSeenBy(actor, resource, before), fields) }];
}

export interface ChangeSet {
  changes: Partial<Record<Resource, AnyRow[]>>;
  deleted: Partial<Record<Resource, string[]>>;
}

export interface ChangePage extends ChangeSet {
  /** The `since` of the next call. */
  cursor: number;
  /** The company's latest change. More pages remain while `cursor` is behind it. */
  head: number;
  /** Changes when what the caller may read does; the cache then starts again. */
  access: string;
}
