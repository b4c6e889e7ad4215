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
  /** How many items have no price, and how many no quantity. */
  unpriced: number;
  unmeasured: number;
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
  let [unpriced, unmeasured] = [0, 0];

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
      unpriced += Number(isUnpriced(node));
      unmeasured += Number(lacksQuantity(node));
    });
    return sum;
  };

  const total = visit(null, '', 0);
  return { rows, total, unpriced, unmeasured };
}

/** The outline after one row changed, without a new walk. Nothing if it changed its place or number. */
export function revisedOutline(outline: Outline, before: BoqNode, node: BoqNode): Outline | undefined {
  const { parent_id, position, number } = before;
  const at = outline.rows.findIndex((row) => row.node === before);
  if (at < 0 || node.parent_id !== parent_id || node.position !== position || node.number !== number)
    return undefined;

  const rows = outline.rows.slice();
  const own = rows[at] as OutlineRow;
  const gain = node.kind === 'item' ? itemAmount(node) - own.amount : 0n;
  rows[at] = { ...own, node, amount: own.amount + gain };
  // The sections around a row are the nearest earlier rows of each lesser depth.
  for (let index = at - 1, depth = own.depth; depth > 0 && gain !== 0n; index--) {
    const row = rows[index] as OutlineRow;
    if (row.depth >= depth) continue;
    rows[index] = { ...row, amount: row.amount + gain };
    depth = row.depth;
  }
  return {
    rows,
    total: outline.total + gain,
    unpriced: outline.unpriced + Number(isUnpriced(node)) - Number(isUnpriced(before)),
    unmeasured: outline.unmeasured + Number(lacksQuantity(node)) - Number(lacksQuantity(before)),
  };
}

export const isUnpriced = (node: NodeFigures): boolean =>
  node.kind === 'item' && node.unit_price === NO_PRICE;
export const lacksQuantity = (node: NodeFigures): boolean =>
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
