import type { LibraryFilter } from '@cbq/domain/library/filter';
import { landingOf } from '@cbq/domain/library/target';
import { latestIn, type Reason, suggestionsFor } from '@cbq/domain/library/usage';
import { useDeferredValue, useMemo, useState } from 'react';

import { useOutline } from '../boq/useOutline';
import { useFavourites } from '../library/useFavourites';
import { type LibraryResults, useLibraryResults } from '../library/useLibraryResults';
import { useUsage } from '../library/useUsage';
import type { BasketState } from './useBasket';

const PAGE = 8;
const NOTHING: ReadonlyMap<string, Reason> = new Map();

export interface Offers extends LibraryResults {
  /** False for the first frame, in which the search box takes typing before any list is worked out. */
  ready: boolean;
  reasons: ReadonlyMap<string, Reason>;
  /** By library item, the number of its row in this bill. */
  alreadyAt: ReadonlyMap<string | null, string>;
}

/** What the picker lists: the search's results, or before any typing its suggestions. */
export function useOffers(
  boqId: string,
  { target, lines }: BasketState,
  query: string,
  filter: LibraryFilter | undefined,
): Offers {
  const outline = useOutline(boqId);
  const usage = useUsage();
  const favourites = useFavourites().ids;
  const ready = useDeferredValue(true, false) || query !== '';
  const untyped = query.trim() === '';

  function suggest(): ReadonlyMap<string, Reason> {
    if (!untyped) return NOTHING;
    const { parent_id } = landingOf(outline, target.place).place;
    const siblings = target.newSection ? [] : outline.rows.filter(({ node }) => node.parent_id === parent_id);
    const inSection = new Set([...siblings, ...lines].flatMap(({ node }) => node.library_item_id ?? []));
    return suggestionsFor(usage, { inSection, favourites, justUsed: latestIn(outline.rows) });
  }
  // Chosen again only when the user clears the search or moves the target, so nothing reorders under a finger.
  const occasion = JSON.stringify([untyped, target]);
  const [suggested, setSuggested] = useState(() => ({ occasion, reasons: suggest() }));
  if (suggested.occasion !== occasion) setSuggested({ occasion, reasons: suggest() });
  const reasons = untyped ? suggested.reasons : NOTHING;

  return {
    ...useLibraryResults(query, filter, ready ? PAGE : 0, reasons),
    ready,
    reasons,
    alreadyAt: useMemo(() => {
      const numbers = new Map<string | null, string>();
      if (ready) for (const { node, number } of outline.rows) numbers.set(node.library_item_id, number);
      return numbers;
    }, [outline, ready]),
  };
}
