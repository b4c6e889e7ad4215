import type { ReactNode } from 'react';

import { InvoiceList } from '@/components/invoices/InvoiceList';
import { useProjectId } from '@/hooks/core/useStore';

export default function InvoicesTab(): ReactNode {
  return <InvoiceList projectId={useProjectId()} />;
}
