import type { ReactNode } from 'react';

import { PartnerForm } from '@/components/partners/PartnerForm';
import { Screen } from '@/components/layout/Screen';
import { useCanWrite } from '@/hooks/core/useStore';

export default function NewPartnerRoute(): ReactNode {
  return useCanWrite('partners') ? <PartnerForm /> : <Screen title="" state="missing" />;
}
