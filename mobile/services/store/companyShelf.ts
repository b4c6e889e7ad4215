import type { Shelf } from '../core/shelf';
import type { Edit } from './editQueue';
import { ScopeCache, type Snapshot } from './scopeCache';

const COMPANY = 'company';

/** Where one user's data for one company lies on the device, and what of it may be deleted when. */
export class CompanyShelf {
  readonly queue: Shelf;
  readonly conflicts: Shelf;
  private readonly caches: Shelf;
  /** What `useServerData` keeps. */
  private readonly computed: Shelf;

  constructor(private readonly shelf: Shelf) {
    this.queue = shelf.within('queue');
    this.conflicts = shelf.within('conflicts');
    this.caches = shelf.within('cache');
    this.computed = shelf.within('computed');
  }

  cacheOf(projectId: string | null): ScopeCache {
    return new ScopeCache(this.caches.within(projectId ?? COMPANY));
  }

  /** Deletes the least needed copy of the server's data. False when there is none. */
  async makeRoom(activeProjectId: string | null | undefined): Promise<boolean> {
    const needed = [activeProjectId, COMPANY];
    const [name] = (await this.caches.folders()).sort((a, b) => needed.indexOf(a) - needed.indexOf(b));
    if ((await this.computed.keys()).length > 0) await this.computed.clear();
    else if (name) await this.cacheOf(name).clear();
    else return false;
    return true;
  }

  /** Deletes the projects that `company` no longer lists, and all that was read under an earlier access. */
  async dropOutdated(company: Snapshot): Promise<void> {
    if ((await this.cacheOf(null).position())?.access !== company.access) await this.computed.clear();
    for (const name of await this.caches.folders()) {
      const listed = name === COMPANY || company.tables.projects?.has(name);
      // A copy that is ahead of the company's is another tab's, of a project that is new.
      await this.cacheOf(name).clearIf(
        ({ access, cursor }) => access !== company.access || (!listed && cursor <= company.cursor),
      );
    }
  }

  /** For a company that the user no longer belongs to. Only their own edits stay. */
  async dropAllButEdits(): Promise<void> {
    const kept = this.queue.prefix.slice(this.shelf.prefix.length);
    await this.shelf.remove((await this.shelf.keys()).filter((key) => !key.startsWith(kept)));
  }

  /** The keys of stored edits that the server does not have. One that cannot be read counts. */
  async unsentKeys(): Promise<string[]> {
    const keys = await this.queue.keys();
    const read = keys.map((key) => this.queue.get<{ entry?: Edit }>(key).catch(() => undefined));
    const stored = await Promise.all(read);
    return keys.filter((_, at) => stored[at]?.entry?.state !== 'sent');
  }
}
