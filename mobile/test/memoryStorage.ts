import type { DeviceStorage } from '../services/core/shelf';

/** A device's storage that outlives the store built on it, as it would a restart. */
export function memoryStorage(values = new Map<string, string>()): DeviceStorage {
  return {
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    keys: async () => [...values.keys()],
    exclusively: (_name, work) => work(),
  };
}
