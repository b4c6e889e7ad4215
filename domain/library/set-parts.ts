import type { LibraryItem, LibrarySet } from '../models';
import { Refusal } from '../refusal';

/** A set that lost a part could not be inserted, and one that dropped it would be priced too low. */
export function checkInNoSet(items: ReadonlyMap<string, LibraryItem>, sets: Iterable<LibrarySet>): void {
  for (const set of sets) {
    for (const { library_item_id } of set.lines) {
      const part = items.get(library_item_id);
      if (part) throw new Refusal('item_in_set', { name: part.short_text, set: set.name });
    }
  }
}

export const partIds = ({ lines }: LibrarySet): string[] => lines.map((line) => line.library_item_id);

export function checkPartsExist(set: LibrarySet, items: ReadonlyMap<string, LibraryItem>): void {
  const at = partIds(set).findIndex((id) => !items.has(id));
  if (at >= 0)
    throw new Refusal('unknown_reference', { field: 'library_item_id' }).at(`lines.${at}.library_item_id`);
}
