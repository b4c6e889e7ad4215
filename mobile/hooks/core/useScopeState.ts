import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useWorkspace } from '@/context/WorkspaceContext';

import { useStoreValue } from './useStore';

/** `unreachable` is a scope that is neither on the device nor within reach. */
export type ScopeState = 'loading' | 'ready' | 'unreachable' | 'missing';

export const useCompanyState = (): ScopeState =>
  useStoreValue(({ store, sync }) => {
    if (!store.isLoaded) return 'loading';
    if (store.tables.companies) return 'ready';
    return sync.failure ? 'unreachable' : 'loading';
  });

/** Makes the project the active one. */
export function useOpenProject(id: string): ScopeState {
  const workspace = useWorkspace();
  useFocusEffect(useCallback(() => void workspace.openProject(id), [workspace, id]));

  return useStoreValue(({ store, sync }) => {
    const { project } = store;
    if (project?.projectId !== id) return 'loading';
    if (project.gone) return 'missing';
    if (project.shown) return 'ready';
    return sync.failure ? 'unreachable' : 'loading';
  });
}
