import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanRead } from '@/hooks/core/useStore';

import { MenuRow } from '../data/MenuRow';

export function InvoiceLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    useCanRead('invoices') && (
      <MenuRow icon="receipt-long" label={t('invoices.title')} onPress={() => router.push('/invoices')} />
    )
  );
}
