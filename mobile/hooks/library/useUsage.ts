import type { LibraryUsage } from '@cbq/domain/library/usage';
import { useEffect, useState } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';
import { librarySearchOf } from '@/services/librarySearch';

import { useServerData } from '../core/useServerData';
import { useCanRead } from '../core/useStore';

const NO_USAGE: LibraryUsage = {};
const latest = new WeakMap<object, LibraryUsage>();

/** Fetches the usage and starts the search index, so that both are ready when the picker opens. */
export function usePickerWarmUp(version: unknown): void {
  const workspace = useWorkspace();
  const allowed = useCanRead('library-items');
  const { data } = useServerData<LibraryUsage>(
    allowed ? `/companies/${workspace.companyId}/library-usage` : undefined,
    version,
  );
  useEffect(() => {
    librarySearchOf(workspace.store);
    if (data) latest.set(workspace, data);
  }, [workspace, data]);
}

/** The usage as it was known on opening, so that the list never reorders under a finger. */
export function useUsage(): LibraryUsage {
  const workspace = useWorkspace();
  return useState(() => latest.get(workspace) ?? NO_USAGE)[0];
}
