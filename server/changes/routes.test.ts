import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const keyed = () => ({ 'idempotency-key': randomUUID() });

test('a refused edit stays refused when a copy of it arrives after the reason has gone', async () => {
  const admin = await server.founder();
  const boq = await admin.createBoq();
  const key = keyed();
  const insert = (short_text: string) =>
    admin.call(
      'POST',
      `/boqs/${boq.id}/operations`,
      { operations: [{ type: 'insert', nodes: [{ id: boq.id, short_text }] }] },
      key,
    );
  await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: true });
  const first = await insert('Iskop');
  await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: false });

  expect(first.body.code).toBe('boq_locked');
  expect(await insert('Iskop')).toMatchObject({ status: first.status, body: first.body });
  expect(await admin.list('boq-nodes')).toEqual([]);
  // A corrected call may keep the key, which is then spent.
  expect((await insert('Nasip')).status).toBe(200);
  expect((await insert('Iskop')).body.code).toBe('key_reused');
});

test('an applied edit is not reported as refused to a member who was removed before the retry', async () => {
  const admin = await server.founder();
  const user = await server.colleague(admin, 'estimator');
  const [member] = await user.list('members');
  const [path, key] = [`~/partners/${randomUUID()}`, keyed()];
  await user.call('PUT', path, { name: 'Beton d.o.o.' }, key);
  await admin.ok('DELETE', `~/members/${member.id}`);
  expect((await user.call('PUT', path, { name: 'Beton d.o.o.' }, key)).status).toBe(200);
  expect((await user.call('PUT', path, { name: 'Drugi' }, keyed())).status).toBe(404);
});

test('a replay answers each call as its own route would, and shares its receipts', async () => {
  const [admin, stranger] = [await server.founder(), await server.founder()];
  const site = await server.colleague(admin, 'site');
  const put = (company: string, resource: string) => ({
    method: 'PUT',
    path: `/companies/${company}/${resource}/${randomUUID()}`,
    key: randomUUID(),
    body: '{"name":"Ivo"}',
  });
  const calls = [
    put(admin.company, 'workers'),
    put(admin.company, 'partners'),
    put(stranger.company, 'workers'),
    put(admin.company, 'machines'),
  ];
  const alone = await site.call('PUT', calls[0].path, { name: 'Ivo' }, { 'idempotency-key': calls[0].key });

  const { answers } = (await site.call('POST', '/replay', { calls }, { 'accept-language': 'hr' })).body;
  expect(answers.map(({ status }) => status)).toEqual([200, 403, 404, 200]);
  expect(answers[0].body).toEqual(alone.body);
  expect(answers[1].body.message).toBe('Vaša uloga nema ovlasti za ovu radnju.');
  expect(await stranger.list('workers')).toEqual([]);
  for (const path of ['/replay', '/auth/sign-out', `/companies/${admin.company}/writes/../../../replay`])
    expect((await site.call('POST', '/replay', { calls: [{ method: 'POST', path, key: 'k' }] })).status).toBe(
      422,
    );
});

test('a long feed comes in pages that say how much is left', async () => {
  const admin = await server.founder();
  const writes = Array.from({ length: 5600 }, () => ({
    method: 'put',
    resource: 'library-items',
    id: randomUUID(),
    values: { short_text: 'Iskop' },
  }));
  await admin.ok('POST', '~/writes', { writes });
  const first = await admin.ok('GET', '~/changes?since=0');
  const second = await admin.ok('GET', `~/changes?since=${first.cursor}`);
  expect([first.changes['library-items'].length, first.remaining]).toEqual([5000, 600]);
  expect([second.changes['library-items'].length, second.remaining, second.cursor]).toEqual([
    600,
    undefined,
    second.head,
  ]);
});
