import { CALLS_A_REPLAY, type Conflict, type EditCall } from '@cbq/domain/sync';

import type { KeyedChange } from './api';

/** With escapes and two-byte letters, this stays under the 1 MB that reverse proxies allow by default. */
const CHARACTERS_A_REPLAY = 300_000;

/** The server knows a retry by its text, so what this gives for a stored edit must never change. */
export function callFor(companyId: string, { key, change }: KeyedChange): EditCall {
  const call = (method: EditCall['method'], path: string, body?: object): EditCall => ({
    method,
    path,
    key,
    body: body && JSON.stringify(body),
  });
  if (change.type === 'boq')
    return call('POST', `/boqs/${change.boq_id}/operations`, { operations: change.operations });

  const { writes } = change;
  const [write] = writes;
  if (!write || writes.length > 1) return call('POST', `/companies/${companyId}/writes`, { writes });
  const path = `/companies/${companyId}/${write.resource}/${write.id}`;
  if (write.method === 'delete') return call('DELETE', path);
  if (write.method === 'put') return call('PUT', path, write.values);
  return call('PATCH', path, { ...write.values, base_rev: write.base_rev });
}

/** The calls of as many of the first edits as fit one request. None fit where the first is very large. */
export function firstCalls(companyId: string, edits: KeyedChange[]): EditCall[] {
  const calls: EditCall[] = [];
  let characters = 0;
  for (const edit of edits.slice(0, CALLS_A_REPLAY)) {
    const call = callFor(companyId, edit);
    characters += call.body?.length ?? 0;
    if (characters > CHARACTERS_A_REPLAY) break;
    calls.push(call);
  }
  return calls;
}

/** A row's own route names one conflict, and a batch all of its. */
export interface Saved {
  conflict?: Conflict;
  conflicts?: Conflict[];
}

export const conflictsIn = ({ conflict, conflicts = [] }: Saved): Conflict[] =>
  conflict ? [conflict] : conflicts;
