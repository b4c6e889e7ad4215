import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { Workspace } from '@/services/store/workspace';
import { forgetLeftCompanies, userShelf } from '@/services/userData';
import { newId } from '@/utils/ids';

import { useSession } from './SessionContext';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a chosen company');
  return workspace;
}

/** Opens the chosen company's store, and keeps it in sync while the app is in front. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const { session, api } = useSession();
  const { token, account, companyId } = session;
  const membership = token
    ? account?.memberships.find(({ company_id }) => company_id === companyId)
    : undefined;
  const userId = account?.user.id;
  const memberId = membership?.id;

  const workspace = useMemo(
    () =>
      membership && userId
        ? new Workspace({ api, membership, newId, shelf: userShelf(userId).within(membership.company_id) })
        : undefined,
    // A refreshed account brings an equal membership, which must not reopen the store.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [api, userId, memberId],
  );

  useEffect(() => {
    if (!workspace) return;
    const { sync } = workspace;
    sync.start();
    const listener = AppState.addEventListener('change', (state) =>
      state === 'active' ? sync.start() : sync.pause(),
    );
    return () => {
      listener.remove();
      void sync.stop();
    };
  }, [workspace]);

  useEffect(() => {
    if (account) void forgetLeftCompanies(account);
  }, [account]);

  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}
