import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/context/ConfirmContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Edit } from '@/services/store/editQueue';
import { atEndOfBill, type Step, stepsOf } from '@/services/store/steps';
import { showNotice } from '@/utils/notices';

import { useEditWords } from './useEditWords';
import { typedFields } from './useFixForm';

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
