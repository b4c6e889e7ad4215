import type { Day } from '../days';
import type { StockDoc, StockDocKind } from '../models/stock';
import { Refusal } from '../refusal';
import { withOwnStores } from './drafts';

/** Primka, izdatnica and međuskladišnica. */
const PREFIXES: Record<StockDocKind, string> = { receipt: 'PR', issue: 'IZ', transfer: 'MS' };
const OPPOSITES: Record<StockDocKind, StockDocKind> = {
  receipt: 'issue',
  issue: 'receipt',
  transfer: 'transfer',
};

/** Each kind is numbered from 1 in each year of its documents' dates. */
export const yearOf = ({ date }: StockDoc): number => Number(date.slice(0, 4));

export const asPosted = (draft: StockDoc, sequence: number): StockDoc => ({
  ...withOwnStores(draft),
  status: 'posted',
  number: `${PREFIXES[draft.kind]}-${sequence}/${yearOf(draft)}`,
});

/** The draft that moves the same lines the other way. */
export function counterOf(original: StockDoc, id: string, today: Day): StockDoc {
  if (original.status === 'draft') throw new Refusal('stock_doc_not_posted');
  if (original.reversed_by_id) throw new Refusal('stock_doc_reversed', { number: original.number });
  if (original.reverses_id) throw new Refusal('stock_doc_is_counter');
  return {
    ...original,
    id,
    kind: OPPOSITES[original.kind],
    date: today > original.date ? today : original.date,
    store_from: original.store_to,
    store_to: original.store_from,
    status: 'draft',
    number: '',
    reverses_id: original.id,
    first_rev: null,
  };
}
