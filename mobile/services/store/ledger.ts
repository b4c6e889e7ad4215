import type { Shelf } from '../core/shelf';

/** Stored with each entry. A release that changes an entry's shape raises it, and converts older ones on reading. */
const FORMAT = 1;

export interface Entry {
  key: string;
  /** Orders the entries, across restarts and browser tabs. */
  at: number;
}

interface LedgerHooks {
  /** Deletes some of what the server can give again. False when nothing is left to delete. */
  makeRoom: () => Promise<boolean>;
  /** Storage started or stopped failing. */
  onHealth: () => void;
}

/** Entries that only this device has. Each is stored under its own key, so that no write can damage another. */
export class Ledger<T extends Entry> {
  /** Storage refused an entry, which is held in memory until `storeAgain` succeeds. */
  failing = false;

  private readonly byKey = new Map<string, T>();
  private sorted: readonly T[] | undefined;
  private latest = 0;
  private readonly unstored = new Set<string>();
  private work: Promise<void> = Promise.resolve();

  constructor(
    private readonly shelf: Shelf,
    private readonly hooks?: LedgerHooks,
  ) {}

  get entries(): readonly T[] {
    return (this.sorted ??= [...this.byKey.values()].sort((a, b) => a.at - b.at || (a.key < b.key ? -1 : 1)));
  }

  get(key: string): T | undefined {
    return this.byKey.get(key);
  }

  load(): Promise<void> {
    return this.inTurn(async () => this.read(await this.shelf.keys()));
  }

  /** Takes in what other browser tabs change. Returns the function that stops it. */
  follow(onChange: () => void): () => void {
    const changed = new Set<string>();
    const catchUp = async (): Promise<void> => {
      const keys = [...changed];
      changed.clear();
      await this.read(keys);
      if (keys.length > 0) onChange();
    };
    return this.shelf.watch((keys) => {
      for (const key of keys) changed.add(key);
      void this.inTurn(catchUp);
    });
  }

  /** The `at` of an entry that is to come last. */
  nextAt(): number {
    return Math.max(Date.now(), this.latest + 1);
  }

  put(entry: T): void {
    this.hold(entry);
    this.unstored.add(entry.key);
    this.storeAgain();
  }

  /** Takes entries out of memory, and leaves them in storage for a later `remove`. */
  release(keys: string[]): void {
    for (const key of keys) this.drop(key);
  }

  /** Takes entries out at once, and out of storage only once `afterwards` has succeeded. */
  remove(keys: string[], afterwards?: Promise<void>): void {
    if (keys.length === 0) return;
    this.release(keys);
    const erase = (): void => void this.inTurn(() => this.shelf.remove(keys));
    if (afterwards) afterwards.then(erase, () => undefined);
    else erase();
  }

  storeAgain(): void {
    if (this.unstored.size > 0 || this.failing) void this.inTurn(() => this.flush());
  }

  /** Resolves when every change so far has reached storage, or failed to. */
  async stored(): Promise<void> {
    await this.work;
  }

  /** What to keep in memory of an entry that another tab removed. */
  protected remainsOf(_entry: T): T | undefined {
    return undefined;
  }

  private hold(entry: T): void {
    this.byKey.set(entry.key, entry);
    this.latest = Math.max(this.latest, entry.at);
    this.sorted = undefined;
  }

  private drop(key: string): void {
    this.byKey.delete(key);
    this.unstored.delete(key);
    this.sorted = undefined;
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    return (this.work = this.work.then(step).catch(() => this.setFailing(true)));
  }

  private setFailing(failing: boolean): void {
    if (this.failing === failing) return;
    this.failing = failing;
    this.hooks?.onHealth();
  }

  private async read(keys: string[]): Promise<void> {
    const readOne = async (key: string): Promise<void> => {
      const known = this.byKey.get(key);
      const stored = await this.shelf.get<{ format: number; entry: T }>(key);
      // What this tab did meanwhile is newer.
      if (this.byKey.get(key) !== known || this.unstored.has(key)) return;
      const entry = stored ? stored.format === FORMAT && stored.entry : known && this.remainsOf(known);
      if (entry) this.hold(entry);
      else this.drop(key);
    };
    // An entry that is damaged, or a later release's, is left where it is and blocks no other.
    await Promise.allSettled(keys.map(readOne));
  }

  private async flush(): Promise<void> {
    // Side by side, since a replay settles hundreds of edits at once.
    const writes = Array.from(this.unstored, (key) => this.write(key));
    if ((await Promise.allSettled(writes)).some(({ status }) => status === 'rejected')) {
      if (await this.hooks?.makeRoom()) return this.flush();
      return this.setFailing(true);
    }
    if (this.unstored.size === 0) this.setFailing(false);
  }

  private async write(key: string): Promise<void> {
    const entry = this.byKey.get(key);
    await this.shelf.set(key, { format: FORMAT, entry });
    if (this.byKey.get(key) === entry) this.unstored.delete(key);
  }
}
