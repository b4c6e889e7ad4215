import type { ReactNode } from 'react';

import { InvoiceScreen } from '@/components/invoices/InvoiceScreen';
import { WithRow } from '@/components/layout/WithRow';

export default function InvoiceRoute(): ReactNode {
  return <WithRow resource="invoices">{(invoice) => <InvoiceScreen invoice={invoice} />}</WithRow>;
}
