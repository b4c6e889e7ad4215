import { Refusal } from '@cbq/domain/refusal';
import { isFigure } from '@cbq/domain/sheets/figures';
import type { Cell, SheetRow } from '@cbq/domain/sheets/grid';
import { headingOf } from '@cbq/domain/sheets/headings';
import type { Encoding } from '@cbq/domain/sheets/mapping';
import { isKnownUnit } from '@cbq/domain/units';
import { type CsvError, parse } from 'csv-parse/sync';

import { decode, LENIENT } from '../csv';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 30_000;
/** Room for the largest price list with an empty row after each item. */
const MOST_ROWS = 120_000;
/** Only these characters, since the same normal form would turn m² into m2. */
const FULL_WIDTH_FIGURE = /[＋－]?[０-９][０-９，．]*/g;

export function cleanText(text: string): Cell {
  return (
    text
      .replace(/\r\n?/g, '\n')
      .replace(/[\0-\x08\x0b-\x1f\u200b\ufeff]/g, '')
      .replace(FULL_WIDTH_FIGURE, (figure) => figure.normalize('NFKC'))
      .trim()
      .normalize() || undefined
  );
}

/** The separator that leaves the most whole figures, units and headings. Counting commas would fall for `3,5`. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    if (!sample.includes(delimiter)) return -1;
    const records = parse(sample, { ...LENIENT, delimiter, skip_records_with_error: true });
    const cells = records.flatMap((record) => (record.length > 1 ? record : [])).map((cell) => cell.trim());
    return cells.filter((cell) => isFigure(cell) || isKnownUnit(cell) || headingOf(cell)).length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? '\t';
}

function recordsOf(text: string, delimiter: string): string[][] {
  // The parser builds an error, only to ignore it, for each row of another length. Its stack is half the cost.
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 0;
  try {
    return parse(text, { ...LENIENT, delimiter, to: MOST_ROWS + 1 });
  } catch (error) {
    throw new Refusal('quote_not_closed', { row: Number((error as CsvError).records) + 1 });
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/** A CSV file, or text from the clipboard. Every cell stays text, for the figure rules to read. */
export function readDelimited(bytes: Uint8Array, encoding?: Encoding): SheetRow[] {
  const decoded = decode(bytes, encoding);
  if (/^%PDF-|^\{\\rtf|[\0-\x08]/.test(decoded.slice(0, 2000))) throw new Refusal('not_a_spreadsheet');
  const [hint = '', named] = /^"?sep=(.)"?\r?\n/.exec(decoded) ?? [];
  // A spreadsheet may save a million empty rows after the last.
  const text = decoded.slice(hint.length, decoded.search(/[^\s;,|][\s;,|]*$/) + 1);
  const records = recordsOf(text, named ?? separatorOf(text));
  if (records.length > MOST_ROWS) throw new Refusal('too_many_text_rows', { max: MOST_ROWS });
  return records
    .map((record, index) => ({ row: index + 1, cells: record.map(cleanText) }))
    .filter(({ cells }) => cells.some(Boolean));
}
