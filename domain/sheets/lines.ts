import { groupBy, sameValue } from '../collections';
import type { RowReason } from '../locales/sheets';
import { isKnownUnit } from '../units';
import { type Doubt, isFigure, markEvidence, markFor, roughValue } from './figures';
import { cellAt, type Sheet, type SheetRow, textOf, wordsOf } from './grid';
import { headingOf, isColumnNumberRow, isHeaderRow, movedColumns } from './headings';
import { type Line, wholeText } from './line';
import { type Layout, mappedColumns } from './mapping';
import { readLine, type SheetContext } from './read-line';
import { isPageHeading, saysTotal } from './wording';

/** A header's second row may share its place with a section's title, which stays. */
function withoutHeadings(source: SheetRow, { columns }: Layout): SheetRow {
  const named = source.cells.filter((cell) => cell !== undefined && headingOf(cell)).length;
  const figures = source.cells.some((cell) => isFigure(cell) || isKnownUnit(textOf(cell)));
  // "Materijal" and "Rad" under "Jedinična cijena" are no headings by themselves.
  if (!figures && source.cells.findIndex(Boolean) >= (columns.quantity ?? Infinity))
    return { ...source, cells: [] };
  if (figures || named === 0 || (named === 1 && source.cells.slice(0, 3).some(headingOf))) return source;
  return { ...source, cells: source.cells.map((cell) => (headingOf(cell) ? undefined : cell)) };
}

/** A quantity of 0 without a unit, beside text that has no number or that goes on in the next row. */
function isStrayZero(row: SheetRow, next: SheetRow | undefined, columns: Layout['columns']): boolean {
  if (roughValue(cellAt(row, columns.quantity)) !== 0 || cellAt(row, columns.unit)) return false;
  const isUnnumbered = (some: SheetRow): boolean => columns.number.every((column) => !cellAt(some, column));
  if (isUnnumbered(row)) return true;
  const more = next?.row === row.row + 1 && isUnnumbered(next) && wordsOf(cellAt(next, columns.description));
  return columns.unit !== undefined && Boolean(more && !saysTotal(more));
}

function contextFor(
  body: readonly SheetRow[],
  layout: Layout,
  recognise: boolean,
): SheetContext & { doubt?: Doubt } {
  const { columns } = layout;
  const evidence = [columns.quantity, columns.price, columns.amount].map((column) =>
    markEvidence(body, column),
  );
  const [quantity, price, amount] = evidence.map((own) => layout.decimalMark ?? markFor(own, evidence));
  const measured = body.filter((row) => isFigure(cellAt(row, columns.quantity)));
  return {
    columns,
    mapped: mappedColumns(columns),
    // While in doubt, the preview shows the Croatian reading.
    marks: { quantity: quantity ?? ',', price: price ?? ',', amount },
    doubt: (quantity ? undefined : evidence[0]?.doubt) ?? (price ? undefined : evidence[1]?.doubt),
    zerosFillIn:
      recognise &&
      columns.number.length > 0 &&
      body.some((row, at) => isStrayZero(row, body[at + 1], columns)),
    units: new Set(measured.map((row) => cellAt(row, columns.unit))),
    recognise,
  };
}

/** Formulas filled down the sheet leave zeros on rows that are blank to the eye. */
const looksBlank = ({ cells }: SheetRow): boolean =>
  cells.every((cell) => (isFigure(cell) ? roughValue(cell) === 0 : !wordsOf(cell)));

function reasonToSkip(line: Line, headerRow: number, recognise: boolean): RowReason | undefined {
  const { cells } = line.source;
  if (line.row === headerRow) return 'header';
  if (!recognise && line.aboveHeader) return 'above_header';
  if (recognise && line.quantity === null && isHeaderRow(cells)) return 'header';
  if (recognise && isColumnNumberRow(cells)) return 'column_numbers';
  if (line.kind !== 'text' || line.number || wholeText(line)) return undefined;
  return line.amount && recognise ? 'subtotal' : 'no_text';
}

/** A letterhead that comes again on each printed page is no part of the item above it. */
function skipPageHeadings(lines: readonly Line[]): void {
  const headings = lines.filter(
    ({ kind, number, text }) => kind === 'text' && !number && isPageHeading(text),
  );
  for (const same of groupBy(headings, ({ text }) => text.replace(/\d+/g, '')).values())
    if (same.length > 1)
      for (const line of same) Object.assign(line, { kind: 'skipped', reason: 'page_heading' });
}

/** Reads every row that is not blank, and marks the headers among them. Nothing is recognised in a literal row. */
export function readLines(
  sheet: Sheet,
  layout: Layout,
  recognise: boolean,
  isLiteral = (_row: number) => false,
): { lines: Line[]; doubt?: Doubt } {
  const { headerRow } = layout;
  const header = sheet.rows.find(({ row }) => row === headerRow);
  const below = (row: number): SheetRow[] => sheet.rows.filter((source) => source.row > row);
  const usual = contextFor(below(headerRow), layout, recognise);
  const literal = { ...usual, recognise: false, zerosFillIn: false };
  let context = usual;
  let { doubt } = context;

  const lines: Line[] = [];
  for (const source of sheet.rows) {
    if (isLiteral(source.row)) {
      if (source.cells.some(Boolean) || cellAt(source, layout.columns.quantity) === 0)
        lines.push(readLine(source, literal, false));
      continue;
    }
    const previous = lines.at(-1);
    const adjoins = previous?.row === source.row - 1;
    const visible =
      recognise && adjoins && previous.reason === 'header' ? withoutHeadings(source, layout) : source;
    const line = readLine(visible, context, source.row < headerRow);
    if (line.kind === 'text' && looksBlank(source)) continue;
    line.afterBlank = !adjoins;
    line.inHeader = visible !== source;
    const reason =
      visible !== source && looksBlank(visible) ? 'header' : reasonToSkip(line, headerRow, recognise);
    lines.push(
      reason ? { ...line, kind: reason === 'subtotal' ? 'total' : 'skipped', reason, source } : line,
    );

    const moved = reason === 'header' && header && movedColumns(layout.columns, header.cells, source.cells);
    if (moved && sameValue(moved, layout.columns)) context = usual;
    else if (moved) {
      const rest = below(source.row);
      const nextHeader = rest.findIndex(({ cells }) => isHeaderRow(cells));
      context = contextFor(
        nextHeader < 0 ? rest : rest.slice(0, nextHeader),
        { ...layout, columns: moved },
        recognise,
      );
      doubt ??= context.doubt;
    }
  }
  if (recognise) skipPageHeadings(lines.filter(({ row }) => !isLiteral(row)));
  return { lines, doubt };
}
