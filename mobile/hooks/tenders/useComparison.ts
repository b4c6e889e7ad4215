import type { Row } from '@cbq/domain/models';
import { lowestTotals, type OfferTotal, offerTotal } from '@cbq/domain/tenders/comparison';
import { type PriceOf, priceReader, withQuotes } from '@cbq/domain/tenders/prices';
import { type BriefRow, tenderRowsOf } from '@cbq/domain/tenders/rows';
import { byName, compareText } from '@cbq/domain/text';
import { createContext, use, useMemo } from 'react';

import { useOutline } from '../boq/useOutline';
import type { ScopeState } from '../core/useScopeState';
import { useTable } from '../core/useStore';
import { useBidders } from './useBidders';
import { usePriceTable } from './usePriceTable';

/** One bidder's whole offer. */
export interface Bid extends OfferTotal {
  partnerId: string;
  name: string;
  priceOf: PriceOf;
  lowest: boolean;
}

interface Comparison {
  state: ScopeState;
  tender: Row<'tenders'>;
  rows: BriefRow[];
  bids: Bid[];
}

const totalled = (rows: BriefRow[], priceOf: PriceOf): OfferTotal & Pick<Bid, 'priceOf'> => ({
  ...offerTotal(rows, priceOf),
  priceOf,
});

export function useComparison(tender: Row<'tenders'>): Comparison {
  const bidders = useBidders(tender.id);
  const partners = useTable('partners');
  const { state, table, typed } = usePriceTable(tender, bidders);
  const outline = useOutline(tender.boq_id);
  const frozen = tender.status === 'open' ? null : table.rows;
  const rows = useMemo(() => frozen ?? tenderRowsOf(outline), [frozen, outline]);

  // Apart from the typed prices, so that typing one totals only its own bidder again.
  const stored = useMemo(() => {
    const pricesOf = priceReader(table);
    return new Map(
      Object.keys(table.prices).map((partnerId) => [partnerId, totalled(rows, pricesOf(partnerId))]),
    );
  }, [table, rows]);

  const bids = useMemo(() => {
    const offers = [...new Set(bidders.map((bidder) => bidder.partner_id))].map((partnerId) => {
      const known = stored.get(partnerId);
      const own = typed.filter((quote) => quote.partner_id === partnerId);
      const offer = known && own.length === 0 ? known : totalled(rows, withQuotes(known?.priceOf, own));
      return { ...offer, partnerId, name: partners.get(partnerId)?.name ?? '' };
    });
    const lowest = lowestTotals(offers);
    return offers
      .map((offer, at) => ({ ...offer, lowest: lowest[at] === true }))
      .sort((a, b) => byName(a, b) || compareText(a.partnerId, b.partnerId));
  }, [stored, typed, bidders, partners, rows]);

  return useMemo(() => ({ state, tender, rows, bids }), [state, tender, rows, bids]);
}

/** A tender's screens share one fetch and one set of totals. */
export const ComparisonContext = createContext<Comparison | undefined>(undefined);

export function useOpenTender(): Comparison {
  const comparison = use(ComparisonContext);
  if (!comparison) throw new Error('No tender is open');
  return comparison;
}
