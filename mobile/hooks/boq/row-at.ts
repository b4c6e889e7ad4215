import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { FlashListRef } from '@shopify/flash-list';

/** The row at this height of the list's window, or else the last one in view. */
export function rowAt(
  list: FlashListRef<OutlineRow>,
  y: number,
): { index: number; top: number; bottom: number } {
  const offset = list.getAbsoluteLastScrollOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (let index = startIndex; ; index++) {
    const { y: start = 0, height = 0 } = list.getLayout(index) ?? {};
    const top = start - offset;
    if (y < top + height || index >= endIndex) return { index, top, bottom: top + height };
  }
}
