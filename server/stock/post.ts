import { randomUUID } from 'node:crypto';

import { requireRole } from '@cbq/domain/access';
import { inZagreb } from '@cbq/domain/invoices/issuing';
import type { StockDoc } from '@cbq/domain/models/stock';
import { Refusal } from '@cbq/domain/refusal';
import { checkComplete, handles } from '@cbq/domain/stock/drafts';
import { levelsAfter, movementsOf } from '@cbq/domain/stock/levels';
import { asPosted, counterOf, yearOf } from '@cbq/domain/stock/posting';

import type { CompanyWriter } from '../db/writer';
import { levelsOf, storeLevels, takeSequence } from './ledger';

/** The writer holds the company's lock, so no other posting comes between the check and the change. */
async function book(writer: CompanyWriter, draft: StockDoc): Promise<StockDoc> {
  checkComplete(draft);
  const movements = movementsOf(draft);
  const materials = await writer.byId(
    'materials',
    draft.lines.map(({ material_id }) => material_id),
  );
  await storeLevels(writer, levelsAfter(movements, await levelsOf(writer, materials.keys()), materials));

  const posted = asPosted(draft, await takeSequence(writer, draft.kind, yearOf(draft)));
  await writer.save('stock-docs', [posted]);
  // A store's new revision tells devices that its stock and documents have changed.
  await writer.save(
    'stores',
    await writer.listBy(
      'stores',
      'id',
      movements.map(({ store_id }) => store_id),
    ),
  );
  return posted;
}

async function enterInDiary(writer: CompanyWriter, issue: StockDoc, project_id: string): Promise<void> {
  const { id: doc_id, company_id, number, date, lines } = issue;
  // An item may have left its bill since the draft was saved.
  const items = await writer.byId(
    'boq-nodes',
    lines.flatMap(({ node_id }) => node_id ?? []),
  );
  const shared = { company_id, project_id, doc_id, number, date, rev: 0 };
  await writer.save(
    'material-entries',
    lines.map(({ material_id, quantity, node_id }) => ({
      ...shared,
      id: randomUUID(),
      material_id,
      quantity,
      node_id: node_id && items.has(node_id) ? node_id : null,
    })),
  );
}

/** Posting twice changes nothing, since a user who timed out cannot know whether the first try arrived. */
export async function post(writer: CompanyWriter, draft: StockDoc): Promise<StockDoc> {
  if (!handles(writer.actor, draft)) throw new Refusal('forbidden');
  if (draft.status === 'posted') return draft;
  const posted = await book(writer, { ...draft, first_rev: draft.first_rev ?? draft.rev });
  if (posted.kind === 'issue' && posted.project_id) await enterInDiary(writer, posted, posted.project_id);
  return posted;
}

export async function reverse(writer: CompanyWriter, original: StockDoc): Promise<StockDoc> {
  requireRole(writer.actor, ['warehouse']);
  const counter = await book(writer, counterOf(original, randomUUID(), inZagreb(new Date()).day));
  await writer.update('stock-docs', original, { reversed_by_id: counter.id });
  const used = await writer.list('material-entries', { doc_id: original.id });
  await writer.markDeleted(
    'material-entries',
    used.map(({ id }) => id),
  );
  return counter;
}
