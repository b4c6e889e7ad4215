/** Text is trimmed and never empty. A date, an error and an uncalculated formula are text. */
export type Cell = string | number | undefined;

export interface SheetRow {
  /** As the spreadsheet shows it, from 1. */
  row: number;
  /** A merged range has its value in its top-left cell alone. */
  cells: Cell[];
  /** By column: a number's formatted text, where that may be an item number such as `1.10`. */
  shown?: Record<number, string>;
  /** By column: the value of a merged range that reaches down into this row. */
  mergedFromAbove?: Record<number, Cell>;
}

export interface Sheet {
  name: string;
  hidden: boolean;
  /** Empty rows are left out. */
  rows: SheetRow[];
}

export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const columnIndex = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;

export const cellAt = ({ cells }: SheetRow, column: number | undefined): Cell =>
  column === undefined ? undefined : cells[column];

/** Spreadsheets keep 15 significant digits; what lies beyond is binary noise. */
export const withoutNoise = (value: number): number =>
  Number.isInteger(value) ? value : Number(value.toPrecision(15));

export const textOf = (cell: Cell): string =>
  typeof cell === 'number' ? String(withoutNoise(cell)) : (cell ?? '');

/** The start of a text on one line, for lists. */
export function excerpt(text: string, length = 120): string {
  const start = text.slice(0, length * 2).replace(/\s+/g, ' ');
  return start.length > length ? `${[...start].slice(0, length).join('')}…` : start;
}

/** A cell's text, unless it is a figure or only a dash that stands for nothing. */
export const wordsOf = (cell: Cell): string =>
  typeof cell === 'string' && !/^[-–—_/.\s]*$/.test(cell) ? cell : '';
