import type { OutlineRow } from '../boq/outline';
import type { Decimal } from '../decimal';
import type { LibraryItem } from '../models';
import { type Cents, lineAmount, toCents } from '../money';

export interface PriceChange {
  id: string;
  row: OutlineRow;
  price: Decimal;
  /** What the library's price would add to the bill's total. */
  effect: Cents;
}

/** Rows priced otherwise than today's library. A price for another unit is not comparable. */
export function priceChanges(
  rows: readonly OutlineRow[],
  library: ReadonlyMap<string, LibraryItem>,
): PriceChange[] {
  return rows.flatMap((row) => {
    const { id, library_item_id, unit, unit_price, quantity } = row.node;
    const item = library.get(library_item_id ?? '');
    if (!item?.default_price || item.archived || item.unit !== unit) return [];
    const price = item.default_price;
    return toCents(price) === toCents(unit_price)
      ? []
      : [{ id, row, price, effect: lineAmount(quantity, price) - row.amount }];
  });
}
