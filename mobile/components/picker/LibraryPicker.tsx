import type { Place } from '@cbq/domain/boq/operations';
import type { ReactNode } from 'react';

export interface LibraryPickerProps {
  boqId: string;
  /** Where the items will land. Without it, the basket's earlier target or the end of the bill. */
  target?: Place;
  onClose: () => void;
  /** The new rows, in order. */
  onInserted: (ids: string[]) => void;
}

/** Covers the screen on a phone. On a wide window it is a column, to be put in a row beside the bill. */
export function LibraryPicker(_props: LibraryPickerProps): ReactNode {
  return null;
}
