import type { Place } from './operations';
import type { OutlineRow } from './outline';

export interface Drop {
  place: Place;
  /** The section that takes the rows; none at the top level. */
  section: OutlineRow | undefined;
  /** The rows are there already. */
  stays: boolean;
}

/**
 * Where rows land when they are let go above `shown[gap]`. `moving` holds them with all that is inside them.
 * An item joins the section above the gap, even a collapsed one. A section keeps its level where it can.
 */
export function dropAt(
  shown: readonly OutlineRow[],
  gap: number,
  held: OutlineRow,
  moving: ReadonlySet<string>,
): Drop {
  const isMoving = (index: number): boolean => moving.has(shown[index]?.node.id ?? '');
  let [up, down] = [gap - 1, gap];
  while (isMoving(up)) up--;
  while (isMoving(down)) down++;
  const [above, below] = [shown[up], shown[down]];

  const deepest = above ? above.depth + Number(above.node.kind === 'section') : 0;
  const passed = shown.slice(up + 1, down);
  const stays = passed.includes(held) && passed.filter(({ depth }) => depth <= held.depth).length === 1;
  const wanted = held.node.kind === 'section' || stays ? held.depth : deepest;
  const depth = Math.min(deepest, Math.max(wanted, below?.depth ?? 0));

  const nearestAbove = (level: number): OutlineRow | undefined => {
    let at = up;
    while (at >= 0 && (shown[at]?.depth ?? 0) > level) at--;
    return shown[at]?.depth === level ? shown[at] : undefined;
  };
  const section = depth > 0 ? nearestAbove(depth - 1) : undefined;
  const intoCollapsed = !!section && section === above && (below?.depth ?? 0) < depth;
  return {
    section,
    place: {
      parent_id: section?.node.id ?? null,
      after_id: intoCollapsed ? undefined : (nearestAbove(depth)?.node.id ?? null),
    },
    stays: stays && depth === held.depth && moving.size === held.descendants + 1,
  };
}
