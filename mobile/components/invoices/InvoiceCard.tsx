import type { Invoice } from '@cbq/domain/models/invoice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useInvoiceFacts } from '@/hooks/invoices/useInvoiceFacts';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, status, buyer, total } = useInvoiceFacts(invoice);
  return (
    <RecordCard title={title} status={status} onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <InfoLine icon="person-outline" text={buyer?.name ?? t('invoices.noBuyer')} />
      <InfoLine icon="event" text={invoice.issue_date && format.day(invoice.issue_date)} />
      <InfoLine icon="notes" text={invoice.note.split('\n', 1)[0]} />
      <TotalLine ruled label={t('common.total')} value={total} />
    </RecordCard>
  );
}
