import { totalsOf, vatKindOf } from '@cbq/domain/invoices/vat';
import type { Invoice } from '@cbq/domain/models/invoice';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/core/useFormat';
import { useRow } from '@/hooks/core/useStore';
import { useInvoiceFacts } from '@/hooks/invoices/useInvoiceFacts';

import { InfoLine } from '../data/InfoLine';
import { RecordCard } from '../data/RecordCard';
import { TotalLine } from '../data/TotalLine';
import { Banner } from '../ui/Banner';

/** All of an invoice but its lines. */
export function InvoiceDetails({ invoice, onEdit }: { invoice: Invoice; onEdit?: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, buyer, reversal } = useInvoiceFacts(invoice);
  const { lines, issue_date, issue_time, due_date, delivery_date, parties } = invoice;
  const original = useRow('invoices', invoice.reverses_id);
  const linked = reversal ?? original;
  const { net, subtotals } = useMemo(() => totalsOf(lines), [lines]);
  const issuedOn =
    issue_date &&
    t('invoices.issuedOn', {
      day: format.day(issue_date),
      time: issue_time?.slice(0, 5),
      name: parties?.operator.name,
    });

  return (
    <>
      {linked && (
        <Banner
          tone="warning"
          message={t(reversal ? 'invoices.reversedBy' : 'invoices.reverses', { number: linked.number })}
          action={{ label: t('invoices.open'), onPress: () => router.replace(`/invoices/${linked.id}`) }}
        />
      )}
      <RecordCard title={buyer?.name ?? t('invoices.noBuyer')} status={status} onPress={onEdit}>
        <InfoLine icon="badge" text={buyer?.oib && `${t('common.oib')} ${buyer.oib}`} />
        <InfoLine icon="event" text={issuedOn} />
        <InfoLine
          icon="local-shipping"
          text={delivery_date && t('invoices.deliveredOn', { day: format.day(delivery_date) })}
        />
        <InfoLine icon="schedule" text={due_date && t('invoices.dueOn', { day: format.day(due_date) })} />
        <InfoLine
          icon="account-balance"
          text={[parties?.seller.iban, invoice.payment_ref].filter(Boolean).join(' · ')}
        />
        <InfoLine
          icon="description"
          text={[invoice.contract_ref, invoice.order_ref].filter(Boolean).join(' · ')}
        />
        <InfoLine icon="notes" text={invoice.note} />
        <TotalLine minor ruled label={t('invoices.net')} value={format.euro(net)} />
        {subtotals.map((subtotal) => {
          const kind = t(`invoices.vat_${vatKindOf(subtotal)}`);
          const label =
            subtotals.length > 1 ? t('invoices.vatOn', { kind, net: format.euro(subtotal.net) }) : kind;
          return <TotalLine key={kind} minor label={label} value={format.euro(subtotal.vat)} />;
        })}
      </RecordCard>
      {parties && <Banner message={t('invoices.intermediary')} />}
    </>
  );
}
