import { requireWrite } from '@cbq/domain/access';
import { applyOperations } from '@cbq/domain/boq/apply';
import { BoqDraft, type DraftNode } from '@cbq/domain/boq/draft';
import type { Operation } from '@cbq/domain/boq/operations';
import { inChunks } from '@cbq/domain/collections';
import type { Boq, BoqNode } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { type Conflict, conflictOf } from '@cbq/domain/sync';

import { IDS_A_QUERY } from '../db/reader';
import type { CompanyWriter } from '../db/writer';
import { guardsOf } from '../resources/installed';
import { removeWithDependants } from '../resources/remove';
import { asLastStored } from './restore';
import { treePartFor } from './tree-part';

/** A new row's id must be unknown: not in another bill, and not a tombstone, which only Undo revives. */
async function checkIdsAreNew({ db, actor }: CompanyWriter, ids: string[]): Promise<void> {
  for (const chunk of inChunks(ids, IDS_A_QUERY)) {
    const clash = await db
      .selectFrom('boq_nodes')
      .select('company_id')
      .where('id', 'in', chunk)
      .executeTakeFirst();
    if (clash) throw new Refusal(clash.company_id === actor.company_id ? 'row_exists' : 'not_found');
  }
}

/** Deleted library items count, since a copy made offline may outlive its original. */
async function libraryPrices(writer: CompanyWriter, ids: Set<string>): Promise<Map<string, string | null>> {
  const prices = new Map<string, string | null>();
  for (const chunk of inChunks([...ids], IDS_A_QUERY)) {
    const found = await writer.db
      .selectFrom('library_items')
      .select(['id', 'company_id', 'default_price'])
      .where('id', 'in', chunk)
      .execute();
    for (const { id, company_id, default_price } of found) {
      if (company_id !== writer.actor.company_id)
        throw new Refusal('unknown_reference', { field: 'library_item_id' });
      prices.set(id, default_price);
    }
  }
  return prices;
}

async function store(
  writer: CompanyWriter,
  draft: BoqDraft<DraftNode>,
  existing: ReadonlySet<string>,
): Promise<BoqNode[]> {
  const befores = await writer.byId(
    'boq-nodes',
    [...draft.written, ...draft.removed].filter((id) => existing.has(id)),
  );
  const removed = [...draft.removed].flatMap((id) => befores.get(id) ?? []);
  if (removed.length > 0) await removeWithDependants(writer, 'boq-nodes', removed);

  const rows = Array.from(draft.written, (id) => ({ ...befores.get(id), ...draft.get(id) }) as BoqNode);
  for (const { beforeSaveAll } of guardsOf('boq-nodes')) await beforeSaveAll?.(writer, rows, befores);
  await writer.save('boq-nodes', rows);
  return rows;
}

/** Applies a batch as the actor and stores it. Of the save guards on `boq-nodes`, only `beforeSaveAll` runs. */
export async function editBoq(
  writer: CompanyWriter,
  boq: Boq,
  batch: Operation[],
): Promise<{ rows: BoqNode[]; conflicts: Conflict[] }> {
  const { actor } = writer;
  requireWrite(actor, 'boq-nodes');
  const updates = batch.filter((operation) => operation.type === 'update');
  const inserted = batch.flatMap((operation) => (operation.type === 'insert' ? operation.nodes : []));
  await checkIdsAreNew(
    writer,
    inserted.map(({ id }) => id),
  );

  const nodes = await treePartFor(writer.db, boq.id, batch);
  const updated = await writer.byId(
    'boq-nodes',
    updates.map(({ id }) => id),
  );
  for (const row of updated.values()) if (row.boq_id === boq.id) nodes.set(row.id, row);
  const existing = new Set(nodes.keys());

  const linked = [...inserted, ...updates.map(({ fields }) => fields)].flatMap(
    (node) => node.library_item_id ?? [],
  );
  const prices = await libraryPrices(writer, new Set(linked));
  const draft = new BoqDraft(nodes);
  applyOperations(draft, await asLastStored(writer, boq, batch), {
    boq,
    actor,
    libraryPrice: (id) => prices.get(id),
  });

  const conflicts = updates.flatMap(({ id, fields, base_rev }) => {
    const before = updated.get(id);
    return before ? conflictOf(actor, 'boq-nodes', before, fields, base_rev) : [];
  });
  return { rows: await store(writer, draft, existing), conflicts };
}
