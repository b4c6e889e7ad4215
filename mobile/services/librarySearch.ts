import { LibraryIndex } from '@cbq/domain/library/search';
import type { LibraryItem } from '@cbq/domain/models';

import type { LocalStore } from './store/localStore';

/** Indexing stops this often, so that the screen can paint and take keys. */
const SLICE_MS = 12;
/** Up to this many new items are taken in without a word, so that an edit moves nothing on screen. */
const FEW_ITEMS = 200;

/** Keeps a search index in step with the store's library, a slice at a time. */
class LibrarySearch {
  readonly index = new LibraryIndex<LibraryItem>();
  /** Replaced whenever a search could give another answer. */
  state = { progress: 0 };

  private items: ReadonlyMap<string, LibraryItem> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly store: LocalStore) {
    store.subscribe(() => this.follow());
    this.follow();
  }

  private follow(): void {
    const items = this.store.table('library-items');
    if (items === this.items) return;
    const quiet = this.state.progress === 1 && items.size - (this.items?.size ?? 0) <= FEW_ITEMS;
    this.items = items;
    clearTimeout(this.timer);
    const steps = this.index.sync(items);
    const work = (): void => {
      const until = Date.now() + SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < until) step = steps.next();
      // Rounded up, so that the first slice already shows items.
      const progress = step.done ? 1 : Math.min(Math.ceil(step.value * 10) / 10, 0.9);
      if (!step.done) this.timer = setTimeout(work);
      if (!step.done && (quiet || progress === this.state.progress)) return;
      if (step.done && !quiet) this.warm(this.index.warmUp());
      this.state = { progress };
      this.store.notify();
    };
    this.timer = setTimeout(work);
  }

  private warm(steps: Generator<void>): void {
    this.timer = setTimeout(() => steps.next().done || this.warm(steps));
  }
}

const searches = new WeakMap<LocalStore, LibrarySearch>();

/** Indexing starts with the first call, and the index then serves every screen. */
export function librarySearchOf(store: LocalStore): LibrarySearch {
  let search = searches.get(store);
  if (!search) searches.set(store, (search = new LibrarySearch(store)));
  return search;
}
