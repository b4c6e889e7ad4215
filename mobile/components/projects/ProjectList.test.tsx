import { act, screen } from '@testing-library/react-native';

import { useStoreNotices } from '@/hooks/sync/useStoreNotices';
import { ApiFailure } from '@/services/core/api';
import { openCompany } from '@/test/harness';

import { ProjectList } from './ProjectList';

function Projects() {
  useStoreNotices();
  return <ProjectList />;
}

async function showWithNewProject(prepare: (api) => void) {
  const company = await openCompany();
  company.show(<Projects />);
  prepare(company.api);
  act(() => void company.workspace.create('projects', { name: 'Dvorana' }));
  return company;
}

test('an edit shows before a slow server answers', async () => {
  let answer;
  const { api, sync } = await showWithNewProject(
    (api) => (api.delay = new Promise((resolve) => (answer = resolve))),
  );
  expect(screen.getByText('Dvorana')).toBeTruthy();
  expect(api.saved).toHaveLength(0);
  answer();
  await sync();
  expect(api.saved).toHaveLength(1);
});

test('an edit waits out a lost connection', async () => {
  const { api, sync } = await showWithNewProject((api) => (api.offline = true));
  await sync();
  expect(screen.getByText('Dvorana')).toBeTruthy();
  api.offline = false;
  await sync();
  expect(api.rows('projects').map(({ name }) => name)).toContain('Dvorana');
});

test.each([403, 409, 422])("a %i shows the server's message and keeps the edit aside", async (status) => {
  const { workspace, sync } = await showWithNewProject(
    (api) => (api.refusal = new ApiFailure(status, 'no', 'The server said no.')),
  );
  await sync();
  expect(screen.getByText(/The server said no\./)).toBeTruthy();
  expect(screen.queryByText('Dvorana')).toBeNull();
  expect(workspace.store.queue.edits).toMatchObject([{ state: 'refused', label: 'Dvorana' }]);
});

test('a 401 keeps the edit waiting', async () => {
  const { api, workspace, sync } = await showWithNewProject(() => undefined);
  api.save = () => Promise.reject(new ApiFailure(401, 'signed_out', 'Sign in to continue.'));
  await sync();
  expect(workspace.store.queue.edits).toMatchObject([{ state: 'waiting' }]);
});
