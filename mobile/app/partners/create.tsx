import type { ReactNode } from 'react';

import { PartnerForm } from '@/components/partners/PartnerForm';

export default function NewPartnerRoute(): ReactNode {
  return <PartnerForm />;
}
