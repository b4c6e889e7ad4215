import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type Question, useConfirm } from '@/context/ConfirmContext';
import { askBeforeClosing } from '@/services/device/page';
import { goBack } from '@/utils/navigation';

import { useBackButton } from './useBackButton';

export const discardQuestion = (t: TFunction): Question => ({
  title: t('common.discardTitle'),
  message: t('common.discardMessage'),
  confirmLabel: t('common.discard'),
  danger: true,
});

/** Asks before leaving a screen that has unsaved typing. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  // A browser's own Back, reload and close go around the navigator.
  useBackButton(unsaved && goBack);
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(discardQuestion(t))) navigation.dispatch(data.action);
  });
}
