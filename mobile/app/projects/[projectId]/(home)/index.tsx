import type { ReactNode } from 'react';

export default function BillsTab(): ReactNode {
  return null;
}
