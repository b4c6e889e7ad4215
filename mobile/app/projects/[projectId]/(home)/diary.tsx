import type { ReactNode } from 'react';

import { DiaryDay } from '@/components/diary/DiaryDay';

export default function DiaryTab(): ReactNode {
  return <DiaryDay />;
}
