import { sameValue } from '../collections';
import { type Decimal, fitsColumn } from '../decimal';
import type { RowReason } from '../locales/sheets';
import { MONEY_PLACES, QUANTITY_PLACES } from '../money';
import { isKnownUnit, unifyUnit } from '../units';
import { isFigure, markEvidence, markFor, readFigure, roughValue } from './figures';
import { type Cell, cellAt, type Sheet, type SheetRow, textOf } from './grid';
import { headingOf, isColumnNumberRow, isHeaderRow, movedColumns } from './headings';
import { type Counters, countersOf, fromDate, joinNumber, splitLeadingNumber } from './item-number';
import { type Columns, type DecimalMark, type Layout, mappedColumns } from './mapping';
import { isBullet, isUpperCase, isVatLine, saysTotal } from './wording';

/** One row of a sheet, read through its mapping. */
export interface Line {
  row: number;
  kind: 'item' | 'text' | 'total' | 'skipped' | 'rejected';
  /** Why it was left out, or what the user should check in it. */
  reason?: RowReason;
  /** The cell that the reason is about. */
  value?: string;
  number: string;
  counters?: Counters;
  /** From a column of its own. */
  shortText: string;
  text: string;
  unit: string;
  quantity: Decimal | null;
  price: Decimal | null;
  /** The sheet's own amount, which only helps to recognise totals. */
  amount?: number;
  code: string;
  category: string;
  afterBlank: boolean;
  aboveHeader: boolean;
  source: SheetRow;
}

/** A figure that could be wrong a thousandfold, in a column that does not show its decimal mark. */
export interface Doubt {
  row: number;
  text: string;
}

interface SheetContext {
  columns: Columns;
  mapped: Set<number>;
  marks: Record<'quantity' | 'price' | 'amount', DecimalMark | undefined>;
  /** Units that the sheet uses beside a quantity, known to us or not. */
  units: Set<Cell>;
  recognise: boolean;
  doubt?: Doubt;
}

const NUMBER_LENGTH = 60;
const UNIT_LENGTH = 60;
const LABEL_LENGTH = 200;

const words = (cell: Cell): string => (typeof cell === 'string' && !/^[-–—_/.\s]*$/.test(cell) ? cell : '');

export const wholeText = ({ shortText, text }: Line): string =>
  shortText && text ? `${shortText}\n${text}` : shortText || text;

/** The number columns also hold bullets, and headings or conditions merged across the row. */
function readNumber(
  source: SheetRow,
  columns: Columns,
  isItem: boolean,
): { number: string; stray: string[] } {
  const parts: string[] = [];
  const stray: string[] = [];
  for (const column of columns.number) {
    const written = source.shown?.[column] ?? textOf(source.cells[column]);
    if (!written) continue;
    const part = fromDate(written.replace(/\s*\n\s*/g, ''));
    const isLabel = isItem && part.length <= 30 && /[\p{L}\d]/u.test(part) && !/\p{L}{3} /u.test(part);
    if (countersOf(part) || isLabel) parts.push(part);
    else if (written !== '*' || isItem) stray.push(written);
  }
  const number = joinNumber(parts);
  return number.length > NUMBER_LENGTH ? { number: '', stray: [number, ...stray] } : { number, stray };
}

/** A number written at the start of the text counts where it heads a title or a lettered part. */
function liftNumber(line: Line, hasNumberColumn: boolean): void {
  const split = line.number || line.shortText ? undefined : splitLeadingNumber(line.text);
  if (!split) return;
  const isPart = /^\p{L}\)$/u.test(split.number);
  const isTitle = line.kind !== 'item' && isUpperCase(split.text);
  if (isPart ? line.kind === 'item' : isTitle || (!hasNumberColumn && /^\p{Lu}/u.test(split.text)))
    Object.assign(line, split);
}

function isTotal(line: Line, { columns }: SheetContext): boolean {
  const { cells } = line.source;
  const unit = cellAt(line.source, columns.unit);
  const labels = cells.filter((cell): cell is string => typeof cell === 'string');
  if (!line.number && isVatLine(wholeText(line) || (labels[0] ?? ''))) return !line.unit || line.unit === '%';
  // A total may add up every column, the quantities too.
  if (!line.unit && /^(?:(?:sve)?ukupno|(?:sub|grand )?total)\W*$/i.test(labels[0] ?? '')) return true;
  if (line.quantity !== null && (line.price !== null || (line.unit && !saysTotal(words(unit))))) return false;
  if (line.unit && line.price !== null) return false;
  const label = labels.find((text) => text.length <= LABEL_LENGTH && saysTotal(text));
  if (label === undefined) return false;
  const hasFigure = cells.some((cell, column) => !columns.number.includes(column) && isFigure(cell));
  return (
    hasFigure ||
    /UKUPNO|TOTAL/.test(label) ||
    /^\W*(?:sve|sub\W?)?(?:ukupno|total)\b(?!.*\d ?\p{Ll})|(?:ukupno|total)\W*$/iu.test(label)
  );
}

function reject(line: Line, reason: RowReason, cell: Cell): void {
  Object.assign(line, { kind: 'rejected', reason, value: textOf(cell) });
}

function checkFigures(line: Line, { columns, marks }: SheetContext): void {
  const [quantity, price] = [cellAt(line.source, columns.quantity), cellAt(line.source, columns.price)];
  const isText = (cell: Cell, mark?: DecimalMark): boolean => readFigure(cell, mark).kind === 'invalid';
  const formula = [quantity, price].find((cell) => typeof cell === 'string' && cell.startsWith('='));
  if (formula) reject(line, 'formula_not_calculated', formula);
  else if (line.quantity === null && isText(quantity, marks.quantity))
    reject(line, 'quantity_not_numeric', quantity);
  else if (!fitsColumn(line.quantity ?? '0', QUANTITY_PLACES)) reject(line, 'figure_too_large', quantity);
  else if (!fitsColumn(line.price ?? '0', MONEY_PLACES)) reject(line, 'figure_too_large', price);
  else if (line.price === null && isText(price, marks.price))
    Object.assign(line, { reason: 'price_not_numeric', value: price });
  else if (line.quantity === null && columns.quantity !== undefined) line.reason = 'no_quantity';
}

/** A row that is no item may run across the table, as in "Nosivost | 630 | kg". */
function textAcross(source: SheetRow, { columns, mapped }: SheetContext): string[] {
  const isDescribed = cellAt(source, columns.description) !== undefined;
  const elsewhere = [...columns.number, columns.short_text, columns.code];
  return source.cells.flatMap((cell, column) => {
    if (cell === undefined || elsewhere.includes(column) || (isDescribed && !mapped.has(column))) return [];
    const keepsFigure = [columns.description, columns.unit, columns.quantity].includes(column);
    return keepsFigure && typeof cell === 'number'
      ? textOf(cell)
      : isFigure(cell) && !keepsFigure
        ? []
        : words(cell);
  });
}

function readLine(source: SheetRow, context: SheetContext, aboveHeader: boolean): Line {
  const { columns, marks, recognise } = context;
  const figure = (role: 'quantity' | 'price'): Decimal | null => {
    const reading = aboveHeader ? undefined : readFigure(cellAt(source, columns[role]), marks[role]);
    return reading?.kind === 'number' ? reading.value : null;
  };
  const [quantity, price] = [figure('quantity'), figure('price')];
  const [code, shortText] = [
    textOf(cellAt(source, columns.code)),
    textOf(cellAt(source, columns.short_text)),
  ];
  const description = textOf(cellAt(source, columns.description));
  const isPriceList = columns.quantity === undefined;
  const measured = quantity !== null || (isPriceList && price !== null);

  const inherited = measured ? source.mergedFromAbove?.[columns.unit ?? -1] : undefined;
  const unitCell = cellAt(source, columns.unit) ?? inherited;
  const unitText = aboveHeader
    ? ''
    : measured && typeof unitCell === 'number'
      ? textOf(unitCell)
      : words(unitCell);
  const hasNumber = columns.number.some((column) => countersOf(fromDate(textOf(source.cells[column]))));
  const isUnit =
    unitText.length <= UNIT_LENGTH &&
    (measured ||
      !recognise ||
      isKnownUnit(unitText) ||
      context.units.has(unitText) ||
      (unitText.length <= 10 && (price !== null || isPriceList || (hasNumber && Boolean(description)))));
  const unit = unitText && isUnit ? unifyUnit(unitText.replace(/\s+/g, ' ')) : '';

  // Words under "quantity" beside nothing else of an item are technical data or a signature.
  const oddQuantity = !aboveHeader && words(cellAt(source, columns.quantity)) !== '';
  const claimsItem = !recognise || price !== null || hasNumber || columns.number.length === 0;
  const isListed =
    columns.category !== undefined && isPriceList && !aboveHeader && Boolean(shortText || description);
  const isItem = measured || unit !== '' || isListed || (oddQuantity && claimsItem);

  const { number, stray } = readNumber(source, columns, isItem);
  const texts = isItem ? [description, unit ? '' : unitText] : textAcross(source, context);
  const line: Line = {
    row: source.row,
    kind: isItem ? 'item' : 'text',
    number,
    shortText,
    text: [...new Set([...stray, ...texts])].filter(Boolean).join(' '),
    unit,
    quantity,
    price,
    amount: roughValue(cellAt(source, columns.amount), marks.amount),
    code,
    category: textOf(cellAt(source, columns.category) ?? source.mergedFromAbove?.[columns.category ?? -1]),
    afterBlank: false,
    aboveHeader,
    source,
  };
  if (recognise) {
    if (isBullet(line.text) && line.text.length === 1) line.text = '';
    liftNumber(line, columns.number.length > 0);
    if (isTotal(line, context)) return Object.assign(line, { kind: 'total', reason: 'subtotal' } as const);
  }
  line.counters = countersOf(line.number || (isPriceList ? code : ''));
  if (isItem) checkFigures(line, context);
  return line;
}

/** A header's second row may share its place with a section's title, which stays. */
function withoutHeadings(source: SheetRow): SheetRow {
  const named = source.cells.filter((cell) => cell !== undefined && headingOf(cell)).length;
  const figures = source.cells.some((cell) => isFigure(cell) || isKnownUnit(textOf(cell)));
  if (figures || named === 0 || (named === 1 && source.cells.slice(0, 3).some(headingOf))) return source;
  return { ...source, cells: source.cells.map((cell) => (headingOf(cell) ? undefined : cell)) };
}

function contextFor(body: readonly SheetRow[], layout: Layout, recognise: boolean): SheetContext {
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
    units: new Set(measured.map((row) => cellAt(row, columns.unit))),
    recognise,
  };
}

export function readLines(
  sheet: Sheet,
  layout: Layout,
  recognise: boolean,
): { lines: Line[]; doubt?: Doubt } {
  const { headerRow } = layout;
  const header = sheet.rows.find(({ row }) => row === headerRow);
  const below = (row: number): SheetRow[] => sheet.rows.filter((source) => source.row > row);
  let context = contextFor(below(headerRow), layout, recognise);
  let { doubt } = context;

  const lines: Line[] = [];
  for (const source of sheet.rows) {
    const previous = lines.at(-1);
    const adjoins = previous?.row === source.row - 1;
    const underHeader = recognise && adjoins && previous.reason === 'header';
    const visible = underHeader ? withoutHeadings(source) : source;
    const line = readLine(visible, context, source.row < headerRow);
    line.afterBlank = !adjoins;

    let reason: RowReason | undefined;
    if (source.row === headerRow || (recognise && line.quantity === null && isHeaderRow(visible.cells)))
      reason = 'header';
    else if (!recognise) reason = line.aboveHeader ? 'above_header' : undefined;
    else if (isColumnNumberRow(source.cells)) reason = 'column_numbers';
    if (!reason && line.kind === 'text' && !line.number && /^0?$/.test(wholeText(line))) {
      // Formulas filled down the sheet leave zeros on rows that are blank to the eye.
      if (
        source.cells.every((cell) => !words(cell) && !cell) ||
        source.cells.every((cell) => roughValue(cell ?? 0) === 0)
      )
        continue;
      if (line.amount && recognise) Object.assign(line, { kind: 'total', reason: 'subtotal' });
      else reason = visible === source ? 'no_text' : 'header';
    }
    const moved = reason === 'header' && header && movedColumns(layout.columns, header.cells, source.cells);
    if (moved && !sameValue(moved, context.columns)) {
      context = contextFor(below(source.row), { ...layout, columns: moved }, recognise);
      doubt ??= context.doubt;
    }
    lines.push(reason ? { ...line, kind: 'skipped', reason, source } : line);
  }
  return { lines, doubt };
}
