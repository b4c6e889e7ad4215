import { entriesOf, inChunks } from '@cbq/domain/collections';
import type { AnyRow } from '@cbq/domain/models';
import type { ChangeSet } from '@cbq/domain/sync';

import type { Shelf } from '../core/shelf';
import { type Tables, TablesDraft } from './tables';

export interface Position {
  cursor: number;
  access: string;
}

/** The server's rows as of one point in its change feed. */
export interface Snapshot extends Position {
  tables: Tables;
}

/** Written last, so that a cache is either the old one or the new one. Chunks apply in order. */
interface Manifest extends Position {
  format: number;
  chunks: string[];
  /** Chunks added since the last full write. */
  appended: number;
}

/** A cache in any other format counts as missing. Raise it when the chunks or a row's fields change. */
const FORMAT = 1;
const MANIFEST = 'manifest';
/** Small enough to read or write between two frames. */
const ROWS_A_CHUNK = 1000;
const MOST_APPENDED = 100;

function chunksOf(rowsByResource: [string, Iterable<AnyRow>][]): ChangeSet[] {
  return rowsByResource.flatMap(([resource, rows]) =>
    inChunks([...rows], ROWS_A_CHUNK).map((part) => ({ changes: { [resource]: part }, deleted: {} })),
  );
}

/** A scope on the device, as a full copy followed by the changes since, so that saving costs what changed. */
export class ScopeCache {
  constructor(private readonly shelf: Shelf) {}

  /** Undefined when there is none, or a part is missing or damaged; the server then sends it again. */
  load(): Promise<Snapshot | undefined> {
    return this.shelf.exclusively(async () => {
      const manifest = await this.manifest();
      if (!manifest) return undefined;
      const draft = new TablesDraft({});
      for (const chunk of await Promise.all(manifest.chunks.map((key) => this.read<ChangeSet>(key)))) {
        if (!chunk) return void (await this.shelf.clear());
        draft.absorb(chunk);
      }
      return { tables: draft.tables, cursor: manifest.cursor, access: manifest.access };
    });
  }

  /**
   * Stores `snapshot`, which is the state at `since` with `pages` applied. Another tab may have stored it
   * already. False where the stored rows are right as they are, and only their cursor is behind.
   */
  save(snapshot: Snapshot, since: number, pages: ChangeSet[], newId: () => string): Promise<boolean> {
    const { tables, cursor, access } = snapshot;
    return this.shelf.exclusively(async () => {
      const found = await this.manifest();
      const stored = found?.access === access && since > 0 ? found : undefined;
      if (stored && stored.cursor >= cursor) return true;
      if (stored && stored.cursor >= since && pages.length === 0) return false;

      const earlier =
        stored && stored.cursor >= since && stored.appended < MOST_APPENDED ? stored : undefined;
      const parts = earlier
        ? pages.flatMap(({ changes, deleted }) => [
            ...chunksOf(entriesOf(changes)),
            ...(Object.keys(deleted).length > 0 ? [{ changes: {}, deleted }] : []),
          ])
        : chunksOf(entriesOf(tables).map(([resource, table]) => [resource, table.values()]));
      const added = new Map(parts.map((part) => [newId(), part]));
      const chunks = [...(earlier?.chunks ?? []), ...added.keys()];
      const appended = earlier ? earlier.appended + added.size : 0;
      try {
        for (const [key, part] of added) await this.shelf.set(key, part);
        await this.shelf.set(MANIFEST, { format: FORMAT, cursor, access, chunks, appended });
      } catch (error) {
        // Half a copy would only use up the room that edits need.
        await this.shelf.remove([...added.keys()]);
        throw error;
      }
      if (earlier) return true;
      const kept = new Set([MANIFEST, ...chunks]);
      await this.shelf.remove((await this.shelf.keys()).filter((key) => !kept.has(key)));
      return true;
    });
  }

  position(): Promise<Position | undefined> {
    return this.manifest();
  }

  clear(): Promise<void> {
    return this.clearIf(() => true);
  }

  clearIf(isOutdated: (position: Position) => boolean): Promise<void> {
    return this.shelf.exclusively(async () => {
      const manifest = await this.manifest();
      if (!manifest || isOutdated(manifest)) await this.shelf.clear();
    });
  }

  private async manifest(): Promise<Manifest | undefined> {
    const manifest = await this.read<Manifest>(MANIFEST);
    return manifest?.format === FORMAT ? manifest : undefined;
  }

  private read<T>(key: string): Promise<T | undefined> {
    return this.shelf.get<T>(key).catch(() => undefined);
  }
}
