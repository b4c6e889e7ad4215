import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { SyncList } from '@/components/sync/SyncList';

export default function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('sync.title')}>
      <SyncList />
    </Screen>
  );
}
