import { indexById } from '../collections';
import type { LibrarySet } from '../models';
import { foldText } from '../text';
import { LibraryIndex } from './search';

const OPENING_LETTERS = 6;

/** Finds sets by name, reading words as the search for items does. */
export function setSearch(sets: Iterable<LibrarySet>): (query: string) => LibrarySet[] {
  const named = indexById(
    Array.from(sets, (set) => ({ set, id: set.id, code: '', short_text: set.name, description: '' })),
  );
  const index = new LibraryIndex<NonNullable<ReturnType<typeof named.get>>>();
  Array.from(index.sync(named));
  return (query) => {
    const { items, complete } = index.search(query, { limit: named.size });
    return complete ? items.map(({ set }) => set) : [];
  };
}

/** Sets follow the best item, unless the query opens the first set's name: "AB zid" wants a set, "žbuka" an item. */
export function amongItems<T>(items: T[], sets: LibrarySet[], query: string): (T | LibrarySet)[] {
  const opening = foldText(query).trim().slice(0, OPENING_LETTERS);
  const ahead = foldText(sets[0]?.name ?? '').startsWith(opening) ? 0 : 1;
  return [...items.slice(0, ahead), ...sets, ...items.slice(ahead)];
}
