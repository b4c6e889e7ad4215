import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { filesFolder, sqliteFile } from '../data-folder';
import { openDatabase } from '../db/open';
import type { Settings } from '../settings';

const ALL_PAGES = 2 ** 31 - 1;

function requireSqlite({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL) throw new Error('With DATABASE_URL, use pg_dump and pg_restore: see docs/server.md.');
}

/** In one step, so that it is one moment's data even while a server writes to either side. */
async function copyDatabase(from: string, to: string): Promise<void> {
  const source = new Sqlite(sqliteFile(from), { fileMustExist: true });
  try {
    await source.backup(sqliteFile(to), { progress: () => ALL_PAGES });
  } finally {
    source.close();
  }
}

/** A stored file never changes, so one that is already there is left. */
async function copyFiles(from: string, to: string): Promise<void> {
  if (existsSync(filesFolder(from)))
    await cp(filesFolder(from), filesFolder(to), { recursive: true, force: false });
}

/** Runs the work in a private folder inside `parent`, which is gone afterwards. */
async function inScratchFolder(parent: string, work: (folder: string) => Promise<void>): Promise<void> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.unfinished-'));
  await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

/** Returns the backup's folder, which appears only once it is whole. */
export async function backUp(settings: Settings, wanted: string): Promise<string> {
  requireSqlite(settings);
  const { DATA_DIR } = settings;
  const destination = resolve(wanted);
  if (!existsSync(sqliteFile(DATA_DIR))) throw new Error(`${DATA_DIR} holds no data. Check DATA_DIR.`);
  if (existsSync(destination) && readdirSync(destination).length > 0)
    throw new Error(`${destination} is not empty. Name a new folder.`);

  await inScratchFolder(dirname(destination), async (folder) => {
    // Before and after, so that neither a file deleted meanwhile nor one added meanwhile is missed.
    await copyFiles(DATA_DIR, folder);
    await copyDatabase(DATA_DIR, folder);
    await copyFiles(DATA_DIR, folder);
    await rename(folder, destination);
  });
  return destination;
}

/** Returns the folder that holds what was replaced, if there was anything. */
export async function restore(settings: Settings, backup: string): Promise<string | undefined> {
  requireSqlite(settings);
  const { DATA_DIR } = settings;
  if (!existsSync(sqliteFile(backup))) throw new Error(`${resolve(backup)} is not a backup.`);
  let replaced: string | undefined;

  await inScratchFolder(DATA_DIR, async (folder) => {
    await copyDatabase(backup, folder).catch(({ message }: Error) => {
      throw new Error(`The backup cannot be read (${message}). Nothing was changed.`);
    });
    const db = await openDatabase({ ...settings, DATA_DIR: folder });
    // A new epoch makes every device fetch its data anew.
    await db
      .updateTable('change_counters')
      .set({ epoch: sql`hex(randomblob(16))` })
      .execute();
    await db.destroy();

    if (existsSync(sqliteFile(DATA_DIR))) {
      const moment = new Date().toISOString().replaceAll(':', '-');
      replaced = await backUp(settings, join(DATA_DIR, `before-restore-${moment}`)).catch(
        ({ message }: Error) => {
          throw new Error(
            `The present data cannot be set aside (${message}). Restore into an empty DATA_DIR.`,
          );
        },
      );
    }
    await copyFiles(backup, DATA_DIR);
    await copyDatabase(folder, DATA_DIR);
  });
  return replaced;
}
