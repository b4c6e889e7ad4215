import type { Settings } from '../settings';
import { connect } from './connect';
import { migrate } from './migrate';
import type { Database } from './tables';

/** The database, brought up to this version. */
export async function openDatabase(settings: Settings): Promise<Database> {
  let db: Database | undefined;
  try {
    db = connect(settings);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const place = settings.DATABASE_URL ? 'the database of DATABASE_URL' : `the data in ${settings.DATA_DIR}`;
    throw new Error(`Cannot open ${place}: ${message || code}`, { cause: error });
  }
}
