import { sumDecimals } from '@cbq/domain/decimal';
import { MONEY_PLACES } from '@cbq/domain/money';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useCanRead, useCanWrite } from '@/hooks/core/useStore';
import { useInvoiceList } from '@/hooks/invoices/useInvoiceList';

import { CardList } from '../data/CardList';
import { SearchPanel } from '../data/SearchPanel';
import { SummaryStrip } from '../data/SummaryStrip';
import { NotReady } from '../layout/NotReady';
import { InvoiceCard } from './InvoiceCard';

/** The company's invoices, or one project's. */
export function InvoiceList({ projectId }: { projectId?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { invoices, total } = useInvoiceList(projectId, query);
  const canCreate = useCanWrite('invoices');
  const issuedNets = invoices.filter(({ number }) => number).map(({ total_net }) => total_net);
  const figures = [
    { label: t('invoices.drafts'), value: invoices.length - issuedNets.length },
    { label: t('invoices.issuedNet'), value: format.euro(sumDecimals(issuedNets, MONEY_PLACES)) },
  ];
  const hint = t(canCreate ? 'invoices.emptyHint' : 'invoices.emptyReadOnly');
  const create = (): void =>
    router.push({ pathname: '/invoices/create', params: projectId ? { project: projectId } : {} });

  if (!useCanRead('invoices')) return <NotReady state="missing" />;
  return (
    <>
      {total > 0 && <SearchPanel label={t('invoices.search')} query={query} onQuery={setQuery} />}
      <CardList
        items={invoices}
        renderCard={(invoice) => <InvoiceCard invoice={invoice} />}
        header={invoices.length > 0 ? <SummaryStrip figures={figures} /> : undefined}
        empty={total === 0 ? { icon: 'receipt-long', title: t('invoices.empty'), hint } : undefined}
        add={canCreate && { label: t('invoices.new'), onPress: create }}
      />
    </>
  );
}
