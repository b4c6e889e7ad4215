import type { Day } from '@cbq/domain/days';
import * as field from '@cbq/domain/models/fields';
import { stockLine } from '@cbq/domain/models/stock';
import type { z } from 'zod';

import { useWorkspace } from '@/context/WorkspaceContext';

import { type SchemaForm, useSchemaForm } from '../core/useSchemaForm';
import { useProjectId, useRows } from '../core/useStore';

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
