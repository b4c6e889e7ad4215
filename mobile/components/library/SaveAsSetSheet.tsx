import type { ReactNode } from 'react';

export function SaveAsSetSheet(_props: { boqId: string; ids: string[]; onClose: () => void }): ReactNode {
  return null;
}
