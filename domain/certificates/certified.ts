import { indexById } from '../collections';
import { type BoqNode, ENTITIES } from '../models';
import type { LogEntry } from '../models/certificate';
import { Refusal } from '../refusal';
import { LogBook } from './log-book';
import type { Period } from './periods';

// What an approved certificate holds in place outside the log book.

export const changesTerms = (node: BoqNode, before: BoqNode | undefined): boolean =>
  !!before && (node.unit !== before.unit || node.unit_price !== before.unit_price);

/** An item keeps the unit and price that it was certified at, even when its bill is unlocked. */
export function checkTermsOpen(
  changed: BoqNode[],
  periods: Iterable<Period>,
  entries: Iterable<LogEntry>,
): void {
  if (changed.length === 0) return;
  const items = indexById(changed);
  const book = new LogBook(periods, items);
  for (const entry of entries) {
    const item = items.get(entry.node_id);
    if (item && book.isCertified(entry))
      throw new Refusal('item_certified', { name: ENTITIES['boq-nodes'].label(item) });
  }
}

/** An invoiced certificate is not counted here, since its invoice keeps the project and says so. */
export function checkNoneApproved(certificates: readonly Pick<Period, 'status'>[]): void {
  if (certificates.some(({ status }) => status === 'approved')) throw new Refusal('project_certified');
}
