import type { ReactNode } from 'react';

export default function DiaryTab(): ReactNode {
  return null;
}
