import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { ApiFailure, noConnection } from '../../mobile/services/core/api';
import { callFor } from '../../mobile/services/core/editCalls';
import { keyed } from '../../mobile/services/store/editQueue';
import { withValues } from '../../mobile/services/store/steps';
import { startTestServer } from '../test/test-server';
import { Device, type Tab } from './test/device';

// The app's store against the real server, for what the simulation does not aim at.

const server = await startTestServer();

async function synced(user, projectId?: string) {
  const member = (await user.list('members')).find(({ email }) => email === user.email);
  const device = new Device(server.url, member, user.token);
  const tab = await device.open(projectId);
  await tab.workspace.sync.run();
  const events: any[] = [];
  tab.store.onEvent((event) => events.push(event));
  return { device, tab, workspace: tab.workspace, store: tab.store, events };
}

function cutOff({ workspace: { api } }: Tab) {
  const spies = (['list', 'saveMany'] as const).map((name) =>
    vi.spyOn(api, name).mockRejectedValue(noConnection('en')),
  );
  return () => spies.forEach((spy) => spy.mockRestore());
}

const keysOf = ({ disk }: Device, part: string) =>
  [...disk.values.keys()].filter((key) => key.includes(part));

test('an edit stored in format 1 is read, and sent as the same call', async () => {
  const admin = await server.founder();
  const { device, tab } = await synced(admin);
  tab.kill();
  const id = randomUUID();
  device.disk.values.set('queue/damaged', '{"format":1,"ent');
  device.disk.values.set('queue/later', '{"format":2,"entry":{}}');
  device.disk.values.set(
    'queue/first',
    `{"format":1,"entry":{"key":"first","at":1,"attempt":0,"state":"waiting","project_id":null,"label":"Kuća","seen":{},"names":{},
      "change":{"type":"rows","writes":[{"method":"put","resource":"projects","id":"${id}","values":{"name":"Kuća"}}]}}}`,
  );
  const { store, workspace } = await device.open();
  expect(store.queue.edits.map((edit) => callFor('c', keyed(edit)))).toEqual([
    { method: 'PUT', path: `/companies/c/projects/${id}`, key: 'first.0', body: '{"name":"Kuća"}' },
  ]);
  await workspace.sync.run();
  await store.queue.stored();
  expect(await admin.list('projects')).toMatchObject([{ id }]);
  expect(keysOf(device, 'queue/')).toEqual(['queue/damaged', 'queue/later']);
});

test.each([
  ['in another format', (text: string) => text.replace('"format":1', '"format":2')],
  ['with a damaged chunk', (text: string) => (text.includes('"format"') ? text : text.slice(1))],
])('a cache %s is fetched again', async (_name, spoil) => {
  const { device, tab } = await synced(await server.founder());
  tab.kill();
  for (const [key, text] of device.disk.values) device.disk.values.set(key, spoil(text));
  const { store, workspace } = await device.open();
  expect(store.tables.companies).toBeUndefined();
  await workspace.sync.run();
  expect((await device.open()).store.table('companies').size).toBe(1);
});

test('full storage gives up caches for an edit, and reports once when even that is not enough', async () => {
  const { device, tab, workspace, store, events } = await synced(await server.founder());
  cutOff(tab);
  device.disk.capacity = device.disk.used;
  workspace.create('projects', { name: 'Prva' });
  await store.queue.stored();
  expect([keysOf(device, 'cache/'), device.storedEdits().length, events]).toEqual([[], 1, []]);

  device.disk.capacity = 0;
  workspace.create('projects', { name: 'Druga' });
  for (let round = 0; round < 3; round++) await store.queue.stored().then(() => workspace.sync.run());
  expect([store.storageProblem, events]).toEqual(['edits', [{ type: 'storage-failed' }]]);

  device.disk.capacity = Infinity;
  await workspace.sync.run();
  await store.queue.stored();
  expect([store.storageProblem, device.storedEdits().length]).toEqual([undefined, 2]);
});

test('a changed role deletes the copy of a project that is not open', async () => {
  const admin = await server.founder();
  const [left, open] = [await admin.createBoq(), await admin.createBoq()];
  const user = await server.colleague(admin, 'estimator', [left.project_id, open.project_id]);
  const { device, workspace, store } = await synced(user, left.project_id);
  await workspace.openProject(open.project_id);
  await workspace.shelf.within('computed').set('/usage', {});
  await workspace.sync.run();
  expect(keysOf(device, left.project_id)).not.toEqual([]);

  await admin.ok('PATCH', `~/members/${store.actor.member_id}`, { role: 'warehouse' });
  await workspace.sync.run();
  expect([keysOf(device, left.project_id), keysOf(device, 'computed'), store.table('boqs').size]).toEqual([
    [],
    [],
    0,
  ]);
});

test("a conflict has the value that a form never showed, and the user's own edits make none", async () => {
  const admin = await server.founder();
  const { id } = await admin.create('projects', { name: 'Kuća' });
  const { tab, workspace, store } = await synced(admin);
  const reconnect = cutOff(tab);
  for (const code of ['A', 'B']) workspace.update('projects', store.table('projects').get(id)!, { code });
  reconnect();
  await workspace.sync.run();
  expect(store.conflicts.entries).toEqual([]);

  const opened = store.table('projects').get(id)!;
  await admin.ok('PATCH', `~/projects/${id}`, { name: 'Njihova' });
  await workspace.sync.run();
  workspace.update('projects', opened, { name: 'Moja' });
  await workspace.sync.run();
  expect(store.conflicts.entries).toMatchObject([
    { name: 'Kuća', overwritten: { name: 'Njihova' }, written: { name: 'Moja' } },
  ]);
});

test('an action stops at a refused edit ahead of it, and the edit can be corrected', async () => {
  const admin = await server.founder();
  const { id } = await admin.create('projects', { name: 'Kuća' });
  const { workspace, store } = await synced(admin);
  await admin.ok('PATCH', `~/projects/${id}`, { start: '2026-05-01' });
  workspace.update('projects', store.table('projects').get(id)!, { end: '2026-04-01' });
  const issue = vi.fn();
  await expect(workspace.online(issue)).rejects.toMatchObject({ code: 'ends_before_start' });
  expect(issue).not.toHaveBeenCalled();

  const [{ key, change }] = store.queue.thatAre('refused');
  workspace.retry(key, withValues(change, id, { end: '2026-06-01' }));
  await workspace.sync.run();
  expect([store.queue.edits, (await admin.list('projects'))[0].end]).toEqual([[], '2026-06-01']);
});

test('server errors set an edit aside only while the server works otherwise', async () => {
  const { workspace, store } = await synced(await server.founder());
  const failure = new ApiFailure(500, 'server_error', 'No.');
  vi.spyOn(workspace.api, 'saveMany').mockRejectedValue(failure);
  const feed = vi.spyOn(workspace.api, 'list').mockRejectedValue(failure);
  const stateAfterRounds = async () => {
    for (let round = 0; round < 6; round++) await workspace.sync.run();
    return store.queue.edits[0].state;
  };
  workspace.create('projects', { name: 'Kuća' });
  expect(await stateAfterRounds()).toBe('waiting');
  feed.mockRestore();
  expect(await stateAfterRounds()).toBe('refused');
});

test('a first sync that loses its connection goes on from the page that it had reached', async () => {
  const admin = await server.founder();
  const writes = Array.from({ length: 5100 }, () => ({
    method: 'put',
    resource: 'library-items',
    id: randomUUID(),
    values: { short_text: 'Iskop' },
  }));
  await admin.ok('POST', '~/writes', { writes });
  const { workspace, store } = await new Device(
    server.url,
    (await admin.list('members'))[0],
    admin.token,
  ).open();
  const list = workspace.api.list.bind(workspace.api);
  const feed = vi
    .spyOn(workspace.api, 'list')
    .mockImplementationOnce(list)
    .mockRejectedValueOnce(noConnection('en'));
  await workspace.sync.run();
  expect([store.tables.companies, store.company.remaining]).toEqual([undefined, 100]);
  await workspace.sync.run();
  expect([store.table('library-items').size, feed.mock.calls.length]).toEqual([5100, 3]);
});
