import type { BillColumn } from '@cbq/domain/boq/cells';
import type { NodePatch } from '@cbq/domain/boq/operations';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { BoqNode } from '@cbq/domain/models';

export type RowEvent =
  | { type: 'open' | 'edit' | 'menu' | 'select' }
  | { type: 'cell'; column: BillColumn }
  | { type: 'leave'; column: BillColumn; by: number };

/** Flat, so that an edit renders only the rows whose figures changed. */
export interface BillRowProps extends OutlineRow {
  table: boolean;
  collapsed: boolean;
  marked: boolean;
  selected: boolean;
  selecting: boolean;
  editable: boolean;
  mayPrice: boolean;
  editing: BillColumn | undefined;
  onEvent: (node: BoqNode, event: RowEvent) => void;
  onSave: (node: BoqNode, fields: NodePatch) => boolean;
}
