import { setImmediate } from 'node:timers/promises';

import { indexById } from '@cbq/domain/collections';
import type { Resource, Row } from '@cbq/domain/models';

import type { CompanyReader } from '../db/reader';

/** Pages of rows as JSON, which move to a worker without being copied. */
export type PackedRows = Uint8Array<ArrayBuffer>[];

const PAGE_ROWS = 1000;

/**
 * Reads in pages, with other requests served between them. Pages go by revision, as the change feed does, so a row
 * that is edited meanwhile comes again, and the last page completes one moment's state.
 */
export async function readPacked<R extends Resource>(
  reader: CompanyReader,
  resource: R,
  values: Record<string, string> = {},
): Promise<PackedRows> {
  const query = reader
    .query(resource)
    .select('deleted')
    .where((row) => row.and(values))
    .orderBy('rev')
    .orderBy('id')
    .limit(PAGE_ROWS);
  const pages: PackedRows = [];
  for (let rest = query; ; await setImmediate()) {
    const rows = await reader.run(resource, rest);
    pages.push(new TextEncoder().encode(JSON.stringify(rows)));
    const last = rows[PAGE_ROWS - 1];
    if (!last) return pages;
    rest = query
      .where('rev', '>=', last.rev)
      .where((row) => row('rev', '>', last.rev).or('id', '>', last.id));
  }
}

export function unpack<R extends Resource>(pages: PackedRows): Row<R>[] {
  const rows = pages.flatMap((page): (Row<R> & { deleted: number })[] =>
    JSON.parse(new TextDecoder().decode(page)),
  );
  return [...indexById(rows).values()].filter(({ deleted }) => !deleted);
}
