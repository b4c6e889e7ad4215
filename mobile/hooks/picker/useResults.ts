import { type Preview, previewResults } from '@cbq/domain/library/search/preview';
import { type LibraryUsage, type Reason, suggestionsFor } from '@cbq/domain/library/usage';
import type { LibraryItem, Row } from '@cbq/domain/models';
import { wordFilter } from '@cbq/domain/text';
import { unifyUnit } from '@cbq/domain/units';
import { useCallback, useMemo, useState } from 'react';

import { useOutline } from '../boq/useOutline';
import { useRows, useTable } from '../core/useStore';
import { useFavourites } from '../library/useFavourites';
import { type LibraryResults, useLibrarySearch } from '../library/useLibrarySearch';

const PAGE = 8;

export interface ResultFilter {
  favourites?: boolean;
  category?: string | null;
  unit?: string | null;
}

interface Request {
  boqId: string;
  sectionId: string | null;
  query: string;
  filter: ResultFilter | undefined;
  usage: LibraryUsage;
}

export interface PickerResults extends LibraryResults {
  previews: Preview[];
  reasons: ReadonlyMap<string, Reason>;
  sets: Row<'library-sets'>[];
  /** By library item, the number of its row in this bill. */
  alreadyAt: ReadonlyMap<string | null, string>;
  showMore: () => void;
}

export function useResults({ boqId, sectionId, query, filter: wanted, usage }: Request): PickerResults {
  const { ids: favourites } = useFavourites();
  const { rows } = useOutline(boqId);
  const library = useTable('library-items');
  const allSets = useRows('library-sets');
  const [more, setMore] = useState({ query, limit: PAGE });
  const limit = more.query === query ? more.limit : PAGE;

  // Chosen once, on opening, so that the list never reorders under a finger.
  const [suggested] = useState(() => {
    const inSection = rows.flatMap(({ node }) =>
      node.parent_id === sectionId ? (node.library_item_id ?? []) : [],
    );
    return suggestionsFor(usage, new Set(inSection), favourites);
  });
  const uses = useCallback((id: string) => usage[id]?.count ?? 0, [usage]);
  const filter = useCallback(
    ({ id, archived, category, unit }: LibraryItem) =>
      !archived &&
      (!wanted?.favourites || favourites.has(id)) &&
      (!wanted?.category || category === wanted.category) &&
      (!wanted?.unit || unifyUnit(unit) === wanted.unit),
    [wanted, favourites],
  );
  const found = useLibrarySearch(query, { limit, filter, uses });
  const untyped = query.trim() === '';

  const listed = useMemo(() => {
    const offered = untyped
      ? [...suggested.keys()].flatMap((id) => library.get(id) ?? []).filter(filter)
      : [];
    const items = [...offered, ...found.items.filter(({ id }) => !untyped || !suggested.has(id))];
    return { items, previews: previewResults(items, found.match) };
  }, [found, untyped, suggested, library, filter]);

  return {
    ...found,
    ...listed,
    reasons: untyped ? suggested : new Map(),
    sets: query.trim().length < 2 ? [] : allSets.filter(({ name }) => wordFilter(query)(name)),
    alreadyAt: useMemo(() => new Map(rows.map(({ node, number }) => [node.library_item_id, number])), [rows]),
    showMore: () => setMore({ query, limit: limit + 2 * PAGE }),
  };
}
