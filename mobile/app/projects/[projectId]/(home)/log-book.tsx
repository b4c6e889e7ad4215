import type { ReactNode } from 'react';

export default function LogBookTab(): ReactNode {
  return null;
}
