import { isZero } from '../decimal';
import { showForTyping } from '../figures';
import type { Language } from '../language';
import type { BoqNode } from '../models';
import { NO_PRICE, NO_QUANTITY } from '../money';
import { type QuantityReading, readTypedNumber, readTypedQuantity } from '../typed-number';
import type { NodePatch } from './operations';
import type { OutlineRow } from './outline';

export const COLUMNS = ['short_text', 'unit', 'quantity', 'unit_price'] as const;
export type BillColumn = (typeof COLUMNS)[number];

export interface Cell {
  id: string;
  column: BillColumn;
}
export type CellStep = 'up' | 'down' | 'left' | 'right';

/** A cell as it is typed: the formula if there is one, and nothing for a zero. */
export function cellText(
  row: Pick<BoqNode, BillColumn | 'formula'>,
  column: BillColumn,
  language: Language,
): string {
  if (column === 'short_text' || column === 'unit') return row[column];
  if (column === 'quantity' && row.formula) return row.formula;
  return isZero(row[column]) ? '' : showForTyping(row[column], language);
}

export const cellReading = (
  text: string,
  column: 'quantity' | 'unit_price',
  language: Language,
): QuantityReading => (column === 'quantity' ? readTypedQuantity : readTypedNumber)(text, language);

/** The change that typed text asks for, or nothing if it does not read as one figure. */
export function readCell(text: string, column: BillColumn, language: Language): NodePatch | undefined {
  if (column === 'short_text' || column === 'unit') return { [column]: text };
  const reading = cellReading(text, column, language);
  if (reading.kind === 'invalid' || reading.kind === 'ambiguous') return undefined;
  if (column === 'unit_price') return { unit_price: reading.kind === 'empty' ? NO_PRICE : reading.value };
  return {
    quantity: reading.kind === 'empty' ? NO_QUANTITY : reading.value,
    formula: reading.kind === 'formula' ? reading.formula : '',
  };
}

/** The neighbouring cell. Sections are passed over, and a sideways step goes on in the next or previous item. */
export function stepCell(
  rows: readonly OutlineRow[],
  columns: readonly BillColumn[],
  { id, column }: Cell,
  step: CellStep,
): Cell | undefined {
  const by = step === 'up' || step === 'left' ? -1 : 1;
  const sideways = step === 'left' || step === 'right';
  const beside = sideways && columns[columns.indexOf(column) + by];
  if (beside) return { id, column: beside };

  let index = rows.findIndex(({ node }) => node.id === id) + by;
  while (rows[index]?.node.kind === 'section') index += by;
  const row = rows[index];
  const landing = sideways ? columns.at(by > 0 ? 0 : -1) : column;
  return row && landing && { id: row.node.id, column: landing };
}
