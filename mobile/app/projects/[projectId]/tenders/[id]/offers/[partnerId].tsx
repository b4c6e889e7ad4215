import type { ReactNode } from 'react';

import { OfferScreen } from '@/components/tenders/OfferScreen';

export default function OfferRoute(): ReactNode {
  return <OfferScreen />;
}
