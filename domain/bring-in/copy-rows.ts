import { type CopyOptions, copyNodes } from '../boq/copy';
import { sectionsAround } from '../boq/editing';
import { type NewNode, newNode } from '../boq/operations';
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

/** One insert batch of copies, inside a section titled `newSection` if there is one. */
export function copiesOf(
  rows: readonly OutlineRow[],
  { newSection, ...options }: Omit<CopyOptions, 'withNumbers'> & { newSection?: string },
): NewNode[] {
  const copies = copyNodes(
    rows.map(({ node }) => node),
    { ...options, withNumbers: false },
  );
  if (!newSection) return copies;
  const section: NewNode = {
    ...newNode.parse({ id: options.newId(), kind: 'section' }),
    short_text: newSection,
  };
  return [section, ...copies.map((copy) => ({ ...copy, parent_id: copy.parent_id ?? section.id }))];
}
