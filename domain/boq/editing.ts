import type { BoqNode } from '../models';
import { copyNodes } from './copy';
import type { Operation, OperationInput, Place } from './operations';
import { type OutlineRow, withDescendants } from './outline';

type Rows = readonly OutlineRow[];

const placeBelow = (node: BoqNode): Place => ({ parent_id: node.parent_id, after_id: node.id });

/** Where a row's own menu adds rows: below an item, or last in a section. */
export const placeAt = (node: BoqNode): Place =>
  node.kind === 'item' ? placeBelow(node) : { parent_id: node.id };

/** The end of the bill's last section, or of the bill if it ends with an item. */
export function lastPlace(rows: Rows): Place {
  const last = rows.at(-1)?.node;
  return { parent_id: last?.kind === 'section' ? last.id : (last?.parent_id ?? null) };
}

export function visibleRows(rows: Rows, collapsed: ReadonlySet<string>): OutlineRow[] {
  let hiddenUntil = -1;
  return rows.filter((row, index) => {
    if (index <= hiddenUntil) return false;
    if (collapsed.has(row.node.id)) hiddenUntil = index + row.descendants;
    return true;
  });
}

/** The chosen rows that are not inside another chosen row. */
export const outermost = (rows: Rows, chosen: ReadonlySet<string>): BoqNode[] =>
  visibleRows(rows, chosen).flatMap(({ node }) => (chosen.has(node.id) ? [node] : []));

/** The place on the other side of a row's neighbour. None at the end of its section. */
export function placePast(rows: Rows, node: BoqNode, by: -1 | 1): Place | undefined {
  const { id, parent_id } = node;
  const siblings = rows.filter((row) => row.node.parent_id === parent_id).map((row) => row.node.id);
  const to = siblings.indexOf(id) + by;
  if (!siblings[to]) return undefined;
  return { parent_id, after_id: siblings[by > 0 ? to : to - 1] ?? null };
}

/** Copies land below the last chosen row. */
export function duplicateRows(
  rows: Rows,
  chosen: ReadonlySet<string>,
  options: { newId: () => string; withPrices: boolean },
): Operation[] {
  const last = outermost(rows, chosen).at(-1);
  const nodes = copyNodes(
    withDescendants(rows, chosen).map(({ node }) => node),
    { ...options, withNumbers: false },
  );
  return last ? [{ type: 'insert', ...placeBelow(last), nodes }] : [];
}

/** Drops typed and imported numbers, so that every row numbers itself. */
export const renumberRows = (rows: Rows): OperationInput[] =>
  rows.flatMap(({ node }) =>
    node.number ? [{ type: 'update' as const, id: node.id, fields: { number: '' } }] : [],
  );

/** The rows that a batch leaves changed and in the bill. */
export const touchedIds = (batch: readonly OperationInput[]): string[] =>
  batch.flatMap((operation) => {
    if (operation.type === 'delete') return [];
    if (operation.type === 'update') return [operation.id];
    return operation.type === 'move' ? operation.ids : operation.nodes.map(({ id }) => id);
  });
