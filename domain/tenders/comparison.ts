import type { Decimal } from '../decimal';
import { type Cents, lineAmount, toCents } from '../money';
import type { PriceOf } from './prices';
import { type BriefRow, itemsIn } from './rows';

export interface OfferTotal {
  total: Cents;
  priced: number;
  /** Items without a price. With any, the total is incomplete. */
  missing: number;
}

export function offerTotal(rows: readonly BriefRow[], priceOf: PriceOf): OfferTotal {
  const sum = { total: 0n, priced: 0, missing: 0 };
  for (const { id, quantity } of itemsIn(rows)) {
    const price = priceOf(id);
    if (price === null) sum.missing++;
    else {
      sum.priced++;
      sum.total += lineAmount(quantity, price);
    }
  }
  return sum;
}

/** The total once one item's price changes, without another pass over the bill. */
export function repriced(
  offer: OfferTotal,
  item: BriefRow,
  from: Decimal | null,
  to: Decimal | null,
): OfferTotal {
  const before = offerTotal([item], () => from);
  const after = offerTotal([item], () => to);
  return {
    total: offer.total - before.total + after.total,
    priced: offer.priced - before.priced + after.priced,
    missing: offer.missing - before.missing + after.missing,
  };
}

/** Every tie is marked, and a missing figure never is. */
function markLowest(figures: readonly (Cents | null)[]): boolean[] {
  let lowest: Cents | undefined;
  for (const figure of figures)
    if (figure !== null && (lowest === undefined || figure < lowest)) lowest = figure;
  return figures.map((figure) => figure === lowest);
}

/** For one item, which bidders' prices get the mark. Zero is a price. */
export const lowestPrices = (prices: readonly (Decimal | null)[]): boolean[] =>
  markLowest(prices.map((price) => (price === null ? null : toCents(price))));

/** Only complete offers are ranked. */
export const lowestTotals = (totals: readonly OfferTotal[]): boolean[] =>
  markLowest(totals.map(({ total, priced, missing }) => (priced > 0 && missing === 0 ? total : null)));
