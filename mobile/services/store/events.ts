import { changedFields } from '@cbq/domain/collections';
import type { Conflict } from '@cbq/domain/sync';

import type { Edit } from './editQueue';

/** What the user should hear about. */
export type StoreEvent =
  | { type: 'conflict'; conflict: Conflict }
  | { type: 'refused'; edit: Edit }
  | { type: 'storage-failed' }
  | { type: 'access-lost' };

function baseRevOf({ change }: Edit, id: string): number | undefined {
  const steps = change.type === 'rows' ? change.writes : change.operations;
  for (const step of steps) if ('base_rev' in step && step.id === id) return step.base_rev;
  return undefined;
}

/**
 * The conflicts that someone else caused, each with only the values that the user had not seen.
 * An edit on top of the user's own unconfirmed edit has base 0, which the server always finds stale.
 */
export function realConflicts(edit: Edit, conflicts: Conflict[]): Conflict[] {
  return conflicts
    .map((conflict) => ({
      ...conflict,
      overwritten: changedFields(edit.seen[conflict.id] ?? {}, conflict.overwritten),
    }))
    .filter(({ id, overwritten }) => Object.keys(overwritten).length > 0 || baseRevOf(edit, id) !== 0);
}
