import { quantityOf } from '@cbq/domain/certificates/log-book';
import { type Decimal, sumDecimals } from '@cbq/domain/decimal';
import type { LogEntry } from '@cbq/domain/models/certificate';
import { QUANTITY_PLACES } from '@cbq/domain/money';
import { wordFilter } from '@cbq/domain/text';
import { useDeferredValue, useMemo, useState } from 'react';

import { useItemTitles } from '../boq/useItemTitles';
import { useRows, useTable } from '../core/useStore';

interface EntryListState {
  query: string;
  setQuery: (query: string) => void;
  itemId: string | null;
  setItemId: (id: string | null) => void;
  /** Newest first. */
  entries: LogEntry[];
  titles: ReadonlyMap<string | null, string>;
  /** The sum of the entries shown, once they are those of one item. */
  measured: Decimal | undefined;
}

const newestFirst = (a: LogEntry, b: LogEntry): number => (a.date === b.date ? 0 : a.date < b.date ? 1 : -1);

export function useEntryList(): EntryListState {
  const rows = useRows('log-entries');
  const sheets = useTable('proof-sheets');
  const titles = useItemTitles();
  const [query, setQuery] = useState('');
  const [itemId, setItemId] = useState<string | null>(null);
  const sought = useDeferredValue(query);

  const sorted = useMemo(() => [...rows].reverse().sort(newestFirst), [rows]);
  const entries = useMemo(() => {
    const matches = wordFilter(sought);
    return sorted.filter(
      ({ node_id, location }) =>
        (!itemId || node_id === itemId) && matches(`${titles.get(node_id)} ${location}`),
    );
  }, [sorted, sought, itemId, titles]);
  const measured = itemId
    ? sumDecimals(
        entries.map((entry) => quantityOf(entry, sheets)),
        QUANTITY_PLACES,
      )
    : undefined;
  return { query, setQuery, itemId, setItemId, entries, titles, measured };
}
