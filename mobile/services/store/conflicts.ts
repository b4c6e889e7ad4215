import { changedFields, valuesFor } from '@cbq/domain/collections';
import type { Conflict } from '@cbq/domain/sync';

import type { Edit } from './editQueue';
import type { Entry } from './ledger';
import { stepsOf } from './steps';

/** A row that someone else had changed when the user's edit arrived. */
export interface ConflictNote extends Entry, Conflict {
  project_id: string | null;
  /** Set for a row of a bill. */
  boq_id?: string;
  name: string;
  /** What the user's edit put in place of `overwritten`. */
  written: Record<string, unknown>;
}

/**
 * The conflicts that someone else caused, each with only the values that the user had not seen.
 * An edit on top of the user's own unconfirmed edit has base 0, which the server always finds stale.
 */
export function conflictNotes(edit: Edit, conflicts: Conflict[], at: number): ConflictNote[] {
  if (conflicts.length === 0) return [];
  const { key, project_id, change, seen, names } = edit;
  const steps = new Map(stepsOf(change).map((step) => [step.id, step]));
  return conflicts.flatMap(({ resource, id, overwritten: replaced }) => {
    const { values = {}, base_rev } = steps.get(id) ?? {};
    const overwritten = changedFields(values, changedFields(seen[id] ?? {}, replaced));
    if (Object.keys(overwritten).length === 0 && base_rev === 0) return [];
    return {
      // Two tabs that both send the edit make the same note.
      key: `${key}.${id}`,
      at,
      project_id,
      boq_id: change.type === 'boq' ? change.boq_id : undefined,
      resource,
      id,
      name: names[id] ?? edit.label,
      overwritten,
      written: valuesFor(values, overwritten),
    };
  });
}
