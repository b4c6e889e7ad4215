import { inChunks } from '@cbq/domain/collections';
import type { StockDocKind } from '@cbq/domain/models/stock';
import { NO_QUANTITY } from '@cbq/domain/money';
import type { StockLevel } from '@cbq/domain/stock/levels';
import { type Kysely, sql } from 'kysely';

import { type CompanyReader, IDS_A_QUERY } from '../db/reader';
import type { CompanyWriter } from '../db/writer';

/** Running sums that Post keeps, so that nothing has to add up the documents. */
interface Ledger {
  stock_levels: StockLevel & { company_id: string };
  stock_numbers: { company_id: string; kind: StockDocKind; year: number; sequence: number };
}

const ledgerOf = ({ db }: CompanyReader): Kysely<Ledger> => db as unknown as Kysely<Ledger>;

function readLevels(reader: CompanyReader, materialIds?: string[]): Promise<StockLevel[]> {
  const query = ledgerOf(reader)
    .selectFrom('stock_levels')
    .select(['store_id', 'material_id', 'quantity'])
    .where('company_id', '=', reader.actor.company_id);
  return (
    materialIds ? query.where('material_id', 'in', materialIds) : query.where('quantity', '!=', NO_QUANTITY)
  ).execute();
}

export const stockOnHand = (reader: CompanyReader): Promise<StockLevel[]> => readLevels(reader);

/** A material that was ever posted has a level, even if it is zero now. */
export async function levelsOf(reader: CompanyReader, materialIds: Iterable<string>): Promise<StockLevel[]> {
  const found = [];
  for (const chunk of inChunks([...materialIds], IDS_A_QUERY)) found.push(await readLevels(reader, chunk));
  return found.flat();
}

export async function storeLevels(writer: CompanyWriter, levels: StockLevel[]): Promise<void> {
  const { company_id } = writer.actor;
  for (const chunk of inChunks(levels, IDS_A_QUERY))
    await ledgerOf(writer)
      .insertInto('stock_levels')
      .values(chunk.map((level) => ({ ...level, company_id })))
      .onConflict((clash) =>
        clash
          .columns(['company_id', 'material_id', 'store_id'])
          .doUpdateSet({ quantity: sql`excluded.quantity` }),
      )
      .execute();
}

export async function takeSequence(writer: CompanyWriter, kind: StockDocKind, year: number): Promise<number> {
  const { sequence } = await ledgerOf(writer)
    .insertInto('stock_numbers')
    .values({ company_id: writer.actor.company_id, kind, year, sequence: 1 })
    .onConflict((clash) =>
      clash
        .columns(['company_id', 'kind', 'year'])
        .doUpdateSet({ sequence: sql`stock_numbers.sequence + 1` }),
    )
    .returning('sequence')
    .executeTakeFirstOrThrow();
  return sequence;
}
