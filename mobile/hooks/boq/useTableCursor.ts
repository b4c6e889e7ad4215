import { type BillColumn, type Cell, type CellStep, readCell, stepCell } from '@cbq/domain/boq/cells';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import { useMemo, useRef, useState } from 'react';

import { useFormat } from '../core/useFormat';
import { useStableCallback } from '../core/useStableCallback';
import type { BillEdits } from './useBillEdits';

export interface Cursor extends Cell {
  /** A resting cell has the keyboard's focus but is not open. */
  state: 'typing' | 'refused' | 'resting';
  /** The text that could not be saved. */
  refusedText?: string;
}

export interface CellActions {
  open: (cell: Cell) => void;
  type: (text: string) => void;
  step: (step: CellStep) => void;
  /** The cell lost the focus, or was scrolled out of the list. */
  leave: (cell: Cell) => void;
  cancel: () => void;
}

/** The table's open cell. Text that cannot be saved holds the cursor until it is corrected or discarded. */
export function useTableCursor(
  shown: readonly OutlineRow[],
  columns: readonly BillColumn[],
  edits: BillEdits,
): [Cursor | undefined, CellActions] {
  const { language } = useFormat();
  const [cursor, setCursor] = useState<Cursor>();
  const typed = useRef<string>(undefined);

  const saveAndGo = (next: Cursor | undefined): void => {
    const text = typed.current;
    if (cursor && text !== undefined) {
      const fields = readCell(text, cursor.column, language);
      if (!fields || !edits.perform([{ type: 'update', id: cursor.id, fields }]))
        return setCursor({ ...cursor, state: 'refused', refusedText: text });
    }
    typed.current = undefined;
    setCursor(next);
  };
  const resting = cursor && ({ id: cursor.id, column: cursor.column, state: 'resting' } as const);

  const open = useStableCallback((cell: Cell) => saveAndGo({ ...cell, state: 'typing' }));
  const type = useStableCallback((text: string) => {
    typed.current = text;
    if (cursor?.state === 'refused') setCursor({ id: cursor.id, column: cursor.column, state: 'typing' });
  });
  const step = useStableCallback((direction: CellStep) => {
    const next = cursor && stepCell(shown, columns, cursor, direction);
    saveAndGo(next ? { ...next, state: 'typing' } : resting);
  });
  const leave = useStableCallback(({ id, column }: Cell) => {
    if (cursor?.state === 'typing' && cursor.id === id && cursor.column === column) saveAndGo(undefined);
  });
  const cancel = useStableCallback(() => {
    typed.current = undefined;
    setCursor(resting);
  });

  return [cursor, useMemo(() => ({ open, type, step, leave, cancel }), [open, type, step, leave, cancel])];
}
