import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useStableCallback } from '../core/useStableCallback';
import { rowAt } from './row-at';

/** The row whose actions are out, or on their way. */
export interface Swipe {
  rowId: string;
  /** How far the actions have come in from the right. */
  uncovered: SharedValue<number>;
  close: () => void;
}

export const SWIPE_WIDTH = 228;
/** A finger that goes this far sideways swipes, and one that first goes as far up or down scrolls. */
const SLOP = 12;
const DECISIVE = 32;
const SETTLE_MS = 120;

/** One gesture serves the whole list, since one for each row made rows twice as slow to draw. */
export function useRowSwipe(
  list: RefObject<FlashListRef<OutlineRow> | null>,
  shown: readonly OutlineRow[],
  enabled: boolean,
): [PanGesture, Swipe | undefined] {
  const [rowId, setRowId] = useState<string>();
  const uncovered = useSharedValue(0);
  const touch = useRef({ y: 0, from: 0 });
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined);

  const close = useStableCallback(() => {
    uncovered.set(withTiming(0, { duration: SETTLE_MS }));
    clearTimeout(closing.current);
    closing.current = setTimeout(() => setRowId(undefined), SETTLE_MS);
  });
  const begin = useStableCallback((y: number) => void (touch.current.y = y));
  const start = useStableCallback(() => {
    const under = list.current && rowAt(list.current, touch.current.y);
    const id = under && touch.current.y < under.bottom ? shown[under.index]?.node.id : undefined;
    clearTimeout(closing.current);
    touch.current.from = id === rowId ? uncovered.get() : 0;
    uncovered.set(touch.current.from);
    setRowId(id);
  });
  const follow = useStableCallback((rightward: number) =>
    uncovered.set(Math.max(0, Math.min(SWIPE_WIDTH, touch.current.from - rightward))),
  );
  const end = useStableCallback((rightward: number) => {
    const opens = Math.abs(rightward) < DECISIVE ? touch.current.from > 0 : rightward < 0;
    if (opens) uncovered.set(withTiming(SWIPE_WIDTH, { duration: SETTLE_MS }));
    else close();
  });

  const open = rowId !== undefined;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(enabled)
        // With nothing to close, a swipe to the right stays the system's way back.
        .activeOffsetX(open ? [-SLOP, SLOP] : -SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onBegin(({ y }) => begin(y))
        .onStart(start)
        .onUpdate(({ translationX }) => follow(translationX))
        .onEnd(({ translationX }) => end(translationX)),
    [enabled, open, begin, start, follow, end],
  );
  const swipe = useMemo(
    () => (enabled && rowId ? { rowId, uncovered, close } : undefined),
    [enabled, rowId, uncovered, close],
  );
  return [gesture, swipe];
}
