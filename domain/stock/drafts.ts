import type { StockDocHeader, StockDocKind, StockLine } from '../models/stock';
import { Refusal } from '../refusal';
import { type Actor, hasRole } from '../roles';

type Draft = StockDocHeader & { status: 'draft' | 'posted'; number: string; lines: StockLine[] };

type StoreField = 'store_from' | 'store_to';

export const STORE_FIELDS: Record<StockDocKind, readonly StoreField[]> = {
  receipt: ['store_to'],
  issue: ['store_from'],
  transfer: ['store_from', 'store_to'],
};

export const keepsStock = (actor: Actor): boolean => hasRole(actor, ['warehouse']);

/** The site handles only its "Materials used", which are issues to a project. */
export const handles = (actor: Actor, { kind, project_id }: StockDocHeader): boolean =>
  keepsStock(actor) || (actor.role === 'site' && kind === 'issue' && project_id !== null);

export function checkDraftChange(doc: Draft, actor: Actor): void {
  if (!handles(actor, doc)) throw new Refusal('forbidden');
  if (doc.status === 'posted') throw new Refusal('stock_doc_posted', { number: doc.number });
}

export function checkDraftSave(doc: Draft, before: Draft | undefined, actor: Actor): void {
  checkDraftChange(doc, actor);
  if (keepsStock(actor)) return;
  const priceOf = ({ material_id, unit_price }: StockLine): string => `${material_id} ${unit_price}`;
  const known = new Set(before?.lines.map(priceOf));
  if (doc.lines.some((line) => line.unit_price !== null && !known.has(priceOf(line))))
    throw new Refusal('forbidden').at('lines');
}

/** The document without a store that its kind has no use for. */
export function withOwnStores<T extends StockDocHeader>(doc: T): T {
  const kept = (field: StoreField): string | null =>
    STORE_FIELDS[doc.kind].includes(field) ? doc[field] : null;
  return { ...doc, store_from: kept('store_from'), store_to: kept('store_to') };
}

export function checkStores(doc: StockDocHeader): void {
  for (const field of STORE_FIELDS[doc.kind])
    if (!doc[field]) throw new Refusal(`${field}_missing`).at(field);
  if (doc.kind === 'transfer' && doc.store_from === doc.store_to)
    throw new Refusal('same_store').at('store_to');
}

/** All that Post asks of a draft, but for the stock itself. */
export function checkComplete(doc: Draft): void {
  checkStores(doc);
  if (doc.lines.length === 0) throw new Refusal('stock_doc_empty').at('lines');
}
