import type { ChangePage } from '@cbq/domain/sync';

import type { Position, ScopeCache, Snapshot } from './scopeCache';
import { isEmpty, TablesDraft } from './tables';

/** Writing a large cache is costly, so after a failure some saves are left out. */
const SAVES_SKIPPED = 20;

/** Pages that have arrived but do not yet reach the feed's head. */
interface Download extends Position {
  base: Snapshot | undefined;
  pages: ChangePage[];
}

const startingFrom = (base?: Snapshot): Download => ({
  base,
  pages: [],
  cursor: base?.cursor ?? 0,
  access: base?.access ?? '',
});

/** The server's rows for the company, or for one project, kept up to date from the change feed. */
export class Scope {
  snapshot: Snapshot | undefined;
  /** The server says that the scope does not exist for this user. */
  gone = false;
  /** The store's tables hold its rows, so screens can show it. */
  shown = false;
  /** Rows received and still to come, while a pull of several pages is under way. */
  received = 0;
  remaining = 0;
  /** The device has no room for it. */
  cacheFailing = false;
  readonly cacheRead: Promise<void>;

  /** Outlives a lost connection, so that a long first sync goes on where it stopped. */
  private download: Download | undefined;
  /** The cursor of the last save. Empty pages move the snapshot's cursor on without one. */
  private savedCursor = 0;
  private unsaved: ChangePage[] = [];
  private savesToSkip = 0;

  constructor(
    readonly projectId: string | null,
    private readonly cache: ScopeCache,
    private readonly newId: () => string,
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
    const { base, pages, cursor, access } = await this.fetchToHead(fetchPage, onProgress);
    this.endDownload();

    const draft = new TablesDraft(base?.tables ?? {});
    for (const page of pages) draft.absorb(page);
    this.snapshot = { tables: draft.tables, cursor, access };
    this.gone = false;
    if (!base) this.savedCursor = 0;
    this.unsaved = this.savedCursor > 0 ? [...this.unsaved, ...pages] : [];
    return !base || pages.length > 0;
  }

  /** Call after every pull. Even when nothing changed, the cache may have been deleted to make room. */
  async save(): Promise<void> {
    const { snapshot, savedCursor, unsaved } = this;
    if (!snapshot || this.savesToSkip-- > 0) return;
    try {
      if (await this.cache.save(snapshot, savedCursor, unsaved, this.newId))
        this.savedCursor = snapshot.cursor;
      this.unsaved = [];
      this.cacheFailing = false;
    } catch {
      this.savesToSkip = SAVES_SKIPPED;
      this.cacheFailing = true;
    }
  }

  /** Stops showing rows that the user may no longer be allowed to see. */
  drop(): void {
    this.snapshot = undefined;
    this.shown = false;
    this.cacheFailing = false;
    this.savesToSkip = 0;
  }

  async forget(): Promise<void> {
    this.gone = true;
    this.drop();
    this.endDownload();
    await this.cache.clear();
  }

  private async fetchToHead(
    fetchPage: (since: number) => Promise<ChangePage>,
    onProgress: () => void,
  ): Promise<Download> {
    for (;;) {
      const download = this.download ?? startingFrom(this.snapshot);
      const page = await fetchPage(download.cursor);
      // The user's access has changed, or the server was restored from a backup.
      if (download.cursor > 0 && (page.access !== download.access || page.head < download.cursor)) {
        this.endDownload();
        this.download = startingFrom();
        continue;
      }
      const pages = isEmpty(page) ? download.pages : [...download.pages, page];
      this.download = { base: download.base, pages, cursor: page.cursor, access: page.access };
      if (page.cursor >= page.head) return this.download;
      for (const rows of Object.values(page.changes)) this.received += rows.length;
      this.remaining = page.remaining ?? 0;
      onProgress();
    }
  }

  private endDownload(): void {
    this.download = undefined;
    this.received = this.remaining = 0;
  }
}
