import { File, Paths } from 'expo-file-system';

import type { PickedFile } from './pickFile';

/** Text as a UTF-8 file to upload. A phone can upload only what is on its disk. */
export function textFile(name: string, text: string): PickedFile {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return { name, mime: 'text/plain', size: file.size, uri: file.uri };
}
