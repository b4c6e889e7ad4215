import type { Kysely } from 'kysely';

import type { CompanyReader } from '../db/reader';
import type { CompanyWriter } from '../db/writer';

/** What Issue keeps beside an invoice's row, and out of the change feed. It is written once. */
interface Entry {
  invoice_id: string;
  company_id: string;
  series: string;
  year: number;
  sequence: number;
  /** JSON: the code of each line's unit, which a reversal must repeat. */
  unit_codes: string;
  xml: string;
}

const registerOf = ({ db }: CompanyReader): Kysely<{ einvoices: Entry }> =>
  db as unknown as Kysely<{ einvoices: Entry }>;

/** The writer holds the company's lock, so no other process can take the same number. */
export async function nextSequence(writer: CompanyWriter, series: string, year: number): Promise<number> {
  const { last } = await registerOf(writer)
    .selectFrom('einvoices')
    .select(({ fn }) => fn.max<number | null>('sequence').as('last'))
    .where((where) => where.and({ company_id: writer.actor.company_id, year }))
    .where((where) => where(where.fn('lower', ['series']), '=', series.toLowerCase()))
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

export async function enterInRegister(
  writer: CompanyWriter,
  entry: Omit<Entry, 'company_id'>,
): Promise<void> {
  await registerOf(writer)
    .insertInto('einvoices')
    .values({ ...entry, company_id: writer.actor.company_id })
    .execute();
}

export async function readRegister(
  reader: CompanyReader,
  invoice_id: string,
  column: 'xml' | 'unit_codes',
): Promise<string> {
  const entry = await registerOf(reader)
    .selectFrom('einvoices')
    .select(column)
    .where((where) => where.and({ company_id: reader.actor.company_id, invoice_id }))
    .executeTakeFirstOrThrow();
  return entry[column];
}
