import type { Place } from '@cbq/domain/boq/operations';
import type { ReactNode } from 'react';

export type RowSource = 'file' | 'paste' | 'copy';

export function BringRows(_props: {
  boqId: string;
  source: RowSource;
  /** Absent means the end of the bill. */
  target?: Place;
  onClose: () => void;
  /** The new top rows, once they are in the local store. */
  onInserted: (ids: string[]) => void;
}): ReactNode {
  return null;
}
