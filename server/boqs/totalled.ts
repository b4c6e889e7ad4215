import { Readable } from 'node:stream';

import { type NodeFigures, type Outline, outlineOf } from '@cbq/domain/boq/outline';
import { inChunks } from '@cbq/domain/collections';
import type { Boq } from '@cbq/domain/models';
import { fromCents } from '@cbq/domain/money';
import { sql } from 'kysely';

import { COLUMNS } from '../db/codec';
import { onPostgres } from '../db/connect';
import type { CompanyReader } from '../db/reader';

/** `json` is an object of the row's own fields, all but its number. */
type WrittenNode = NodeFigures & { json: Buffer | string };

/** Repeated in every row, these would be a tenth of the answer. */
export const SAID_BY_THE_BILL = { company_id: true, project_id: true } as const;

const FIELDS = sql.join(
  COLUMNS['boq-nodes'].all
    .filter((name) => name !== 'number' && !(name in SAID_BY_THE_BILL))
    .flatMap((name) => [sql.lit(name), sql.ref(name)]),
);
const ROWS_A_CHUNK = 250;

function* chunksOf(boq: Boq, { rows, total }: Outline<WrittenNode>): Generator<Buffer> {
  yield Buffer.from(`${JSON.stringify({ ...boq, total: fromCents(total) }).slice(0, -1)},"nodes":[`);
  for (const chunk of inChunks(rows, ROWS_A_CHUNK)) {
    const parts = chunk.flatMap((row) => {
      const { node, number, amount } = row;
      const opening = `${row === rows[0] ? '' : ','}{"number":${JSON.stringify(number)},"amount":"${fromCents(amount)}",`;
      const json = typeof node.json === 'string' ? Buffer.from(node.json) : node.json;
      return [Buffer.from(opening), json.subarray(1)];
    });
    yield Buffer.concat(parts);
  }
  yield Buffer.from(']}');
}

/**
 * The bill with its total and its numbered rows. The database writes each row's JSON, because decoding
 * megabytes of text only to encode it again took most of the time. Chunks are compressed as they are made.
 */
export async function totalledJson(reader: CompanyReader, boq: Boq): Promise<Readable> {
  const json = onPostgres(reader.db)
    ? sql`json_build_object(${FIELDS})::text`
    : sql`cast(json_object(${FIELDS}) as blob)`;
  const nodes = await reader
    .matching('boq-nodes', { boq_id: boq.id })
    .clearSelect()
    .select(['id', 'parent_id', 'kind', 'position', 'number', 'quantity', 'unit_price', json.as('json')])
    .$castTo<WrittenNode>()
    .execute();
  return Readable.from(chunksOf(boq, outlineOf(nodes)), { objectMode: false });
}
