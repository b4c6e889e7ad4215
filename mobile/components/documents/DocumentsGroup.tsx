import type { ReactNode } from 'react';

export function DocumentsGroup(_props: {
  tag: { boq_id: string; node_id?: string } | { partner_id: string };
}): ReactNode {
  return null;
}
