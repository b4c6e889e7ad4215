import { sameValue } from '../collections';
import type { RowReason } from '../locales/sheets';
import { isKnownUnit } from '../units';
import { type Doubt, isFigure, markEvidence, markFor, roughValue } from './figures';
import { cellAt, type Sheet, type SheetRow, textOf, wordsOf } from './grid';
import { headingOf, isColumnNumberRow, isHeaderRow, movedColumns } from './headings';
import { type Line, wholeText } from './line';
import { type Layout, mappedColumns } from './mapping';
import { readLine, type SheetContext } from './read-line';

/** A header's second row may share its place with a section's title, which stays. */
function withoutHeadings(source: SheetRow): SheetRow {
  const named = source.cells.filter((cell) => cell !== undefined && headingOf(cell)).length;
  const figures = source.cells.some((cell) => isFigure(cell) || isKnownUnit(textOf(cell)));
  if (figures || named === 0 || (named === 1 && source.cells.slice(0, 3).some(headingOf))) return source;
  return { ...source, cells: source.cells.map((cell) => (headingOf(cell) ? undefined : cell)) };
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
      measured.some(
        (row) =>
          !roughValue(cellAt(row, columns.quantity)) &&
          [columns.unit, ...columns.number].every((column) => !cellAt(row, column)),
      ),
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
    const visible = recognise && adjoins && previous.reason === 'header' ? withoutHeadings(source) : source;
    const line = readLine(visible, context, source.row < headerRow);
    if (line.kind === 'text' && looksBlank(source)) continue;
    line.afterBlank = !adjoins;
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
  return { lines, doubt };
}
