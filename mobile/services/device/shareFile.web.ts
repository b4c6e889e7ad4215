import type { DownloadedFile } from '../core/api';

const LINK_LIFE_MS = 60_000;

/** A browser downloads the file instead. */
export async function shareFile(name: string, { bytes, mime }: DownloadedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}
