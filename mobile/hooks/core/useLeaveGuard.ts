import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { type Question, useConfirm } from '@/context/ConfirmContext';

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
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm(discardQuestion(t))) navigation.dispatch(data.action);
  });
}
