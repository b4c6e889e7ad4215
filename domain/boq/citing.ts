import type { OutlineRow } from './outline';

/** Two counters with a mark between them, as in `2.4.` or `A-3`. */
const COMPOUND = /[\p{L}\d][^\p{L}\d]+[\p{L}\d]/u;

/**
 * A bill's items, numbered as they are cited away from it. Real bills count from `a)` or `1.` anew
 * in every section, so such a number follows its section's: `A.2.3. a)`.
 */
export function citedItems(rows: readonly OutlineRow[]): OutlineRow[] {
  const sections = new Map<string | null, string>();
  const items: OutlineRow[] = [];
  for (const row of rows) {
    const { id, kind, parent_id } = row.node;
    const section = sections.get(parent_id);
    const number = section && !COMPOUND.test(row.number) ? `${section} ${row.number}` : row.number;
    if (kind === 'section') sections.set(id, number);
    else items.push(number === row.number ? row : { ...row, number });
  }
  return items;
}
