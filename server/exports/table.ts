import type { Decimal } from '@cbq/domain/decimal';

/** Excel calls a file with a longer cell damaged, so a longer text is cut. */
export const CELL_LENGTH = 32_767;

/** Without the leading `=`. `result` is the cached value, for viewers that do not calculate. */
export interface Formula {
  formula: string;
  result: Decimal;
}

/** A string is text, whatever it starts with, except in a column of figures, where it is a decimal. */
export type TableCell = string | Formula | null;

export interface TableColumn {
  heading: string;
  /** In characters. */
  width: number;
  /** Wrapped text unless given. */
  format?: 'code' | 'centred' | 'quantity' | 'money';
  hidden?: boolean;
}

export type RowStyle = 'plain' | 'detail' | 'section' | 'subsection' | 'subtotal' | 'total';

export interface TableRow {
  cells: TableCell[];
  style?: RowStyle;
}

/** One sheet: title lines, a header that stays in view and repeats in print, and rows. */
export interface Table {
  name: string;
  /** The first is the large one. */
  titles?: string[];
  columns: TableColumn[];
  rows: TableRow[];
  landscape?: boolean;
}

/** The sheet's number for the table's first row, for formulas. An empty row follows the titles. */
export const firstRowUnder = (titles: readonly string[] = []): number =>
  titles.length > 0 ? titles.length + 3 : 2;

/** The exact product has 5 places. Rounding to those first takes off the binary noise that could tip half a cent. */
export const amountFormula = (quantityCell: string, priceCell: string): string =>
  `ROUND(ROUND(${quantityCell}*${priceCell},5),2)`;

/** Passes over the other sums in its range, so that sums nest and need no list of arguments. */
export const sumFormula = (column: string, fromRow: number, toRow: number): string =>
  `SUBTOTAL(9,${column}${fromRow}:${column}${toRow})`;
