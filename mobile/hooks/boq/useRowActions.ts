import { duplicateRows, outermost, touchedIds } from '@cbq/domain/boq/editing';
import type { OperationInput, Place } from '@cbq/domain/boq/operations';
import { type OutlineRow, withDescendants } from '@cbq/domain/boq/outline';
import { useTranslation } from 'react-i18next';

import { newId } from '@/utils/ids';
import { showNotice } from '@/utils/notices';

import type { Ids } from './id-sets';
import type { BillEdits } from './useBillEdits';

export interface RowActions {
  duplicate: (chosen: Ids) => void;
  move: (chosen: Ids, place: Place) => void;
  remove: (chosen: Ids) => void;
}

/** What a menu, a swipe or a drag does to rows. `onDone` gets the rows to show. */
export function useRowActions(
  rows: readonly OutlineRow[],
  edits: BillEdits,
  onDone: (ids: string[]) => void,
): RowActions {
  const { t } = useTranslation();
  const idsOf = (chosen: Ids): string[] => outermost(rows, chosen).map(({ id }) => id);
  const perform = (batch: OperationInput[]): boolean => {
    const made = edits.perform(batch);
    if (made) onDone(touchedIds(batch));
    return made;
  };
  return {
    duplicate: (chosen) => perform(duplicateRows(rows, chosen, { newId, withPrices: edits.mayPrice })),
    move: (chosen, place) => perform([{ type: 'move', ids: idsOf(chosen), ...place }]),
    remove: (chosen) => {
      const count = withDescendants(rows, chosen).length;
      if (perform([{ type: 'delete', ids: idsOf(chosen) }])) showNotice(t('boq.deleted', { count }));
    },
  };
}
