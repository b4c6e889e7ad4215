import { sectionsAround } from '../boq/finding';
import { type OutlineRow, withDescendants } from '../boq/outline';

type Ids = ReadonlySet<string>;

/** A section's tick goes for all its rows. Under a ticked section, a row keeps the sections in between. */
export function toggleTick(rows: readonly OutlineRow[], ticked: Ids, id: string): Ids {
  const own = new Set([id]);
  const inside = new Set(withDescendants(rows, own).map(({ node }) => node.id));
  if (ticked.has(id)) return new Set([...ticked].filter((each) => !inside.has(each)));
  const outwards = [...sectionsAround(rows, own)];
  const between = outwards.slice(0, outwards.findLastIndex((each) => ticked.has(each)) + 1);
  return new Set([...ticked, ...between, ...inside]);
}
