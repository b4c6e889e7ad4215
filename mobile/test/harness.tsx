import type { Role } from '@cbq/domain/roles';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ConfirmHost } from '@/components/dialogs/ConfirmHost';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { SessionContext } from '@/context/SessionContext';
import { WorkspaceContext } from '@/context/WorkspaceContext';
import { Shelf } from '@/services/core/shelf';
import { Workspace } from '@/services/store/workspace';
import { newId } from '@/utils/ids';

import { MemoryApi } from './MemoryApi';
import { memoryStorage } from './memoryStorage';

/** A member of a company with one open project, on the real store over the in-memory backend. */
export async function openCompany(role: Role = 'admin') {
  const membership = { id: newId(), company_id: newId(), company_name: 'Gradnja d.o.o.', role };
  const api = new MemoryApi({
    company_id: membership.company_id,
    member_id: membership.id,
    role,
    projects: 'all',
  });
  api.put('companies', {
    id: membership.company_id,
    name: membership.company_name,
    oib: '69435151530',
    address: 'Ilica 1',
  });
  const project = api.put('projects', { id: newId(), name: 'Obiteljska kuća' });

  const workspace = new Workspace({ api, membership, newId, shelf: new Shelf(memoryStorage()) });
  await workspace.store.openProject(project.id);
  await workspace.sync.run();

  const session = { session: { serverUrl: '' }, change: jest.fn(), api };
  return {
    api,
    workspace,
    project,
    /** Lets the queue and the change feed catch up. */
    sync: () => act(() => workspace.sync.run()),
    show: (element: ReactElement) =>
      render(
        <SessionContext value={session}>
          <WorkspaceContext value={workspace}>
            <ConfirmHost>{element}</ConfirmHost>
            <NoticeHost />
          </WorkspaceContext>
        </SessionContext>,
      ),
  };
}
