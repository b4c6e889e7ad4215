import type { Decimal } from '../decimal';
import { type NumberReading, readTypedNumber } from '../typed-number';
import { type Cell, cellAt, type SheetRow, withoutNoise, wordsOf } from './grid';
import type { DecimalMark } from './mapping';

const CURRENCY = /^(?:€|eur|kn|hrk|[$£])\s*|\s*(?:€|eura?|kn|hrk|[$£])\.?$/gi;

const MAY_BE_FIGURE = /^\D{0,6}\d[\d\s.,'’]*(?:e[+-]?\d+)?\D{0,8}$/i;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d\d?$/i;

function decimalOf(value: number): Decimal {
  const text = String(withoutNoise(value));
  return text.includes('e')
    ? value.toLocaleString('en', { useGrouping: false, maximumFractionDigits: 20 })
    : text;
}

/** Takes off what accounting formats add: a currency, `12,-`, brackets or a trailing minus, apostrophes. */
const bareFigure = (text: string): string =>
  text
    .replace(CURRENCY, '')
    .replace(/^-\s*[€$£]\s*/, '-')
    .replace(/[.,]-$/, '')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2')
    .replace(/^–/, '-')
    .replace(/(\d)['’](?=\d{3})/g, '$1 ');

/** A file has no language, so both `1.250` and `1,250` are ambiguous until the decimal mark is known. */
export function readFigure(cell: Cell, mark?: DecimalMark): NumberReading {
  if (cell === undefined) return { kind: 'empty' };
  if (typeof cell === 'number') return { kind: 'number', value: decimalOf(cell) };
  if (cell.length > 40) return { kind: 'invalid' };
  if (!MAY_BE_FIGURE.test(cell)) {
    return { kind: wordsOf(cell.replace(CURRENCY, '')) ? 'invalid' : 'empty' };
  }
  const text = bareFigure(cell);
  if (EXPONENT.test(text)) return readFigure(Number(text.replace(',', '.')));
  const reading = readTypedNumber(text, text.includes(',') ? 'en' : 'hr');
  if (reading.kind !== 'ambiguous' || !mark) return reading;
  return { kind: 'number', value: text.includes(mark) ? reading.asDecimal : reading.asThousands };
}

/** Near enough to compare and to guess by; never stored. */
export function roughValue(cell: Cell, mark?: DecimalMark): number | undefined {
  if (typeof cell !== 'string') return cell;
  const reading = readFigure(cell, mark);
  if (reading.kind === 'ambiguous') return Number(reading.asDecimal);
  return reading.kind === 'number' ? Number(reading.value) : undefined;
}

export const isFigure = (cell: Cell): boolean => roughValue(cell) !== undefined;

/** The decimal mark that a figure which can mean only one thing gives away. */
function markShownBy(text: string): DecimalMark | undefined {
  const marks = text.match(/[.,](?=\d)/g) as DecimalMark[] | null;
  const last = marks?.at(-1);
  if (!last || marks?.at(-2) !== last) return last;
  return last === ',' ? '.' : ',';
}

/** A figure that could be wrong a thousandfold, in a column that does not show its decimal mark. */
export interface Doubt {
  row: number;
  text: string;
}

interface MarkEvidence {
  marks: Set<DecimalMark>;
  /** The first figure that needs the mark. */
  doubt?: Doubt;
}

export function markEvidence(rows: readonly SheetRow[], column: number | undefined): MarkEvidence {
  const evidence: MarkEvidence = { marks: new Set() };
  for (const row of rows) {
    const text = cellAt(row, column);
    if (typeof text !== 'string') continue;
    const { kind } = readFigure(text);
    const mark = kind === 'number' && markShownBy(text);
    if (mark) evidence.marks.add(mark);
    if (kind === 'ambiguous') evidence.doubt ??= { row: row.row, text };
  }
  return evidence;
}

/** A column's own figures decide its mark. Where they show none, the sheet's other figures do. */
export function markFor(own: MarkEvidence, all: readonly MarkEvidence[]): DecimalMark | undefined {
  const marks = own.marks.size > 0 ? own.marks : new Set(all.flatMap((other) => [...other.marks]));
  return marks.size === 1 ? [...marks][0] : undefined;
}
