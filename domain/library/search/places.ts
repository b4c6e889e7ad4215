import { type Field, occurrences, type Term } from './vocabulary';

/** The places of `starts` that have one of `places` at `offset` after them. Both lists ascend. */
function followedBy(starts: number[], places: number[], offset: number): number[] {
  const found: number[] = [];
  const count = places.length;
  let low = 0;
  for (let at = 0; at < starts.length && low < count; at++) {
    const wanted = (starts[at] as number) + offset;
    // Strides that double, then halving: quick whether the next place is near or far.
    let high = low;
    for (let stride = 1; high < count && (places[high] as number) < wanted; stride *= 2) {
      low = high + 1;
      high += stride;
    }
    if (high > count) high = count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((places[middle] as number) < wanted) low = middle + 1;
      else high = middle;
    }
    if (places[low] === wanted) found.push(wanted - offset);
  }
  return found;
}

/** Lists of the places where the steps occur side by side. Each place is that of the rarest step. */
function sideBySide(steps: Term[][], field: Field): number[][] {
  const [rarest, ...others] = steps
    .map((terms, offset) => ({ terms, offset, count: occurrences(terms) }))
    .sort((a, b) => a.count - b.count);
  if (!rarest) return [];
  let lists = rarest.terms.map((term) => term[field]);
  for (const { terms, offset } of others)
    lists = lists
      .flatMap((starts) => terms.map((term) => followedBy(starts, term[field], offset - rarest.offset)))
      .filter((starts) => starts.length > 0);
  return lists;
}

// Steps are made anew when the texts change, so their places can be kept as long as they are.
const known = {
  inTitles: new WeakMap<Term[][], number[][]>(),
  inDescriptions: new WeakMap<Term[][], number[][]>(),
};

export function placesOf(steps: Term[][], field: Field): number[][] {
  if (steps.length === 1) return (steps[0] ?? []).map((term) => term[field]);
  const lists = known[field].get(steps) ?? sideBySide(steps, field);
  known[field].set(steps, lists);
  return lists;
}
