import type { BoqNode } from '../models';
import { type Cents, lineAmount, NO_PRICE, NO_QUANTITY } from '../money';
import { shownNumbers } from './numbering';
import { childLists, type NodePlace } from './tree';

/** All that an outline needs of a row. */
export type NodeFigures = NodePlace & Pick<BoqNode, 'quantity' | 'unit_price'>;

export interface OutlineRow<N = BoqNode> {
  node: N;
  depth: number;
  number: string;
  /** A section's amount is the sum of its rows. */
  amount: Cents;
  /** How many of the rows that follow are inside this one. */
  descendants: number;
}

/** A bill as it reads: in document order, numbered and totalled. */
export interface Outline<N = BoqNode> {
  rows: OutlineRow<N>[];
  total: Cents;
}

// Rows are immutable, so an edit multiplies only the row that it changed.
const amounts = new WeakMap<NodeFigures, Cents>();

function itemAmount(node: NodeFigures): Cents {
  let amount = amounts.get(node);
  if (amount === undefined) amounts.set(node, (amount = lineAmount(node.quantity, node.unit_price)));
  return amount;
}

export function outlineOf<N extends NodeFigures = BoqNode>(nodes: Iterable<N>): Outline<N> {
  const children = childLists(nodes);
  const rows: OutlineRow<N>[] = [];

  const visit = (parentId: string | null, parentNumber: string, depth: number): Cents => {
    const siblings = children.get(parentId) ?? [];
    const numbers = shownNumbers(parentNumber, siblings);
    let sum = 0n;
    siblings.forEach((node, index) => {
      const row = { node, depth, number: numbers[index] ?? '', amount: 0n, descendants: 0 };
      const count = rows.push(row);
      row.amount = node.kind === 'section' ? visit(node.id, row.number, depth + 1) : itemAmount(node);
      row.descendants = rows.length - count;
      sum += row.amount;
    });
    return sum;
  };

  return { rows, total: visit(null, '', 0) };
}

/** The outline after some rows changed, without a new walk. Nothing if one changed its place or number. */
export function revisedOutline(
  outline: Outline,
  changed: ReadonlyMap<BoqNode, BoqNode>,
): Outline | undefined {
  const rows = [...outline.rows];
  // Going backwards, a section is reached after all of its rows.
  const gains = new Map<string | null, Cents>();
  for (let index = rows.length - 1; index >= 0; index--) {
    const row = rows[index] as OutlineRow;
    const before = row.node;
    const node = changed.get(before) ?? before;
    const gain =
      node.kind === 'section'
        ? gains.get(node.id)
        : node === before
          ? undefined
          : itemAmount(node) - row.amount;
    if (node === before && !gain) continue;
    if (
      node.parent_id !== before.parent_id ||
      node.position !== before.position ||
      node.number !== before.number
    )
      return undefined;
    rows[index] = { ...row, node, amount: row.amount + (gain ?? 0n) };
    gains.set(node.parent_id, (gains.get(node.parent_id) ?? 0n) + (gain ?? 0n));
  }
  return { rows, total: outline.total + (gains.get(null) ?? 0n) };
}

export const isUnpriced = (node: BoqNode): boolean => node.kind === 'item' && node.unit_price === NO_PRICE;
export const lacksQuantity = (node: BoqNode): boolean =>
  node.kind === 'item' && node.quantity === NO_QUANTITY;

/** "2.4. Iskop temelja" */
export const rowTitle = ({ number, node }: OutlineRow): string => `${number} ${node.short_text}`.trim();

/** The chosen rows with everything inside them, in document order. */
export function withDescendants(rows: readonly OutlineRow[], chosen: ReadonlySet<string>): OutlineRow[] {
  let until = -1;
  return rows.filter((row, index) => {
    if (chosen.has(row.node.id)) until = Math.max(until, index + row.descendants);
    return index <= until;
  });
}
