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
  const changes: PriceChange[] = [];
  for (const row of rows) {
    const { id, library_item_id, unit, unit_price, quantity } = row.node;
    const item = library_item_id ? library.get(library_item_id) : undefined;
    const price = item?.default_price;
    // This runs at every edit, so the usual case is settled before any arithmetic.
    if (!price || price === unit_price || item.archived || item.unit !== unit) continue;
    if (toCents(price) !== toCents(unit_price))
      changes.push({ id, row, price, effect: lineAmount(quantity, price) - row.amount });
  }
  return changes;
}
