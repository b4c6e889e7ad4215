import { canSee, requireWrite } from '@cbq/domain/access';
import { newNode, nodePatch, type Operation } from '@cbq/domain/boq/operations';
import { type BoqNode, ENTITIES } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import type { RowWrite } from '@cbq/domain/sync';

import type { CompanyWriter } from '../db/writer';
import type { Saved } from '../feature';
import { deleteRows } from '../resources/remove';
import { parseValues, replacingValues } from '../resources/sent-values';
import { editBoq } from './edit';

const entity = ENTITIES['boq-nodes'];

function operationsFor(write: RowWrite, before: BoqNode | undefined): Operation[] {
  const { id } = write;
  if (write.method === 'delete') return [{ type: 'delete', ids: [id] }];
  const parsed = parseValues(write);
  if (!before) {
    const node = newNode.parse({ ...parsed, id });
    return [{ type: 'insert', parent_id: node.parent_id, nodes: [node] }];
  }

  const values = (write.method === 'put' ? replacingValues(write, parsed) : parsed) as Partial<BoqNode>;
  const field = entity.fixed?.find((name) => name in values && values[name] !== before[name]);
  if (field) throw new Refusal('fixed_field', { field });
  const base_rev = write.method === 'patch' ? write.base_rev : undefined;
  const { parent_id = before.parent_id } = values;
  const moves: Operation[] = parent_id === before.parent_id ? [] : [{ type: 'move', ids: [id], parent_id }];
  return [{ type: 'update', id, fields: nodePatch.parse(values), base_rev }, ...moves];
}

/** A REST write to a row of a bill is done as operations, so that it meets the same rules. */
export async function writeNode(writer: CompanyWriter, write: RowWrite): Promise<Saved> {
  requireWrite(writer.actor, 'boq-nodes');
  const before = await writer.find('boq-nodes', write.id);
  if (!before && write.method === 'delete') {
    // As for any resource, deleting what is already deleted succeeds.
    await deleteRows(writer, 'boq-nodes', [write.id]);
    return { rows: [], conflicts: [] };
  }
  if (before ? !canSee(writer.actor, 'boq-nodes', before) : write.method === 'patch')
    throw new Refusal('row_missing');
  const operations = operationsFor(write, before);
  const boq = await writer.get(
    'boqs',
    before?.boq_id ?? String(write.method === 'put' && write.values.boq_id).toLowerCase(),
  );
  if (!canSee(writer.actor, 'boqs', boq)) throw new Refusal('not_found');
  const { rows, conflicts } = await editBoq(writer, boq, operations);
  return { rows: rows.filter(({ id }) => id === write.id), conflicts };
}
