import type { ReactNode } from 'react';

import { BillList } from '@/components/bills/BillList';

export default function BillsTab(): ReactNode {
  return <BillList />;
}
