import { type Scores, START_OF_CODE } from './scoring';
import type { Searchable, TextIndex } from './text-index';

export interface SearchOptions<T> {
  limit?: number;
  filter?: (item: T) => boolean;
  /** How often an item has been used. It decides between items that match about equally. */
  uses?: (id: string) => number;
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

/** The best of the scored items, without sorting them all, and how many pass the filter. */
export function rank<T extends Searchable>(
  { items, titleLengths }: TextIndex<T>,
  { slots, points: scored }: Scores,
  { limit = 50, filter, uses }: SearchOptions<T>,
): { items: T[]; total: number } {
  let kept: Ranked<T>[] = [];
  let last: Ranked<T> | undefined;
  let toBeat = 0;
  let total = 0;
  const mostForUse = uses ? MUCH_USED : 0;
  const mostAdded = SHORT_TITLE + mostForUse;
  for (let at = 0, count = slots.length; at < count; at++) {
    const slot = slots[at] as number;
    const item = items[slot];
    if (!item || (filter && !filter(item))) continue;
    total++;
    let points = scored[slot] as number;
    if (points + mostAdded < toBeat) continue;
    // Items found by their code stay in the order of their codes.
    if (points < START_OF_CODE) {
      // With nothing typed there is no match for a short title to sharpen.
      if (points > 0) points += ((SHORT_TITLE * 8) / (8 + (titleLengths[slot] as number))) | 0;
      if (points + mostForUse < toBeat) continue;
      const used = uses ? uses(item.id) : 0;
      if (used > 0) points += Math.round((MUCH_USED * used) / (used + 2));
    }
    if (points < toBeat || (points === toBeat && last && item.code > last.item.code)) continue;
    if (kept.push({ item, points }) > 2 * limit + 50) {
      kept = kept.sort(inOrder).slice(0, limit);
      last = kept.at(-1);
      toBeat = last?.points ?? Infinity;
    }
  }
  const best = kept.sort(inOrder).slice(0, limit);
  return { items: best.map(({ item }) => item), total };
}
