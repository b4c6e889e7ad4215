import type { ReactNode } from 'react';

import { InvoiceForm } from '@/components/invoices/InvoiceForm';
import { InvoiceScreen } from '@/components/invoices/InvoiceScreen';
import { WithRow } from '@/components/layout/WithRow';
import { useCanWrite } from '@/hooks/core/useStore';

export default function EditInvoiceRoute(): ReactNode {
  const writes = useCanWrite('invoices');
  return (
    <WithRow resource="invoices">
      {(invoice) =>
        writes && invoice.status === 'draft' ? (
          <InvoiceForm invoice={invoice} />
        ) : (
          <InvoiceScreen invoice={invoice} />
        )
      }
    </WithRow>
  );
}
