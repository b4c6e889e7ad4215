import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
/** How far a thumb may wander between the two taps. */
const WANDER = 32;

type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

interface Tap {
  at: number;
  x: number;
  y: number;
  control: unknown;
  box: Box;
  byMouse: boolean;
}

let last: Tap | undefined;

/** Neighbours that only share an edge do not overlap. */
const overlap = (a: Box, b: Box): boolean =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;

/** Whether a finger tapped so recently that what happens now may be its second tap. */
export const justTapped = (): boolean => !!last && !last.byMouse && Date.now() - last.at < DOUBLE_TAP_MS;

/**
 * Notes a press, and says whether it is the second half of a double tap that has fallen on another
 * control, one that the first half put in its place. Pressing one control twice is never stray.
 */
export function isStrayTap(event: GestureResponderEvent | undefined): boolean {
  // A key or a screen reader presses at no point.
  if (!event?.nativeEvent?.pageX || !event.currentTarget?.getBoundingClientRect) return false;
  const { pageX: x, pageY: y, pointerType, detail } = event.nativeEvent as unknown as PointerEvent;
  const control = event.currentTarget;
  const tap = {
    at: Date.now(),
    x,
    y,
    control,
    box: control.getBoundingClientRect(),
    byMouse: pointerType === 'mouse',
  };
  const stray =
    !!last &&
    (tap.byMouse ? detail > 1 : justTapped()) &&
    control !== last.control &&
    Math.hypot(x - last.x, y - last.y) < WANDER &&
    overlap(tap.box, last.box);
  if (!stray) last = tap;
  return stray;
}
