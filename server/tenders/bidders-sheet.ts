import { showDay } from '@cbq/domain/days';
import type { Language } from '@cbq/domain/language';
import { BIDDERS_SHEET } from '@cbq/domain/locales/tenders';
import type { Row } from '@cbq/domain/models';
import { NO_PRICE } from '@cbq/domain/money';
import { detailsOf, type TenderRow, wordingOf } from '@cbq/domain/tenders/rows';

import { amountFormula, firstRowUnder, sumFormula, type Table, type TableRow } from '../exports/workbook';

/** A text in parts that each fit a cell. */
const partsOf = (text: string): string[] => text.match(/.{1,16000}/gsu) ?? [];

const detailRow = (text: string): TableRow => ({ style: 'detail', cells: [null, text] });

/** An item takes one row with all its text, so that it survives sorting. */
function sheetRows(row: TenderRow, at: number): TableRow[] {
  const { id, parent_id, number, unit, quantity } = row;
  if (row.kind === 'section') {
    const heading: TableRow = {
      style: parent_id ? 'subsection' : 'section',
      cells: [number, row.short_text],
    };
    return [heading, ...partsOf(detailsOf(row)).map(detailRow)];
  }
  const [text = '', ...overflow] = partsOf(wordingOf(row));
  const amount = { formula: amountFormula(`D${at}`, `E${at}`), result: NO_PRICE };
  return [{ cells: [number, text, unit, quantity, null, amount, id] }, ...overflow.map(detailRow)];
}

export function biddersSheet(
  { title, deadline }: Row<'tenders'>,
  tenderRows: readonly TenderRow[],
  language: Language,
): Table {
  const words = BIDDERS_SHEET[language];
  const titles = [
    title,
    ...(deadline ? [`${words.deadline} ${showDay(deadline, language)}`] : []),
    words.request,
  ];
  const first = firstRowUnder(titles);
  const rows: TableRow[] = [];
  for (const row of tenderRows) rows.push(...sheetRows(row, first + rows.length));
  const total = { formula: sumFormula('F', first - 1, first + rows.length - 1), result: NO_PRICE };
  return {
    name: words.name,
    titles,
    columns: [
      { heading: words.number, width: 9 },
      { heading: words.description, width: 64 },
      { heading: words.unit, width: 11, format: 'centred' },
      { heading: words.quantity, width: 12, format: 'quantity' },
      { heading: words.price, width: 14, format: 'money' },
      { heading: words.amount, width: 16, format: 'money' },
      { heading: 'UUID', width: 38, hidden: true },
    ],
    rows: [...rows, { style: 'total', cells: [null, words.total, null, null, null, total] }],
  };
}
