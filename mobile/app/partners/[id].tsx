import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { PartnerScreen } from '@/components/partners/PartnerScreen';

export default function PartnerRoute(): ReactNode {
  return <WithRow resource="partners">{(partner) => <PartnerScreen partner={partner} />}</WithRow>;
}
