import type { LibraryItem } from '../models';
import { compareText } from '../text';
import { unifyUnit } from '../units';

export interface LibraryFilter {
  /** Without it, the items that are not archived. */
  only?: 'favourites' | 'sets' | 'archived';
  category?: string;
  unit?: string;
}

export const isFiltering = (filter: LibraryFilter = {}): boolean => Object.values(filter).some(Boolean);

export function itemTest(
  { only, category, unit }: LibraryFilter,
  favourites: ReadonlySet<string>,
): (item: LibraryItem) => boolean {
  const archived = only === 'archived';
  const spellings = new Map<string, boolean>();
  const hasUnit = (written: string): boolean => {
    if (!spellings.has(written)) spellings.set(written, unifyUnit(written) === unit);
    return spellings.get(written) === true;
  };
  return (item) =>
    item.archived === archived &&
    only !== 'sets' &&
    (only !== 'favourites' || favourites.has(item.id)) &&
    (!category || item.category === category) &&
    (!unit || hasUnit(item.unit));
}

/** The categories or the units that the library has, in order. */
export function valuesOf(items: Iterable<LibraryItem>, field: 'category' | 'unit'): string[] {
  const written = [...new Set(Array.from(items, (item) => item[field]))].filter(Boolean);
  return [...new Set(field === 'unit' ? written.map(unifyUnit) : written)].sort(compareText);
}
