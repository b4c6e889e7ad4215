import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { certifyThreeMonths } from './test/certified';
import { LINE, openOffice } from './test/office';

const server = await startTestServer();

test('no route, batch or cascade alters an issued invoice', async () => {
  const office = await openOffice(server);
  const { admin, buyer } = office;
  const { site, project_id, certificates } = await certifyThreeMonths(office);
  const { id } = await office.issued({ certificate_id: certificates[2].id, lines: [] });
  const xml = await office.xmlOf({ id });
  const path = `~/invoices/${id}`;
  const before = await admin.ok('GET', path);

  const edits = [
    { method: 'patch', values: { note: 'Izmjena' } },
    { method: 'patch', values: { lines: [LINE], base_rev: 1 } },
    { method: 'patch', values: { status: 'draft', number: null } },
    { method: 'put', values: { ...before, due_date: '2030-01-01' } },
    { method: 'delete' },
  ];
  const bystander = { method: 'put', resource: 'partners', id: randomUUID(), values: { name: 'Novi' } };
  for (const edit of edits) {
    expect((await admin.call(edit.method.toUpperCase(), path, edit.values)).body.code).toBe('invoice_issued');
    const writes = [bystander, { resource: 'invoices', id, ...edit }];
    expect((await admin.call('POST', '~/writes', { writes })).body.code).toBe('invoice_issued');
  }
  expect(await admin.list('partners')).toHaveLength(1);

  const owners = {
    projects: project_id,
    partners: buyer.id,
    boqs: site.boq.id,
    certificates: certificates[2].id,
  };
  for (const [resource, ownerId] of Object.entries(owners)) {
    expect((await admin.call('DELETE', `~/${resource}/${ownerId}`)).status).toBe(409);
    const writes = [{ method: 'delete', resource, id: ownerId }];
    expect((await admin.call('POST', '~/writes', { writes })).status).toBe(409);
  }
  const stranger = await server.founder();
  expect((await stranger.call('PUT', path, {})).status).toBe(404);

  await admin.ok('PATCH', '~', { name: 'Drugo ime d.o.o.', iban: '', vat_payer: false });
  await admin.ok('PATCH', `~/partners/${buyer.id}`, { name: 'Drugi kupac', oib: '' });
  await admin.ok('PATCH', `~/members/${office.self.id}`, { name: 'Netko Drugi' });
  await admin.create('invoice-series', { name: 'ZG' });
  await admin.ok('DELETE', `~/invoice-series/${(await admin.list('invoice-series', 'name=1'))[0].id}`);
  expect(await office.issue({ id })).toEqual(before);
  await office.reverse({ id });

  expect(await admin.ok('GET', path)).toEqual(before);
  expect(await office.xmlOf({ id })).toBe(xml);
});

test('a project goes with its drafts, but stays once it has an issued invoice', async () => {
  const { admin, draft, issued, reverse } = await openOffice(server);
  const [idle, billed] = await Promise.all(
    ['Garaža', 'Škola'].map((name) => admin.create('projects', { name })),
  );
  await draft({ project_id: idle.id });
  await admin.ok('DELETE', `~/projects/${idle.id}`);
  expect(await admin.list('invoices')).toEqual([]);

  await reverse(await issued({ project_id: billed.id }));
  const { status, body } = await admin.call('DELETE', `~/projects/${billed.id}`);
  expect(status).toBe(409);
  expect(body.message).toContain('“Škola” cannot be deleted, because it has issued invoices');
  expect(await admin.list('invoices')).toHaveLength(2);
});
