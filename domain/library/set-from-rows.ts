import { z } from 'zod';

import { DECIMAL_PATTERN, toScaled } from '../decimal';
import * as field from '../models/fields';
import { QUANTITY_PLACES } from '../money';
import type { RowWrite } from '../sync';
import { type Candidate, factorOf, libraryWrite } from './save-rows';

export const setFromRows = z.object({
  name: field.requiredText(),
  unit: field.optionalText(60),
  /** How much of the set the rows' quantities make. */
  base: field.quantity.refine(
    (base) => DECIMAL_PATTERN.test(base) && toScaled(base, QUANTITY_PLACES) > 0n,
    'invalid_value',
  ),
});
export type SetFromRows = z.input<typeof setFromRows>;

/** The set, after those of its items that the library lacks. */
export function setWrites(
  id: string,
  { base, ...set }: SetFromRows,
  candidates: readonly Candidate[],
): RowWrite[] {
  const lines = candidates.map((item) => ({ library_item_id: item.id, factor: factorOf(item, base) }));
  return [
    ...candidates.filter(({ known }) => !known).map(libraryWrite),
    { method: 'put', resource: 'library-sets', id, values: { ...set, lines } },
  ];
}
