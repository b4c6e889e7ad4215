import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';
import { certifyThreeMonths } from './test/certified';
import { openOffice } from './test/office';

const server = await startTestServer();

test('once the series are set up, only a listed one gives numbers, in either letter case', async () => {
  const { admin, draft, issued } = await openOffice(server);
  const lacking = async (series: string) =>
    (await admin.call('POST', `/invoices/${(await draft({ series })).id}/issue`)).body.details;
  expect((await issued({ series: 'zg' })).number).toBe('1-zg-1');

  const listed = await admin.create('invoice-series', { name: 'ZG' });
  expect((await issued({ series: 'zg' })).number).toBe('2-ZG-1');
  expect(await lacking('ST')).toEqual([
    { field: 'series', message: 'Series ST is not on your company’s list. Choose one of: 1, ZG.' },
  ]);
  await admin.ok('DELETE', `~/invoice-series/${listed.id}`);
  expect(await lacking('ZG')).toMatchObject([{ field: 'series' }]);
});

test('a private person gets no e-invoice, even with an OIB', async () => {
  const { admin, buyer, draft } = await openOffice(server);
  await admin.ok('PATCH', `~/partners/${buyer.id}`, { private_person: true });
  const { status, body } = await admin.call('POST', `/invoices/${(await draft()).id}/issue`);
  expect([status, body.details]).toMatchObject([422, [{ field: 'buyer.private_person' }]]);
});

test("a certificate's draft can be put again without the project that the server gave it", async () => {
  const office = await openOffice(server);
  const { certificates, project_id } = await certifyThreeMonths(office);
  const put = (values: object) => office.admin.call('PUT', path, values);
  const path = `~/invoices/${randomUUID()}`;
  const certificate_id = certificates[0].id;
  await put({ certificate_id });
  expect((await put({ certificate_id, note: 'Siječanj' })).body).toMatchObject({
    project_id,
    note: 'Siječanj',
  });
  expect((await put({ certificate_id: certificates[1].id })).body.code).toBe('fixed_field');
});
