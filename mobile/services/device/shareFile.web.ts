import type { DownloadedFile, LocalFile } from '../core/api';

const LINK_LIFE_MS = 60_000;

export function showableFile(_name: string, { bytes, mime }: DownloadedFile): LocalFile {
  const uri = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mime }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/** A browser downloads the file instead. */
export async function shareFile(name: string, file: DownloadedFile): Promise<void> {
  const { uri, release } = showableFile(name, file);
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  setTimeout(release, LINK_LIFE_MS);
}
