import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { TenderStack } from '@/components/tenders/TenderStack';

export default function TenderLayout(): ReactNode {
  return <WithRow resource="tenders">{(tender) => <TenderStack tender={tender} />}</WithRow>;
}
