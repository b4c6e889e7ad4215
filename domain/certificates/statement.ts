import { citedItems } from '../boq/citing';
import { type Outline, type OutlineRow, rowTitle } from '../boq/outline';
import { fromScaled, toScaled } from '../decimal';
import type { CertificateLine, LogEntry, ProofSheet } from '../models/certificate';
import { type Cents, fromCents, lineAmount, QUANTITY_PLACES, toCents } from '../money';
import { Refusal } from '../refusal';
import { compareText } from '../text';
import { quantityOf } from './log-book';
import { covers, dayInMessage, type Period } from './periods';
import { hasInvalidFormula } from './proof-lines';

/** What a bill's certificates are worked out from. Entries of other bills are passed over. */
interface Measurements {
  outline: Outline;
  series: readonly Period[];
  entries: Iterable<LogEntry>;
  sheets: ReadonlyMap<string, ProofSheet>;
}

/** What stands in the way of approval, with the record to put right. */
export interface Obstacle {
  refusal: Refusal;
  entry?: LogEntry;
}

export interface Statement {
  /** In document order, the items measured in this period or an earlier one. */
  lines: CertificateLine[];
  obstacles: Obstacle[];
}

const NOTHING = { previous: 0n, period: 0n };
const quantityFrom = (scaled: bigint): string => fromScaled(scaled, QUANTITY_PLACES);

export function lineFor({ node, number }: OutlineRow, { previous, period } = NOTHING): CertificateLine {
  const period_qty = quantityFrom(period);
  return {
    node_id: node.id,
    number,
    short_text: node.short_text,
    unit: node.unit,
    unit_price: node.unit_price,
    classification_code: node.classification_code,
    contracted_qty: node.quantity,
    previous_qty: quantityFrom(previous),
    period_qty,
    cumulative_qty: quantityFrom(previous + period),
    amount: fromCents(lineAmount(period_qty, node.unit_price)),
  };
}

/** Names the earliest of the entries, since they are put right one at a time. */
function obstacleAt(
  code: 'entry_unbilled' | 'formula_blocks_approval',
  entries: LogEntry[],
  { rows }: Outline,
): Obstacle[] {
  const [entry] = entries.sort((a, b) => compareText(a.date, b.date));
  const item = entry && citedItems(rows).find(({ node }) => node.id === entry.node_id);
  if (!item) return [];
  return [{ refusal: new Refusal(code, { name: rowTitle(item), day: dayInMessage(entry.date) }), entry }];
}

/** A draft as the log book now has it. */
export function statementOf(draft: Period, { outline, series, entries, sheets }: Measurements): Statement {
  const earlier = series.filter(({ period_to }) => period_to < draft.period_from);
  const items = new Set(outline.rows.map(({ node }) => node.id));
  const sums = new Map<string, typeof NOTHING>();
  const unbilled: LogEntry[] = [];
  const invalid: LogEntry[] = [];

  for (const entry of entries) {
    if (entry.date > draft.period_to || !items.has(entry.node_id)) continue;
    const current = entry.date >= draft.period_from;
    if (!current && !earlier.some((period) => covers(period, entry.date))) {
      unbilled.push(entry);
      continue;
    }
    let sum = sums.get(entry.node_id);
    if (!sum) sums.set(entry.node_id, (sum = { ...NOTHING }));
    sum[current ? 'period' : 'previous'] += toScaled(quantityOf(entry, sheets), QUANTITY_PLACES);
    if (current && hasInvalidFormula(sheets.get(entry.proof_sheet_id ?? '')?.lines ?? []))
      invalid.push(entry);
  }

  const waiting = earlier.find(({ status }) => status === 'draft');
  return {
    lines: citedItems(outline.rows)
      .filter(({ node }) => sums.has(node.id))
      .map((row) => lineFor(row, sums.get(row.node.id))),
    obstacles: [
      ...(waiting ? [{ refusal: new Refusal('approve_in_order', { number: waiting.number }) }] : []),
      ...obstacleAt('entry_unbilled', unbilled, outline),
      ...obstacleAt('formula_blocks_approval', invalid, outline),
    ],
  };
}

/** The period's amount, before VAT. */
export const totalOf = (lines: readonly CertificateLine[]): Cents =>
  lines.reduce((sum, { amount }) => sum + toCents(amount), 0n);

/** A deduction has a negative contracted quantity, and is exceeded downwards. */
export function isExtraWork({ contracted_qty, cumulative_qty }: CertificateLine): boolean {
  const contracted = toScaled(contracted_qty, QUANTITY_PLACES);
  const done = toScaled(cumulative_qty, QUANTITY_PLACES);
  return contracted < 0n ? done < contracted : done > contracted;
}
