import type { DraftNode } from '@cbq/domain/boq/draft';
import type { Operation } from '@cbq/domain/boq/operations';
import { indexById } from '@cbq/domain/collections';
import { LIMITS } from '@cbq/domain/limits';

import { IDS_A_QUERY } from '../db/reader';
import type { Database } from '../db/tables';

/** All in one index, so that no row's text is read. */
const PLACE = ['id', 'parent_id', 'kind', 'position', 'number'] as const;

/** Past this many places, reading the whole tree is quicker. */
const MOST_PLACES = 20;

async function mayOverflow(db: Database, boqId: string, batch: Operation[]): Promise<boolean> {
  const adding = batch.filter((operation) => 'nodes' in operation);
  if (adding.length === 0) return false;
  // Tombstones count too, which lets the index answer.
  const { rows } = await db
    .selectFrom('boq_nodes')
    .select(({ fn }) => fn.countAll().as('rows'))
    .where('boq_id', '=', boqId)
    .executeTakeFirstOrThrow();
  return adding.reduce((sum, { nodes }) => sum + nodes.length, Number(rows)) > LIMITS.boqRows;
}

/**
 * As much of a bill's tree as the batch can touch: the rows that it names, their new siblings, and the sections
 * above both. Moving or deleting a section, or nearing the row limit, needs it all.
 */
export async function treePartFor(
  db: Database,
  boqId: string,
  batch: Operation[],
): Promise<Map<string, DraftNode>> {
  const live = db.selectFrom('boq_nodes').select(PLACE).where('deleted', '=', 0);
  const tree = live.where('boq_id', '=', boqId);
  const byId = async (ids: string[]): Promise<DraftNode[]> => {
    // A condition on the bill would make SQLite scan its index instead.
    const found = ids.length > 0 ? await live.select('boq_id').where('id', 'in', ids).execute() : [];
    return found.filter(({ boq_id }) => boq_id === boqId);
  };

  const ids = batch.flatMap((operation) => ('ids' in operation ? operation.ids : []));
  const places = new Set(
    batch.flatMap((operation) => ('parent_id' in operation ? [operation.parent_id] : [])),
  );
  const isWide =
    ids.length > IDS_A_QUERY || places.size > MOST_PLACES || (await mayOverflow(db, boqId, batch));
  const named = isWide ? [] : await byId(ids);
  if (isWide || named.some(({ kind }) => kind === 'section')) return indexById(await tree.execute());

  const part = indexById(named);
  for (const place of places) {
    for (const row of await tree.where('parent_id', place ? '=' : 'is', place).execute())
      part.set(row.id, row);
  }
  for (let above = [...places, ...named.map(({ parent_id }) => parent_id)]; above.length > 0;) {
    const found = await byId([...new Set(above)].filter((id): id is string => id !== null && !part.has(id)));
    for (const row of found) part.set(row.id, row);
    above = found.map(({ parent_id }) => parent_id);
  }
  return part;
}
