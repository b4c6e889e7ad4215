import type { LibraryFilter } from '@cbq/domain/library/filter';
import { type RefObject, useState } from 'react';
import type { TextInput } from 'react-native';

import { useIsWide } from '../core/useIsWide';
import type { BasketState } from './useBasket';
import { type Measuring, useMeasuring } from './useMeasuring';
import { type Offers, useOffers } from './useOffers';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

export interface Picker extends Measuring {
  query: string;
  filter: LibraryFilter | undefined;
  offers: Offers;
  /** The basket's lines are shown in place of the results. */
  reviewing: boolean;
  /** The id of the result that Enter takes, or that is being measured. */
  outlined: string | null | undefined;
  type: (query: string) => void;
  setFilter: (filter: LibraryFilter | undefined) => void;
  review: (shown: boolean) => void;
  /** Says whether the key was for the list, and not for the search's text. */
  pressKey: (key: string) => boolean;
  pressEnter: () => void;
  /** Ends the quantity, and selects the search's text for the next item. */
  next: () => void;
  insert: () => void;
}

/** The loop: search, tap, type the quantity, Next. */
export function usePicker(
  boqId: string,
  basket: BasketState,
  search: RefObject<TextInput | null>,
  { onInserted, onClose }: { onInserted: (ids: string[]) => void; onClose: () => void },
): Picker {
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>();
  const [reviewing, setReviewing] = useState(false);
  // Nowhere until the user types or steps, so that a second Enter does not take the same item again.
  const [cursor, setCursor] = useState(-1);
  const measuring = useMeasuring(basket);
  const offers = useOffers(boqId, basket, query, filter);
  const { listed } = offers;
  const pointedAt = listed[cursor];

  const insert = (): void => {
    const unread = basket.lines[basket.rows.indexOf(undefined)];
    if (unread) return measuring.measure(unread.node.id);
    const ids = basket.insert();
    if (ids) onInserted(ids);
  };

  return {
    ...measuring,
    ...{ query, filter, setFilter, offers, reviewing, insert },
    outlined: measuring.measured?.source ?? pointedAt?.id,
    type(text) {
      setQuery(text);
      setCursor(text.trim() ? 0 : -1);
    },
    review(shown) {
      measuring.measure();
      if (shown) search.current?.blur();
      setReviewing(shown);
    },
    pressKey(key) {
      const step = STEPS[key];
      if (step) setCursor(Math.max(0, Math.min(listed.length - 1, cursor + step)));
      if (step && cursor + step >= listed.length - 1) offers.showMore();
      if (key === 'Escape' && wide) onClose();
      return !!step;
    },
    pressEnter() {
      if (pointedAt) return 'lines' in pointedAt ? measuring.pickSet(pointedAt) : measuring.pick(pointedAt);
      if (wide && cursor < 0 && basket.lines.length > 0) insert();
      else if (!wide) search.current?.blur();
    },
    next() {
      measuring.measure();
      setCursor(-1);
      if (reviewing) return;
      search.current?.focus();
      // A browser's own selection on focus comes a moment late, and would swallow a quick first letter.
      (search.current as { select?: () => void } | null)?.select?.();
    },
  };
}
