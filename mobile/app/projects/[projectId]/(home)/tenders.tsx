import type { ReactNode } from 'react';

import { TenderList } from '@/components/tenders/TenderList';

export default function TendersTab(): ReactNode {
  return <TenderList />;
}
