import type { Language } from '@cbq/domain/language';
import { EXPORT_TEXTS } from '@cbq/domain/locales/sheets';
import type { Row } from '@cbq/domain/models';
import { inPieces, MARK_HEADING, writeMark } from '@cbq/domain/sheets/marks';
import { compareText } from '@cbq/domain/text';

import { CELL_LENGTH, type Table, type TableRow } from './table';

type LibraryItem = Row<'library-items'>;

/** Excel's stated limit for the lines of a cell. */
const CELL_LINES = 253;

const inListOrder = (a: LibraryItem, b: LibraryItem): number =>
  compareText(a.category, b.category) ||
  compareText(a.code, b.code) ||
  compareText(a.short_text, b.short_text);

function rowsOf({ code, category, short_text, description, unit, default_price }: LibraryItem): TableRow[] {
  const [first, ...more] = inPieces(description, CELL_LENGTH, CELL_LINES);
  const mark = writeMark({ kind: 'item', level: 1 });
  return [
    { cells: [code, category, short_text, first?.text ?? null, unit, default_price, mark] },
    ...more.map(({ gap, text }): TableRow => ({
      cells: [null, null, null, text, null, null, writeMark({ kind: 'text', gap })],
      style: 'detail',
    })),
  ];
}

/** The items in use, as a price list that can be edited and imported again. */
export function libraryTable(items: readonly LibraryItem[], language: Language): Table {
  const texts = EXPORT_TEXTS[language];
  return {
    name: texts.library,
    landscape: true,
    columns: [
      { heading: texts.code, width: 14, format: 'code' },
      { heading: texts.category, width: 26 },
      { heading: texts.shortText, width: 42 },
      { heading: texts.description, width: 70 },
      { heading: texts.unit, width: 9, format: 'centred' },
      { heading: texts.unitPrice, width: 15, format: 'money' },
      { heading: MARK_HEADING, width: 12, hidden: true },
    ],
    rows: items
      .filter(({ archived }) => !archived)
      .sort(inListOrder)
      .flatMap(rowsOf),
  };
}
