import type { ReactNode } from 'react';

export function StockLinks(): ReactNode {
  return null;
}
