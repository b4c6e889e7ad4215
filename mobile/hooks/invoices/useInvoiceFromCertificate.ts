import { liveInvoiceOf } from '@cbq/domain/invoices/from-certificate';
import type { Certificate } from '@cbq/domain/models/certificate';
import type { Invoice } from '@cbq/domain/models/invoice';
import { router } from 'expo-router';

import { useCanWrite, useRows } from '../core/useStore';

interface InvoiceFromCertificate {
  /** The draft or issued invoice that bills the certificate, if this role reads invoices. */
  invoice: Invoice | undefined;
  /** The certificate is approved and has no invoice, and this role writes invoices. */
  canCreate: boolean;
  /** Opens that invoice, or else the form for a new one. */
  open: () => void;
}

export function useInvoiceFromCertificate({ id, status }: Certificate): InvoiceFromCertificate {
  const invoice = liveInvoiceOf(useRows('invoices'), id);
  return {
    invoice,
    canCreate: useCanWrite('invoices') && status === 'approved' && !invoice,
    open: () => router.push(invoice ? `/invoices/${invoice.id}` : `/invoices/create?certificate=${id}`),
  };
}
