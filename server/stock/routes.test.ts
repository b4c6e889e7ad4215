import { randomUUID } from 'node:crypto';

import * as XLSX from '@e965/xlsx';
import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { DAY, openYard } from './test/yard';

const server = await startTestServer();

test('an issue of 8 against a stock of 5 is refused and changes nothing', async () => {
  const { admin, draft, post, posted, held } = await openYard(server);
  await posted('receipt', '5');
  const issue = await draft('issue', '8');
  expect(await post(issue)).toMatchObject({
    status: 409,
    body: {
      message: 'Insufficient stock: Cement',
      details: [{ message: '5.00 kg in stock, 8.00 kg needed.' }],
    },
  });
  expect(await admin.ok('GET', `~/stock-docs/${issue.id}`)).toMatchObject({ status: 'draft', number: '' });
  expect(await held()).toBe('5.000');
  expect((await posted('issue', '5')).number).toBe('IZ-1/2025');
});

test('twenty issues at once against stock for five leave zero', async () => {
  const { draft, post, posted, held } = await openYard(server);
  await posted('receipt', '5');
  const issues = await Promise.all(Array.from({ length: 20 }, () => draft('issue', '1')));
  const answers = await Promise.all(issues.map((issue) => post(issue)));
  expect(answers.map(({ body }) => body.number ?? body.code).sort()).toEqual([
    ...[1, 2, 3, 4, 5].map((sequence) => `IZ-${sequence}/2025`),
    ...Array(15).fill('insufficient_stock'),
  ]);
  expect(await held()).toBe('0.000');
});

test('a document posted many times at once moves its stock once, and is then fixed', async () => {
  const { admin, draft, post, held } = await openYard(server);
  const receipt = await draft('receipt', '5', { status: 'posted', number: 'X' });
  expect(receipt).toMatchObject({ status: 'draft', number: '' });
  const answers = await Promise.all([1, 2, 3].map(() => post(receipt)));
  expect(answers.map(({ body }) => body.number)).toEqual(Array(3).fill('PR-1/2025'));
  expect(await held()).toBe('5.000');
  for (const [method, body] of [['PATCH', { lines: [] }], ['PUT', receipt], ['DELETE']] as const)
    expect((await admin.call(method, `~/stock-docs/${receipt.id}`, body)).body.code).toBe('stock_doc_posted');
});

test('a counter-document is checked like any other, and a document is reversed once', async () => {
  const { main, site, draft, posted, reverse, held } = await openYard(server);
  const receipt = await posted('receipt', '5');
  const transfer = await posted('transfer', '2');
  expect((await reverse(receipt)).body.code).toBe('insufficient_stock');

  const { body: back } = await reverse(transfer);
  expect(back).toMatchObject({
    status: 'posted',
    store_from: site,
    store_to: main,
    reverses_id: transfer.id,
  });
  expect([await held(), await held(site)]).toEqual(['5.000', '0.000']);
  expect((await reverse(transfer)).body.code).toBe('stock_doc_reversed');
  expect((await reverse(back)).body.code).toBe('stock_doc_is_counter');
  expect((await reverse(await draft('receipt', '1'))).body.code).toBe('stock_doc_not_posted');
  expect((await reverse(receipt)).body).toMatchObject({ kind: 'issue', store_from: main, store_to: null });
  expect(await held()).toBe('0.000');
});

test('what a draft or Post refuses', async () => {
  const { admin, main, cement, values, draft, post } = await openYard(server);
  const { cement: foreign } = await openYard(server);
  const [item] = (await admin.createBoq([{ short_text: 'Zid' }])).nodes;
  const saving = async (line: object) => {
    const body = values('receipt', '1', { lines: [{ material_id: cement, quantity: '1', ...line }] });
    return (await admin.call('PUT', `~/stock-docs/${randomUUID()}`, body)).body.details[0].field;
  };
  for (const quantity of ['0', '-1', '0.0004']) expect(await saving({ quantity })).toBe('lines.0.quantity');
  expect(await saving({ unit_price: '-1' })).toBe('lines.0.unit_price');
  expect(await saving({ material_id: foreign })).toBe('lines.0.material_id');
  expect(await saving({ node_id: randomUUID() })).toBe('lines.0.node_id');
  expect(await saving({ node_id: item.id })).toBe('project_id');

  const posting = async (kind: string, overrides: object) =>
    (await post(await draft(kind, '1', overrides))).body.code;
  expect(await posting('receipt', { store_to: null })).toBe('store_to_missing');
  expect(await posting('issue', { store_from: null })).toBe('store_from_missing');
  expect(await posting('transfer', { store_to: main })).toBe('same_store');
  expect(await posting('receipt', { lines: [] })).toBe('stock_doc_empty');
});

test("the site's materials used become an issue, enter the diary, and leave it when reversed", async () => {
  const { admin, cement, values, post, posted, reverse, held } = await openYard(server);
  const { project_id, nodes } = await admin.createBoq([{ short_text: 'Zid' }]);
  const site = await server.colleague(admin, 'site', [project_id]);
  const line = { material_id: cement, quantity: '2', node_id: nodes[0].id };
  const saving = async (body: object) =>
    (await site.call('PUT', `~/stock-docs/${randomUUID()}`, body)).status;
  expect(await saving(values('receipt', '1', { project_id }))).toBe(403);
  expect(await saving(values('issue', '1'))).toBe(403);
  expect(await saving(values('issue', '1', { project_id, lines: [{ ...line, unit_price: '3' }] }))).toBe(403);

  await posted('receipt', '5');
  const { body: issue } = await post(
    await site.create('stock-docs', values('issue', '', { project_id, lines: [line] })),
    site,
  );
  expect(await held()).toBe('3.000');
  expect(await site.list('material-entries')).toMatchObject([
    { ...line, quantity: '2.000', date: DAY, number: 'IZ-1/2025' },
  ]);
  for (const path of [`boq-nodes/${nodes[0].id}`, `projects/${project_id}`])
    expect((await admin.call('DELETE', `~/${path}`)).body.code).toBe('in_use');

  await reverse(issue);
  expect(await site.list('material-entries')).toEqual([]);
});

test('a material or store in a document stays, and so does a posted unit', async () => {
  const { admin, main, site, cement, sand, draft, posted } = await openYard(server);
  await posted('receipt', '5');
  await posted('issue', '5');
  const waiting = await draft('receipt', '', { lines: [{ material_id: sand, quantity: '1' }] });
  for (const path of [`materials/${cement}`, `materials/${sand}`, `stores/${main}`])
    expect((await admin.call('DELETE', `~/${path}`)).body.code).toBe('in_use');
  expect((await admin.call('PATCH', `~/materials/${cement}`, { unit: 't' })).body.code).toBe(
    'material_unit_fixed',
  );
  await admin.ok('PATCH', `~/materials/${sand}`, { unit: 't' });
  for (const path of [`stock-docs/${waiting.id}`, `materials/${sand}`, `stores/${site}`])
    await admin.ok('DELETE', `~/${path}`);
});

test('a device that keeps only drafts is sent no posted document, and drops a draft that was posted', async () => {
  const { admin, main, draft, post, posted } = await openYard(server);
  const feed = (since: number) => admin.ok('GET', `~/changes?since=${since}&posted=false`);
  await posted('receipt', '5');
  const held = await draft('issue', '1');
  const first = await feed(0);
  expect(first.changes['stock-docs']).toEqual([held]);

  for (const date of ['2025-03-11', '2025-03-12'])
    await admin.ok('PATCH', `~/stock-docs/${held.id}`, { date });
  await post(held);
  await posted('issue', '1');
  const next = await feed(first.cursor);
  expect(next.deleted).toEqual({ 'stock-docs': [held.id] });
  expect(next.changes).toEqual({ stores: [expect.objectContaining({ id: main })] });
  expect((await admin.ok('GET', '~/changes?since=0')).changes['stock-docs']).toHaveLength(3);
  expect(await admin.list('stock-docs/posted', 'month=2025-03')).toHaveLength(3);
  expect(await admin.list('stock-docs/posted', 'month=2025-04')).toEqual([]);
});

test.each([undefined, null, '', ' '])('a material with the unit %j is refused', async (unit) => {
  const { admin, cement } = await openYard(server);
  const { status, body } = await admin.call('PUT', `~/materials/${cement}`, { name: 'Cement', unit });
  expect({ status, details: body.details }).toMatchObject({ status: 422, details: [{ field: 'unit' }] });
});

test('materials and stock export as workbooks, with names as text and quantities as numbers', async () => {
  const { admin, posted } = await openYard(server);
  await admin.create('materials', { name: '=1+1', unit: 'kom' });
  await posted('receipt', '5.125');
  await posted('transfer', '2');
  const rowsOf = async (name: string) => {
    const { Sheets } = XLSX.read(await admin.ok('GET', `~/${name}/export.xlsx`));
    return XLSX.utils.sheet_to_json<unknown[]>(Object.values(Sheets)[0], { header: 1 }).slice(1);
  };
  expect((await rowsOf('materials')).map((row) => row[1])).toEqual(['=1+1', 'Cement', 'Pijesak']);
  expect(await rowsOf('stock')).toEqual([
    ['Glavno skladište', '001', 'Cement', 'kg', 3.125],
    ['Gradilište', '001', 'Cement', 'kg', 2],
  ]);
});
