import {
  entryValues,
  type EntryValues,
  entryWrites,
  filledLines,
  type TypedLine,
} from '@cbq/domain/certificates/entry-form';
import { sameValue } from '@cbq/domain/collections';
import { addDays, type Day, today } from '@cbq/domain/days';
import type { LogEntry, ProofSheet } from '@cbq/domain/models/certificate';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';

import { discardQuestion } from '../core/useLeaveGuard';
import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useProjectId, useRows, useTable } from '../core/useStore';
import { useLogBook } from './useLogBook';

export interface EntryFormState {
  form: SchemaForm<EntryValues>;
  /** The stored sheet that the form is on, if it is not a new one. */
  sheet: ProofSheet | undefined;
  /** How many other entries take their quantity from that sheet. */
  sharedWith: number;
  sheetCertified: boolean;
  chooseSheet: (id: string | null) => Promise<void>;
}

export const BLANK_LINE: TypedLine = { text: '', formula: '' };

const contentOf = (sheet: ProofSheet | undefined): Pick<EntryValues, 'title' | 'lines'> => ({
  title: sheet?.title ?? '',
  lines: sheet?.lines.length ? sheet.lines.map(({ text, formula }) => ({ text, formula })) : [BLANK_LINE],
});

const firstOpenDay = (closed: Day | undefined): Day =>
  closed && closed >= today() ? addDays(closed, 1) : today();

export function useEntryForm(entry: LogEntry | undefined, itemId = ''): EntryFormState {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const projectId = useProjectId();
  const book = useLogBook();
  const entries = useRows('log-entries');
  const sheets = useTable('proof-sheets');
  // The rows as the form opened on them, so that what others change meanwhile is not sent back.
  const [target] = useState(() => ({ id: entry?.id ?? workspace.newId(), opened: entry }));
  const [sheet, setSheet] = useState(sheets.get(entry?.proof_sheet_id ?? ''));
  const others = useMemo(
    () => entries.filter(({ id, proof_sheet_id }) => id !== target.id && proof_sheet_id === sheet?.id),
    [entries, target, sheet],
  );

  const save = (values: EntryValues): void => {
    book.checkSave(values, entry);
    const writes = entryWrites(values, projectId, target, {
      id: sheet?.id ?? workspace.newId(),
      opened: sheet,
    });
    if (writes.some(({ resource }) => resource === 'proof-sheets')) book.checkSheetOpen(others);
    workspace.write(writes);
  };
  const form = useSchemaForm(
    entryValues,
    {
      node_id: entry?.node_id ?? itemId,
      date: entry?.date ?? firstOpenDay(book.closedThrough(itemId)),
      location: entry?.location ?? '',
      method: entry && !entry.proof_sheet_id ? 'plain' : 'sheet',
      quantity: entry && !entry.proof_sheet_id ? entry.quantity : null,
      ...contentOf(sheet),
    },
    save,
  );

  const chooseSheet = async (id: string | null): Promise<void> => {
    const typed = !sameValue(filledLines(form.getValues('lines')), filledLines(sheet?.lines ?? []));
    if (typed && !(await confirm(discardQuestion(t)))) return;
    const chosen = sheets.get(id ?? '');
    const { title, lines } = contentOf(chosen);
    setSheet(chosen);
    form.setValue('title', title, { shouldDirty: true });
    form.setValue('lines', lines, { shouldDirty: true });
  };

  const sheetCertified = others.some((other) => book.isCertified(other));
  return { form, sheet, sharedWith: others.length, sheetCertified, chooseSheet };
}
