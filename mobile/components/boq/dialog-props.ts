import type { Place } from '@cbq/domain/boq/operations';
import type { OutlineRow } from '@cbq/domain/boq/outline';

import type { Ids } from '@/hooks/boq/id-sets';
import type { BillEdits } from '@/hooks/boq/useBillEdits';
import type { BillView } from '@/hooks/boq/useBillView';
import type { NodeSubject } from '@/hooks/boq/useNodeForm';
import type { RowActions } from '@/hooks/boq/useRowActions';
import type { Selection } from '@/hooks/boq/useSelection';

import type { RowSource } from '../sheets/BringRows';

/** Without a target, rows are added at the end of the bill. Without ids, the whole bill is meant. */
export type BillDialog =
  | { type: 'add'; target?: Place }
  | { type: 'bring'; source: RowSource; target?: Place }
  | { type: 'form'; subject: NodeSubject }
  | { type: 'library'; ids?: Ids }
  | { type: 'menu' | 'move' | 'section' | 'set'; ids: Ids }
  | { type: 'export' };

/** The editor's state, as its menus and sheets get it. */
export interface EditorParts {
  rows: OutlineRow[];
  view: BillView;
  selection: Selection;
  edits: BillEdits;
  actions: RowActions;
  show: (dialog: BillDialog | undefined) => void;
}
