import { randomUUID } from 'node:crypto';

import { RESOURCES } from '@cbq/domain/models';
import { expect, test } from 'vitest';

import { COLUMNS } from '../db/codec';
import { type ApiUser, VALID_OIB } from '../test/api-user';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const admin = await server.founder();

const send = (path: string, init: RequestInit = {}) =>
  fetch(`${server.url}/api${path}`, {
    ...init,
    headers: { authorization: `Bearer ${admin.token}`, ...init.headers },
  });

test('a call without a body may name any type, and a body of another type is told so', async () => {
  const { id } = await admin.createBoq([{ short_text: 'Iskop' }]);
  for (const type of ['application/x-www-form-urlencoded', 'text/plain', 'application/json']) {
    const post = { method: 'POST', headers: { 'content-type': type } };
    expect((await send(`/boqs/${id}/versions`, post)).status).toBe(200);
  }
  const untyped = await send(`/boqs/${id}/nodes`, { method: 'POST', body: '{"nodes":[{}]}' });
  expect([untyped.status, (await untyped.json()).code]).toEqual([415, 'wrong_content_type']);
});

test('an unreadable address gets the usual error', async () => {
  const { status, body } = await admin.call('GET', '~/projects/%E0%A4%A');
  expect([status, body]).toEqual([400, { code: 'bad_request', message: expect.any(String) }]);
});

test('filters read flags, lists, empty values and ids as they are meant', async () => {
  const user = await server.founder();
  await user.create('partners', { name: 'Stari', archived: true, kind: ['supplier', 'client'] });
  await user.create('partners', { name: 'Novi', kind: ['supplier'] });
  const names = async (filter: string) => (await user.list('partners', filter)).map(({ name }) => name);
  expect(await names('archived=1')).toEqual(['Stari']);
  expect(await names('archived=False')).toEqual(['Novi']);
  expect(await names('kind=client')).toEqual(['Stari']);
  expect(await names('kind=supplier')).toEqual(['Stari', 'Novi']);
  for (const filter of ['archived=maybe', 'archived=', 'kind=%25'])
    expect((await user.call('GET', `~/partners?${filter}`)).status).toBe(422);

  await user.create('invoices', {});
  expect(await user.list('invoices', 'number=')).toHaveLength(1);
  const { project_id } = await user.createBoq([{ short_text: 'Iskop' }]);
  expect(await user.list('boq-nodes', `project_id=${project_id.toUpperCase()}`)).toHaveLength(1);
});

test.each(RESOURCES)('no filter on %s fails the server', async (resource) => {
  const filters = COLUMNS[resource].all.flatMap((field) => [`${field}=%00`, `${field}=3000000000`]);
  for (const filter of filters)
    expect([200, 422], filter).toContain((await admin.call('GET', `~/${resource}?${filter}`)).status);
});

test('NUL and half of an emoji are stored alike on both databases, and answered as UTF-8', async () => {
  const boq = await admin.createBoq([{ short_text: 'a\0\u0001😀\ud83d' }]);
  const bytes = await (await send(`/boqs/${boq.id}`)).arrayBuffer();
  const { nodes } = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  expect(nodes[0].short_text).toBe('a\u0001😀\ufffd');

  const tender = await admin.create('tenders', { boq_id: boq.id, title: 'Radovi' });
  const partner = await admin.create('partners', { name: 'Kooperant' });
  const offer = { tender_id: tender.id, partner_id: partner.id, node_id: nodes[0].id, base_price: '\0' };
  expect((await admin.call('PUT', `~/offers/${randomUUID()}`, offer)).status).toBe(200);
});

test('text past its limit is told the limit', async () => {
  const values = { short_text: 'č'.repeat(1001), description: 'č'.repeat(200_001) };
  expect((await admin.call('PUT', `~/library-items/${randomUUID()}`, values)).body.details).toEqual([
    { field: 'short_text', message: 'Use at most 1000 characters.' },
    { field: 'description', message: 'Use at most 200000 characters.' },
  ]);
});

test('a link into another project says so, but only to those who can see it', async () => {
  const [ours, theirs] = [await admin.createBoq(), await admin.createBoq([{ short_text: 'Iskop' }])];
  const machine = await admin.create('machines', { name: 'Bager' });
  const entry = { project_id: ours.project_id, machine_id: machine.id, date: '2027-01-04', hours: '8' };
  const put = (user: ApiUser) =>
    user.call('PUT', `~/machine-entries/${randomUUID()}`, { ...entry, node_id: theirs.nodes[0].id });
  expect((await put(admin)).body.message).toBe('“Iskop” belongs to another project.');
  const site = await server.colleague(admin, 'site', [ours.project_id]);
  expect((await put(site)).body.code).toBe('unknown_reference');
});

test('twin calls that create a company get the same one', async () => {
  const user = await server.signIn();
  const company = { name: 'A', address: 'B', oib: VALID_OIB };
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => user.call('POST', '/companies', company, { 'idempotency-key': 'k' })),
  );
  const { memberships } = await user.ok('GET', '/auth/me');
  expect(memberships).toHaveLength(1);
  expect(answers.map(({ body }) => body.id)).toEqual(Array(8).fill(memberships[0].company_id));
});

test('an empty Idempotency-Key is no key', async () => {
  for (const name of ['A', 'B']) {
    const answer = await admin.call('PUT', `~/projects/${randomUUID()}`, { name }, { 'idempotency-key': '' });
    expect(answer.body.name).toBe(name);
  }
});

test("a bill's row can be deleted twice, and tells nothing outside its project", async () => {
  const { nodes } = await admin.createBoq([{ short_text: 'Iskop' }, { short_text: 'Nasip' }]);
  const [gone, kept] = nodes.map(({ id }) => `~/boq-nodes/${id}`);
  expect(await admin.ok('DELETE', gone)).toEqual(await admin.ok('DELETE', gone));

  const outsider = await server.colleague(admin, 'estimator');
  const attempts = [
    outsider.call('DELETE', gone),
    outsider.call('DELETE', kept),
    outsider.call('PATCH', kept, { kind: 'section' }),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('the OpenAPI document tells of errors, keys, uploads and public calls', async () => {
  const { paths } = await admin.ok('GET', '/openapi.json');
  const { parameters, requestBody, responses } = paths['/api/boqs/{id}/import'].post;
  expect(parameters).toContainEqual(expect.objectContaining({ in: 'header', name: 'Idempotency-Key' }));
  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
  expect(responses.default.content['application/json'].schema.required).toEqual(['code', 'message']);
  expect(paths['/api/auth/email'].post.security).toEqual([]);
  expect(Object.keys(paths['/api/auth/email'].post.responses)).toEqual(['2XX', 'default']);
});

test('a replacement keeps the flags and choices that it leaves out, and empties the rest', async () => {
  const bill = await admin.createBoq([{ kind: 'section', short_text: 'Zemljani radovi' }]);
  const { id: boq_id, project_id } = bill;
  const replaced = async (resource: string, required: object, settings: object, more = {}) => {
    const { id } = await admin.create(resource, { ...required, ...settings, ...more });
    const row = await admin.ok('PUT', `~/${resource}/${id}`, required);
    expect(row, resource).toMatchObject(settings);
    return row;
  };
  const abroad = { country: 'SI', vat_payer: false, private_person: true, archived: true };
  expect((await replaced('partners', { name: 'Janez' }, abroad, { city: 'Kranj' })).city).toBe('');
  await replaced('projects', { name: 'Kuća' }, { status: 'closed' });
  await replaced('library-items', { short_text: 'Iskop' }, { archived: true });
  await replaced('tenders', { boq_id, title: 'Radovi' }, { status: 'closed' });
  await replaced('boq-nodes', { boq_id }, { kind: 'section' });

  const values = { project_id, title: 'Ugovor' };
  const { id } = await replaced('boqs', values, { locked: true });
  expect((await admin.ok('PUT', `~/boqs/${id}`, { ...values, locked: false })).locked).toBe(false);
});

test("the OpenAPI document marks the server's own fields, such as a row's position", async () => {
  const { paths } = await admin.ok('GET', '/openapi.json');
  const { requestBody, responses } = paths['/api/companies/{company}/boq-nodes/{id}'].put;
  const { position, quantity } = responses[200].content['application/json'].schema.properties;
  expect(position).toMatchObject({ readOnly: true, description: expect.stringContaining('after_id') });
  expect(quantity).not.toHaveProperty('readOnly');
  expect(requestBody.content['application/json'].schema.properties).not.toHaveProperty('position');
});
