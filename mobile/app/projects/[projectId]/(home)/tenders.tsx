import type { ReactNode } from 'react';

export default function TendersTab(): ReactNode {
  return null;
}
