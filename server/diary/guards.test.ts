import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();

async function openSite() {
  const admin = await server.founder();
  const project = await admin.create('projects', { name: 'Kuća' });
  const worker = await admin.create('workers', { name: 'Ivo Ivić' });
  const entry = (hours: string, overrides: object = {}) => ({
    project_id: project.id,
    worker_id: worker.id,
    date: '2025-03-10',
    hours,
    ...overrides,
  });
  const log = (values: object, user = admin) => user.call('PUT', `~/time-entries/${randomUUID()}`, values);
  return { admin, project, entry, log };
}

test.each([
  ['25', 422],
  ['24.01', 422],
  ['24', 200],
  ['0', 422],
  ['-1', 422],
])('%s hours answer %i', async (hours, status) => {
  const { entry, log } = await openSite();
  expect((await log(entry(hours))).status).toBe(status);
});

test('the limit spans projects that the author cannot see, and is for one worker and one day', async () => {
  const { admin, project, entry, log } = await openSite();
  const site = await server.colleague(admin, 'site', [project.id]);
  await log(entry('13', { project_id: (await admin.create('projects', { name: 'Cesta' })).id }));
  expect((await log(entry('11.5'), site)).body.message).toBe(
    'Ivo Ivić would have 24.5 hours on 10\u00a0Mar\u00a02025. The limit is 24 a day, over all projects.',
  );
  const other = await site.create('workers', { name: 'Ana Anić' });
  for (const values of [
    entry('13', { date: '2025-03-11' }),
    entry('13', { worker_id: other.id }),
    entry('11'),
  ])
    expect((await log(values, site)).status).toBe(200);
});

test('an edit counts its entry once, a move counts on its new day, and a deleted entry frees its hours', async () => {
  const { admin, entry } = await openSite();
  const first = await admin.create('time-entries', entry('20'));
  const second = await admin.create('time-entries', entry('8', { date: '2025-03-11' }));
  await admin.ok('PATCH', `~/time-entries/${first.id}`, { hours: '22' });
  const move = () => admin.call('PATCH', `~/time-entries/${second.id}`, { date: first.date });
  expect((await move()).body.code).toBe('day_full');
  await admin.ok('DELETE', `~/time-entries/${first.id}`);
  expect((await move()).status).toBe(200);
});

test('neither one batch nor many calls at once get past the limit', async () => {
  const { admin, entry, log } = await openSite();
  const writes = ['13', '13'].map((hours) => ({
    method: 'put',
    resource: 'time-entries',
    id: randomUUID(),
    values: entry(hours),
  }));
  expect((await admin.call('POST', '~/writes', { writes })).body.code).toBe('day_full');
  await Promise.all(Array.from({ length: 10 }, () => log(entry('8'))));
  expect(await admin.list('time-entries')).toHaveLength(3);
});
