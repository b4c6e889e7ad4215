/** Text under keys, kept on the device. */
export interface DeviceStorage {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<string[]>;
  /** Runs the work while no other browser tab runs work of the same name. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T>;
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
    const own = (await this.storage.keys()).filter((key) => key.startsWith(this.prefix));
    return own.map((key) => key.slice(this.prefix.length)).sort();
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }

  exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.storage.exclusively(this.prefix, work);
  }
}
