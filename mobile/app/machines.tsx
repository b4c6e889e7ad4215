import type { ReactNode } from 'react';

import { CrewScreen } from '@/components/diary/CrewScreen';

export default function MachinesRoute(): ReactNode {
  return <CrewScreen crew="machines" />;
}
