import { randomUUID } from 'node:crypto';

import type { Workspace } from '../../../mobile/services/store/workspace';
import type { Random } from './network';

/**
 * Makes one edit that a user could, or throws the refusal that they would see at once.
 * An edit that writes text writes `mark`, by which the database can count how often it was applied.
 */
export function randomEdit(workspace: Workspace, random: Random, mark: string, undos: (() => void)[]): void {
  const { store } = workspace;
  // In an order that does not depend on the ids, which differ from run to run.
  const sorted = (resource, text: string): any[] =>
    [...store.table(resource).values()].sort((a, b) => (a[text] < b[text] ? -1 : 1));
  const nodes = sorted('boq-nodes', 'short_text');
  const [boq] = sorted('boqs', 'title');
  const node = random.pick(nodes);
  const item = random.pick(sorted('library-items', 'short_text'));
  const parent_id = random.pick(nodes.filter(({ kind }) => kind === 'section'))?.id ?? null;
  const after_id = random.pick(nodes.filter((other) => other.parent_id === parent_id))?.id;
  const quantity = String(random.below(100));
  const inBill = (...operations) => workspace.editBoq(boq.id, operations);

  const ofLibrary = [
    () => workspace.create('library-items', { short_text: mark, default_price: quantity }),
    () => item && workspace.update('library-items', item, { short_text: mark }),
    () => item && workspace.remove('library-items', item.id),
    () =>
      workspace.write([
        { method: 'put', resource: 'library-items', id: randomUUID(), values: { short_text: mark } },
        ...(item
          ? [{ method: 'patch', resource: 'library-items', id: item.id, values: { unit: quantity } } as const]
          : []),
      ]),
  ];
  const insert = (kind: string) => () => {
    const row = {
      id: randomUUID(),
      kind,
      short_text: mark,
      quantity,
      unit_price: '1.01',
      library_item_id: item?.id,
    };
    inBill({ type: 'insert', parent_id: random.chance(0.8) ? parent_id : null, after_id, nodes: [row] });
  };
  const update = () =>
    node && inBill({ type: 'update', id: node.id, fields: { short_text: mark, quantity } });
  const ofBill = [
    insert('item'),
    insert('item'),
    insert('section'),
    update,
    update,
    () => node && inBill({ type: 'move', ids: [node.id], parent_id, after_id }),
    () => {
      const id = random.chance(0.5) ? parent_id : node?.id;
      const undo = id && inBill({ type: 'delete', ids: [id] });
      if (undo) undos.push(() => inBill(...undo));
    },
    () => undos.pop()?.(),
    () => (boq.locked || random.chance(0.2)) && workspace.update('boqs', boq, { locked: !boq.locked }),
  ];
  random.pick(boq && random.chance(0.75) ? ofBill : ofLibrary)!();
}
