import { randomUUID } from 'node:crypto';

import { afterEach, expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { JANUARY, openSite } from './test/site';

// The bill is unlocked and the admin acts, so that only the certificate's own rules stand in the way.
const admin = await (await startTestServer()).founder();
const site = await openSite(admin);
const { boq, section, digging, gravel } = site;
const sheet = await site.sheet('2*5');
const entry = await site.log('2025-01-10', '0', { proof_sheet_id: sheet.id });
const later = await site.log('2025-02-10', '1');
const erased = await site.log('2025-01-11', '9');
await admin.ok('DELETE', `~/log-entries/${erased.id}`);
const certificate = await site.approve(await site.draft(JANUARY));
await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: false });
const otherBill = await admin.create('boqs', { project_id: boq.project_id, title: 'Okoliš' });
const otherItem = await admin.create('boq-nodes', { boq_id: otherBill.id, short_text: 'Travnjak' });
const otherEntry = await site.log('2025-01-12', '1', { node_id: otherItem.id });

afterEach(async () => {
  expect(await admin.ok('GET', `/certificates/${certificate.id}`)).toEqual(certificate);
  expect(await admin.ok('GET', `~/log-entries/${entry.id}`)).toEqual(entry);
  expect(await admin.ok('GET', `~/proof-sheets/${sheet.id}`)).toEqual(sheet);
  expect(await admin.ok('GET', `~/boq-nodes/${digging.id}`)).toMatchObject({
    unit: 'm3',
    unit_price: '12.50',
  });
});

test.each([
  ['put', 'certificates', certificate, { ...certificate, period_to: '2025-02-28' }, 'certificate_approved'],
  ['patch', 'certificates', certificate, { period_from: '2025-01-11' }, 'certificate_approved'],
  ['patch', 'certificates', certificate, { status: 'draft', lines: [] }, 'certificate_approved'],
  ['delete', 'certificates', certificate, undefined, 'certificate_approved'],
  ['put', 'log-entries', { id: randomUUID() }, { ...later, date: '2025-01-31' }, 'period_closed'],
  ['put', 'log-entries', { id: randomUUID() }, { ...later, date: '2024-06-01' }, 'period_closed'],
  ['put', 'log-entries', erased, erased, 'period_closed'],
  ['patch', 'log-entries', later, { date: '2025-01-15' }, 'period_closed'],
  ['patch', 'log-entries', otherEntry, { node_id: gravel.id }, 'period_closed'],
  ['patch', 'log-entries', entry, { date: '2025-02-15' }, 'entry_certified'],
  ['patch', 'log-entries', entry, { node_id: otherItem.id }, 'entry_certified'],
  ['patch', 'log-entries', entry, { proof_sheet_id: null, quantity: '99' }, 'entry_certified'],
  ['delete', 'log-entries', entry, undefined, 'entry_certified'],
  ['patch', 'proof-sheets', sheet, { lines: [{ formula: '99' }] }, 'sheet_certified'],
  ['put', 'proof-sheets', sheet, { project_id: boq.project_id }, 'sheet_certified'],
  ['delete', 'proof-sheets', sheet, undefined, 'in_use'],
  ['patch', 'boq-nodes', digging, { unit_price: '13' }, 'item_certified'],
  ['put', 'boq-nodes', digging, { ...digging, unit: 't' }, 'item_certified'],
  ['delete', 'boq-nodes', digging, undefined, 'in_use'],
  ['delete', 'boq-nodes', section, undefined, 'in_use'],
  ['delete', 'boqs', boq, undefined, 'in_use'],
  ['delete', 'projects', { id: boq.project_id }, undefined, 'project_certified'],
])(
  '%s on %s is refused, alone and in a queued batch (%#)',
  async (method, resource, { id }, values, code) => {
    const alone = await admin.call(method.toUpperCase(), `~/${resource}/${id}`, values);
    const queued = await admin.call('POST', '~/writes', { writes: [{ method, resource, id, values }] });
    expect([alone.body.code, queued.body.code]).toEqual([code, code]);
  },
);

test('a batch cannot free an entry first and change it next', async () => {
  const target = { resource: 'log-entries', id: entry.id };
  const writes = [
    { method: 'patch', ...target, values: { date: '2025-03-01' } },
    { method: 'patch', ...target, values: { location: 'Drugdje' } },
  ];
  expect((await admin.call('POST', '~/writes', { writes })).body.code).toBe('entry_certified');
});

test('approving again is refused', async () => {
  expect((await admin.call('POST', `/certificates/${certificate.id}/approve`)).body.code).toBe(
    'certificate_approved',
  );
});

test("the bill's operations change everything but a certified unit and price", async () => {
  const operate = (...operations: object[]) =>
    admin.call('POST', `/boqs/${boq.id}/operations`, { operations });
  const update = ({ id }, fields: object) => ({ type: 'update', id, fields });
  expect((await operate(update(digging, { unit_price: '1' }))).body.code).toBe('item_certified');
  const replacement = { type: 'insert', parent_id: null, nodes: [{ id: digging.id, unit_price: '1' }] };
  expect((await operate({ type: 'delete', ids: [digging.id] }, replacement)).body.code).toBe('row_exists');
  const allowed = await operate(
    update(digging, { number: '9.', short_text: 'Široki iskop', quantity: '99' }),
    update(gravel, { unit_price: '31' }),
    { type: 'move', ids: [digging.id], parent_id: null },
  );
  expect(allowed.status).toBe(200);
});

test('an import only adds rows', async () => {
  const form = new FormData();
  form.set(
    'file',
    new Blob(['Br.;Opis;Jedinica;Količina;Cijena\n1.1.;Iskop temelja;t;5;99\n']),
    'dodatak.csv',
  );
  expect(await admin.ok('POST', `/boqs/${boq.id}/import`, form)).toMatchObject({ imported: 1 });
});
