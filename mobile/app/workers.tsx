import type { ReactNode } from 'react';

import { CrewScreen } from '@/components/diary/CrewScreen';

export default function WorkersRoute(): ReactNode {
  return <CrewScreen crew="workers" />;
}
