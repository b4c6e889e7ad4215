import { z } from 'zod';

import { columnIndex, columnLetter } from './grid';

export type ImportTarget = 'boq' | 'library';

export const ROLES = [
  'code',
  'category',
  'short_text',
  'description',
  'unit',
  'quantity',
  'price',
  'amount',
] as const;
export type ColumnRole = (typeof ROLES)[number];

export const DECIMAL_MARKS = [',', '.'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const ENCODINGS = [
  'UTF-8',
  'windows-1250',
  'ISO-8859-2',
  'windows-1252',
  'UTF-16LE',
  'UTF-16BE',
] as const;
export type Encoding = (typeof ENCODINGS)[number];

/** Columns by index from 0. An item number may be split over several. */
export type Columns = { number: number[] } & Partial<Record<ColumnRole, number>>;

export interface Layout {
  /** Items start below it. 0 when the sheet has no header. */
  headerRow: number;
  columns: Columns;
  decimalMark?: DecimalMark;
  /** In one of our own exports, the column that says what each row is. */
  markColumn?: number;
}

const letter = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{1,3}$/, 'invalid_column');
const column = letter.nullable().optional();

/** A user's corrections for one sheet. What is left out is guessed, and null means that the sheet has none. */
export const sheetMapping = z.strictObject({
  sheet: z.union([z.string(), z.int().min(0)]).optional(),
  header_row: z.int().min(0).nullable().optional(),
  number: z.union([column, z.array(letter).max(5)]).optional(),
  code: column,
  category: column,
  short_text: column,
  description: column,
  unit: column,
  quantity: column,
  price: column,
  amount: column,
  decimal_mark: z.enum(DECIMAL_MARKS).optional(),
});
export type SheetMapping = z.output<typeof sheetMapping>;

export function correctedLayout(guess: Layout, mapping: SheetMapping): Layout {
  const given = new Set([mapping.number, ...ROLES.map((role) => mapping[role])].flat());
  const isFree = (index: number): boolean => !given.has(columnLetter(index));
  const columns: Columns = {
    number:
      mapping.number === undefined
        ? guess.columns.number.filter(isFree)
        : [mapping.number ?? []].flat().map(columnIndex),
  };
  for (const role of ROLES) {
    const [chosen, guessed] = [mapping[role], guess.columns[role]];
    if (chosen) columns[role] = columnIndex(chosen);
    else if (chosen === undefined && guessed !== undefined && isFree(guessed)) columns[role] = guessed;
  }
  const headerRow = mapping.header_row === undefined ? guess.headerRow : (mapping.header_row ?? 0);
  return { headerRow, columns, decimalMark: mapping.decimal_mark, markColumn: guess.markColumn };
}

/** The mapping that leaves nothing to guess. */
export function mappingOf({ headerRow, columns, decimalMark }: Layout): SheetMapping {
  const mapping: SheetMapping = {
    header_row: headerRow || null,
    number: columns.number.map(columnLetter),
    decimal_mark: decimalMark,
  };
  for (const role of ROLES) mapping[role] = columns[role] === undefined ? null : columnLetter(columns[role]);
  return mapping;
}

export const mappedColumns = (columns: Columns): Set<number> =>
  new Set([...columns.number, ...ROLES.flatMap((role) => columns[role] ?? [])]);
