import { entriesOf } from '@cbq/domain/collections';
import type { AnyRow } from '@cbq/domain/models';
import type { ChangeSet } from '@cbq/domain/sync';

import type { Shelf } from '../core/shelf';
import { type Tables, TablesDraft } from './tables';

/** The server's rows as of one point in its change feed. */
export interface Snapshot {
  tables: Tables;
  cursor: number;
  access: string;
}

/** Written last, so that a cache is either the old one or the new one. Chunks apply in order. */
interface Manifest {
  cursor: number;
  access: string;
  chunks: string[];
  /** Chunks added since the last full write. */
  appended: number;
}

const MANIFEST = 'manifest';
/** Small enough to read or write between two frames. */
const ROWS_A_CHUNK = 1000;
const MOST_APPENDED = 100;

function* chunksOf(rowsByResource: Partial<Record<string, Iterable<AnyRow>>>): Generator<ChangeSet> {
  for (const [resource, rows] of entriesOf(rowsByResource)) {
    const all = [...rows];
    for (let at = 0; at < all.length; at += ROWS_A_CHUNK)
      yield { changes: { [resource]: all.slice(at, at + ROWS_A_CHUNK) }, deleted: {} };
  }
}

/** A scope on the device, as a full copy followed by the changes since, so that saving costs what changed. */
export class ScopeCache {
  constructor(
    private readonly shelf: Shelf,
    private readonly newId: () => string,
  ) {}

  /** Undefined when there is none, or a part is missing; the server then sends it again. */
  load(): Promise<Snapshot | undefined> {
    return this.shelf.exclusively(async () => {
      const manifest = await this.shelf.get<Manifest>(MANIFEST);
      if (!manifest) return undefined;
      const draft = new TablesDraft({});
      for (const chunk of await Promise.all(manifest.chunks.map((key) => this.shelf.get<ChangeSet>(key)))) {
        if (!chunk) return void (await this.shelf.clear());
        draft.absorb(chunk);
      }
      return { tables: draft.tables, cursor: manifest.cursor, access: manifest.access };
    });
  }

  /** Stores `snapshot`, which is the state at `since` with `pages` applied. Another tab may have stored it already. */
  save(snapshot: Snapshot, since: number, pages: ChangeSet[]): Promise<void> {
    const { tables, cursor, access } = snapshot;
    return this.shelf.exclusively(async () => {
      const found = await this.shelf.get<Manifest>(MANIFEST);
      const stored = found?.access === access && since > 0 ? found : undefined;
      if (stored && stored.cursor >= cursor) return;

      if (stored && stored.cursor >= since && stored.appended < MOST_APPENDED) {
        const parts = pages.flatMap(({ changes, deleted }) => [
          ...chunksOf(changes),
          ...(Object.keys(deleted).length > 0 ? [{ changes: {}, deleted }] : []),
        ]);
        const added = await this.store(parts);
        const manifest = {
          cursor,
          access,
          chunks: [...stored.chunks, ...added],
          appended: stored.appended + added.length,
        };
        return this.shelf.set(MANIFEST, manifest);
      }

      const all = Object.fromEntries(
        entriesOf(tables).map(([resource, table]) => [resource, table.values()]),
      );
      const chunks = await this.store(chunksOf(all));
      await this.shelf.set(MANIFEST, { cursor, access, chunks, appended: 0 });
      const kept = new Set([MANIFEST, ...chunks]);
      await this.shelf.remove((await this.shelf.keys()).filter((key) => !kept.has(key)));
    });
  }

  clear(): Promise<void> {
    return this.shelf.exclusively(() => this.shelf.clear());
  }

  private async store(chunks: Iterable<ChangeSet>): Promise<string[]> {
    const keys: string[] = [];
    for (const chunk of chunks) {
      const key = this.newId();
      await this.shelf.set(key, chunk);
      keys.push(key);
    }
    return keys;
  }
}
