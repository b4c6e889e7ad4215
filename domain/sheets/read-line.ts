import { type Decimal, fitsColumn, isZero } from '../decimal';
import type { RowReason } from '../locales/sheets';
import { MONEY_PLACES, QUANTITY_PLACES } from '../money';
import { isKnownUnit, unifyUnit } from '../units';
import { isFigure, readFigure, roughValue } from './figures';
import { type Cell, cellAt, type SheetRow, textOf, wordsOf } from './grid';
import { countersOf, fromDate, joinNumber, splitLeadingNumber } from './item-number';
import { type Line, wholeText } from './line';
import type { Columns, DecimalMark } from './mapping';
import { isBullet, isUpperCase, isVatLine, saysTotal } from './wording';

/** What the whole sheet tells about each of its rows. */
export interface SheetContext {
  columns: Columns;
  mapped: Set<number>;
  marks: Record<'quantity' | 'price' | 'amount', DecimalMark | undefined>;
  /** Units that the sheet uses beside a quantity, known to us or not. */
  units: Set<Cell>;
  /** Formulas leave a quantity of 0 beside mere text, so a 0 without a unit makes no item. */
  zerosFillIn: boolean;
  recognise: boolean;
}

const NUMBER_LENGTH = 60;
const UNIT_LENGTH = 60;
const LABEL_LENGTH = 200;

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
  // In "1. kat" the number is an ordinal.
  if (!split || /^(?:kat|eta[zž]a|faza)\b/i.test(split.text)) return;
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
  const multiplies =
    line.price !== null && Math.abs(Number(line.quantity) * Number(line.price) - (line.amount ?? NaN)) < 0.01;
  if (!line.unit && !multiplies && /^(?:(?:sve)?ukupno|(?:sub|grand )?total)\W*$/i.test(labels[0] ?? ''))
    return true;
  if (line.quantity !== null && (line.price !== null || (line.unit && !saysTotal(wordsOf(unit)))))
    return false;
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

/** A discount, a percentage or a second price may be behind it. Less than a euro is only rounding. */
const amountDiffers = ({ quantity, price, amount }: Line): boolean =>
  quantity !== null && Boolean(amount) && Math.abs(Number(quantity) * Number(price) - Number(amount)) >= 1;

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
  else if (amountDiffers(line))
    Object.assign(line, { reason: 'amount_differs', value: line.amount?.toFixed(2) });
}

/** A row that is no item may run across the table, as in "Nosivost | 630 | kg". */
function textAcross(source: SheetRow, { columns, mapped }: SheetContext): string[] {
  const isDescribed =
    (cellAt(source, columns.description) ?? cellAt(source, columns.short_text)) !== undefined;
  const elsewhere = [...columns.number, columns.short_text, columns.code];
  return source.cells.flatMap((cell, column) => {
    if (!cell || elsewhere.includes(column) || (isDescribed && !mapped.has(column))) return [];
    if (!isFigure(cell)) return wordsOf(cell);
    return [columns.description, columns.unit, columns.quantity].includes(column) && roughValue(cell)
      ? textOf(cell)
      : [];
  });
}

type Measure = Pick<Line, 'unit' | 'quantity' | 'price'> & { isItem: boolean };

const NO_MEASURE: Measure = { unit: '', quantity: null, price: null, isItem: false };
const SHORT_UNIT = 10;

function readMeasure(source: SheetRow, context: SheetContext): Measure {
  const { columns, marks, recognise } = context;
  const figure = (role: 'quantity' | 'price'): Decimal | null => {
    const reading = readFigure(cellAt(source, columns[role]), marks[role]);
    return reading.kind === 'number' ? reading.value : null;
  };
  const [quantity, price] = [figure('quantity'), figure('price')];
  const isPriceList = columns.quantity === undefined;
  const measured = (isPriceList ? price : quantity) !== null;
  const written = wordsOf(
    cellAt(source, columns.unit) ?? (measured ? source.mergedFromAbove?.[columns.unit ?? -1] : ''),
  );
  if (context.zerosFillIn && !written && measured && isZero(`${quantity}${price}`)) return NO_MEASURE;

  // Notes, signatures and technical data also stand under "unit" and "quantity", beside nothing else of an item.
  const isDescribed =
    (cellAt(source, columns.description) ?? cellAt(source, columns.short_text)) !== undefined;
  const isNumbered = columns.number.some((column) => countersOf(fromDate(textOf(source.cells[column]))));
  const seemsItem = !recognise || price !== null || (isDescribed && (isNumbered || isPriceList));
  const isUnit =
    measured ||
    isKnownUnit(written) ||
    context.units.has(written) ||
    (seemsItem && written.length <= SHORT_UNIT);
  const unit = isUnit && written.length <= UNIT_LENGTH ? unifyUnit(written.replace(/\s+/g, ' ')) : '';
  const hasOddQuantity =
    !measured &&
    wordsOf(cellAt(source, columns.quantity)) !== '' &&
    (seemsItem || columns.number.length === 0);
  const isListed = isPriceList && isDescribed && cellAt(source, columns.category) !== undefined;
  return { unit, quantity, price, isItem: measured || unit !== '' || hasOddQuantity || isListed };
}

/** Where the unit stands under the text in one column, each cell there is one or the other. */
function withOneRoleEach(source: SheetRow, context: SheetContext): SheetContext {
  const { columns } = context;
  if (columns.unit === undefined || columns.unit !== columns.description) return context;
  const absent = isKnownUnit(textOf(source.cells[columns.unit])) ? 'description' : 'unit';
  return { ...context, columns: { ...columns, [absent]: undefined } };
}

export function readLine(source: SheetRow, sheetContext: SheetContext, aboveHeader: boolean): Line {
  const context = withOneRoleEach(source, sheetContext);
  const { columns, marks, recognise } = context;
  const text = (column: number | undefined): string => textOf(cellAt(source, column));
  const { isItem, unit, quantity, price } = aboveHeader ? NO_MEASURE : readMeasure(source, context);
  const { number, stray } = readNumber(source, columns, isItem);
  const texts = isItem
    ? [text(columns.description), unit ? '' : wordsOf(cellAt(source, columns.unit))]
    : textAcross(source, context);
  const line: Line = {
    row: source.row,
    kind: isItem ? 'item' : 'text',
    number,
    counters: undefined,
    shortText: text(columns.short_text),
    text: [...new Set([...stray, ...texts])].filter(Boolean).join(' '),
    unit,
    quantity,
    price,
    amount: roughValue(cellAt(source, columns.amount), marks.amount),
    code: text(columns.code),
    category: text(columns.category) || textOf(source.mergedFromAbove?.[columns.category ?? -1]),
    afterBlank: false,
    aboveHeader,
    source,
  };
  if (recognise) {
    if (isBullet(line.text) && line.text.length === 1) line.text = '';
    liftNumber(line, columns.number.length > 0);
    if (isTotal(line, context)) return { ...line, kind: 'total', reason: 'subtotal' };
  }
  line.counters = countersOf(line.number || (columns.quantity === undefined ? line.code : ''));
  if (isItem) checkFigures(line, context);
  return line;
}
