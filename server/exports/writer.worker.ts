import type { Language } from '@cbq/domain/language';

import { type BillOptions, billTables } from './bill-tables';
import { libraryTable } from './library-table';
import { type PackedRows, unpack } from './packed-rows';
import type { Table } from './table';
import { writeTables } from './write-tables';

/** Finished tables, or the rows of something so large that its tables are better made here. */
export type Contents =
  | Table[]
  | ({ type: 'bill'; rows: PackedRows } & BillOptions)
  | { type: 'library'; rows: PackedRows; language: Language };

function tablesOf(contents: Contents): Table[] {
  if (Array.isArray(contents)) return contents;
  return contents.type === 'bill'
    ? billTables(unpack<'boq-nodes'>(contents.rows), contents)
    : [libraryTable(unpack<'library-items'>(contents.rows), contents.language)];
}

export default (contents: Contents): Promise<Buffer> => writeTables(tablesOf(contents));
