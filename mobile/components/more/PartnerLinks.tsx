import type { ReactNode } from 'react';

export function PartnerLinks(): ReactNode {
  return null;
}
