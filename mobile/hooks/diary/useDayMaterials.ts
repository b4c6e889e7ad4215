import type { Day } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import type { Row } from '@cbq/domain/models';
import type { StockDoc } from '@cbq/domain/models/stock';
import { totalsByMaterial } from '@cbq/domain/stock/levels';
import { useMemo } from 'react';

import { useProjectId, useRows } from '../core/useStore';

export interface DayMaterials {
  /** The project's issues that wait for Post, of any day, so that none is forgotten. */
  drafts: StockDoc[];
  posted: Row<'material-entries'>[];
  /** The day's quantities by material, posted or not. */
  totals: ReadonlyMap<string, Decimal>;
}

export function useDayMaterials(day: Day): DayMaterials {
  const projectId = useProjectId();
  const docs = useRows('stock-docs');
  const entries = useRows('material-entries');
  return useMemo(() => {
    const drafts = docs.filter(
      ({ kind, status, project_id }) => kind === 'issue' && status === 'draft' && project_id === projectId,
    );
    const posted = entries.filter(({ date }) => date === day);
    const waiting = drafts.flatMap(({ date, lines }) => (date === day ? lines : []));
    return { drafts, posted, totals: totalsByMaterial([...waiting, ...posted]) };
  }, [docs, entries, projectId, day]);
}
