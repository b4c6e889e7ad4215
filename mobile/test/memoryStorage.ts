import { type DeviceStorage, oneAtATime } from '../services/core/shelf';

/** A device's storage, which outlives the stores built on it and can run out of room. */
export class MemoryDisk {
  readonly values = new Map<string, string>();
  /** In characters. */
  capacity = Infinity;

  private readonly exclusively = oneAtATime();
  private readonly watchers = new Set<{ tab: object; listener: (keys: string[]) => void }>();

  get used() {
    return [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
  }

  /** The storage as one browser tab sees it. */
  open(): DeviceStorage {
    const { values, watchers } = this;
    const tellOthers = (keys: string[]) => {
      for (const watcher of watchers) if (watcher.tab !== tab) watcher.listener(keys);
    };
    const tab: DeviceStorage = {
      get: async (key) => values.get(key),
      set: async (key, value) => {
        const growth = value.length - (values.get(key)?.length ?? 0);
        if (this.capacity < Infinity && growth > 0 && this.used + growth > this.capacity)
          throw new Error('QuotaExceededError');
        values.set(key, value);
        tellOthers([key]);
      },
      remove: async (keys) => {
        for (const key of keys) values.delete(key);
        tellOthers(keys);
      },
      keys: async () => [...values.keys()],
      exclusively: this.exclusively,
      watch(listener) {
        const watcher = { tab, listener };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    };
    return tab;
  }
}

export const memoryStorage = (): DeviceStorage => new MemoryDisk().open();
