import type { Change, KeyedChange } from '../core/api';
import { type Entry, Ledger } from './ledger';

export interface Edit extends Entry {
  /** How often the user has sent it again after a refusal. With `key`, it makes the Idempotency-Key. */
  attempt: number;
  /** The project whose rows it changes, or null for the company's. */
  project_id: string | null;
  change: Change;
  /** What a list of edits calls it. */
  label: string;
  /** By row id, the values that the user saw in the fields that they changed. */
  seen: Record<string, Record<string, unknown>>;
  /** By row id, what the rows that it changes were called, since they may be gone when it is refused. */
  names: Record<string, string>;
  /** A sent edit stays until the cache holds its result. A refused one stays until the user deals with it. */
  state: 'waiting' | 'sent' | 'refused';
  refusal?: { code: string; message: string };
  /** Names the feature that made the edit, where that feature takes a refused edit back. */
  origin?: string;
}

export const keyed = ({ key, attempt, change }: Edit): KeyedChange => ({ key: `${key}.${attempt}`, change });

/** One user's edits in one company, in order. Browser tabs share it, and any of them may send it. */
export class EditQueue extends Ledger<Edit> {
  get edits(): readonly Edit[] {
    return this.entries;
  }

  thatAre(state: Edit['state']): Edit[] {
    return this.entries.filter((edit) => edit.state === state);
  }

  add(edit: Omit<Edit, 'at' | 'attempt' | 'state'>): void {
    this.put({ ...edit, at: this.nextAt(), attempt: 0, state: 'waiting' });
  }

  /** Records the server's answer, unless another tab has had it first. Says whether it did. */
  settle(edit: Edit, refusal?: Edit['refusal']): boolean {
    const now = this.get(edit.key);
    if (now?.state !== 'waiting' || now.attempt !== edit.attempt) return false;
    this.put({ ...now, state: refusal ? 'refused' : 'sent', refusal });
    return true;
  }

  /** Puts a refused edit at the end of the queue. */
  reopen(edit: Edit, change: Change): void {
    // After server errors it is not known whether the edit was stored, and only the same key can tell.
    const undecided = edit.refusal?.code === 'server_error' && change === edit.change;
    const attempt = edit.attempt + (undecided ? 0 : 1);
    this.put({ ...edit, change, attempt, at: this.nextAt(), state: 'waiting', refusal: undefined });
  }

  /** The other tab has the edit's result, and this one goes on showing the edit until it has that too. */
  protected override remainsOf(edit: Edit): Edit | undefined {
    return edit.state === 'refused' ? undefined : { ...edit, state: 'sent' };
  }
}
