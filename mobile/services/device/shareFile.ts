import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile } from '../core/api';

/** Opens the share sheet. */
export async function shareFile(name: string, { bytes, mime }: DownloadedFile): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
