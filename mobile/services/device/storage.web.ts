import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { type DeviceStorage, oneAtATime } from '../core/shelf';

const NAME = 'construction-bill-quantities';
// AsyncStorage's web build stops at about 5 MB, which one real bill can fill.
const store = createStore(NAME, 'values');
const otherTabs = new BroadcastChannel(NAME);

export const deviceStorage: DeviceStorage = {
  get: (key) => get<string>(key, store),
  set: (key, value) => set(key, value, store).then(() => otherTabs.postMessage([key])),
  remove: (doomed) => delMany(doomed, store).then(() => otherTabs.postMessage(doomed)),
  keys: () => keys<string>(store),
  // Browsers offer locks only on HTTPS and localhost. Without them, a race between tabs costs a cache, not an edit.
  exclusively: navigator.locks
    ? async (name, work) => await navigator.locks.request(name, work)
    : oneAtATime(),
  watch(listener) {
    const hear = ({ data }: MessageEvent<string[]>): void => listener(data);
    otherTabs.addEventListener('message', hear);
    return () => otherTabs.removeEventListener('message', hear);
  },
};
