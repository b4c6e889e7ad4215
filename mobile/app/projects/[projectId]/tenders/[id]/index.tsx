import type { ReactNode } from 'react';

import { TenderScreen } from '@/components/tenders/TenderScreen';

export default function TenderRoute(): ReactNode {
  return <TenderScreen />;
}
