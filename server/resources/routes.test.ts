import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { VALID_OIB } from '../test/api-user';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const admin = await server.founder();
const stranger = await server.founder();

test('a wrong OIB is refused in the language asked for', async () => {
  const company = { name: 'A', address: 'B', oib: '69435151531' };
  const { status, body } = await admin.call('POST', '/companies', company, {
    'accept-language': 'hr-HR,en;q=0.5',
  });
  expect(status).toBe(422);
  expect(body.details).toEqual([
    { field: 'oib', message: 'OIB nije ispravan. Provjerite svih 11 znamenki.' },
  ]);
});

test('a retried write changes nothing, and a reused key is refused', async () => {
  const send = (name: string) =>
    admin.call('POST', '/companies', { name, address: 'B', oib: VALID_OIB }, { 'idempotency-key': 'k' });
  const first = await send('A');
  expect((await send('A')).body).toEqual(first.body);
  expect((await send('B')).body.code).toBe('key_reused');
  expect((await admin.ok('GET', '/auth/me')).memberships).toHaveLength(2);
});

test('a patch changes only its fields, and reports a stale base', async () => {
  const project = await admin.create('projects', { name: 'Kuća', code: 'K1', status: 'active' });
  const path = `~/projects/${project.id}`;
  expect(await admin.ok('PATCH', path, { name: 'Vila', base_rev: project.rev })).not.toHaveProperty(
    'conflict',
  );
  expect(await admin.ok('PATCH', path, { name: 'Zgrada', base_rev: project.rev })).toMatchObject({
    name: 'Zgrada',
    code: 'K1',
    status: 'active',
    conflict: { overwritten: { name: 'Vila' } },
  });
});

test("another company's rows answer 404, however they are named", async () => {
  const partner = await stranger.create('partners', { name: 'Tuđi' });
  const attempts = [
    admin.call('GET', `/companies/${stranger.company}/partners`),
    admin.call('GET', `~/partners/${partner.id}`),
    admin.call('PUT', `~/partners/${partner.id}`, { name: 'Moj' }),
    admin.call('PATCH', `~/partners/${partner.id}`, { name: 'Moj' }),
    admin.call('DELETE', `~/partners/${partner.id}`),
    admin.call('PUT', `~/projects/${randomUUID()}`, { name: 'P', client_id: partner.id }),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
  expect(await stranger.list('partners')).toEqual([partner]);
});

test('a member sees the projects that they created or were added to', async () => {
  const [shared, hidden] = [await admin.createBoq(), await admin.createBoq()];
  const estimator = await server.colleague(admin, 'estimator', [shared.project_id]);
  const own = await estimator.createBoq([{ short_text: 'Iskop' }]);
  expect((await estimator.list('projects')).map(({ id }) => id).sort()).toEqual(
    [shared.project_id, own.project_id].sort(),
  );
  expect((await estimator.call('GET', `/boqs/${hidden.id}`)).status).toBe(404);
  expect((await estimator.call('GET', `~/changes?project_id=${hidden.project_id}`)).status).toBe(404);
  expect(
    (await estimator.call('PUT', `~/members/${randomUUID()}`, { email: 'a@example.com', role: 'admin' }))
      .status,
  ).toBe(403);
});

test('a row in use stays, and a project takes its rows along', async () => {
  const client = await admin.create('partners', { name: 'Općina' });
  const boq = await admin.createBoq([{ short_text: 'Iskop' }]);
  await admin.ok('PATCH', `~/projects/${boq.project_id}`, { client_id: client.id });
  const refused = await admin.call('DELETE', `~/partners/${client.id}`);
  expect([refused.status, refused.body.message]).toEqual([
    409,
    '“Općina” cannot be deleted, because it is used by: projects.',
  ]);

  await admin.ok('DELETE', `~/projects/${boq.project_id}`);
  expect(await admin.list('boq-nodes', `boq_id=${boq.id}`)).toEqual([]);
  await admin.ok('DELETE', `~/partners/${client.id}`);
});

test('a classification cannot go under itself', async () => {
  const top = await admin.create('classifications', { name: 'Visokogradnja' });
  const child = await admin.create('classifications', { name: 'Stambene', parent_id: top.id });
  expect((await admin.call('PATCH', `~/classifications/${top.id}`, { parent_id: child.id })).body.code).toBe(
    'classification_cycle',
  );
});

test('a batch is all or none; lists and the feed come in pages', async () => {
  const user = await server.founder();
  const put = (short_text: string) => ({
    method: 'put',
    resource: 'library-items',
    id: randomUUID(),
    values: { short_text },
  });
  expect((await user.call('POST', '~/writes', { writes: [put('A'), put('')] })).status).toBe(422);
  await user.ok('POST', '~/writes', { writes: Array.from({ length: 6200 }, (_, at) => put(`Stavka ${at}`)) });

  const listed = new Set();
  for (let next = ''; next !== undefined;) {
    const page = await user.ok('GET', `~/library-items?archived=false${next && `&next=${next}`}`);
    for (const { id } of page.items) listed.add(id);
    next = page.next;
  }
  expect(listed.size).toBe(6200);

  const first = await user.ok('GET', '~/changes?since=0');
  const second = await user.ok('GET', `~/changes?since=${first.cursor}`);
  expect([first, second].map((page) => page.changes['library-items'].length)).toEqual([5000, 1200]);
  const [id] = listed;
  await user.ok('DELETE', `~/library-items/${id}`);
  expect((await user.ok('GET', `~/changes?since=${second.cursor}`)).deleted).toEqual({
    'library-items': [id],
  });
});

test('the OpenAPI document describes the routes', async () => {
  const { paths } = await admin.ok('GET', '/openapi.json');
  const { schema } =
    paths['/api/companies/{company}/projects/{id}'].put.requestBody.content['application/json'];
  expect(schema.required).toEqual(['name']);
});
