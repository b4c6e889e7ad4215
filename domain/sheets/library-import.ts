import { groupBy } from '../collections';
import { isZero, roundTo } from '../decimal';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import { MONEY_PLACES } from '../money';
import { Refusal } from '../refusal';
import { type ChosenSheet, refuseDoubts } from './choose-sheets';
import { type Entry, itemsOf } from './entries';
import type { Sheet } from './grid';
import { contentKey, type ListedItem, VARIANT_MARK } from './library-match';
import { checkLength, importedRow, type Notes, notesOn, rowNote } from './notes';
import type { ImportReport } from './report';
import { paragraphs, partTitle, shorten } from './titles';
import { namesNothing } from './wording';

const CODE_LENGTH = 100;
const VARIANT_LENGTH = 50;

interface Found {
  sheet: Sheet;
  entry: Entry;
  item: ListedItem;
}

/** A title that was cut from its description is not repeated before it. */
function fullText({ title, description }: Entry): string {
  return description.slice(0, 400).includes(title.slice(0, 15))
    ? description
    : paragraphs(title, description);
}

/** Outside its bill "a) beton" means nothing, so a part takes the text that it shares. */
function itemFrom(entry: Entry, shared: readonly Entry[], category: string): ListedItem {
  const [lead] = shared;
  const isBorrowed = lead && entry.title.startsWith(lead.title.slice(0, 15));
  const parts = [...shared.slice(1), entry].map(({ title }) => title).join(', ');
  return {
    code: entry.code,
    category: entry.category || category,
    short_text: lead && !isBorrowed ? partTitle(lead.title, parts) : entry.title,
    description: lead
      ? paragraphs(...shared.map(fullText), isBorrowed ? entry.description : fullText(entry))
      : entry.description,
    unit: entry.unit,
    default_price: entry.price === null || isZero(entry.price) ? null : roundTo(entry.price, MONEY_PLACES),
  };
}

/** The innermost group of works is an item's category. */
function collect(
  sheet: Sheet,
  entries: readonly Entry[],
  shared: readonly Entry[],
  category: string,
): Found[] {
  return entries.flatMap((entry) => {
    if (entry.kind === 'item') return [{ sheet, entry, item: itemFrom(entry, shared, category) }];
    return entry.sharedText || shared.length > 0
      ? collect(sheet, entry.children, [...shared, entry], category)
      : collect(sheet, entry.children, [], entry.title);
  });
}

/** Items of one title and unit get the words at which their descriptions part. */
function tellVariantsApart(items: readonly ListedItem[]): void {
  for (const group of groupBy(items, ({ short_text, unit }) => `${short_text}|${unit}`).values()) {
    if (group.length === 1) continue;
    const sorted = group
      .map((item) => ({ item, words: item.description.split(/\s+/) }))
      .sort((a, b) => (a.item.description < b.item.description ? -1 : 1));
    const wordsInCommon = (a: string[], b: string[] = []): number => {
      const at = a.findIndex((word, index) => word !== b[index]);
      return at < 0 ? a.length : at;
    };
    for (const [at, { item, words }] of sorted.entries()) {
      const common = Math.max(
        wordsInCommon(words, sorted[at - 1]?.words),
        wordsInCommon(words, sorted[at + 1]?.words),
      );
      if (common >= words.length) continue;
      const own = shorten(words.slice(Math.max(0, common - 2), common + 10).join(' '), VARIANT_LENGTH);
      if (!namesNothing(own) && item.short_text.length < LIMITS.titleLength - 2 * VARIANT_LENGTH)
        item.short_text += VARIANT_MARK + own;
    }
  }
}

/** An old bill repeats an item from room to room. The first stays, with the first price that any of them has. */
function withoutRepeats(
  found: readonly Found[],
  notes: Notes,
  language: Language,
  keepTwins: boolean,
): Found[] {
  const firsts = new Map<string, Found>();
  for (const each of found) {
    const { sheet, entry, item } = each;
    const source = { row: entry.row, cells: [entry.title || entry.code] };
    const key = keepTwins ? `${sheet.name}!${entry.row}` : `${item.code}|${contentKey(item)}`;
    const first = firsts.get(key);
    if (!item.short_text) notes.rejected.push(rowNote(sheet, source, 'no_text', '', language));
    else if (!first) firsts.set(key, each);
    else {
      first.item.default_price ??= item.default_price;
      notes.skipped.push(
        rowNote(sheet, source, 'repeated_item', `${first.entry.row} (${first.sheet.name})`, language),
      );
    }
  }
  return [...firsts.values()];
}

/** The library keeps no sections, so their conditions are listed as left out. */
function conditionsIn(sheet: Sheet, entries: readonly Entry[], language: Language): ImportReport['skipped'] {
  return entries.flatMap(({ kind, row, title, description, sharedText, children }) => {
    if (kind === 'item' || (sharedText && children.length > 0)) return [];
    const lost = children.length === 0 ? paragraphs(title, description) : description;
    const own = lost ? [rowNote(sheet, { row, cells: [lost] }, 'not_an_item', '', language)] : [];
    return [...own, ...conditionsIn(sheet, children, language)];
  });
}

export function planLibraryImport(
  sheets: readonly Sheet[],
  chosen: readonly ChosenSheet[],
  language: Language,
): { items: ListedItem[]; report: ImportReport } {
  refuseDoubts(chosen);
  const count = chosen.reduce((sum, { entries }) => sum + itemsOf(entries).length, 0);
  if (count > LIMITS.importedLibraryRows)
    throw new Refusal('too_many_imported_rows', { count, max: LIMITS.importedLibraryRows });

  const notes = notesOn(sheets, chosen, language);
  notes.flagged = notes.flagged.filter(({ code }) => code.startsWith('price'));
  for (const { sheet, entries, prose } of chosen) {
    const outside = prose.map(({ source }) => rowNote(sheet, source, 'not_an_item', '', language));
    notes.skipped = notes.skipped.concat(outside, conditionsIn(sheet, entries, language));
  }
  const all = chosen.flatMap(({ sheet, entries }) =>
    collect(sheet, entries, [], chosen.length > 1 ? sheet.name.trim() : ''),
  );
  // Twins in our own export of the library are both in the library.
  const isOwnList = chosen.every(
    ({ layout }) => layout.markColumn !== undefined && layout.columns.quantity === undefined,
  );
  const found = withoutRepeats(all, notes, language, isOwnList);
  if (found.length === 0 && notes.rejected.length === 0) throw new Refusal('nothing_to_import');

  const hasOwnTitles = new Set(
    chosen.filter(({ layout }) => layout.columns.short_text !== undefined).map(({ sheet }) => sheet),
  );
  tellVariantsApart(found.filter(({ sheet }) => !hasOwnTitles.has(sheet)).map(({ item }) => item));
  for (const { sheet, entry, item } of found) {
    checkLength(sheet.name, entry.row, item.code, CODE_LENGTH);
    checkLength(sheet.name, entry.row, item.category, LIMITS.titleLength);
    checkLength(sheet.name, entry.row, item.description);
  }
  const items = found.map(({ sheet, entry, item }) =>
    importedRow(sheet.name, {
      ...entry,
      number: item.code,
      title: item.short_text,
      quantity: null,
      price: item.default_price,
    }),
  );
  return { items: found.map(({ item }) => item), report: { imported: found.length, items, ...notes } };
}
