import { inChunks } from '@cbq/domain/collections';
import { isFiltering, itemTest, type LibraryFilter } from '@cbq/domain/library/filter';
import { type Preview, previewResults } from '@cbq/domain/library/search/preview';
import { amongItems, setSearch } from '@cbq/domain/library/set-search';
import type { LibraryItem, LibrarySet } from '@cbq/domain/models';
import { useMemo, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { librarySearchOf } from '@/services/librarySearch';

import { useStoreValue, useTable } from '../core/useStore';
import { useFavourites } from './useFavourites';
import { useUsage } from './useUsage';

/** Unless sets are asked for, only this many stand above the items, and only once a word is typed. */
const SETS_AMONG_ITEMS = 2;
const WORD_LENGTH = 3;
/** Results are told apart from their neighbours, which keeps a long list cheap. */
const COMPARED_TOGETHER = 24;

const NOT_YET = { items: [], previews: new Map(), more: false, complete: true };

export interface LibraryResults {
  listed: (LibraryItem | LibrarySet)[];
  /** By item id. */
  previews: ReadonlyMap<string, Preview | undefined>;
  more: boolean;
  /** False when no item or set has every word, and these are the nearest. */
  complete: boolean;
  /** Below 1 while the library is being indexed. */
  progress: number;
  showMore: () => void;
}

/** The library's search, a page at a time. The items whose ids are keys of `first` lead the list. */
export function useLibraryResults(
  query: string,
  filter: LibraryFilter | undefined,
  page: number,
  first?: ReadonlyMap<string, unknown>,
): LibraryResults {
  const search = librarySearchOf(useWorkspace().store);
  const state = useStoreValue(() => search.state);
  const library = useTable('library-items');
  const allSets = useTable('library-sets');
  const favourites = useFavourites().ids;
  const usage = useUsage();
  const uses = useMemo(() => new Map(Object.entries(usage).map(([id, { count }]) => [id, count])), [usage]);
  const [more, setMore] = useState<{ query: string; limit: number }>();
  const limit = more?.query === query ? more.limit : page;

  const found = useMemo(() => {
    if (limit === 0) return { ...NOT_YET, ...state };
    const passes = itemTest(filter ?? {}, favourites);
    const result = search.index.search(query, { limit, filter: passes, uses });
    const leading = [...(first?.keys() ?? [])].flatMap((id) => library.get(id) ?? []).filter(passes);
    const items = [...leading, ...result.items.filter(({ id }) => !first?.has(id))].slice(0, limit);
    const match = search.index.matcher(query);
    const previews = inChunks(items, COMPARED_TOGETHER).flatMap((chunk) => previewResults(chunk, match));
    return { ...result, ...state, items, previews: new Map(items.map(({ id }, at) => [id, previews[at]])) };
  }, [search, state, library, query, limit, filter, favourites, uses, first]);

  const findSets = useMemo(() => setSearch(allSets.values()), [allSets]);
  const sets = useMemo(() => {
    if (filter?.only === 'sets') return findSets(query);
    const wanted = !isFiltering(filter) && query.trim().length >= WORD_LENGTH;
    return wanted ? findSets(query).slice(0, SETS_AMONG_ITEMS) : [];
  }, [findSets, filter, query]);

  const showMore = (): void => {
    if (found.more) setMore({ query, limit: limit + COMPARED_TOGETHER });
  };
  const { items, complete, ...rest } = found;
  // The nearest items are only a guess, so a set that has every word stands before them.
  const listed = complete ? amongItems(items, sets, query) : [...sets, ...items];
  return { ...rest, listed, complete: complete || sets.length > 0, showMore };
}
