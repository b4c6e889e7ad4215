import { type Preview, previewResults } from '@cbq/domain/library/search/preview';
import type { LibraryItem, Row } from '@cbq/domain/models';
import { wordFilter } from '@cbq/domain/text';
import { useCallback, useMemo, useState } from 'react';

import { useOutline } from '../boq/useOutline';
import { useRows } from '../core/useStore';
import { useFavourites } from '../library/useFavourites';
import { type LibraryResults, useLibrarySearch } from '../library/useLibrarySearch';

const PAGE = 12;

export interface PickerResults extends LibraryResults {
  previews: Preview[];
  sets: Row<'library-sets'>[];
  /** By library item, the number of its row in this bill. */
  alreadyAt: ReadonlyMap<string | null, string>;
  showMore: () => void;
}

export function useResults(boqId: string, query: string, onlyFavourites: boolean): PickerResults {
  const { ids: favourites } = useFavourites();
  const { rows } = useOutline(boqId);
  const allSets = useRows('library-sets');
  const [more, setMore] = useState({ query, limit: PAGE });
  const limit = more.query === query ? more.limit : PAGE;

  // Ranked by the stars as they were on opening, so that the list never reorders under a finger.
  const [starredAtFirst] = useState(favourites);
  const uses = useCallback((id: string) => Number(starredAtFirst.has(id)), [starredAtFirst]);
  const filter = useCallback(
    (item: LibraryItem) => !item.archived && (!onlyFavourites || favourites.has(item.id)),
    [onlyFavourites, favourites],
  );
  const found = useLibrarySearch(query, { limit, filter, uses });

  return {
    ...found,
    previews: useMemo(() => previewResults(found.items, found.match), [found]),
    sets: query.trim().length < 2 ? [] : allSets.filter(({ name }) => wordFilter(query)(name)),
    alreadyAt: useMemo(() => new Map(rows.map(({ node, number }) => [node.library_item_id, number])), [rows]),
    showMore: () => setMore({ query, limit: limit + 2 * PAGE }),
  };
}
