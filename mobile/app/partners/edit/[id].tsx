import type { ReactNode } from 'react';

import { WithRow } from '@/components/layout/WithRow';
import { PartnerForm } from '@/components/partners/PartnerForm';
import { PartnerScreen } from '@/components/partners/PartnerScreen';
import { useCanWrite } from '@/hooks/core/useStore';

export default function EditPartnerRoute(): ReactNode {
  const Shown = useCanWrite('partners') ? PartnerForm : PartnerScreen;
  return <WithRow resource="partners">{(partner) => <Shown partner={partner} />}</WithRow>;
}
