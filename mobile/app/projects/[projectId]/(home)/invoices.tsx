import type { ReactNode } from 'react';

export default function InvoicesTab(): ReactNode {
  return null;
}
