import { indexById } from '../collections';
import type { LibrarySet } from '../models';
import { LibraryIndex } from './search';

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
