/** Text under keys, kept on the device. */
export interface DeviceStorage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
  /** Runs the work while no other work of the same name runs, in any browser tab. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Reports the keys that another browser tab sets or removes. Returns the function that stops it. */
  watch?(listener: (keys: string[]) => void): () => void;
}

/** `exclusively` for a single process. */
export function oneAtATime(): DeviceStorage['exclusively'] {
  const lastOf = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (lastOf.get(name) ?? Promise.resolve()).then(work, work);
    lastOf.set(
      name,
      turn.catch(() => undefined),
    );
    return turn;
  };
}

/** The storage, until `seal` is called. Once that resolves, nothing more is written. */
export function sealable(storage: DeviceStorage): DeviceStorage & { seal: () => Promise<unknown> } {
  let sealed = false;
  const underWay = new Set<Promise<void>>();
  return {
    ...storage,
    async set(key, value) {
      if (sealed) return;
      const write = storage.set(key, value);
      underWay.add(write);
      await write.finally(() => underWay.delete(write));
    },
    seal() {
      sealed = true;
      return Promise.allSettled(underWay);
    },
  };
}

/** JSON values under one prefix of the device's storage. */
export class Shelf {
  constructor(
    private readonly storage: DeviceStorage,
    readonly prefix = '',
  ) {}

  within(name: string): Shelf {
    return new Shelf(this.storage, `${this.prefix}${name}/`);
  }

  async get<T>(key: string): Promise<T | undefined> {
    const text = await this.storage.get(this.prefix + key);
    return text === undefined ? undefined : (JSON.parse(text) as T);
  }

  set(key: string, value: unknown): Promise<void> {
    return this.storage.set(this.prefix + key, JSON.stringify(value));
  }

  remove(keys: string[]): Promise<void> {
    return this.storage.remove(keys.map((key) => this.prefix + key));
  }

  async keys(): Promise<string[]> {
    return this.own(await this.storage.keys()).sort();
  }

  /** The names for which `within` holds something. */
  async folders(): Promise<string[]> {
    return [...new Set((await this.keys()).flatMap((key) => /^[^/]+(?=\/)/.exec(key) ?? []))];
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }

  exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.storage.exclusively(this.prefix, work);
  }

  /** Reports the keys that another browser tab changes here. Returns the function that stops it. */
  watch(listener: (keys: string[]) => void): () => void {
    const stop = this.storage.watch?.((all) => {
      const keys = this.own(all);
      if (keys.length > 0) listener(keys);
    });
    return () => stop?.();
  }

  private own(keys: string[]): string[] {
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }
}
