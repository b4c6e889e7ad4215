import type { Language } from '../language';
import { fromCents } from '../money';
import { totalOf } from './boq-import';
import type { ChosenSheet } from './choose-sheets';
import { type Entry, entryFrom, flatten } from './entries';
import { type Cell, cellAt, columnLetter, excerpt, type Sheet, textOf } from './grid';
import { type Line, wholeText } from './line';
import { mappedColumns, mappingOf } from './mapping';
import { importedRow, reasonText, remarksOn } from './notes';
import type { ImportPreview, PreviewRow, SheetPreview } from './report';

const PREVIEW_ROWS = 20;
const MOST_COLUMNS = 52;

const written = (cell: Cell): string => (typeof cell === 'string' ? excerpt(cell, 30) : '');

function previewRow(
  line: Line,
  entry: Entry | undefined,
  { layout }: ChosenSheet,
  language: Language,
): PreviewRow {
  const own = entryFrom(line, { title: wholeText(line), description: '' }, 'item');
  const { sheet, ...read } = importedRow('', entry ?? own);
  return {
    ...read,
    kind: entry?.kind ?? (line.kind === 'total' ? 'skipped' : line.kind),
    reason: remarksOn(line, language)
      .map(([code, value]) => reasonText(code, value, language))
      .join(' '),
    written: {
      quantity: written(cellAt(line.source, layout.columns.quantity)),
      price: written(cellAt(line.source, layout.columns.price)),
    },
  };
}

/** Every column in use, with its heading or else its first value among the items. */
function columnsOf({ sheet, layout }: ChosenSheet, fromRow: number): { letter: string; sample: string }[] {
  const samples: string[] = [];
  for (const column of mappedColumns(layout.columns)) samples[column] = '';
  for (const { row, cells } of sheet.rows) {
    if (row !== layout.headerRow && row < fromRow) continue;
    cells.slice(0, MOST_COLUMNS).forEach((cell, column) => {
      if (cell !== undefined) samples[column] ||= excerpt(textOf(cell), 24);
    });
  }
  return samples.flatMap((sample, column) => ({ letter: columnLetter(column), sample }));
}

function readingOf(chosen: ChosenSheet, language: Language): SheetPreview['reading'] {
  const { lines, layout, doubt } = chosen;
  const entries = flatten(chosen.entries);
  const items = entries.filter(({ kind }) => kind === 'item');
  const rejected = lines.filter(({ kind }) => kind === 'rejected');
  const firstRow = Math.min(items[0]?.firstRow ?? Infinity, rejected[0]?.row ?? Infinity);
  const byRow = new Map(entries.map((entry) => [entry.row, entry]));

  // It opens with the sections right above the first item, and always reaches that item's quantity.
  let start = Math.max(
    0,
    lines.findIndex(({ row }) => row >= firstRow),
  );
  while (byRow.has(lines[start - 1]?.row ?? 0)) start--;
  start = Math.max(start, lines.findIndex(({ row }) => row === items[0]?.row) - PREVIEW_ROWS / 2);
  return {
    mapping: mappingOf(layout),
    columns: columnsOf(chosen, lines[start]?.row ?? 0),
    items: items.length,
    rejected: rejected.length,
    total: fromCents(totalOf(items)),
    doubt: doubt ?? null,
    rows: lines
      .slice(start, start + PREVIEW_ROWS)
      .map((line) => previewRow(line, byRow.get(line.row), chosen, language)),
  };
}

export function previewOf(
  sheets: readonly Sheet[],
  chosen: readonly ChosenSheet[],
  language: Language,
): ImportPreview {
  return {
    sheets: sheets
      .filter(({ rows }) => rows.length > 0)
      .map((sheet) => {
        const own = chosen.find((each) => each.sheet === sheet);
        return { name: sheet.name, hidden: sheet.hidden, reading: own ? readingOf(own, language) : null };
      }),
  };
}
