import { highlighter, type Matcher } from './highlight';
import { type Clause, parseQuery, type Reach } from './query';
import { rank, type SearchOptions } from './ranking';
import { scoreClauses, withCodes } from './scoring';
import { type Searchable, TextIndex } from './text-index';

export type { Searchable };

interface SearchResult<T> {
  items: T[];
  /** The limit left some out. */
  more: boolean;
  /** False when no item has every word, and `items` are the nearest. */
  complete: boolean;
}

/** The work between two yields, in about the time that one character takes to index. */
const SLICE = 6000;
const LOOKING_AT_A_ROW = 4;
/** Empty slots are reclaimed, by indexing again, only once they outnumber the items by this many. */
const SPARE_SLOTS = 1000;

/** A trade word, a first letter, a beginning, a slip, a size, and an unfinished size after a word. */
const ONE_OF_EACH_KIND = ['ab', 'b', 'pl', 'temlj', 'fi 20', 'zid c20/2'];

const sameTexts = (a: Searchable, b: Searchable): boolean =>
  a.code === b.code && a.short_text === b.short_text && a.description === b.description;

export class LibraryIndex<T extends Searchable> {
  private index = new TextIndex<T>();
  private latestSync = 0;
  /** How the last search read its query, so that its results are highlighted in the same way. */
  private lastSearch?: { query: string; clauses: Clause[] };

  /**
   * Brings the index in line with `items`, yielding its progress (0..1) after each small slice of work.
   * The index can be searched between slices. Starting another sync ends this one.
   */
  *sync(items: ReadonlyMap<string, T>): Generator<number, void> {
    const run = ++this.latestSync;
    const rowCount = this.index.items.length + items.size;
    let rowsDone = 0;
    let work = 0;

    for (let slot = 0; slot < this.index.items.length; slot++, rowsDone++) {
      work += LOOKING_AT_A_ROW + this.refresh(slot, items);
      if (work < SLICE) continue;
      work = 0;
      yield rowsDone / rowCount;
      if (run !== this.latestSync) return;
    }
    if (this.index.items.length > 2 * this.index.slots.size + SPARE_SLOTS) this.index = new TextIndex();

    for (const item of items.values()) {
      if (this.index.slots.size === items.size) break;
      rowsDone++;
      work += LOOKING_AT_A_ROW + (this.index.slots.has(item.id) ? 0 : this.index.add(item));
      if (work < SLICE) continue;
      work = 0;
      yield Math.min(1, rowsDone / rowCount);
      if (run !== this.latestSync) return;
    }
    yield 1;
  }

  /** A query without words finds every item, the most used first. */
  search(query: string, options: SearchOptions<T> = {}): SearchResult<T> {
    const { index } = this;
    const attempt = (reach: Reach): SearchResult<T> => {
      const clauses = parseQuery(query, reach, index.vocabulary);
      this.lastSearch = { query, clauses };
      const scores = scoreClauses(index, clauses, reach === 'nearest' ? 'any' : 'all');
      if (clauses.length === 0) scores.slots = [...index.slots.values()];
      return { ...rank(index, withCodes(index, query, scores), options), complete: reach !== 'nearest' };
    };
    const strict = attempt('strict');
    return strict.items.length > 0 || query.trim() === '' ? strict : attempt('nearest');
  }

  /** Builds what searches build on first use, a step at a time, so that no keystroke waits for it. */
  *warmUp(): Generator<void> {
    for (const query of ONE_OF_EACH_KIND) yield void this.search(query);
  }

  /** Finds in any text the ranges that the query matches, for highlighting. */
  matcher(query: string): Matcher {
    if (this.lastSearch?.query !== query) this.search(query, { limit: 1 });
    return highlighter(this.lastSearch?.clauses ?? []);
  }

  /** Swaps in the slot's newer row, or empties the slot when its texts changed. Returns the work. */
  private refresh(slot: number, items: ReadonlyMap<string, T>): number {
    const indexed = this.index.items[slot];
    const current = indexed && items.get(indexed.id);
    if (!indexed || current === indexed) return 0;
    if (!current || !sameTexts(indexed, current)) return this.index.remove(slot);
    this.index.items[slot] = current;
    return LOOKING_AT_A_ROW;
  }
}
