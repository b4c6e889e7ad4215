import type { Decimal } from '../decimal';
import type { RowReason } from '../locales/sheets';
import type { SheetRow } from './grid';
import type { Counters } from './item-number';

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
  /** It shares its row with the lower half of a header, and so titles a whole table. */
  inHeader?: boolean;
  source: SheetRow;
}

export const wholeText = ({ shortText, text }: Line): string =>
  shortText && text ? `${shortText}\n${text}` : shortText || text;
