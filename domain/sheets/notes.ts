import { type Decimal, roundTo } from '../decimal';
import { showDecimal } from '../figures';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { ROW_REASONS, type RowReason } from '../locales/sheets';
import { MONEY_PLACES, QUANTITY_PLACES } from '../money';
import { Refusal } from '../refusal';
import type { ChosenSheet } from './choose-sheets';
import type { Entry } from './entries';
import { cellAt, columnLetter, excerpt, type Sheet, type SheetRow, textOf } from './grid';
import type { Line } from './line';
import { mappedColumns } from './mapping';
import type { ImportedRow, ImportReport, RowNote } from './report';
import { namesKuna } from './wording';

export const reasonText = (reason: RowReason, value: string, language: Language): string =>
  ROW_REASONS[reason][language].replace('{value}', () => excerpt(value, 40));

const rowText = ({ cells }: SheetRow): string =>
  excerpt(
    cells.flatMap((cell) => (typeof cell === 'string' ? cell : [])).join(' ') || textOf(cells.find(Boolean)),
  );

export function rowNote(
  sheet: Sheet,
  source: SheetRow,
  code: RowReason,
  value: string,
  language: Language,
): RowNote {
  return {
    sheet: sheet.name,
    row: source.row,
    code,
    reason: reasonText(code, value, language),
    text: rowText(source),
  };
}

const losesDigits = (figure: Decimal | null, places: number): figure is Decimal =>
  /[1-9]/.test(figure?.split('.')[1]?.slice(places) ?? '');

/** What the user should know about a line: why it was left out, or what to check in it. */
export function remarksOn(line: Line, language: Language): [RowReason, string][] {
  const remarks: [RowReason, string][] = line.reason ? [[line.reason, line.value ?? '']] : [];
  if (line.kind !== 'item') return remarks;
  if (losesDigits(line.quantity, QUANTITY_PLACES))
    remarks.push(['quantity_rounded', showDecimal(line.quantity, language)]);
  if (losesDigits(line.price, MONEY_PLACES))
    remarks.push(['price_rounded', showDecimal(line.price, language)]);
  return remarks;
}

/** Each unmapped column with text beside imported rows, at the first such row. */
function columnsLeftOut({ sheet, layout, lines }: ChosenSheet, language: Language): RowNote[] {
  const listed = mappedColumns(layout.columns);
  const notes: RowNote[] = [];
  for (const { kind, source, text } of lines) {
    if (kind !== 'item' && kind !== 'text') continue;
    source.cells.forEach((cell, column) => {
      if (listed.has(column) || typeof cell !== 'string' || text.includes(cell)) return;
      listed.add(column);
      notes.push(
        rowNote(sheet, { ...source, cells: [cell] }, 'column_left_out', columnLetter(column), language),
      );
    });
  }
  return notes;
}

/** Amounts are in euro, so prices in kuna would be seven and a half times too high. */
function kunaNote(
  { sheet, layout: { headerRow, columns }, lines }: ChosenSheet,
  language: Language,
): RowNote[] {
  const header = sheet.rows.find(({ row }) => row === headerRow);
  const isInKuna = header && namesKuna(`${cellAt(header, columns.price)} ${cellAt(header, columns.amount)}`);
  return isInKuna && lines.some(({ price }) => Number(price))
    ? [rowNote(sheet, header, 'prices_in_kuna', '', language)]
    : [];
}

export type Notes = Pick<ImportReport, 'rejected' | 'skipped' | 'flagged'>;

export function notesOn(sheets: readonly Sheet[], chosen: readonly ChosenSheet[], language: Language): Notes {
  const notes: Notes = { rejected: [], skipped: [], flagged: [] };
  for (const sheet of sheets) {
    const reading = chosen.find((each) => each.sheet === sheet);
    const [first] = sheet.rows;
    if (reading) notes.skipped.push(...columnsLeftOut(reading, language));
    else if (first) notes.skipped.push(rowNote(sheet, first, 'sheet_left_out', '', language));
    if (reading) notes.flagged.push(...kunaNote(reading, language));
    for (const line of reading?.lines ?? []) {
      const isImported = line.kind === 'item' || line.kind === 'text';
      const list = isImported ? notes.flagged : line.kind === 'rejected' ? notes.rejected : notes.skipped;
      for (const [code, value] of remarksOn(line, language))
        list.push(rowNote(sheet, line.source, code, value, language));
    }
  }
  return notes;
}

export function importedRow(
  sheet: string,
  { row, number, title, unit, quantity, price }: Entry,
): ImportedRow {
  return {
    sheet,
    row,
    number,
    text: excerpt(title),
    unit,
    quantity: quantity && roundTo(quantity, QUANTITY_PLACES),
    price: price && roundTo(price, MONEY_PLACES),
  };
}

export function checkLength(
  sheet: string,
  row: number,
  text: string,
  max: number = LIMITS.descriptionLength,
): string {
  if (text.length > max) throw new Refusal('imported_text_too_long', { sheet, row, max });
  return text;
}
