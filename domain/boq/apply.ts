import { groupBy, valuesFor } from '../collections';
import type { Decimal } from '../decimal';
import { evaluateFormula } from '../formula';
import { LIMITS } from '../limits';
import type { Boq, BoqNode } from '../models';
import { NO_PRICE, NO_QUANTITY } from '../money';
import { Refusal } from '../refusal';
import { type Actor, canPrice } from '../roles';
import type { BoqDraft, DraftNode } from './draft';
import { numberAfter, numberBefore } from './numbering';
import type { NewNode, NodePatch, Operation, OperationOf, Place } from './operations';

interface BoqContext {
  boq: Pick<Boq, 'id' | 'company_id' | 'project_id' | 'locked'>;
  actor: Pick<Actor, 'role'>;
  libraryPrice: (libraryItemId: string) => Decimal | null | undefined;
}

type Draft = BoqDraft<DraftNode>;

function checkParent(draft: Draft, parentId: string | null): void {
  if (parentId === null) return;
  const parent = draft.nodes.get(parentId);
  if (!parent) throw new Refusal('section_missing');
  if (parent.kind !== 'section') throw new Refusal('parent_not_section');
}

function checkDepth(draft: Draft, nodes: readonly DraftNode[]): void {
  const max = LIMITS.sectionLevels;
  for (const { id, kind } of nodes) {
    if (kind === 'section' && draft.lineage(id).length > max) throw new Refusal('too_deep', { max });
  }
}

/** A formula decides the quantity, and a typed quantity ends the formula. */
function withMeasure(fields: NodePatch): NodePatch {
  if (fields.formula) return { ...fields, quantity: evaluateFormula(fields.formula) ?? NO_QUANTITY };
  return fields.quantity === undefined ? fields : { ...fields, formula: '' };
}

function rowFrom(node: NewNode, { boq }: BoqContext): BoqNode {
  const row = {
    ...node,
    boq_id: boq.id,
    project_id: boq.project_id,
    company_id: boq.company_id,
    position: 0,
    rev: 0,
  };
  return node.formula ? { ...row, ...withMeasure(node) } : row;
}

/** Rows that land among contract numbers get free ones in the same pattern. */
function numberNewRows(draft: Draft, siblings: string[], from: number, count: number): void {
  const numberAt = (index: number): string => draft.nodes.get(siblings[index] ?? '')?.number ?? '';
  let taken: Set<string> | undefined;
  for (let index = from; index < from + count; index++) {
    const neighbour = numberAt(index === 0 ? from + count : index - 1);
    if (numberAt(index) || !neighbour) continue;
    taken ??= new Set(siblings.map((_, at) => numberAt(at)));
    const number = (index === 0 ? numberBefore : numberAfter)(neighbour, taken);
    taken.add(number);
    draft.change(siblings[index] ?? '', { number });
  }
}

function add(draft: Draft, operation: OperationOf<'insert' | 'restore'>, context: BoqContext): Operation[] {
  const { parent_id: target, nodes } = operation;
  checkParent(draft, target);
  if (draft.nodes.size + nodes.length > LIMITS.boqRows)
    throw new Refusal('boq_full', { max: LIMITS.boqRows });
  const takesLibraryPrice = operation.type === 'insert' && !canPrice(context.actor);

  const sections = new Set([target]);
  for (const node of nodes) {
    if (draft.nodes.has(node.id)) throw new Refusal('row_exists');
    const row = rowFrom(node, context);
    row.parent_id ??= target;
    if (!sections.has(row.parent_id)) throw new Refusal('parent_not_in_batch');
    if (row.kind === 'section') sections.add(row.id);
    if (takesLibraryPrice) row.unit_price = context.libraryPrice(row.library_item_id ?? '') ?? NO_PRICE;
    draft.add(row);
    checkDepth(draft, [row]);
  }

  const groups = groupBy(nodes, (node) => node.parent_id ?? target);
  for (const [parentId, children] of groups) {
    const index = parentId === target ? draft.indexAt(operation) : 0;
    draft.attach(
      children.map(({ id }) => id),
      parentId,
      index,
    );
    if (operation.type === 'insert') numberNewRows(draft, draft.childIds(parentId), index, children.length);
  }
  return [{ type: 'delete', ids: (groups.get(target) ?? []).map(({ id }) => id) }];
}

function update(draft: Draft, { id, fields }: OperationOf<'update'>, { actor }: BoqContext): Operation[] {
  const before = draft.get(id);
  const repriced = fields.unit_price !== undefined && fields.unit_price !== before.unit_price;
  if (repriced && !canPrice(actor)) throw new Refusal('price_forbidden');
  const changes = withMeasure(fields);
  draft.change(id, changes);
  const measured = 'formula' in changes ? { quantity: before.quantity } : {};
  return [{ type: 'update', id, fields: { ...valuesFor(before, changes), ...measured } }];
}

/** A row inside a chosen section travels with that section. */
function outermost(draft: Draft, ids: string[]): string[] {
  const chosen = new Set(ids);
  return [...chosen].filter(
    (id) => !draft.lineage(draft.get(id).parent_id).some((above) => chosen.has(above)),
  );
}

/** Neighbours that are taken out in turn leave from one place, and go back in one step. */
const samePlace = (a: Place, b: Place): boolean => a.parent_id === b.parent_id && a.after_id === b.after_id;

function move(draft: Draft, operation: OperationOf<'move'>): Operation[] {
  checkParent(draft, operation.parent_id);
  const ids = outermost(draft, operation.ids);
  const moving = new Set(ids);
  if (draft.lineage(operation.parent_id).some((id) => moving.has(id))) throw new Refusal('moved_into_itself');

  const above = draft.childIds(operation.parent_id).slice(0, draft.indexAt(operation));
  const index = above.filter((id) => !moving.has(id)).length;
  const undo: OperationOf<'move'>[] = [];
  for (const id of ids) {
    const place = draft.detach(id);
    const last = undo.at(-1);
    if (last && samePlace(last, place)) last.ids.push(id);
    else undo.push({ type: 'move', ids: [id], ...place });
  }
  draft.attach(ids, operation.parent_id, index);
  for (const id of ids) checkDepth(draft, draft.subtree(id));
  return undo.reverse();
}

function remove(draft: Draft, { ids }: OperationOf<'delete'>): Operation[] {
  const undo: OperationOf<'restore'>[] = [];
  // A row that someone else deleted first needs no deleting.
  const present = ids.filter((id) => draft.nodes.has(id));
  for (const id of outermost(draft, present)) {
    const nodes = draft.subtree(id) as BoqNode[];
    const place = draft.detach(id);
    for (const node of nodes) draft.drop(node.id);
    const last = undo.at(-1);
    if (last && samePlace(last, place)) {
      for (const node of nodes) last.nodes.push(node);
    } else undo.push({ type: 'restore', ...place, nodes });
  }
  return undo.reverse();
}

function applyOne(draft: Draft, operation: Operation, context: BoqContext): Operation[] {
  switch (operation.type) {
    case 'insert':
    case 'restore':
      return add(draft, operation, context);
    case 'update':
      return update(draft, operation, context);
    case 'move':
      return move(draft, operation);
    case 'delete':
      return remove(draft, operation);
  }
}

/** Applies a batch and returns the batch that undoes it. After a refusal the draft must be thrown away. */
export function applyOperations(
  draft: Draft,
  operations: readonly Operation[],
  context: BoqContext,
): Operation[] {
  if (context.boq.locked) throw new Refusal('boq_locked');
  return operations
    .map((operation) => applyOne(draft, operation, context))
    .reverse()
    .flat();
}
