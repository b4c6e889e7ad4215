import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect } from 'react';

import { useStableCallback } from '../core/useStableCallback';
import type { Ids } from './id-sets';

/** The row lands this far down the window. */
const FROM_TOP = 0.3;
const MOST_CORRECTIONS = 6;

/**
 * The list's own `scrollToIndex` draws five windows of rows on the way. This jumps to where the row is
 * estimated to be, and follows it while the rows around it are measured. Returns the function that stops it.
 */
function jumpTo(list: FlashListRef<OutlineRow>, index: number): () => void {
  let frame = 0;
  let steadyFor = 0;
  const aim = (corrections: number, last?: number): void => {
    const top = (list.getLayout(index)?.y ?? 0) + list.getFirstItemOffset();
    const offset = Math.max(0, Math.round(top - FROM_TOP * list.getWindowSize().height));
    steadyFor = offset === last ? steadyFor + 1 : 0;
    if (steadyFor < 2) list.scrollToOffset({ offset, animated: false });
    if (steadyFor < 3 && corrections > 0)
      frame = requestAnimationFrame(() => aim(corrections - Number(steadyFor === 0), offset));
  };
  aim(MOST_CORRECTIONS);
  return () => cancelAnimationFrame(frame);
}

/** Whenever `ids` changes, brings the first of those rows into view, unless one is in view already. */
export function useScrollToRows(
  list: RefObject<FlashListRef<OutlineRow> | null>,
  shown: readonly OutlineRow[],
  ids: Ids,
): void {
  const scroll = useStableCallback(() => {
    if (!list.current) return undefined;
    const wanted = ({ node }: OutlineRow): boolean => ids.has(node.id);
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    // The first and last visible rows may be cut off.
    if (shown.slice(startIndex + 1, endIndex).some(wanted)) return undefined;
    const index = shown.findIndex(wanted);
    return index >= 0 ? jumpTo(list.current, index) : undefined;
  });
  useEffect(() => (ids.size > 0 ? scroll() : undefined), [ids, scroll]);
}
