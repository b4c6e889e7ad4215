import type { Operation } from '@cbq/domain/boq/operations';
import { childLists } from '@cbq/domain/boq/tree';
import { indexById } from '@cbq/domain/collections';
import type { Boq, BoqNode } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';

import type { CompanyWriter } from '../db/writer';

type Tombstone = BoqNode & { deleted: number };

/**
 * Undo brings rows back as the server last had them, not as the device remembers them. That keeps
 * what others changed or added before the delete, and lets nobody set a price by restoring.
 */
export async function asLastStored(
  writer: CompanyWriter,
  boq: Boq,
  batch: Operation[],
): Promise<Operation[]> {
  if (!batch.some(({ type }) => type === 'restore')) return batch;
  const query = writer
    .query('boq-nodes')
    .select('deleted')
    .where('boq_id', '=', boq.id)
    .where('deleted', '>', 0);
  const tombstones = (await writer.run('boq-nodes', query)) as Tombstone[];
  const byId = indexById(tombstones);
  const children = childLists(tombstones);
  const named = new Set(
    batch.flatMap((step) => (step.type === 'restore' ? step.nodes.map(({ id }) => id) : [])),
  );

  return batch.map((operation) => {
    if (operation.type !== 'restore') return operation;
    const own = new Set(operation.nodes.map(({ id }) => id));
    const withContents = (row: Tombstone): Tombstone[] => [
      row,
      ...(children.get(row.id) ?? [])
        .filter((child) => child.deleted === row.deleted && (own.has(child.id) || !named.has(child.id)))
        .flatMap(withContents),
    ];
    const outermost = operation.nodes.filter(({ parent_id }) => !parent_id || !own.has(parent_id));
    const nodes = outermost.flatMap(({ id }) => {
      const row = byId.get(id);
      if (!row) throw new Refusal('row_missing');
      return withContents({ ...row, parent_id: operation.parent_id });
    });
    return { ...operation, nodes };
  });
}
