import { z } from 'zod';

import { type Decimal, roundTo } from '../decimal';
import { showQuantity } from '../figures';
import type { Language } from '../language';
import { OFFER_REASONS } from '../locales/tenders';
import { MONEY_PLACES } from '../money';
import { Refusal } from '../refusal';
import { excerpt } from '../sheets/grid';
import { type Match, matchRows } from './matching';
import type { ReturnedRow } from './returned-rows';
import type { TenderRow } from './rows';

const listedRow = z.object({
  sheet: z.string(),
  row: z.int(),
  text: z.string(),
  code: z.string(),
  reason: z.string(),
});
type ListedRow = z.output<typeof listedRow>;

export const offerImportResult = z.object({
  imported: z.int().describe('Prices taken from the file'),
  unmatched: z.array(listedRow).describe('Rows that changed nothing'),
  flagged: z.array(listedRow).describe('Matched rows to check'),
  total: z.string().describe("The bidder's total afterwards"),
  missing: z.int().describe('Items that still have no price'),
});
export type OfferImportResult = z.output<typeof offerImportResult>;

interface OfferPlan extends Omit<OfferImportResult, 'total' | 'missing'> {
  /** By item. Null where the bidder left it blank; an item that the file lacks is absent. */
  prices: Map<string, Decimal | null>;
}

type Remark = ReturnedRow['remarks'][number];

function remark(code: keyof typeof OFFER_REASONS, language: Language, ours = '', theirs = ''): Remark {
  const text = OFFER_REASONS[code][language];
  return {
    code,
    reason: text.replace(/\{ours\}|\{theirs\}/g, (name) => (name === '{ours}' ? ours : theirs)),
  };
}

function changesIn(row: ReturnedRow, { item, changed, guessed }: Match, language: Language): Remark[] {
  const [ours, theirs] = [item.quantity, row.quantity ?? '0'].map((value) => showQuantity(value, language));
  return [
    changed.quantity && remark('quantity_changed', language, ours, theirs),
    changed.unit && remark('unit_changed', language, item.unit, row.unit),
    changed.text && remark('text_changed', language),
    guessed && remark('matched_by_order', language),
  ].filter((found) => found !== false);
}

export function planOffer(
  rows: readonly TenderRow[],
  returned: readonly ReturnedRow[],
  language: Language,
): OfferPlan {
  const matches = matchRows(rows, returned);
  const plan: OfferPlan = { prices: new Map(), imported: 0, unmatched: [], flagged: [] };
  for (const row of returned) {
    const listed = (remarks: Remark[]): ListedRow[] =>
      remarks.map((each) => ({
        sheet: row.sheet,
        row: row.row,
        text: excerpt(`${row.number} ${row.title}`.trim()),
        ...each,
      }));
    const match = matches.get(row);
    if (row.rejected) plan.unmatched.push(...listed(row.remarks));
    else if (!match) plan.unmatched.push(...listed([remark('unmatched', language)]));
    else {
      const price = row.price === null || match.changed.unit ? null : roundTo(row.price, MONEY_PLACES);
      plan.prices.set(match.item.id, price);
      if (price !== null) plan.imported++;
      plan.flagged.push(...listed([...changesIn(row, match, language), ...row.remarks]));
    }
  }
  // The blank sheet, or another job's, must not wipe out an offer.
  if (plan.imported === 0) throw new Refusal('no_prices_matched');
  return plan;
}
