import { type Api, ApiFailure } from '../core/api';
import type { LocalStore } from './localStore';
import { Puller } from './pull';
import { Pusher } from './push';

const POLL_MS = 3000;

/** Sends the queue in order, then follows the change feed. Only one round runs at a time. */
export class SyncLoop {
  /** Why the last round stopped short, if it did. */
  failure: ApiFailure | undefined;

  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private round: Promise<void> = Promise.resolve();
  private nextRound: Promise<void> | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  private paused = false;
  private stopped = false;

  constructor(
    private readonly store: LocalStore,
    api: Api,
  ) {
    this.pusher = new Pusher(store, api);
    this.puller = new Puller(store, api);
  }

  start(): void {
    this.stopped = this.paused = false;
    this.store.followOtherTabs();
    this.timer ??= setInterval(() => {
      if (!this.paused || this.store.queue.thatAre('waiting').length > 0) void this.run();
    }, POLL_MS);
    void this.run();
  }

  /** Polls only while there are edits to send. */
  pause(): void {
    this.paused = true;
  }

  /** Resolves when the round under way has ended. */
  stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    this.stopped = true;
    this.store.ignoreOtherTabs();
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
    const { store, pusher, puller } = this;
    const stopped = (): boolean => this.stopped;
    const before = this.failure?.code;
    await store.loaded;
    store.queue.storeAgain();
    store.conflicts.storeAgain();

    let failure = await failureOf(pusher.pushAll(stopped));
    if (!failure || failure.code === 'server_error') {
      const unread = await failureOf(puller.pullAll(stopped));
      if (failure && !unread) pusher.blameEdit();
      failure ??= unread;
    }
    this.failure = failure;
    if (failure?.code !== before) store.notify();
  }
}

function failureOf(work: Promise<void>): Promise<ApiFailure | undefined> {
  return work.then(
    () => undefined,
    (error: unknown) => {
      if (error instanceof ApiFailure) return error;
      throw error;
    },
  );
}
