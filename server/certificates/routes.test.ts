import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { FEBRUARY, JANUARY, MARCH, openSite } from './test/site';

const server = await startTestServer();
const admin = await server.founder();
const outcome = async (method: string, path: string, body?: object, user = admin) => {
  const answer = await user.call(method, path, body);
  return answer.status === 200 ? 'done' : answer.body.code;
};
const put = (resource: string, values: object) => outcome('PUT', `~/${resource}/${randomUUID()}`, values);
const act = (action: string, { id }, user = admin) =>
  outcome('POST', `/certificates/${id}/${action}`, {}, user);

test('a sheet works out its own results, and its total flows to every entry that uses it', async () => {
  const { boq, gravel, log } = await openSite(admin);
  const sheet = await admin.create('proof-sheets', {
    project_id: boq.project_id,
    lines: [
      { formula: '2*(3,5+4,2)', result: '999' },
      { formula: '2*(' },
      { text: 'Otvori' },
      { formula: '-0.4' },
    ],
  });
  expect(sheet.lines.map(({ result }) => result)).toEqual(['15.400', '0.000', '0.000', '-0.400']);
  const entry = await log('2025-01-10', '7', { proof_sheet_id: sheet.id });
  await log('2025-01-11', '0', { proof_sheet_id: sheet.id, node_id: gravel.id });
  expect(entry.quantity).toBe('15.000');

  await admin.ok('PATCH', `~/proof-sheets/${sheet.id}`, { lines: [{ formula: '1/3' }] });
  await admin.ok('PATCH', `~/log-entries/${entry.id}`, { quantity: '50' });
  const users = await admin.list('log-entries', `proof_sheet_id=${sheet.id}`);
  expect(users.map(({ quantity }) => quantity)).toEqual(['0.333', '0.333']);
  expect(await outcome('DELETE', `~/proof-sheets/${sheet.id}`)).toBe('in_use');
});

test('an entry needs an item, a sheet of its own project, and a total that fits', async () => {
  const { boq, section, digging } = await openSite(admin);
  const foreign = await (await openSite(admin)).sheet('1');
  const date = '2025-01-10';
  expect(await put('log-entries', { node_id: section.id, date })).toBe('entry_needs_item');
  expect(await put('log-entries', { node_id: digging.id, date, proof_sheet_id: foreign.id })).toBe(
    'other_project',
  );
  const lines = [{ formula: '99999999999' }, { formula: '1' }];
  expect(await put('proof-sheets', { project_id: boq.project_id, lines })).toBe('number_too_large');
});

test('a certificate counts earlier drafts and both ends of its period, and approval locks the bill', async () => {
  const { boq, digging, log, draft, approve } = await openSite(admin);
  const other = await admin.create('boqs', { project_id: boq.project_id, title: 'Okoliš' });
  const lawn = await admin.create('boq-nodes', { boq_id: other.id, short_text: 'Travnjak' });
  await log('2024-12-01', '70', { node_id: lawn.id });
  await log('2025-01-01', '10');
  await log('2025-01-31', '5');
  await log('2025-02-01', '3');
  await log('2025-03-01', '100');
  const [first, second] = [await draft(JANUARY), await draft(FEBRUARY)];
  const expected = {
    number: 2,
    total: '37.50',
    lines: [
      {
        node_id: digging.id,
        number: '1.1.',
        unit_price: '12.50',
        contracted_qty: '16.000',
        previous_qty: '15.000',
        period_qty: '3.000',
        cumulative_qty: '18.000',
        amount: '37.50',
      },
    ],
  };
  expect(await admin.ok('GET', `/certificates/${second.id}`)).toMatchObject({ ...expected, status: 'draft' });
  expect(await act('approve', second)).toBe('approve_in_order');
  await approve(first);
  expect((await admin.ok('GET', `/boqs/${boq.id}`)).locked).toBe(true);
  expect(await approve(second)).toMatchObject({ ...expected, status: 'approved' });
});

test('periods keep their order, and only the last draft can be deleted', async () => {
  const { boq, draft } = await openSite(admin);
  const [first, second] = [await draft(JANUARY), await draft(FEBRUARY)];
  const add = (period_from, period_to) => put('certificates', { boq_id: boq.id, period_from, period_to });
  expect(await add('2025-02-28', '2025-03-31')).toBe('period_starts_early');
  expect(await add('2024-12-01', '2024-12-31')).toBe('period_starts_early');
  expect(await add('2025-03-31', '2025-03-01')).toBe('ends_before_start');
  expect(await outcome('PATCH', `~/certificates/${first.id}`, { period_to: '2025-02-01' })).toBe(
    'period_ends_late',
  );
  expect(await outcome('DELETE', `~/certificates/${first.id}`)).toBe('certificate_not_last');
  await admin.ok('DELETE', `~/certificates/${second.id}`);
  expect((await draft(MARCH)).number).toBe(2);
});

test('of many drafts for one period sent at once, one is kept', async () => {
  const { boq, draft } = await openSite(admin);
  await Promise.allSettled(Array.from({ length: 8 }, () => draft(JANUARY)));
  expect(await admin.list('certificates', `boq_id=${boq.id}`)).toMatchObject([{ number: 1 }]);
});

test('approval refuses an entry that falls in no period, and an invalid formula', async () => {
  const { log, sheet, draft, approve } = await openSite(admin);
  await approve(await draft(JANUARY));
  const march = await draft(MARCH);
  await log('2025-02-14', '4');
  const proof = await sheet('2', '1/0');
  await log('2025-03-03', '0', { proof_sheet_id: proof.id });

  expect(await act('approve', march)).toBe('entry_unbilled');
  await admin.ok('PATCH', `~/certificates/${march.id}`, { period_from: '2025-02-01' });
  expect(await act('approve', march)).toBe('formula_blocks_approval');
  await admin.ok('PATCH', `~/proof-sheets/${proof.id}`, { lines: [{ formula: '2' }, { text: 'Napomena' }] });
  expect((await approve(march)).lines).toMatchObject([{ period_qty: '6.000' }]);
});

test('approval refuses an amount that the approver has not seen', async () => {
  const { log, draft } = await openSite(admin);
  const { id } = await draft(JANUARY);
  await log('2025-01-10', '2');
  expect(await outcome('POST', `/certificates/${id}/approve`, { total: '0.00' })).toBe('certificate_changed');
  expect(await outcome('POST', `/certificates/${id}/approve`, { total: '25' })).toBe('done');
});

test('a negative entry corrects an earlier period exactly', async () => {
  const { gravel, log, draft, approve } = await openSite(admin);
  await log('2025-01-10', '0.1', { node_id: gravel.id });
  expect((await approve(await draft(JANUARY))).total).toBe('3.01');
  await log('2025-02-10', '-0.1', { node_id: gravel.id });
  expect(await approve(await draft(FEBRUARY))).toMatchObject({
    total: '-3.01',
    lines: [{ cumulative_qty: '0.000' }],
  });
});

test('the site measures and drafts, the estimator approves, and the admin reopens the latest', async () => {
  const { boq, digging, draft, approve } = await openSite(admin);
  const [site, estimator, accountant] = await Promise.all(
    ['site', 'estimator', 'accountant'].map((role) => server.colleague(admin, role, [boq.project_id])),
  );
  const entry = await site.create('log-entries', { node_id: digging.id, date: '2025-02-10', quantity: '1' });
  const first = await site.create('certificates', {
    boq_id: boq.id,
    period_from: JANUARY[0],
    period_to: JANUARY[1],
  });
  expect(await act('approve', first, site)).toBe('forbidden');
  expect(await act('approve', first, accountant)).toBe('forbidden');
  expect(await act('approve', first, await server.colleague(admin, 'estimator'))).toBe('not_found');
  expect(await act('approve', first, estimator)).toBe('done');
  const second = await approve(await draft(FEBRUARY));

  expect(await act('reopen', second, estimator)).toBe('forbidden');
  expect(await act('reopen', first)).toBe('reopen_not_latest');
  expect(await act('reopen', second)).toBe('done');
  await site.ok('PATCH', `~/log-entries/${entry.id}`, { quantity: '2' });
  expect((await approve(second)).total).toBe('25.00');
});

test('a measured row cannot be deleted, and its bill gets no new version', async () => {
  const { boq, section, digging, gravel, log } = await openSite(admin);
  await log('2025-01-10', '1');
  for (const { id } of [digging, section])
    expect(await outcome('DELETE', `~/boq-nodes/${id}`)).toBe('in_use');
  expect(await outcome('DELETE', `~/boqs/${boq.id}`)).toBe('in_use');
  expect(await outcome('POST', `/boqs/${boq.id}/versions`)).toBe('version_has_log');
  expect(await outcome('DELETE', `~/boq-nodes/${gravel.id}`)).toBe('done');
});

test('a project with only drafts is deleted whole', async () => {
  const { boq, log, sheet, draft } = await openSite(admin);
  await log('2025-01-10', '0', { proof_sheet_id: (await sheet('1')).id });
  const { id } = await draft(JANUARY);
  await admin.ok('DELETE', `~/projects/${boq.project_id}`);
  expect(await outcome('GET', `/certificates/${id}`)).toBe('not_found');
});
