import { isZero } from '../decimal';
import { showForTyping } from '../figures';
import type { Language } from '../language';
import type { BoqNode } from '../models';
import { NO_PRICE, NO_QUANTITY } from '../money';
import { readTypedNumber, readTypedQuantity } from '../typed-number';
import type { NodePatch } from './operations';

export const COLUMNS = ['short_text', 'unit', 'quantity', 'unit_price'] as const;
export type BillColumn = (typeof COLUMNS)[number];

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

/** The change that typed text asks for, or nothing if it does not read as one figure. */
export function readCell(text: string, column: BillColumn, language: Language): NodePatch | undefined {
  if (column === 'short_text' || column === 'unit') return { [column]: text };
  const reading = (column === 'quantity' ? readTypedQuantity : readTypedNumber)(text, language);
  if (reading.kind === 'invalid' || reading.kind === 'ambiguous') return undefined;
  if (column === 'unit_price') return { unit_price: reading.kind === 'empty' ? NO_PRICE : reading.value };
  return {
    quantity: reading.kind === 'empty' ? NO_QUANTITY : reading.value,
    formula: reading.kind === 'formula' ? reading.formula : '',
  };
}
