import { type Basket, linesReturned } from '@cbq/domain/library/basket';

import { currentLanguage } from '@/locales';

import type { Workspace } from './store/workspace';

export const BASKET_ORIGIN = 'basket';
const EMPTY_BASKET: Basket = { lines: [], target: {}, percent: null };
const KEY = 'baskets';

/** Each bill's basket, kept on the device. It takes back the inserts that the server refuses. */
class Baskets {
  private all: Record<string, Basket> = {};
  private takingBack = false;
  private writes = Promise.resolve();

  constructor(private readonly workspace: Workspace) {
    void this.stored().then((stored) => {
      this.all = { ...this.all, ...stored };
      workspace.store.subscribe(() => this.takeBackRefused());
      workspace.store.notify();
    });
  }

  of(boqId: string): Basket {
    return this.all[boqId] ?? EMPTY_BASKET;
  }

  change(boqId: string, update: (basket: Basket) => Partial<Basket>): Promise<void> {
    const { shelf, store } = this.workspace;
    const basket = this.of(boqId);
    this.all = { ...this.all, [boqId]: { ...basket, ...update(basket) } };
    // Read again, since another browser tab may be filling another bill's basket.
    const saved = this.writes.then(async () =>
      shelf.set(KEY, { ...(await this.stored()), [boqId]: this.of(boqId) }),
    );
    this.writes = saved.catch(() => store.announce({ type: 'storage-failed' }));
    store.notify();
    return saved;
  }

  private async stored(): Promise<Record<string, Basket>> {
    return (await this.workspace.shelf.get<Record<string, Basket>>(KEY)) ?? {};
  }

  private takeBackRefused(): void {
    const { queue } = this.workspace.store;
    if (this.takingBack) return;
    this.takingBack = true;
    for (const { key, state, origin, change } of queue.edits) {
      if (state !== 'refused' || origin !== BASKET_ORIGIN || change.type !== 'boq') continue;
      const nodes = change.operations.flatMap((operation) =>
        operation.type === 'insert' ? operation.nodes : [],
      );
      const saved = this.change(change.boq_id, ({ lines }) => {
        const returned = linesReturned(nodes, currentLanguage());
        return {
          lines: [
            ...returned.filter(({ node }) => !lines.some((line) => line.node.id === node.id)),
            ...lines,
          ],
        };
      });
      queue.remove([key], saved);
    }
    this.takingBack = false;
  }
}

const opened = new WeakMap<Workspace, Baskets>();

export function basketsOf(workspace: Workspace): Baskets {
  let baskets = opened.get(workspace);
  if (!baskets) opened.set(workspace, (baskets = new Baskets(workspace)));
  return baskets;
}
