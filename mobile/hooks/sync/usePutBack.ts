import { useWorkspace } from '@/context/WorkspaceContext';
import type { ConflictNote } from '@/services/store/conflicts';

import { attempt } from '../core/attempt';

/** Gives a row back the values that the user's edit overwrote, as a new edit. */
export function usePutBack(): (note: ConflictNote) => Promise<void> {
  const workspace = useWorkspace();
  return async ({ key, project_id, boq_id, resource, id, overwritten }) => {
    if (project_id) await workspace.openProject(project_id);
    const made = attempt(() =>
      boq_id
        ? workspace.history.perform(boq_id, [{ type: 'update', id, fields: overwritten }])
        : workspace.write([{ method: 'patch', resource, id, values: overwritten }]),
    );
    if (made) workspace.dismissConflicts([key]);
  };
}
