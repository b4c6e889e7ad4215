import type { ReactNode } from 'react';

import { ComparisonScreen } from '@/components/tenders/ComparisonScreen';

export default function ComparisonRoute(): ReactNode {
  return <ComparisonScreen />;
}
