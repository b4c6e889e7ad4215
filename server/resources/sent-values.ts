import { type AnyRow, entityOf } from '@cbq/domain/models';
import { fixedFields } from '@cbq/domain/row-rules';
import type { RowWrite } from '@cbq/domain/sync';
import { parseOrRefuse } from '@cbq/domain/validation';

export type SaveWrite = Exclude<RowWrite, { method: 'delete' }>;

export function parseValues({ method, resource, values }: SaveWrite): Partial<AnyRow> {
  const { input, patch } = entityOf(resource);
  return parseOrRefuse(method === 'put' ? input : patch, values);
}

/** A replacement empties what it leaves out, but for flags and choices, and for what cannot change. */
export function replacingValues(
  { resource, values: sent }: SaveWrite,
  parsed: Partial<AnyRow>,
): Partial<AnyRow> {
  const values = { ...parsed };
  for (const field of entityOf(resource).settings) if (sent[field] === undefined) delete values[field];
  // The server may have filled these in.
  for (const field of fixedFields(resource)) if (values[field] === null) delete values[field];
  return values;
}
