import { z } from 'zod';

import { changedFields } from '../collections';
import type { Day } from '../days';
import type { Decimal } from '../decimal';
import { entryContent, type LogEntry, type ProofSheet, sheetContent } from '../models/certificate';
import * as field from '../models/fields';
import type { RowWrite } from '../sync';
import { countedResult } from './proof-lines';

export interface TypedLine {
  text: string;
  formula: string;
}

/** An entry and its proof sheet, as one form holds them. */
export interface EntryValues {
  node_id: string;
  date: Day;
  location: string;
  method: 'sheet' | 'plain';
  quantity: Decimal | null;
  title: string;
  lines: TypedLine[];
}

const byMethod = z.discriminatedUnion('method', [
  z.object({ ...entryContent, method: z.literal('plain'), quantity: field.quantity }),
  z
    .object({ ...entryContent, method: z.literal('sheet'), ...sheetContent })
    .refine(({ lines }) => lines.some(({ formula }) => formula), {
      error: 'required',
      path: ['lines', 0, 'formula'],
    }),
]);

/** The form keeps what was typed for both methods, and only the chosen one is checked. */
export const entryValues = z.preprocess((values: EntryValues) => values, byMethod);

export const filledLines = (lines: readonly TypedLine[]): ProofSheet['lines'] =>
  lines
    .filter(({ text, formula }) => `${text}${formula}`.trim() !== '')
    .map(({ text, formula }) => ({ text, formula, result: countedResult({ formula }) }));

/** A row to save: as the form opened on it, or only the id for a new one. */
interface Target<T> {
  id: string;
  opened?: T;
}

function writesFor(
  resource: 'log-entries' | 'proof-sheets',
  { id, opened }: Target<{ rev: number }>,
  values: Record<string, unknown>,
): RowWrite[] {
  if (!opened) return [{ method: 'put', resource, id, values }];
  const changed = changedFields(opened, values);
  return Object.keys(changed).length > 0
    ? [{ method: 'patch', resource, id, values: changed, base_rev: opened.rev }]
    : [];
}

/** The batch that saves the form. It leaves alone whatever did not change. */
export function entryWrites(
  { method, quantity, title, lines, ...place }: EntryValues,
  project_id: string,
  entry: Target<LogEntry>,
  sheet: Target<ProofSheet>,
): RowWrite[] {
  if (method === 'plain')
    return writesFor('log-entries', entry, { ...place, quantity, proof_sheet_id: null });
  const ofEntry = writesFor('log-entries', entry, { ...place, proof_sheet_id: sheet.id });
  const opened = sheet.opened && { ...sheet.opened, lines: filledLines(sheet.opened.lines) };
  const ofSheet = writesFor(
    'proof-sheets',
    { ...sheet, opened },
    { project_id, title, lines: filledLines(lines) },
  );
  // A changed sheet rewrites its entries, which would make a later write to one look like a conflict.
  return opened ? [...ofEntry, ...ofSheet] : [...ofSheet, ...ofEntry];
}
