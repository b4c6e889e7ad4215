import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceList } from '@/components/invoices/InvoiceList';
import { Screen } from '@/components/layout/Screen';

export default function InvoicesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('invoices.title')}>
      <InvoiceList />
    </Screen>
  );
}
