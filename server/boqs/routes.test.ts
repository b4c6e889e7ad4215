import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const admin = await server.founder();

function smallBill() {
  const id = randomUUID();
  return admin.createBoq([
    { id, kind: 'section', short_text: 'Zemljani radovi' },
    { parent_id: id, short_text: 'Iskop', unit: 'm³', quantity: '1.005', unit_price: '1.00' },
    { parent_id: id, short_text: 'Odvoz', unit: 'm³', formula: '2*(3,5+4,2)', unit_price: '9.995' },
  ]);
}
const operate = (boq, operations: object[], user = admin) =>
  user.call('POST', `/boqs/${boq.id}/operations`, { operations });
const read = (boq) => admin.ok('GET', `/boqs/${boq.id}`);
const lines = async (boq) =>
  (await read(boq)).nodes.map((node) => `${node.number} ${node.short_text} ${node.amount}`);

test('a bill is numbered and totalled to the cent', async () => {
  const boq = await smallBill();
  expect(boq.total).toBe('155.01');
  expect(await lines(boq)).toEqual(['1. Zemljani radovi 155.01', '1.1. Iskop 1.01', '1.2. Odvoz 154.00']);
});

test('two batches at one spot each stay together', async () => {
  const boq = await smallBill();
  const insert = (name: string) =>
    admin.ok('POST', `/boqs/${boq.id}/nodes`, {
      after_id: boq.nodes[1].id,
      nodes: [1, 2].map((at) => ({ short_text: name + at })),
    });
  await Promise.all([insert('a'), insert('b')]);
  expect(
    (await read(boq)).nodes
      .map((node) => node.short_text)
      .slice(2, 6)
      .join(''),
  ).toMatch(/^(a1a2b1b2|b1b2a1a2)$/);
});

test('bad input names its cause and changes nothing', async () => {
  const boq = await smallBill();
  const [section, item] = boq.nodes;
  const foreign = await (await server.founder()).createBoq([{ kind: 'section' }]);
  const rename = { type: 'update', id: item.id, fields: { short_text: 'Changed' } };
  const cases: [object, string][] = [
    [{ type: 'update', id: item.id, fields: { quantity: 'abc' } }, 'Enter a number'],
    [{ type: 'update', id: item.id, fields: { formula: '2*(' } }, 'Invalid formula'],
    [{ type: 'move', ids: [section.id], parent_id: section.id }, 'cannot be moved into itself'],
    [{ type: 'move', ids: [item.id], parent_id: foreign.nodes[0].id }, 'not in the bill'],
    [{ type: 'insert', parent_id: item.id, nodes: [{ id: randomUUID() }] }, 'not inside an item'],
    [{ type: 'insert', nodes: [{ id: foreign.nodes[0].id }] }, 'not found'],
  ];
  for (const [operation, message] of cases)
    expect((await operate(boq, [rename, operation])).body.message).toContain(message);
  expect(await read(boq)).toEqual(boq);
});

test('undoing a delete brings back what others had added', async () => {
  const boq = await smallBill();
  await admin.ok('POST', `/boqs/${boq.id}/nodes`, {
    parent_id: boq.nodes[0].id,
    nodes: [{ short_text: 'Nasip' }],
  });
  const before = await lines(boq);
  await operate(boq, [{ type: 'delete', ids: [boq.nodes[0].id] }]);
  expect(await lines(boq)).toEqual([]);
  await operate(boq, [
    { type: 'restore', after_id: null, nodes: boq.nodes.map((node) => ({ ...node, unit_price: '999' })) },
  ]);
  expect(await lines(boq)).toEqual(before);
});

test("a site user inserts at the library's price and cannot change one", async () => {
  const boq = await smallBill();
  const site = await server.colleague(admin, 'site', [boq.project_id]);
  const { id } = await admin.create('library-items', { short_text: 'Beton', default_price: '120' });
  const { nodes } = await site.ok('POST', `/boqs/${boq.id}/nodes`, {
    nodes: [{ library_item_id: id, unit_price: '1' }, { unit_price: '1' }],
  });
  expect(nodes.map((node) => node.unit_price)).toEqual(['120.00', '0.00']);
  expect((await site.call('PATCH', `~/boq-nodes/${nodes[0].id}`, { unit_price: '2' })).status).toBe(403);
  expect((await site.ok('PATCH', `~/boq-nodes/${nodes[0].id}`, { quantity: '2' })).quantity).toBe('2.000');
});

test('locking fixes rows and numbers, and only an admin unlocks', async () => {
  const boq = await smallBill();
  const estimator = await server.colleague(admin, 'estimator', [boq.project_id]);
  await estimator.ok('PATCH', `~/boqs/${boq.id}`, { locked: true });
  expect((await operate(boq, [{ type: 'delete', ids: [boq.nodes[1].id] }])).body.code).toBe('boq_locked');
  expect((await estimator.call('PATCH', `~/boqs/${boq.id}`, { locked: false })).status).toBe(403);

  await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: false });
  await admin.ok('POST', `/boqs/${boq.id}/nodes`, {
    after_id: boq.nodes[1].id,
    nodes: [{ short_text: 'Više radova' }],
  });
  expect((await read(boq)).nodes.map((node) => node.number)).toEqual(['1.', '1.1.', '1.1a.', '1.2.']);
});

test('a version is a copy until the bill has log entries, which also keep their rows', async () => {
  const boq = await smallBill();
  const copy = await admin.ok('POST', `/boqs/${boq.id}/versions`);
  expect(copy.version).toBe(2);
  expect(await lines(copy)).toEqual(await lines(boq));

  await admin.create('log-entries', { node_id: boq.nodes[1].id, date: '2027-01-05', quantity: '1' });
  expect((await admin.call('POST', `/boqs/${boq.id}/versions`)).body.code).toBe('version_has_log');
  expect((await operate(boq, [{ type: 'delete', ids: [boq.nodes[0].id] }])).body.message).toContain(
    'log book entries',
  );
});

test('a long bill reads back as it was stored, whatever its text holds', async () => {
  const texts = ['"Žbuka" \\ m²\n\t😀', '{"number":"x"}', '</script>\u2028'];
  const boq = await admin.createBoq(
    Array.from({ length: 300 }, (_, at) => ({
      number: `"${at}\\`,
      description: texts[at % 3],
      quantity: '2',
      unit_price: '0.5',
    })),
  );
  const stored = (await admin.list('boq-nodes', `boq_id=${boq.id}`)).sort((a, b) => a.position - b.position);
  expect(boq.total).toBe('300.00');
  expect(boq.nodes).toEqual(
    stored.map(({ company_id: _, project_id: __, ...node }) => ({ ...node, amount: '1.00' })),
  );
  expect((await admin.createBoq()).nodes).toEqual([]);
});
