import { join } from 'node:path';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'data.sqlite');

/** Uploaded documents. A file here is whole and never changes. */
export const filesFolder = (dataDir: string): string => join(dataDir, 'files');
