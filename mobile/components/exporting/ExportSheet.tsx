import type { Boq } from '@cbq/domain/models';
import type { ReactNode } from 'react';

export function ExportSheet(_props: { boq: Boq; onClose: () => void }): ReactNode {
  return null;
}
