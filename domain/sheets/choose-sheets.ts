import { Refusal } from '../refusal';
import { foldText } from '../text';
import { cellAt, type Sheet } from './grid';
import { guessLayout, holdsItems } from './guess-layout';
import { correctedLayout, type ImportTarget, type Layout, type SheetMapping } from './mapping';
import { readSheet, type SheetReading } from './read-sheet';

export interface ReadOptions {
  target?: ImportTarget;
  /** Those that name a sheet choose it. One that names none corrects every item sheet. */
  mappings?: readonly SheetMapping[];
  recognise?: boolean;
  /** A sheet with more items than this is refused before any time goes into its tree. */
  mostItems?: number;
}

export interface ChosenSheet extends SheetReading {
  sheet: Sheet;
  layout: Layout;
}

/** By name, else by its place from 0. */
function sheetNamed(sheets: readonly Sheet[], name: string | number): Sheet {
  const loose = (text: string): string => foldText(text).trim();
  const byName =
    typeof name === 'string'
      ? (sheets.find((sheet) => sheet.name === name) ??
        sheets.find((sheet) => loose(sheet.name) === loose(name)))
      : undefined;
  const found = byName ?? (/^\d+$/.test(String(name)) ? sheets[Number(name)] : undefined);
  if (!found)
    throw new Refusal('sheet_missing', { sheet: name, sheets: sheets.map((each) => each.name).join(', ') });
  return found;
}

function checkSize({ rows }: Sheet, { columns, headerRow }: Layout, max: number): void {
  if (rows.length <= 2 * max) return;
  const count = rows.filter(
    (row) => row.row > headerRow && cellAt(row, columns.unit ?? columns.quantity ?? columns.price),
  ).length;
  // The margin is for headers and totals, which this rough count takes for items.
  if (count > 2 * max) throw new Refusal('too_many_imported_rows', { count, max });
}

/** Reads the chosen sheets, or else every item sheet, in the workbook's order. */
export function readSheets(sheets: readonly Sheet[], options: ReadOptions = {}): ChosenSheet[] {
  const { target = 'boq', mappings = [], recognise = true, mostItems = Infinity } = options;
  const common = mappings.find(({ sheet }) => sheet === undefined);
  const named = new Map(
    mappings.flatMap((mapping) =>
      mapping.sheet === undefined ? [] : [[sheetNamed(sheets, mapping.sheet), mapping] as const],
    ),
  );
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  return filled.flatMap((sheet) => {
    if (named.size > 0 && !named.has(sheet)) return [];
    const mapping = { ...common, ...named.get(sheet) };
    const headerRow = mapping.header_row === null ? 0 : mapping.header_row;
    const layout = correctedLayout(guessLayout(sheet, target, headerRow), mapping);
    const isChosen = named.has(sheet) || filled.length === 1 || holdsItems(sheet, layout, target);
    if (!isChosen) return [];
    checkSize(sheet, layout, mostItems);
    return [{ sheet, layout, ...readSheet(sheet, layout, recognise) }];
  });
}

/** A figure is never guessed: the user must say which mark is the decimal one. */
export function refuseDoubts(chosen: readonly ChosenSheet[]): void {
  for (const { sheet, doubt } of chosen) {
    if (doubt)
      throw new Refusal('ambiguous_figure', { sheet: sheet.name, row: doubt.row, value: doubt.text }).at(
        'mapping.decimal_mark',
      );
  }
}
