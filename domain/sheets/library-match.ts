import { changedFields, groupBy } from '../collections';
import type { Row } from '../models';
import { unifyUnit } from '../units';

type LibraryItem = Row<'library-items'>;

export type ListedItem = Pick<
  LibraryItem,
  'code' | 'category' | 'short_text' | 'description' | 'unit' | 'default_price'
>;

/** Between a title and the words that tell it from its variants. Those depend on what else was in the file. */
export const VARIANT_MARK = ' · ';

const plain = (text: string): string => text.toLowerCase().replace(/\s+/g, ' ').trim();
const titleKey = ({ short_text }: ListedItem): string => plain(short_text.split(VARIANT_MARK, 1)[0] ?? '');

export const contentKey = (item: ListedItem): string =>
  `${unifyUnit(item.unit)}|${titleKey(item)}|${plain(item.description)}`;

/** Tells twins apart, which may differ only in category or price. */
const exactKey = ({ code, category, short_text, description, unit, default_price }: ListedItem): string =>
  [code, category, short_text, description.trim(), unit, Number(default_price)].join('|');

/** 1, 2, 3 is a place in somebody's list, and names another item in the next list. */
const isOrdinal = (code: string): boolean => /^[1-9]\d{0,2}(?:\.\d{1,2})*\.?$/.test(code);

/** For each listed item, the one in the library that it is: by its code, else by its text and unit. */
export function matchItems(
  listed: readonly ListedItem[],
  library: readonly LibraryItem[],
): (LibraryItem | undefined)[] {
  const matches: (LibraryItem | undefined)[] = listed.map(() => undefined);
  const free = new Set(library);
  const matchBy = (
    keyOf: (item: ListedItem) => string,
    fits = (_own: ListedItem, _known: ListedItem) => true,
  ): void => {
    if (free.size === 0 || !matches.includes(undefined)) return;
    const candidates = groupBy(free, keyOf);
    for (const [at, item] of listed.entries()) {
      const key = matches[at] ? '' : keyOf(item);
      const found = key
        ? candidates.get(key)?.find((known) => free.has(known) && fits(item, known))
        : undefined;
      if (found) free.delete((matches[at] = found));
    }
  };
  matchBy(exactKey);
  matchBy((item) => item.code && `${item.code}\n${contentKey(item)}`);
  matchBy((item) => item.code && `${item.code}\n${titleKey(item)}`);
  matchBy(({ code }) => (isOrdinal(code) ? '' : code));
  matchBy(contentKey, (own, known) => !own.code || !known.code);
  return matches;
}

/** What an import changes in an item that the library has. An empty cell erases nothing. */
export function updatesFor(listed: ListedItem, known: LibraryItem): Partial<ListedItem> {
  const given: Partial<ListedItem> = Object.fromEntries(Object.entries(listed).filter(([, value]) => value));
  // An old bill's sections and cut titles are no reason to rename or refile an item.
  if (!listed.code) {
    delete given.short_text;
    if (known.category) delete given.category;
  }
  return changedFields(known, given);
}
