import { type Api, ApiFailure } from '../core/api';
import type { Edit } from './editQueue';
import { realConflicts } from './events';
import type { LocalStore } from './localStore';
import type { Scope } from './scope';

const POLL_MS = 3000;
/** An edit that makes the server fail this often is set aside, so that it cannot block the queue. */
const MOST_SERVER_ERRORS = 5;

/** Sends the queue in order, then follows the change feed. Only one round runs at a time. */
export class SyncLoop {
  /** Why the last round stopped short, if it did. */
  failure: ApiFailure | undefined;

  private round: Promise<void> = Promise.resolve();
  private nextRound: Promise<void> | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  private stopped = false;
  private serverErrors = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
  ) {}

  start(): void {
    this.stopped = false;
    this.timer ??= setInterval(() => void this.run(), POLL_MS);
    void this.run();
  }

  /** Stops polling. Edits are still sent. */
  pause(): void {
    clearInterval(this.timer);
    this.timer = undefined;
  }

  /** Resolves when the round under way has ended. */
  stop(): Promise<void> {
    this.pause();
    this.stopped = true;
    return this.round;
  }

  /** Resolves after a round that began after this call. */
  run(): Promise<void> {
    const begin = (): Promise<void> => {
      this.nextRound = undefined;
      return this.stopped ? Promise.resolve() : this.exchange();
    };
    this.round = this.nextRound ??= this.round.then(begin, begin);
    return this.round;
  }

  private async exchange(): Promise<void> {
    const { store } = this;
    const before = this.failure?.code;
    await store.loaded;
    try {
      await this.push();
      // One after the other, because a project's rows point at the company's.
      await this.pull(store.company);
      if (store.project) await this.pull(store.project);
      this.failure = undefined;
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      this.failure = error;
    }
    if (this.failure?.code !== before) store.notify();
  }

  private async push(): Promise<void> {
    const { queue } = this.store;
    const waiting = (): Edit | undefined => queue.edits.find(({ state }) => state === 'waiting');
    const refused: Edit[] = [];
    try {
      for (let edit = waiting(); edit && !this.stopped; edit = waiting()) {
        const refusal = await this.send(edit);
        // After a sign-out nothing may be stored again. Otherwise the edit is sent once more, to no effect.
        if (this.stopped) return;
        this.serverErrors = 0;
        queue.mark(edit, refusal ? { state: 'refused', refusal } : { state: 'sent' });
        if (refusal) refused.push({ ...edit, state: 'refused', refusal });
      }
    } finally {
      if (refused.length > 0) this.store.rebuild();
      else this.store.notify();
      for (const edit of refused) this.store.announce({ type: 'refused', edit });
    }
  }

  /** Returns the reason if the server refuses for good, and throws if the edit should be tried again. */
  private async send(edit: Edit): Promise<Edit['refusal']> {
    try {
      const conflicts = await this.api.save(this.store.actor.company_id, edit.key, edit.change);
      for (const conflict of realConflicts(edit, conflicts))
        this.store.announce({ type: 'conflict', conflict });
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiFailure)) throw error;
      const { status, code, message } = error;
      const final = status >= 400 && status < 500 && ![401, 408, 429].includes(status);
      if (final || (code === 'server_error' && ++this.serverErrors >= MOST_SERVER_ERRORS))
        return { code, message };
      throw error;
    }
  }

  private async pull(scope: Scope): Promise<void> {
    const { store } = this;
    const { projectId } = scope;
    const settled = store.queue.edits.filter(
      (edit) => edit.state === 'sent' && edit.project_id === projectId,
    );
    let changed = true;
    try {
      changed = await scope.pull(
        (since) => this.api.list(store.actor.company_id, projectId, since),
        () => store.notify(),
      );
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.code !== 'not_found') throw error;
      // A project made a moment ago is still in the queue.
      if (projectId && store.table('projects').get(projectId)?.rev === 0) return;
      await scope.forget();
      if (!projectId) this.store.announce({ type: 'access-lost' });
    }

    if (this.stopped) return;
    // The pause lets the screen paint before the cache is written.
    const saved = new Promise((resume) => setTimeout(resume)).then(() => scope.save());
    store.queue.remove(
      settled.map(({ key }) => key),
      saved,
    );
    if (changed || settled.length > 0) store.rebuild();
    await saved.catch(() => this.store.announce({ type: 'storage-failed' }));
  }
}
