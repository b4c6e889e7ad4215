import type { ReactNode } from 'react';

export function DiaryLinks(): ReactNode {
  return null;
}
