import type { Day } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import type { Row } from '@cbq/domain/models';
import * as field from '@cbq/domain/models/fields';
import { type StockDoc, stockLine } from '@cbq/domain/models/stock';
import { totalsByMaterial } from '@cbq/domain/stock/levels';
import { useMemo } from 'react';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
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

const usedMaterial = stockLine.extend({ store_from: field.id, date: field.day });
type UsedMaterial = z.input<typeof usedMaterial>;

/** Saves a draft issue of one line, from the project's own store or else the only one. */
export function useUsedMaterialForm(day: Day): SchemaForm<UsedMaterial> {
  const workspace = useWorkspace();
  const project_id = useProjectId();
  const stores = useRows('stores');
  const central = stores.filter((store) => !store.project_id);
  const likely =
    stores.find((store) => store.project_id === project_id) ??
    (central.length === 1 ? central[0] : undefined);
  return useSchemaForm<UsedMaterial>(
    usedMaterial,
    { date: day, store_from: likely?.id },
    ({ store_from, date, ...line }) =>
      workspace.create('stock-docs', { kind: 'issue', project_id, store_from, date, lines: [line] }),
  );
}
