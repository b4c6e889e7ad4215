import { isZero } from '../decimal';
import type { BoqNode } from '../models';
import { type Cents, lineAmount } from '../money';
import { shownNumbers } from './numbering';
import { childLists } from './tree';

export interface OutlineRow {
  node: BoqNode;
  depth: number;
  number: string;
  /** A section's amount is the sum of its rows. */
  amount: Cents;
  /** How many of the rows that follow are inside this one. */
  descendants: number;
}

/** A bill as it reads: in document order, numbered and totalled. */
export interface Outline {
  rows: OutlineRow[];
  total: Cents;
}

// Rows are immutable, so an edit multiplies only the row that it changed.
const amounts = new WeakMap<BoqNode, Cents>();

function itemAmount(node: BoqNode): Cents {
  let amount = amounts.get(node);
  if (amount === undefined) amounts.set(node, (amount = lineAmount(node.quantity, node.unit_price)));
  return amount;
}

export function outlineOf(nodes: Iterable<BoqNode>): Outline {
  const children = childLists(nodes);
  const rows: OutlineRow[] = [];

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

export const isUnpriced = (node: BoqNode): boolean => node.kind === 'item' && isZero(node.unit_price);
export const lacksQuantity = (node: BoqNode): boolean => node.kind === 'item' && isZero(node.quantity);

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
