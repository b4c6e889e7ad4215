import type { ReactNode } from 'react';

export function SampleProjectButton(): ReactNode {
  return null;
}
