import type { Place } from '@cbq/domain/boq/operations';
import type { ReactNode } from 'react';

import { CopyScreen } from '../copy/CopyScreen';
import { ImportWizard } from './ImportWizard';

export type RowSource = 'file' | 'paste' | 'copy';

export interface BringRowsProps {
  boqId: string;
  /** Absent means the end of the bill. */
  target?: Place;
  onClose: () => void;
  /** The new top rows, once they are in the local store. */
  onInserted: (ids: string[]) => void;
}

export function BringRows({ source, ...props }: BringRowsProps & { source: RowSource }): ReactNode {
  return source === 'copy' ? (
    <CopyScreen {...props} />
  ) : (
    <ImportWizard {...props} pasting={source === 'paste'} />
  );
}
