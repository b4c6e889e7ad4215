import { type FileHandle, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Refusal } from '@cbq/domain/refusal';

import { filesFolder } from '../data-folder';
import type { Settings } from '../settings';

// A file is stored under its document's id, and never under a name that a user gave.
const pathOf = ({ DATA_DIR }: Settings, id: string): string => join(filesFolder(DATA_DIR), id);

/** Writes the file aside, so that no lock waits for the disk. It is stored only if `work` calls `keep`. */
export async function withNewFile<T>(
  settings: Settings,
  id: string,
  bytes: Buffer,
  work: (keep: () => Promise<void>) => Promise<T>,
): Promise<T> {
  const aside = join(settings.DATA_DIR, `incoming-${id}`);
  await mkdir(filesFolder(settings.DATA_DIR), { recursive: true });
  try {
    await writeFile(aside, bytes, { flush: true });
    return await work(() => rename(aside, pathOf(settings, id)));
  } finally {
    await rm(aside, { force: true });
  }
}

export const openFile = (settings: Settings, id: string): Promise<FileHandle> =>
  open(pathOf(settings, id)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Refusal('document_file_lost') : error;
  });

export const removeFile = (settings: Settings, id: string): Promise<void> =>
  rm(pathOf(settings, id), { force: true });
