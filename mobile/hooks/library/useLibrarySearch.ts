import type { LibraryItem } from '@cbq/domain/models';
import { useMemo } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { librarySearchOf } from '@/services/librarySearch';

import { useStoreValue } from '../core/useStore';

export interface LibraryResults {
  items: LibraryItem[];
  total: number;
  /** False when no item has every word, and these are the nearest. */
  complete: boolean;
  /** Below 1 while the library is being indexed. */
  progress: number;
  match: (text: string) => [start: number, end: number][];
}

interface SearchOptions {
  limit: number;
  /** Memoise these two. */
  filter?: (item: LibraryItem) => boolean;
  uses?: (id: string) => number;
}

export function useLibrarySearch(query: string, { limit, filter, uses }: SearchOptions): LibraryResults {
  const search = librarySearchOf(useWorkspace().store);
  const state = useStoreValue(() => search.state);
  return useMemo(
    () => ({
      ...search.index.search(query, { limit, filter, uses }),
      ...state,
      match: search.index.matcher(query),
    }),
    [search, state, query, limit, filter, uses],
  );
}
