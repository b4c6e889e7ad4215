import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreValue } from '@/hooks/core/useStore';

import { Pill } from '../ui/Pill';

export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const offline = useStoreValue(({ sync }) => sync.failure?.unreachable);
  return offline && <Pill label={t('sync.offline')} tone="warning" />;
}
