import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

import { useStableCallback } from '../core/useStableCallback';
import type { Ids } from './id-sets';

/** Whenever `ids` changes, brings the first of those rows into view, unless one is in view already. */
export function useScrollToRows(
  list: RefObject<FlashListRef<OutlineRow> | null>,
  shown: readonly OutlineRow[],
  ids: Ids,
): void {
  const scroll = useStableCallback(() => {
    if (!list.current) return;
    const wanted = ({ node }: OutlineRow): boolean => ids.has(node.id);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The first and last visible rows may be cut off.
    if (shown.slice(startIndex + 1, endIndex).some(wanted)) return;
    const index = shown.findIndex(wanted);
    if (index >= 0) void list.current.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    if (ids.size > 0) scroll();
  }, [ids, scroll]);
}
