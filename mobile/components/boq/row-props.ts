import type { BillColumn } from '@cbq/domain/boq/cells';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';

import type { Swipe } from '@/hooks/boq/useRowSwipe';
import type { CellActions, Cursor } from '@/hooks/boq/useTableCursor';

/** What the editor does about a row. */
export const COMMANDS = ['open', 'edit', 'menu', 'insert', 'duplicate', 'delete'] as const;
export type RowCommand = (typeof COMMANDS)[number];
/** A column stands for a press on that cell. */
export type RowEvent = RowCommand | 'select' | BillColumn;

export const HANDLE_WIDTH = 44;

/** Flat, so that an edit renders only the rows whose figures changed. */
export interface BillRowProps extends OutlineRow {
  table: boolean;
  collapsed: boolean;
  marked: boolean;
  selected: boolean;
  lifted: boolean;
  draggable: boolean;
  /** Given to the swiped row alone. */
  swipe: Swipe | undefined;
  /** What stands at the row's end. */
  control: 'tick' | 'menu' | undefined;
  cursor: Cursor | undefined;
  cells: CellActions;
  onEvent: (node: BoqNode, event: RowEvent) => void;
}
