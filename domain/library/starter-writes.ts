import type { NewNodeInput } from '../boq/operations';
import type { LibraryItem, LibrarySet } from '../models';
import type { RowWrite } from '../sync';
import { SAMPLE_BILL, STARTER_ITEMS, STARTER_SETS } from './starter';

export function starterWrites(newId: () => string): RowWrite[] {
  const ids = new Map<string, string>();
  const items = STARTER_ITEMS.map((item): RowWrite => {
    const id = newId();
    ids.set(item.code, id);
    return { method: 'put', resource: 'library-items', id, values: { ...item, starter: true } };
  });
  const sets = STARTER_SETS.map((set): RowWrite => {
    const lines = set.lines.map(({ code, factor }) => ({ library_item_id: ids.get(code), factor }));
    return { method: 'put', resource: 'library-sets', id: newId(), values: { ...set, lines, starter: true } };
  });
  return [...items, ...sets];
}

/** Items that the company's own sets use stay. */
export function starterRemovals(items: readonly LibraryItem[], sets: readonly LibrarySet[]): RowWrite[] {
  const used = new Set(
    sets.flatMap((set) => (set.starter ? [] : set.lines.map((line) => line.library_item_id))),
  );
  return [
    ...sets
      .filter((set) => set.starter)
      .map(({ id }): RowWrite => ({ method: 'delete', resource: 'library-sets', id })),
    ...items
      .filter((item) => item.starter && !used.has(item.id))
      .map(({ id }): RowWrite => ({ method: 'delete', resource: 'library-items', id })),
  ];
}

/** The sample bill's rows. They remember the starter items that the library has. */
export function sampleNodes(library: Iterable<LibraryItem>, newId: () => string): NewNodeInput[] {
  const items = new Map(STARTER_ITEMS.map((item) => [item.code, item]));
  const ids = new Map([...library].filter((item) => item.starter).map(({ code, id }) => [code, id]));
  return SAMPLE_BILL.flatMap(({ section, lines }): NewNodeInput[] => {
    const parent_id = newId();
    const rows = lines.map(({ code, ...figures }) => ({
      ...items.get(code),
      ...figures,
      id: newId(),
      parent_id,
      library_item_id: ids.get(code),
    }));
    return [{ id: parent_id, kind: 'section', short_text: section }, ...rows];
  });
}
