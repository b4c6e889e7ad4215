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
const rowWrite = z.discriminatedUnion('method', [
  z.object({ method: z.literal('put'), ...target, values }),
  z.object({ method: z.literal('patch'), ...target, values, base_rev: z.int().optional() }),
  z.object({ method: z.literal('delete'), ...target }),
]);
export type RowWrite = z.output<typeof rowWrite>;

export const rowWrites = z.array(rowWrite).min(1).max(LIMITS.libraryItems);

/** The calls that carry an edit from a device's queue. */
export const isEditCall = (method: string, path: string): boolean =>
  method === 'POST'
    ? /^\/(companies\/[\da-f-]+\/writes|boqs\/[\da-f-]+\/operations)$/.test(path)
    : method !== 'GET' && /^\/companies\/[\da-f-]+\/[a-z-]+\/[\da-f-]+$/.test(path);

/** One such call, for sending many in one request. `body` is the JSON text that it would have by itself. */
export const editCall = z
  .object({
    method: z.enum(['PUT', 'PATCH', 'DELETE', 'POST']),
    path: z.string(),
    key: z.string().regex(/^[!-~]{1,200}$/),
    body: z.string().optional(),
  })
  .refine(({ method, path }) => isEditCall(method, path), { path: ['path'] });
export type EditCall = z.output<typeof editCall>;

export const CALLS_A_REPLAY = 200;

/** The server has said no for good, so sending the same edit again cannot help. */
export const isRefusal = (status: number): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);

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
  /** Rows that later pages hold, while there are any. */
  remaining?: number;
  /** Changes when what the caller may read does; the cache then starts again. */
  access: string;
}
