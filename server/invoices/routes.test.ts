import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { openSite } from '../certificates/test/site';
import { startTestServer } from '../test/test-server';
import { certifyThreeMonths } from './test/certified';
import { BUYER, LINE, openOffice } from './test/office';

const server = await startTestServer();
const fieldsOf = ({ body }) => body.details.map(({ field }) => field);

describe('a draft', () => {
  test("needs only the specification's fields, and takes its totals from its lines", async () => {
    const { draft } = await openOffice(server);
    const lines = [
      LINE,
      { ...LINE, vat_rate: '13' },
      { ...LINE, vat_rate: 0, vat_category: 'Z' },
      { ...LINE, vat_rate: undefined, vat_category: 'AE' },
    ];
    const invoice = await draft({
      lines,
      number: '9-9-9',
      status: 'issued',
      total_net: '1',
      issue_date: '2020-01-01',
    });
    expect(invoice).toMatchObject({
      series: '1',
      number: null,
      status: 'draft',
      issue_date: null,
      total_net: '913.52',
      total_vat: '86.79',
    });
    expect(invoice.lines.map((line) => line.vat_category + line.vat_rate)).toEqual([
      'S25',
      'S13',
      'Z0',
      'AE0',
    ]);
  });

  test('reads a bare 0 as reverse charge only for works between two VAT payers', async () => {
    const { admin, draft } = await openOffice(server);
    const works = { ...LINE, vat_rate: 0 };
    const cement = { ...works, classification_code: '23.51.12' };
    const { id, lines } = await draft({ lines: [works, { ...cement, vat_category: 'Z' }] });
    expect(lines.map((line) => line.vat_category)).toEqual(['AE', 'Z']);

    const patch = (values: object) => admin.call('PATCH', `~/invoices/${id}`, values);
    expect((await patch({ note: 'Siječanj' })).body.lines).toEqual(lines);
    expect(fieldsOf(await patch({ lines: [works, cement] }))).toEqual(['lines.1.vat_category']);
    const outsideVat = await admin.create('partners', { ...BUYER, vat_payer: false });
    expect((await patch({ lines: [works], buyer_id: outsideVat.id })).body.code).toBe('zero_rate_unclear');
  });

  test.each([
    [{ lines: [{ ...LINE, vat_category: 'AE' }] }, 'lines.0.vat_rate'],
    [{ lines: [{ ...LINE, vat_rate: 0, vat_category: 'S' }] }, 'lines.0.vat_rate'],
    [{ lines: [{ ...LINE, vat_rate: 20 }] }, 'lines.0.vat_rate'],
    [{ lines: [{ ...LINE, vat_rate: '' }] }, 'lines.0.vat_rate'],
    [{ lines: [{ ...LINE, text: '\u0007' }] }, 'lines.0.text'],
    [{ lines: [{ ...LINE, quantity: '1,5' }] }, 'lines.0.quantity'],
    [{ series: 'ZG 1' }, 'series'],
    [{ payment_ref: 'račun 5' }, 'payment_ref'],
  ])('refuses %j', async (values, field) => {
    const admin = await server.founder();
    expect(fieldsOf(await admin.call('PUT', `~/invoices/${randomUUID()}`, values))).toEqual([field]);
  });
});

describe('what is missing', () => {
  test('is listed alike by export and Issue, and uses up no number', async () => {
    const admin = await server.founder();
    const { id } = await admin.create('invoices', {});
    const exported = await admin.call('GET', `/invoices/${id}/einvoice`);
    expect(exported.status).toBe(422);
    expect(fieldsOf(exported)).toEqual([
      'lines',
      'buyer_id',
      'seller.postal_code',
      'seller.city',
      'seller.iban',
      'operator.name',
      'operator.oib',
    ]);
    expect((await admin.call('POST', `/invoices/${id}/issue`)).body).toEqual(exported.body);
    expect(await admin.ok('GET', `~/invoices/${id}`)).toMatchObject({ number: null, status: 'draft' });
  });

  test('names the lines, in the caller’s language', async () => {
    const { admin, draft } = await openOffice(server);
    const bare = { ...LINE, classification_code: null };
    const { id } = await draft({
      lines: [LINE, bare, { ...LINE, classification_code: '43.99.99', unit: 'bala' }, bare],
    });
    const { body } = await admin.call('POST', `/invoices/${id}/issue`, undefined, {
      'accept-language': 'hr',
    });
    expect(body.details).toEqual([
      { field: 'lines.1.classification_code', message: 'Stavke 2, 4: nedostaje KPD oznaka.' },
      { field: 'lines.2.classification_code', message: 'Stavka 3: 43.99.99 nije poznata KPD oznaka.' },
      { field: 'lines.2.unit', message: expect.stringContaining('„bala”') },
    ]);
  });

  test('for a complete draft is only Issue itself', async () => {
    const { admin, draft } = await openOffice(server);
    expect(fieldsOf(await admin.call('GET', `/invoices/${(await draft()).id}/einvoice`))).toEqual([
      'issue_date',
    ]);
  });

  test.each([
    [{ oib: '' }, {}, 'never to a private person'],
    [{ oib: '', country: 'SI' }, {}, 'The buyer is abroad'],
    [{ address: '', city: '' }, {}, 'street is missing. The buyer’s city is missing'],
    [
      { vat_payer: false },
      { lines: [{ ...LINE, vat_rate: 0, vat_category: 'AE' }] },
      'needs a buyer in the VAT',
    ],
    [{}, { due_date: '0027-01-31' }, 'year of the due date'],
  ])('refuses a buyer of %j with %j', async (partner, values, reason) => {
    const { admin, issued } = await openOffice(server);
    const { id } = await admin.create('partners', { ...BUYER, ...partner });
    await expect(issued({ buyer_id: id, ...values })).rejects.toThrow(reason);
  });

  test('keeps a seller outside VAT from charging it, and reads their 0 as exempt', async () => {
    const { issued } = await openOffice(server, { vat_payer: false });
    await expect(issued()).rejects.toThrow('outside the VAT system');
    const invoice = await issued({ lines: [{ ...LINE, vat_rate: 0 }] });
    expect(invoice).toMatchObject({ number: '1-1-1', lines: [{ vat_category: 'E' }] });
  });
});

describe('roles', () => {
  test('an accountant issues as themselves, an estimator only reads, and others see nothing', async () => {
    const { admin, draft } = await openOffice(server);
    const [accountant, estimator, site] = await Promise.all(
      ['accountant', 'estimator', 'site'].map((role) => server.colleague(admin, role)),
    );
    const path = `/invoices/${(await draft()).id}`;
    expect((await estimator.call('POST', `${path}/issue`)).status).toBe(403);
    expect(fieldsOf(await accountant.call('POST', `${path}/issue`))).toEqual([
      'operator.name',
      'operator.oib',
    ]);
    const operator = { name: 'Ivo Probić', oib: '90000000043' };
    await accountant.ok('PATCH', `~/members/${(await accountant.list('members'))[0].id}`, operator);
    expect((await accountant.ok('POST', `${path}/issue`)).parties.operator).toEqual(operator);

    expect((await estimator.call('POST', `${path}/reverse`)).status).toBe(403);
    expect((await site.call('GET', `${path}/einvoice`)).status).toBe(403);
    expect((await (await server.founder()).call('GET', `${path}/einvoice`)).status).toBe(404);
    await estimator.ok('GET', `${path}/einvoice`);
    expect((await admin.ok('GET', `~${path}`)).status).toBe('issued');
    await accountant.ok('GET', `${path}/einvoice`);
    expect((await admin.ok('GET', `~${path}`)).status).toBe('exported');
  });
});

describe('a certificate', () => {
  test("gives its period's lines, reverse charged, with the item's KPD code or else the project's", async () => {
    const office = await openOffice(server);
    const { project_id, certificates } = await certifyThreeMonths(office);
    const first = await office.admin.create('invoices', { certificate_id: certificates[0].id });
    expect(first).toMatchObject({
      project_id,
      buyer_id: office.buyer.id,
      total_net: '225.16',
      total_vat: '0.00',
      lines: [
        {
          text: '1.1. Iskop temelja',
          quantity: '10.000',
          classification_code: '43.12.02',
          vat_category: 'AE',
        },
        { quantity: '3.333', classification_code: '43.99.90', vat_category: 'AE' },
      ],
    });
    await office.admin.ok('PATCH', `~/partners/${office.buyer.id}`, { vat_payer: false });
    const third = await office.issued({ certificate_id: certificates[2].id, lines: [] });
    expect(third).toMatchObject({
      total_net: '93.75',
      total_vat: '23.44',
      delivery_date: '2025-03-31',
      lines: [{ quantity: '7.500' }],
    });
  });

  test('has one live invoice, for its own amount, until that is reversed', async () => {
    const office = await openOffice(server);
    const { admin } = office;
    const certificate_id = (await certifyThreeMonths(office)).certificates[2].id;
    const status = async () => (await admin.ok('GET', `~/certificates/${certificate_id}`)).status;
    const another = () => admin.create('invoices', { certificate_id });
    await expect(office.draft({ certificate_id })).rejects.toThrow('invoice_amount_differs');

    const draft = await another();
    await expect(another()).rejects.toThrow('invoice_exists');
    expect((await admin.call('PATCH', `~/invoices/${draft.id}`, { lines: [LINE] })).body.code).toBe(
      'invoice_amount_differs',
    );
    await office.issue(draft);
    expect(await status()).toBe('invoiced');
    await expect(another()).rejects.toThrow('invoice_exists');
    expect((await admin.call('POST', `/certificates/${certificate_id}/reopen`)).status).toBe(409);

    await office.reverse(draft);
    expect(await status()).toBe('approved');
    expect((await office.issue(await another())).number).toBe('3-1-1');
    await office.reverse(draft);
    expect(await status()).toBe('invoiced');
  });

  test('with a mistyped year is refused before it can make an invalid file', async () => {
    const admin = await server.founder();
    const site = await openSite(admin);
    await site.log('2025-01-10', '1');
    const { id } = await site.approve(await site.draft(['1025-01-01', '2025-01-31']));
    await expect(admin.create('invoices', { certificate_id: id })).rejects.toThrow('implausible_period');
  });

  test('that was reopened is billed as approved anew, even at the same total', async () => {
    const { admin, issue, buyer } = await openOffice(server);
    const item = { unit: 'm3', quantity: '10', unit_price: '5', classification_code: '43.12.02' };
    const { id: boq_id, nodes } = await admin.createBoq(
      ['Iskop', 'Nasip', 'Odvoz'].map((short_text) => ({ ...item, short_text })),
    );
    const log = (at: number) =>
      admin.create('log-entries', { node_id: nodes[at].id, date: '2025-01-10', quantity: '2' });
    const [, mistaken] = [await log(0), await log(1)];
    const { id } = await admin.create('certificates', {
      boq_id,
      period_from: '2025-01-01',
      period_to: '2025-01-31',
    });
    await admin.ok('POST', `/certificates/${id}/approve`);
    const draft = await admin.create('invoices', { certificate_id: id, buyer_id: buyer.id });
    const chosen = { classification_code: '43.99.90', vat_category: 'S', vat_rate: 25 };
    await admin.ok('PATCH', `~/invoices/${draft.id}`, {
      lines: draft.lines.map((line) => ({ ...line, ...chosen })),
    });

    await admin.ok('POST', `/certificates/${id}/reopen`);
    await expect(issue(draft)).rejects.toThrow('invoice_needs_approval');
    await admin.ok('PATCH', `~/log-entries/${mistaken.id}`, { node_id: nodes[2].id });
    await admin.ok('POST', `/certificates/${id}/approve`);
    // A device that was offline may still send the old lines.
    const stale = await admin.call('PATCH', `~/invoices/${draft.id}`, { lines: draft.lines });
    expect(stale.body.code).toBe('invoice_lines_outdated');
    expect(await issue(draft)).toMatchObject({
      total_net: '20.00',
      total_vat: '5.00',
      lines: [
        { text: '1. Iskop', ...chosen },
        { text: '3. Odvoz', ...chosen, classification_code: '43.12.02' },
      ],
    });
  });
});

test('a reversal cancels exactly, once, whatever has changed since', async () => {
  const { admin, buyer, draft, issued, reverse } = await openOffice(server);
  await expect(reverse(await draft())).rejects.toThrow('invoice_not_issued');
  const unit = await admin.create('units', { name: 'bala', code: 'XPK' });
  const original = await issued({ lines: [{ ...LINE, unit: 'bala' }] });
  await admin.ok('DELETE', `~/units/${unit.id}`);
  await admin.ok('PATCH', `~/partners/${buyer.id}`, { name: 'Novo ime', oib: '' });

  const [reversal, again] = await Promise.all([reverse(original), reverse(original)]);
  expect(again.id).toBe(reversal.id);
  expect(reversal).toMatchObject({
    number: '2-1-1',
    reverses_id: original.id,
    total_net: '-228.38',
    total_vat: '-57.10',
    parties: original.parties,
  });
  expect(String(await admin.ok('GET', `/invoices/${reversal.id}/einvoice`))).toContain(
    'unitCode="XPK">-12.345<',
  );
  await expect(reverse(reversal)).rejects.toThrow('invoice_is_reversal');
});
