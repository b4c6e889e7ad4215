import { canRead, canWrite } from '@cbq/domain/access';
import type { Resource, Row } from '@cbq/domain/models';
import type { Actor } from '@cbq/domain/roles';
import { useMemo, useSyncExternalStore } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import type { Workspace } from '@/services/store/workspace';

/** Renders again when the selected value changes. `select` must not build a new object. */
export function useStoreValue<T>(select: (workspace: Workspace) => T): T {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.store.subscribe, () => select(workspace));
}

/** A resource's rows by id. A project's resource gives the active project's rows. */
export const useTable = <R extends Resource>(resource: R): ReadonlyMap<string, Row<R>> =>
  useStoreValue(({ store }) => store.table(resource));

export function useRows<R extends Resource>(resource: R): readonly Row<R>[] {
  const table = useTable(resource);
  return useMemo(() => [...table.values()], [table]);
}

export const useRow = <R extends Resource>(resource: R, id: string | null | undefined): Row<R> | undefined =>
  useStoreValue(({ store }) => (id ? store.table(resource).get(id) : undefined));

export const useActor = (): Actor => useStoreValue(({ store }) => store.actor);
export const useCanWrite = (resource: Resource): boolean => canWrite(useActor(), resource);
export const useCanRead = (resource: Resource): boolean => canRead(useActor(), resource);

/** For screens under `projects/[projectId]`. */
export const useProjectId = (): string => useStoreValue(({ store }) => store.project?.projectId ?? '');
