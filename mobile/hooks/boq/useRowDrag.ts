import { type Drop, dropAt } from '@cbq/domain/boq/dropping';
import type { Place } from '@cbq/domain/boq/operations';
import type { OutlineRow } from '@cbq/domain/boq/outline';
import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useStableCallback } from '../core/useStableCallback';
import type { Ids } from './id-sets';
import { rowAt } from './row-at';

export interface RowDragOptions {
  list: RefObject<FlashListRef<OutlineRow> | null>;
  shown: readonly OutlineRow[];
  /** Returns every row that travels with the one that was picked up. */
  onLift: (row: OutlineRow) => Ids;
  /** Without a place, nothing moves. */
  onRelease: (moving: Ids, place: Place | undefined) => void;
}

/** Heights are from the top of the list's window. */
interface Drag {
  row: OutlineRow;
  moving: Ids;
  pointerY: number;
  gapY: number;
  drop: Drop;
}

/** This near the list's edge it scrolls, faster the farther the pointer goes. */
const EDGE = 56;
const SCROLL_SHARE = 0.25;

/**
 * One gesture serves all handles, and asks the list which row is under it. So rows cost nothing more,
 * and a drag outlives the recycling of the row that it began on.
 */
export function useRowDrag({
  list,
  shown,
  onLift,
  onRelease,
}: RowDragOptions): [PanGesture, Drag | undefined] {
  const [drag, setDrag] = useState<Drag>();
  const held = useRef<Pick<Drag, 'row' | 'moving' | 'pointerY'>>(undefined);

  const follow = useStableCallback((pointerY: number): Drag | undefined => {
    if (!held.current || !list.current) return undefined;
    held.current.pointerY = pointerY;
    const { row, moving } = held.current;
    const { index, top, bottom } = rowAt(list.current, pointerY);
    const below = pointerY > (top + bottom) / 2;
    const drop = dropAt(shown, index + Number(below), row, moving);
    const next = { ...held.current, gapY: below ? bottom : top, drop };
    setDrag(next);
    return next;
  });
  const lift = useStableCallback((pointerY: number) => {
    const under = list.current && rowAt(list.current, pointerY);
    const row = under && pointerY < under.bottom && shown[under.index];
    if (row) held.current = { row, moving: onLift(row), pointerY };
  });
  const release = useStableCallback((completed: boolean) => {
    const last = held.current && follow(held.current.pointerY);
    held.current = undefined;
    setDrag(undefined);
    if (last) onRelease(last.moving, completed && !last.drop.stays ? last.drop.place : undefined);
  });

  const dragging = !!drag;
  useEffect(() => {
    if (!dragging) return;
    let frame = requestAnimationFrame(function scroll() {
      frame = requestAnimationFrame(scroll);
      if (!held.current || !list.current) return;
      const { pointerY } = held.current;
      const past =
        Math.min(0, pointerY - EDGE) || Math.max(0, pointerY + EDGE - list.current.getWindowSize().height);
      if (!past) return;
      const offset = list.current.getAbsoluteLastScrollOffset() + past * SCROLL_SHARE;
      list.current.scrollToOffset({ offset: Math.max(0, offset), animated: false });
      follow(pointerY);
    });
    return () => cancelAnimationFrame(frame);
  }, [dragging, follow, list]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .activeCursor('grabbing')
        .onBegin(({ y }) => lift(y))
        .onUpdate(({ y }) => follow(y))
        .onFinalize((_, completed) => release(completed)),
    [lift, follow, release],
  );
  return [gesture, drag];
}
