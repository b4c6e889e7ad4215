import type { Decimal } from '../decimal';
import { type Cents, sharePercent } from '../money';
import { type Outline, rowTitle } from './outline';

export interface RecapLine {
  id: string;
  title: string;
  amount: Cents;
  share: Decimal | null;
}

/** A line for each top section, and one for the items outside them, so that the lines add up to the total. */
export function recapOf({ rows, total }: Outline, looseTitle: string): RecapLine[] {
  const top = rows.filter(({ depth }) => depth === 0);
  const lines = top
    .filter(({ node }) => node.kind === 'section')
    .map((row) => ({ id: row.node.id, title: rowTitle(row), amount: row.amount }));
  if (lines.length < top.length)
    lines.push({
      id: 'loose',
      title: looseTitle,
      amount: lines.reduce((rest, { amount }) => rest - amount, total),
    });
  return lines.map((line) => ({ ...line, share: sharePercent(line.amount, total) }));
}
