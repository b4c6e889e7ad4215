import { toCents } from '@cbq/domain/money';
import type { Invoice, Parties } from '@cbq/domain/models/invoice';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/styles/theme';

import { useFormat } from '../core/useFormat';
import { useRow, useRows } from '../core/useStore';

const STATUS_TONES = {
  draft: 'warning',
  issued: 'primary',
  exported: 'success',
  reversed: 'neutral',
} as const;

interface InvoiceFacts {
  title: string;
  status: { label: string; tone: Tone };
  /** As at Issue, or as now for a draft. */
  buyer: Parties['buyer'] | undefined;
  /** The invoice that cancels this one. */
  reversal: Invoice | undefined;
  /** With VAT, as shown. */
  total: string;
}

/** What a card and a screen both say about an invoice. */
export function useInvoiceFacts(invoice: Invoice): InvoiceFacts {
  const { t } = useTranslation();
  const { id, number, reverses_id, parties, total_net, total_vat } = invoice;
  const partner = useRow('partners', invoice.buyer_id);
  const reversal = useRows('invoices').find((other) => other.reverses_id === id);
  const status = reversal ? 'reversed' : invoice.status;
  return {
    title: number
      ? t(reverses_id ? 'invoices.reversalNumbered' : 'invoices.numbered', { number })
      : t('invoices.draft'),
    status: { label: t(`invoices.status_${status}`), tone: STATUS_TONES[status] },
    buyer: parties?.buyer ?? partner,
    reversal,
    total: useFormat().euro(toCents(total_net) + toCents(total_vat)),
  };
}
