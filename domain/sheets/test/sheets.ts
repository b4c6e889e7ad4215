import { planBoqImport } from '../boq-import';
import { readSheets, type ReadOptions } from '../choose-sheets';
import type { Entry } from '../entries';
import type { Cell, Sheet } from '../grid';

export const HEADER = 'R.br.|Opis stavke|J.mj.|Količina|Jed. cijena|Iznos';

/** A row is its cells, or a line with `|` between them. */
export function sheetOf(rows: (string | Cell[])[], name = 'List1'): Sheet {
  const all = rows.map((row, at) => ({
    row: at + 1,
    cells: (typeof row === 'string' ? row.split('|') : row).map((cell) => (cell === '' ? undefined : cell)),
  }));
  return { name, hidden: false, rows: all.filter(({ cells }) => cells.some((cell) => cell !== undefined)) };
}

export function plan(sheets: Sheet[], options?: ReadOptions) {
  let count = 0;
  return planBoqImport(sheets, readSheets(sheets, options), {
    language: 'en',
    withPrices: true,
    newId: () => `${count++}`,
  });
}

export function outline(entries: Entry[], indent = ''): string[] {
  return entries.flatMap(({ kind, number, title, children }) => [
    `${indent}${kind === 'section' ? '#' : '-'} ${`${number} ${title}`.trim()}`,
    ...outline(children, `${indent}  `),
  ]);
}

export const read = (rows: (string | Cell[])[], options?: ReadOptions) =>
  readSheets([sheetOf(rows)], options)[0];
