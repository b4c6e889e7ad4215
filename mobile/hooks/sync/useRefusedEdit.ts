import { entityOf } from '@cbq/domain/models';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Edit } from '@/services/store/editQueue';
import { fieldKind } from '@/services/store/fieldKinds';
import { atEndOfBill, type Step, stepsOf, withValues } from '@/services/store/steps';
import { showNotice } from '@/utils/notices';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useEditWords } from './useEditWords';

interface RefusedEdit {
  steps: Step[];
  /** The edit's one row, where other values might get it accepted. */
  fixable: Step | undefined;
  /** Set where the rows' section is gone. */
  putAtEnd: (() => void) | undefined;
  retry: () => void;
  copy: () => Promise<void>;
  discard: () => Promise<void>;
}

/** No value of the edit can change these. */
const BEYOND_FIXING = ['deleted', 'row_missing', 'not_found', 'boq_locked', 'section_missing'];

/** The fields that the user filled in by typing. */
export const typedFields = ({ action, values }: Step): string[] =>
  Object.keys(values).filter((field) => {
    const value = values[field];
    const filled = typeof value === 'string' && (value !== '' || action === 'change');
    return filled && !['link', 'choice'].includes(fieldKind(field));
  });

export function useRefusedEdit(edit: Edit): RefusedEdit {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const { stepLines } = useEditWords();
  const { key, change, refusal } = edit;
  const steps = useMemo(() => stepsOf(change), [change]);
  const only = steps.length === 1 && !BEYOND_FIXING.includes(refusal?.code ?? '') ? steps[0] : undefined;

  return {
    steps,
    fixable: only && only.action !== 'restore' && typedFields(only).length > 0 ? only : undefined,
    putAtEnd:
      refusal?.code === 'section_missing' ? () => workspace.retry(key, atEndOfBill(change)) : undefined,
    retry: () => workspace.retry(key),
    async copy() {
      const text = steps.map((step) => stepLines(edit, step).join('\n')).join('\n\n');
      if (await setStringAsync(text)) showNotice(t('sync.copied'));
    },
    async discard() {
      const question = { title: t('sync.discardTitle'), message: t('common.cannotUndo') };
      if (await confirm({ ...question, confirmLabel: t('common.discard'), danger: true }))
        workspace.discard(key);
    },
  };
}

/** Other values for a refused edit's row, checked by its entity's schema. Saving sends the edit again. */
export function useFixForm(edit: Edit, step: Step): SchemaForm<Record<string, unknown>> {
  const workspace = useWorkspace();
  const fields = typedFields(step);
  const { shape } = entityOf(step.resource).row;
  const schema = z.object(Object.fromEntries(fields.map((field) => [field, shape[field] as z.ZodType])));
  const initial = Object.fromEntries(fields.map((field) => [field, step.values[field] as string]));
  return useSchemaForm<Record<string, unknown>>(schema, initial, (values) =>
    workspace.retry(edit.key, withValues(edit.change, step.id, schema.parse(values))),
  );
}
