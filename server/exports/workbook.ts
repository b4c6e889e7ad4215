import { safeFileName } from '@cbq/domain/file-name';
import type { FastifyReply } from 'fastify';

import { attachment } from '../plugins/attachment';
import { WorkerPool } from '../worker-pool';
import type { Contents } from './writer.worker';

export * from './table';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const writers = new WorkerPool(
  new URL('./writer.worker', import.meta.url),
  { seconds: 110, megabytes: 2048 },
  'export_too_heavy',
);

/** Writes the tables, one a sheet, off the main thread, and answers with the file `name`.xlsx. */
export async function sendWorkbook(
  reply: FastifyReply,
  name: string,
  contents: Contents,
): Promise<FastifyReply> {
  const moved = Array.isArray(contents) ? [] : contents.rows.map(({ buffer }) => buffer);
  const bytes = await writers.run<Uint8Array>(contents, moved);
  return reply
    .type(XLSX_TYPE)
    .header('content-disposition', attachment(safeFileName(name, 'xlsx')))
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
}
