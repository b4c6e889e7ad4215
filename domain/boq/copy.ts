import type { BoqNode } from '../models';
import { NO_PRICE } from '../money';
import type { NewNode } from './operations';

interface CopyOptions {
  newId: () => string;
  withPrices: boolean;
  /** Contract numbers belong to their place, so only a copy of a whole bill keeps them. */
  withNumbers: boolean;
}

/** Rows in document order as one insert batch with new ids. A row whose section is not copied lands on top. */
export function copyNodes(
  nodes: readonly BoqNode[],
  { newId, withPrices, withNumbers }: CopyOptions,
): NewNode[] {
  const copyIds = new Map<string | null, string>();
  return nodes.map(({ boq_id, project_id, company_id, position, rev, ...content }) => {
    const id = newId();
    copyIds.set(content.id, id);
    return {
      ...content,
      id,
      parent_id: copyIds.get(content.parent_id) ?? null,
      number: withNumbers ? content.number : '',
      unit_price: withPrices ? content.unit_price : NO_PRICE,
    };
  });
}
