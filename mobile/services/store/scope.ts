import type { ChangePage } from '@cbq/domain/sync';

import type { ScopeCache, Snapshot } from './scopeCache';
import { isEmpty, TablesDraft } from './tables';

/** The server's rows for the company, or for one project, kept up to date from the change feed. */
export class Scope {
  snapshot: Snapshot | undefined;
  /** The server says that the scope does not exist for this user. */
  gone = false;
  /** The store's tables hold its rows, so screens can show it. */
  shown = false;
  /** Rows received so far, while a pull of several pages is under way. */
  received = 0;
  readonly cacheRead: Promise<void>;

  /** The cursor of the last save. Empty pages move the snapshot's cursor on without one. */
  private savedCursor = 0;
  private unsaved: ChangePage[] = [];

  constructor(
    readonly projectId: string | null,
    private readonly cache: ScopeCache,
  ) {
    this.cacheRead = cache.load().then(
      (snapshot) => {
        this.snapshot = snapshot;
        this.savedCursor = snapshot?.cursor ?? 0;
      },
      // An unreadable cache is only a missing one.
      () => undefined,
    );
  }

  /** Takes in all pages at once, so that no half of a write is ever shown. Says whether any row changed. */
  async pull(fetchPage: (since: number) => Promise<ChangePage>, onProgress: () => void): Promise<boolean> {
    await this.cacheRead;
    let base = this.snapshot;
    let { cursor, access } = base ?? { cursor: 0, access: '' };
    let pages: ChangePage[] = [];
    try {
      for (let head = Infinity; cursor < head;) {
        const page = await fetchPage(cursor);
        if (cursor > 0 && (page.access !== access || page.head < cursor)) {
          [base, cursor, pages] = [undefined, 0, []];
          continue;
        }
        ({ cursor, access, head } = page);
        if (!isEmpty(page)) pages.push(page);
        if (cursor === head) break;
        for (const rows of Object.values(page.changes)) this.received += rows.length;
        onProgress();
      }
    } finally {
      this.received = 0;
    }

    const draft = new TablesDraft(base?.tables ?? {});
    for (const page of pages) draft.absorb(page);
    this.snapshot = { tables: draft.tables, cursor, access };
    this.gone = false;
    if (!base) this.savedCursor = 0;
    this.unsaved = this.savedCursor > 0 ? [...this.unsaved, ...pages] : [];
    return !base || pages.length > 0;
  }

  async save(): Promise<void> {
    const { snapshot, savedCursor, unsaved } = this;
    if (!snapshot || (savedCursor > 0 && unsaved.length === 0)) return;
    await this.cache.save(snapshot, savedCursor, unsaved);
    this.savedCursor = snapshot.cursor;
    this.unsaved = [];
  }

  async forget(): Promise<void> {
    this.gone = true;
    this.snapshot = undefined;
    await this.cache.clear();
  }
}
