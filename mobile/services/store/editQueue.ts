import type { Change } from '../core/api';
import type { Shelf } from '../core/shelf';

export interface Edit {
  /** Also the write's Idempotency-Key. */
  key: string;
  /** Orders the queue, across restarts. */
  at: number;
  /** The project whose rows it changes, or null for the company's. */
  project_id: string | null;
  change: Change;
  /** What a list of edits calls it. */
  label: string;
  /** By row id, the values that the user saw in the fields that they changed. */
  seen: Record<string, Record<string, unknown>>;
  /** A sent edit stays until the cache holds its result. A refused one stays until the user deals with it. */
  state: 'waiting' | 'sent' | 'refused';
  refusal?: { code: string; message: string };
  /** Names the feature that made the edit, where that feature takes a refused edit back. */
  origin?: string;
}

/** Edits in order. Each is stored under its own key, so that no write can damage another edit. */
export class EditQueue {
  edits: readonly Edit[] = [];
  private writes: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly shelf: Shelf,
    private readonly onStorageError: (error: unknown) => void,
  ) {}

  async load(): Promise<void> {
    const stored = await Promise.all((await this.shelf.keys()).map((key) => this.shelf.get<Edit>(key)));
    this.edits = stored.filter((edit) => edit !== undefined).sort((a, b) => a.at - b.at);
  }

  add(edit: Omit<Edit, 'at' | 'state'>): void {
    const added: Edit = {
      ...edit,
      at: Math.max(Date.now(), (this.edits.at(-1)?.at ?? 0) + 1),
      state: 'waiting',
    };
    this.edits = [...this.edits, added];
    this.persist(() => this.shelf.set(added.key, added));
  }

  mark(edit: Edit, outcome: Pick<Edit, 'state' | 'refusal'>): void {
    const marked = { ...edit, ...outcome };
    this.edits = this.edits.map((other) => (other.key === edit.key ? marked : other));
    this.persist(() => this.shelf.set(marked.key, marked));
  }

  /** Takes edits out at once, and out of storage only once `afterwards` has succeeded. */
  remove(keys: string[], afterwards?: Promise<void>): void {
    if (keys.length === 0) return;
    const doomed = new Set(keys);
    this.edits = this.edits.filter(({ key }) => !doomed.has(key));
    const erase = (): void => this.persist(() => this.shelf.remove(keys));
    if (afterwards) afterwards.then(erase, () => undefined);
    else erase();
  }

  /** Resolves when every change so far has reached storage, or failed to. */
  async stored(): Promise<void> {
    await this.writes;
  }

  private persist(write: () => Promise<void>): void {
    this.writes = this.writes.then(write).catch(this.onStorageError);
  }
}

/** Edits that the server does not have, in every queue on the shelf. */
export async function countUnsent(shelf: Shelf): Promise<number> {
  const keys = (await shelf.keys()).filter((key) => /(^|\/)queue\//.test(key));
  const edits = await Promise.all(keys.map((key) => shelf.get<Edit>(key)));
  return edits.filter((edit) => edit && edit.state !== 'sent').length;
}
