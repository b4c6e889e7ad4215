import type { Decimal } from '@cbq/domain/decimal';
import { lowestTotals, repriced } from '@cbq/domain/tenders/comparison';
import type { BriefRow } from '@cbq/domain/tenders/rows';
import { useState } from 'react';

import { type Bid, useOpenTender } from './useComparison';

interface TypedPrice {
  item: BriefRow;
  price: Decimal | null;
}

/** Undefined once the price is saved, or while it is no number. */
export type OnTyped = (typed: TypedPrice | undefined) => void;

/** The bid as it will stand once the price that is being typed is saved. */
export function useTypedBid(saved: Bid): { bid: Bid; onTyped: OnTyped } {
  const { bids } = useOpenTender();
  const [typed, onTyped] = useState<TypedPrice>();
  if (!typed) return { bid: saved, onTyped };
  const total = repriced(saved, typed.item, saved.priceOf(typed.item.id), typed.price);
  const [lowest = false] = lowestTotals([total, ...bids.filter((other) => other !== saved)]);
  return { bid: { ...saved, ...total, lowest }, onTyped };
}
