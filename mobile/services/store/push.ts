import { isRefusal } from '@cbq/domain/sync';

import { type Api, ApiFailure, type Outcome } from '../core/api';
import { conflictNotes } from './conflicts';
import { type Edit, keyed } from './editQueue';
import type { StoreEvent } from './events';
import type { LocalStore } from './localStore';

/** An edit that makes a working server fail this often is set aside, so that it cannot block the queue. */
const MOST_SERVER_ERRORS = 5;

/** Sends the queue in order, and records what the server makes of each edit. */
export class Pusher {
  private serverErrors = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
  ) {}

  /** Throws an `ApiFailure` where an edit must be tried again later. */
  async pushAll(stopped: () => boolean): Promise<void> {
    const { store } = this;
    while (!stopped()) {
      const waiting = store.queue.thatAre('waiting');
      if (waiting.length === 0) return;
      const outcomes = await this.api
        .saveMany(store.actor.company_id, waiting.map(keyed))
        .catch((error: unknown): Outcome[] => {
          if (error instanceof ApiFailure) return [error];
          throw error;
        });
      // The edits are sent once more by whoever opens the queue next, to no effect.
      if (stopped()) return;
      this.record(waiting, outcomes);
    }
  }

  /** Call when the server has answered a read. Its errors count against an edit only while it works otherwise. */
  blameEdit(): void {
    this.serverErrors++;
  }

  private record(edits: Edit[], outcomes: Outcome[]): void {
    const { store } = this;
    const events: StoreEvent[] = [];
    try {
      for (const [at, outcome] of outcomes.entries()) {
        const edit = edits[at];
        if (edit) events.push(...this.settle(edit, outcome));
        this.serverErrors = 0;
      }
    } finally {
      if (events.some(({ type }) => type === 'refused')) store.rebuild();
      else store.notify();
      for (const event of events) store.announce(event);
    }
  }

  private settle(edit: Edit, outcome: Outcome): StoreEvent[] {
    const { queue, conflicts } = this.store;
    if (!(outcome instanceof ApiFailure)) {
      const notes = queue.settle(edit) ? conflictNotes(edit, outcome, conflicts.nextAt()) : [];
      // Where nothing was overwritten there is nothing to decide, and a notice is enough.
      for (const note of notes) if (Object.keys(note.overwritten).length > 0) conflicts.put(note);
      return notes.map((note) => ({ type: 'conflict', note }));
    }
    const { status, code, message } = outcome;
    const hopeless = code === 'server_error' && this.serverErrors + 1 >= MOST_SERVER_ERRORS;
    if (!isRefusal(status) && !hopeless) throw outcome;
    const refusal = { code, message };
    return queue.settle(edit, refusal)
      ? [{ type: 'refused', edit: { ...edit, state: 'refused', refusal } }]
      : [];
  }
}
