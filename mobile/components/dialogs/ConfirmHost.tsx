import type { ReactNode } from 'react';
import { Alert } from 'react-native';

import { type Confirm, ConfirmContext } from '@/context/ConfirmContext';
import { i18n } from '@/locales';

// The system's alert is the one dialog that iOS will show over an open sheet.
const confirm: Confirm = ({ title, message, confirmLabel, danger }) =>
  new Promise((resolve) =>
    Alert.alert(title, message, [
      { text: i18n.t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
    ]),
  );

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  return <ConfirmContext value={confirm}>{children}</ConfirmContext>;
}
