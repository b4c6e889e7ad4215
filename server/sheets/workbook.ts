import { Refusal } from '@cbq/domain/refusal';
import type { Cell, Sheet, SheetRow } from '@cbq/domain/sheets/grid';
import type { Encoding } from '@cbq/domain/sheets/mapping';
import * as XLSX from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel';

import { cleanText, readDelimited } from './delimited';
import { readZipped } from './unpack';

XLSX.set_cptable(codePages);

/** Item numbers stand in the first few columns. */
const NUMBER_COLUMNS = 4;

const startsWith = (bytes: Buffer, hex: string): boolean => bytes.toString('hex', 0, hex.length / 2) === hex;

/** Only the parts that the format shows, as the author saw them: 1.2. or 1.2.2003. */
function dateText(serial: number, format: string, date1904: boolean): string {
  const { d, m, y } = XLSX.SSF.parse_date_code(serial, { date1904 }) ?? {};
  if (d === undefined || !/[dy]/i.test(format)) return XLSX.SSF.format('h:mm', serial) || '#####';
  return /d/i.test(format) ? `${d}.${m}.${y}.` : `${m}.${y % 100}.`;
}

function cellReader(date1904: boolean): (cell: XLSX.CellObject) => Cell {
  const isDate = new Map<string, boolean>();
  return ({ t: type, v: value, z: format, f: formula }) => {
    if (formula && (value === undefined || type === 'z')) return `=${formula}`;
    if (type === 'e') return XLSX.utils.format_cell({ t: 'e', v: value }) || '#VALUE!';
    if (value === undefined || type === 'z') return undefined;
    if (typeof value !== 'number') return cleanText(String(value));
    if (!Number.isFinite(value)) return '#NUM!';
    if (typeof format !== 'string') return value;
    if (!isDate.has(format)) isDate.set(format, XLSX.SSF.is_date(format));
    return isDate.get(format) ? dateText(value, format, date1904) : value;
  };
}

function rowsOf(sheet: XLSX.WorkSheet, readCell: (cell: XLSX.CellObject) => Cell): SheetRow[] {
  const rows: SheetRow[] = [];
  const data: XLSX.CellObject[][] = sheet['!data'] ?? [];
  // Both levels are sparse, and forEach passes over the holes.
  data.forEach((cells, index) => {
    const row: SheetRow = { row: index + 1, cells: [] };
    cells?.forEach((cell, column) => {
      const value = cell && readCell(cell);
      if (value === undefined) return;
      row.cells[column] = value;
      if (typeof value === 'number' && column < NUMBER_COLUMNS && /^[0#."\\)]+$/.test(String(cell.z)))
        (row.shown ??= {})[column] = XLSX.SSF.format(String(cell.z), value);
    });
    if (row.cells.length > 0) rows[index] = row;
  });

  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const value = rows[start.r]?.cells[start.c];
    rows.slice(start.r, end.r + 1).forEach((row, down) => {
      // A merged range may still hold the values that its cells had before.
      for (let column = start.c + Number(down === 0); column <= end.c && column < row.cells.length; column++)
        row.cells[column] = undefined;
      if (down > 0) (row.mergedFromAbove ??= {})[start.c] = value;
    });
  }
  return rows.filter(({ cells }) => cells.some((cell) => cell !== undefined));
}

type Opener = (bytes: Uint8Array, options: XLSX.ParsingOptions) => XLSX.WorkBook;

function openWorkbook(bytes: Uint8Array, open: Opener): XLSX.WorkBook {
  try {
    return open(bytes, {
      dense: true,
      raw: true,
      cellHTML: false,
      cellText: false,
      cellNF: true,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const { message } = error as Error;
    if (/password|encrypt/i.test(message)) throw new Refusal('spreadsheet_encrypted');
    const isOtherKind =
      /Unsupported ZIP file|Cannot find Workbook|Could not find workbook|Unknown Namespace|<table>/i;
    throw new Refusal(isOtherKind.test(message) ? 'not_a_spreadsheet' : 'spreadsheet_damaged');
  }
}

function readSpreadsheet(bytes: Uint8Array, open: Opener): Sheet[] {
  const { SheetNames, Sheets, Workbook } = openWorkbook(bytes, open);
  const readCell = cellReader(Boolean(Workbook?.WBProps?.date1904));
  return SheetNames.map((name, index) => {
    // The library passes over a sheet that it cannot parse.
    const sheet = Sheets[name];
    if (!sheet) throw new Refusal('spreadsheet_damaged');
    return { name, hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden), rows: rowsOf(sheet, readCell) };
  });
}

/** Turns a file into sheets of cells. It blocks, so a request calls `runReader`, which runs it in a worker. */
export function parseWorkbook(file: Uint8Array, encoding?: Encoding): Sheet[] {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  if (bytes.length === 0) throw new Refusal('file_empty');
  if (startsWith(bytes, '504b0304')) return readSpreadsheet(bytes, readZipped);
  // Accounting programs save HTML and XML tables under the name .xls.
  const isMarkup = /^\W{0,4}<(?:\?xml|html|!doctype|table|meta)/i.test(bytes.toString('utf8', 0, 40));
  if (startsWith(bytes, 'd0cf11e0') || isMarkup) return readSpreadsheet(bytes, XLSX.read);
  return [{ name: 'CSV', hidden: false, rows: readDelimited(bytes, encoding) }];
}
