import type { ReactNode } from 'react';

export default function DocumentsTab(): ReactNode {
  return null;
}
