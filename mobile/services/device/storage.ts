import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '@/utils/ids';

import { type DeviceStorage, oneAtATime } from '../core/shelf';

/** Android allows AsyncStorage 2 MB an entry and 6 MB in all, so a larger value goes to a file that its entry names. */
const LARGEST_ENTRY = 16_000;
const FILE_MARK = 'file:';

const folder = (): Directory => new Directory(Paths.document, 'store');
const fileNamedBy = (entry: string | null): File | undefined =>
  entry?.startsWith(FILE_MARK) ? new File(folder(), entry.slice(FILE_MARK.length)) : undefined;

function deleteFileOf(entry: string | null): void {
  const file = fileNamedBy(entry);
  if (file?.exists) file.delete();
}

async function setThroughFile(key: string, value: string): Promise<void> {
  // A new name each time, so that a kill in mid-write leaves the old value whole.
  const name = newId();
  try {
    folder().create({ idempotent: true });
    new File(folder(), name).write(value);
    await AsyncStorage.setItem(key, FILE_MARK + name);
  } catch (error) {
    deleteFileOf(FILE_MARK + name);
    throw error;
  }
}

export const deviceStorage: DeviceStorage = {
  async get(key) {
    const entry = await AsyncStorage.getItem(key);
    const file = fileNamedBy(entry);
    if (!file) return entry ?? undefined;
    return file.exists ? file.text() : undefined;
  },
  async set(key, value) {
    const previous = await AsyncStorage.getItem(key);
    await (value.length > LARGEST_ENTRY ? setThroughFile(key, value) : AsyncStorage.setItem(key, value));
    deleteFileOf(previous);
  },
  async remove(keys) {
    if (keys.length === 0) return;
    const entries = await AsyncStorage.multiGet(keys);
    await AsyncStorage.multiRemove(keys);
    for (const [, entry] of entries) deleteFileOf(entry);
  },
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  exclusively: oneAtATime(),
};
