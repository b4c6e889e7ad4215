import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import ExcelJS from 'exceljs';

import { heightOf } from './row-height';
import { type Look, stylesFor, SUBTITLE, TITLE } from './styles';
import { CELL_LENGTH, firstRowUnder, type Table, type TableCell, type TableColumn } from './table';

const A4 = 9;
const LOWEST_ROW = 14;

/** XML cannot hold control characters, and a spreadsheet would read a typed `_x0041_` as the letter A. */
function cellText(text: string): string {
  const fitting = text.length > CELL_LENGTH ? `${text.slice(0, CELL_LENGTH - 1)}…` : text;
  return fitting
    .replace(/\r\n?|[\v\f]/g, '\n')
    .replace(/[\0-\x08\x0e-\x1f\ufffe\uffff]/g, '')
    .replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

function valueOf(cell: TableCell | undefined, { format }: TableColumn): ExcelJS.CellValue {
  if (!cell) return null;
  if (typeof cell !== 'string') return { formula: cell.formula, result: Number(cell.result) };
  return format === 'quantity' || format === 'money' ? Number(cell) : cellText(cell);
}

function addRow(
  sheet: ExcelJS.Worksheet,
  columns: readonly TableColumn[],
  values: ExcelJS.CellValue[],
  looks: readonly Look[],
): void {
  const row = sheet.addRow([]);
  row.height = LOWEST_ROW;
  looks.forEach((style, at) => {
    const value = values[at] ?? null;
    if (value === null && !style.border && !style.fill) return;
    const cell = row.getCell(at + 1);
    [cell.value, cell.style] = [value, style];
    if (typeof value === 'string' && style.font)
      row.height = Math.max(row.height, heightOf(value, columns[at]?.width ?? 0, style.font));
  });
  row.commit();
}

function addSheet(book: ExcelJS.Workbook, { name, titles = [], columns, rows, landscape }: Table): void {
  const headerRow = firstRowUnder(titles) - 1;
  const sheet = book.addWorksheet(name.replace(/[\\/:*?[\]']/g, ' ').slice(0, 31), {
    views: [{ state: 'frozen', ySplit: headerRow, showGridLines: false }],
    pageSetup: {
      paperSize: A4,
      orientation: landscape ? 'landscape' : 'portrait',
      fitToPage: true,
      fitToHeight: 0,
      printTitlesRow: `${headerRow}:${headerRow}`,
      margins: { left: 0.7, right: 0.5, top: 0.6, bottom: 0.75, header: 0.3, footer: 0.4 },
    },
    headerFooter: { oddFooter: '&R&P / &N' },
  });
  sheet.columns = columns.map(({ width, hidden }) => ({ width, hidden }));

  titles.forEach((title, at) => {
    const row = Object.assign(sheet.addRow([cellText(title)]), { height: at === 0 ? 22 : 15 });
    row.getCell(1).style = at === 0 ? TITLE : SUBTITLE;
  });
  if (titles.length > 0) sheet.addRow([]);
  const styles = stylesFor(columns);
  const headings = columns.map(({ heading }) => cellText(heading));
  addRow(sheet, columns, headings, styles.header);
  for (const { cells, style = 'plain' } of rows) {
    const values = columns.map((column, at) => valueOf(cells[at], column));
    addRow(sheet, columns, values, styles[style]);
  }
}

/** The tables as an .xlsx file. It blocks, so a request calls `sendWorkbook`, which runs it in a worker. */
export async function writeTables(tables: readonly Table[]): Promise<Buffer> {
  const stream = new PassThrough();
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
    zip: { zlib: { level: 3 } },
  });
  book.creator = book.lastModifiedBy = 'Construction Bill Quantities';
  for (const table of tables) addSheet(book, table);
  const [bytes] = await Promise.all([buffer(stream), book.commit()]);
  return bytes;
}
