import { citedItems } from '@cbq/domain/boq/citing';
import { rowTitle } from '@cbq/domain/boq/outline';
import { useMemo } from 'react';

import { useOutlines } from './useOutline';

/** The number and text of each item of the active project, by its id. */
export function useItemTitles(): ReadonlyMap<string | null, string> {
  const outlines = useOutlines();
  return useMemo(() => {
    const items = [...outlines.values()].flatMap(({ rows }) => citedItems(rows));
    return new Map(items.map((row) => [row.node.id, rowTitle(row)]));
  }, [outlines]);
}
