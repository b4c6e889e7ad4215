import { Migrator } from 'kysely';

import * as accounts from './migrations/001-accounts';
import * as projects from './migrations/002-projects';
import * as library from './migrations/003-library';
import * as tenders from './migrations/004-tenders';
import * as certificates from './migrations/005-certificates';
import * as invoices from './migrations/006-invoices';
import * as diary from './migrations/007-diary';
import * as stock from './migrations/008-stock';
import * as documents from './migrations/009-documents';
import * as libraryUsage from './migrations/010-library-usage';
import type { Database } from './tables';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-projects': projects,
  '003-library': library,
  '004-tenders': tenders,
  '005-certificates': certificates,
  '006-invoices': invoices,
  '007-diary': diary,
  '008-stock': stock,
  '009-documents': documents,
  '010-library-usage': libraryUsage,
};

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error)))
    throw new Error('it was written by a newer version of this program. Install that version.');
  if (error) throw error;
}
