import type { Decimal } from '../decimal';
import type { Language } from '../language';
import { type ChosenSheet, refuseDoubts } from '../sheets/choose-sheets';
import { type Entry, flatten } from '../sheets/entries';
import { type Line, wholeText } from '../sheets/line';
import { reasonText, remarksOn } from '../sheets/notes';

/** A row of a bidder's sheet that stands for an item. */
export interface ReturnedRow {
  sheet: string;
  row: number;
  /** From the hidden column, wherever it has moved. */
  id: string | undefined;
  section: string;
  number: string;
  /** The row's own cells. The title and description may also take in the rows around it. */
  text: string;
  title: string;
  description: string;
  unit: string;
  quantity: Decimal | null;
  price: Decimal | null;
  /** The reader could not take its figures. */
  rejected: boolean;
  remarks: { code: string; reason: string }[];
}

const ROW_ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

const idIn = ({ source }: Line): string | undefined =>
  source.cells.findLast((cell): cell is string => typeof cell === 'string' && ROW_ID.test(cell));

function rowsOfSheet({ sheet, lines, entries }: ChosenSheet, language: Language): ReturnedRow[] {
  const places = new Map<number, { entry: Entry; section: string }>();
  for (const { title, children } of [{ title: '', children: entries }, ...flatten(entries)])
    for (const entry of children) if (entry.kind === 'item') places.set(entry.row, { entry, section: title });

  return lines
    .filter((line) => line.kind === 'item' || line.kind === 'rejected' || (line.price !== null && idIn(line)))
    .map((line) => {
      const { entry, section = '' } = places.get(line.row) ?? {};
      const text = wholeText(line);
      return {
        sheet: sheet.name,
        row: line.row,
        id: idIn(line),
        section,
        number: entry?.number ?? line.number,
        text,
        title: entry?.title ?? text,
        description: entry?.description ?? '',
        unit: line.unit,
        quantity: line.quantity,
        price: line.price,
        rejected: line.kind === 'rejected',
        // Quantities are the tender's own, so only remarks on the price matter.
        remarks: remarksOn(line, language)
          .filter(([code]) => line.kind === 'rejected' || code.startsWith('price_'))
          .map(([code, value]) => ({ code, reason: reasonText(code, value, language) })),
      };
    });
}

export function returnedRows(chosen: readonly ChosenSheet[], language: Language): ReturnedRow[] {
  refuseDoubts(chosen);
  return chosen.flatMap((sheet) => rowsOfSheet(sheet, language));
}
