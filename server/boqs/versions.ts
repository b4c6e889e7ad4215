import { randomUUID } from 'node:crypto';

import { requireWrite } from '@cbq/domain/access';
import { copyNodes } from '@cbq/domain/boq/copy';
import type { Boq } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';

import type { CompanyWriter } from '../db/writer';
import { editBoq } from './edit';
import { readOutline } from './outline';

export async function createVersion(writer: CompanyWriter, boq: Boq): Promise<Boq> {
  requireWrite(writer.actor, 'boqs');
  const originals = (await readOutline(writer, boq.id)).rows.map(({ node }) => node);
  const logged = await writer.listBy(
    'log-entries',
    'node_id',
    originals.map(({ id }) => id),
  );
  if (logged.length > 0) throw new Refusal('version_has_log');

  const family = await writer.list('boqs', { project_id: boq.project_id, title: boq.title });
  const version = Math.max(...family.map((row) => row.version)) + 1;
  const copy = { ...boq, id: randomUUID(), version, locked: false, created_at: new Date().toISOString() };
  await writer.save('boqs', [copy]);

  const nodes = copyNodes(originals, { newId: randomUUID, withPrices: true, withNumbers: true });
  // Numbers are given afterwards, so that a row which numbers itself goes on doing so.
  const unnumbered = nodes.map((node) => ({ ...node, number: '' }));
  await editBoq(writer, copy, [
    { type: 'insert', parent_id: null, nodes: unnumbered },
    ...nodes
      .filter(({ number }) => number)
      .map(({ id, number }) => ({ type: 'update' as const, id, fields: { number } })),
  ]);
  return copy;
}
