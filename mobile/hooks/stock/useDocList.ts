import type { StockDocSummary } from '@cbq/domain/models/stock';
import { wordFilter } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRows } from '../core/useStore';
import { useDocWords } from './useDocWords';
import { type Posted, usePostedDocs } from './usePostedData';

const newestFirst = (a: StockDocSummary, b: StockDocSummary): number =>
  a.date === b.date ? b.rev - a.rev : a.date < b.date ? 1 : -1;

/** Every draft, then the month's posted documents. */
export function useDocList(
  month: string,
  query: string,
): Omit<Posted<unknown>, 'data'> & { docs: StockDocSummary[] } {
  const drafts = useRows('stock-docs');
  const { data, ...status } = usePostedDocs(month);
  const wordsOf = useDocWords();
  const all = useMemo(() => {
    const posted = [...(data?.items ?? [])].sort(newestFirst);
    const postedIds = new Set(posted.map(({ id }) => id));
    return [...drafts.filter(({ id }) => !postedIds.has(id)).sort(newestFirst), ...posted];
  }, [drafts, data]);
  const docs = useMemo(() => {
    const matches = wordFilter(query);
    return query ? all.filter((doc) => matches(Object.values(wordsOf(doc)).join(' '))) : all;
  }, [all, query, wordsOf]);
  return { ...status, docs };
}
