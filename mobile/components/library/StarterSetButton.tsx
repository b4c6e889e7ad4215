import type { ReactNode } from 'react';

export function StarterSetButton(): ReactNode {
  return null;
}
