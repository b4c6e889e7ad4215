import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { DeviceStorage } from '../core/shelf';

// AsyncStorage's web build stops at about 5 MB, which one real bill can fill.
const store = createStore('construction-bill-quantities', 'values');

export const deviceStorage: DeviceStorage = {
  get: (key) => get<string>(key, store),
  set: (key, value) => set(key, value, store),
  remove: (doomed) => delMany(doomed, store),
  keys: () => keys<string>(store),
  // Browsers offer locks only on HTTPS and localhost.
  exclusively: async (name, work) => (navigator.locks ? await navigator.locks.request(name, work) : work()),
};
