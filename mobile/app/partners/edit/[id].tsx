import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { PartnerForm } from '@/components/partners/PartnerForm';

export default function EditPartnerRoute(): ReactNode {
  return <WithRow resource="partners">{(partner) => <PartnerForm partner={partner} />}</WithRow>;
}
