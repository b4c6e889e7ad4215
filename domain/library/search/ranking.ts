import { type Scores, START_OF_CODE } from './scoring';
import type { Searchable, TextIndex } from './text-index';

export interface SearchOptions<T> {
  limit?: number;
  filter?: (item: T) => boolean;
  /** By id, how often an item has been used. It decides between items that match about equally. */
  uses?: ReadonlyMap<string, number>;
}

interface Ranked<T> {
  item: T;
  points: number;
}

const SHORT_TITLE = 1000;
const MUCH_USED = 1200;

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

const inOrder = (a: Ranked<Searchable>, b: Ranked<Searchable>): number =>
  b.points - a.points ||
  compare(a.item.code, b.item.code) ||
  compare(a.item.short_text, b.item.short_text) ||
  compare(a.item.id, b.item.id);

function pointsForUse(
  { items, slots }: TextIndex<Searchable>,
  uses: SearchOptions<never>['uses'],
): Int16Array {
  const points = new Int16Array(items.length);
  uses?.forEach((count, id) => {
    const slot = slots.get(id);
    if (slot !== undefined) points[slot] = Math.round((MUCH_USED * count) / (count + 2));
  });
  return points;
}

/** The best of the scored items that pass the filter, without sorting them all, and whether there are more. */
export function rank<T extends Searchable>(
  index: TextIndex<T>,
  { slots, points: scored }: Scores,
  { limit = 50, filter, uses }: SearchOptions<T>,
): { items: T[]; more: boolean } {
  const { items, titleLengths } = index;
  const forUse = pointsForUse(index, uses);
  // The app's bundler looks an import up again at each use.
  const byCode = START_OF_CODE;
  let kept: Ranked<T>[] = [];
  let last: Ranked<T> | undefined;
  let toBeat = 0;
  for (let at = 0, count = slots.length; at < count; at++) {
    const slot = slots[at] as number;
    let points = scored[slot] as number;
    // Items found by their code stay in the order of their codes.
    if (points < byCode) {
      // With nothing typed there is no match for a short title to sharpen.
      if (points > 0) points += ((SHORT_TITLE * 8) / (8 + (titleLengths[slot] as number))) | 0;
      points += forUse[slot] as number;
    }
    // Most items fall out here, unread.
    if (points < toBeat) continue;
    const item = items[slot];
    if (!item || (points === toBeat && last && item.code > last.item.code) || (filter && !filter(item)))
      continue;
    if (kept.push({ item, points }) > 2 * limit + 50) {
      kept = kept.sort(inOrder).slice(0, limit + 1);
      last = kept.at(-1);
      toBeat = last?.points ?? Infinity;
    }
  }
  const best = kept.sort(inOrder).slice(0, limit);
  return { items: best.map(({ item }) => item), more: kept.length > limit };
}
