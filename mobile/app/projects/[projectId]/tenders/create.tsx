import type { ReactNode } from 'react';

import { TenderForm } from '@/components/tenders/TenderForm';

export default function CreateTenderRoute(): ReactNode {
  return <TenderForm />;
}
