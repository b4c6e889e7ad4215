import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile, LocalFile } from '../core/api';

export function showableFile(name: string, { bytes }: DownloadedFile): LocalFile {
  // expo-file-system leaves these signs unescaped in the file's URI, which Android then cannot parse.
  const file = new File(Paths.cache, name.replace(/[[\]^|]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  return { uri: file.uri, release: () => file.exists && file.delete() };
}

/** Opens the share sheet. The file stays in the cache, as the receiving app may read it later. */
export async function shareFile(name: string, file: DownloadedFile): Promise<void> {
  await shareAsync(showableFile(name, file).uri, { mimeType: file.mime, dialogTitle: name });
}
