import type { Row } from '@cbq/domain/models';
import { type TenderRow, tenderRowsOf } from '@cbq/domain/tenders/rows';
import type { Kysely } from 'kysely';

import { readOutline } from '../boqs/outline';
import type { CompanyReader } from '../db/reader';
import type { Tables } from '../db/tables';
import type { CompanyWriter } from '../db/writer';

type Tender = Row<'tenders'>;

/** Kept beside the tender, so that the change feed need not carry a second copy of the bill. */
type FrozenRows = { tender_rows: { tender_id: string; rows: string } };

const withFrozenRows = ({ db }: CompanyReader): Kysely<Tables & FrozenRows> => db.withTables<FrozenRows>();

/** An open tender follows its bill. Any other has the rows that it closed with. */
export async function rowsOfTender(reader: CompanyReader, tender: Tender): Promise<TenderRow[]> {
  if (tender.status === 'open') return tenderRowsOf(await readOutline(reader, tender.boq_id));
  const { rows } = await withFrozenRows(reader)
    .selectFrom('tender_rows')
    .select('rows')
    .where('tender_id', '=', tender.id)
    .executeTakeFirstOrThrow();
  return JSON.parse(rows);
}

export async function freezeRows(writer: CompanyWriter, tender: Tender): Promise<void> {
  const rows = JSON.stringify(tenderRowsOf(await readOutline(writer, tender.boq_id)));
  await withFrozenRows(writer)
    .insertInto('tender_rows')
    .values({ tender_id: tender.id, rows })
    .onConflict((clash) => clash.column('tender_id').doUpdateSet({ rows }))
    .execute();
}

/** Those of `ids` that are items of the tender, without reading a whole open bill for one price. */
export async function itemsAmong(reader: CompanyReader, tender: Tender, ids: string[]): Promise<Set<string>> {
  const rows =
    tender.status === 'open'
      ? (await reader.listBy('boq-nodes', 'id', ids)).filter(({ boq_id }) => boq_id === tender.boq_id)
      : await rowsOfTender(reader, tender);
  return new Set(rows.filter(({ kind }) => kind === 'item').map(({ id }) => id));
}
