import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { TenderForm } from '@/components/tenders/TenderForm';

export default function EditTenderRoute(): ReactNode {
  return <WithRow resource="tenders">{(tender) => <TenderForm tender={tender} />}</WithRow>;
}
