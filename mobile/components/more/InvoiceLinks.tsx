import type { ReactNode } from 'react';

export function InvoiceLinks(): ReactNode {
  return null;
}
