import type { Row } from '@cbq/domain/models';
import { latestRev, type PriceTable, type Quote } from '@cbq/domain/tenders/prices';
import { useMemo, useState } from 'react';

import { pricesPath } from '@/services/entities/tenders';

import type { ScopeState } from '../core/useScopeState';
import { useServerData } from '../core/useServerData';
import { useRows } from '../core/useStore';

const NO_PRICES: PriceTable = { rev: 0, node_ids: [], prices: {}, rows: null };

interface Prices {
  state: ScopeState;
  table: PriceTable;
  /** Typed on this device, oldest first, and not yet in the table. */
  typed: Quote[];
}

/** Offers are not in the project's cache: the store holds only queued ones, and the rest are fetched by tender. */
export function usePriceTable(tender: Row<'tenders'>, bidders: readonly Row<'tender-bidders'>[]): Prices {
  const rev = latestRev([tender, ...bidders]);
  const [openedUnsent] = useState(rev === 0);
  const { data, failure } = useServerData<PriceTable>(rev > 0 ? pricesPath(tender.id) : undefined, rev);
  const table = data ?? NO_PRICES;

  // A price leaves the queue before the table that has it arrives, and is held meanwhile.
  const queued = useRows('offers');
  const isBehind = table.rev < rev;
  const [held, setHeld] = useState({ queued, isBehind, offers: queued });
  if (held.queued !== queued || held.isBehind !== isBehind)
    setHeld({ queued, isBehind, offers: isBehind ? [...held.offers, ...queued] : queued });
  const typed = useMemo(
    () => held.offers.filter((offer) => offer.tender_id === tender.id),
    [held, tender.id],
  );

  const waiting = failure ? 'unreachable' : 'loading';
  return { state: data || openedUnsent ? 'ready' : waiting, table, typed };
}
