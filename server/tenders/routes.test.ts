import { randomUUID } from 'node:crypto';

import { priceReader } from '@cbq/domain/tenders/prices';
import { expect, it } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();

async function setUp() {
  const admin = await server.founder();
  const boq = await admin.createBoq([
    { kind: 'section', short_text: 'Zemljani radovi' },
    { short_text: 'Iskop', unit: 'm³', quantity: '10', unit_price: '20' },
    { short_text: 'Nasip', unit: 'm³', quantity: '4', unit_price: '30' },
  ]);
  const [section, dig, fill] = boq.nodes;
  const tender = await admin.create('tenders', { boq_id: boq.id, title: 'Iskopi', deadline: '2027-03-01' });
  const partner = await admin.create('partners', { name: 'Bager d.o.o.' });
  const place = { tender_id: tender.id, partner_id: partner.id };
  return {
    ...{ admin, boq, section, dig, fill, tender, partner, place },
    offer: (node, unit_price, more = {}) =>
      admin.call('PUT', `~/offers/${randomUUID()}`, { ...place, node_id: node.id, unit_price, ...more }),
    change: (values, user = admin) => user.call('PATCH', `~/tenders/${tender.id}`, values),
    table: () => admin.ok('GET', `/tenders/${tender.id}/prices`),
  };
}

it('makes a bidder of whoever sends an offer, and keeps them when the tender is put again', async () => {
  const { admin, boq, dig, fill, tender, partner, offer, table } = await setUp();
  const before = await table();
  await offer(dig, '0');
  await offer(fill, null);
  await admin.ok('PUT', `~/tenders/${tender.id}`, { boq_id: boq.id, title: 'Iskopi i nasipi' });

  expect(await admin.list('tender-bidders')).toMatchObject([{ partner_id: partner.id }]);
  const after = await table();
  expect([dig.id, fill.id].map(priceReader(after)(partner.id))).toEqual(['0.00', null]);
  expect(after.rev).toBeGreaterThan(before.rev);
});

it('keeps one offer an item, and reports a price that was replaced unseen', async () => {
  const { admin, dig, place, offer } = await setUp();
  await offer(dig, '10');
  expect((await offer(dig, '11', { base_price: '10.00' })).body.conflict).toBeUndefined();
  expect((await offer(dig, '12', { base_price: '' })).body.conflict.overwritten).toEqual({
    unit_price: '11.00',
  });
  const writes = ['13', '14'].map((unit_price) => ({
    method: 'put',
    resource: 'offers',
    id: randomUUID(),
    values: { ...place, node_id: dig.id, unit_price },
  }));
  await admin.ok('POST', '~/writes', { writes });
  expect(await admin.list('offers')).toMatchObject([{ unit_price: '14.00' }]);
});

it("refuses a price for a section or for another bill's item", async () => {
  const { admin, section, offer } = await setUp();
  const [stranger] = (await admin.createBoq([{ short_text: 'Žbuka' }])).nodes;
  for (const node of [section, stranger])
    expect((await offer(node, '1')).body.code).toBe('not_a_tender_item');
  expect([await admin.list('offers'), await admin.list('tender-bidders')]).toEqual([[], []]);
});

it('keeps its rows once closed, and follows the bill again when reopened', async () => {
  const { admin, boq, dig, fill, offer, change, table } = await setUp();
  await change({ status: 'closed' });
  await admin.ok('PATCH', `~/boq-nodes/${dig.id}`, { quantity: '99' });
  await admin.ok('DELETE', `~/boq-nodes/${fill.id}`);
  const [added] = (await admin.ok('POST', `/boqs/${boq.id}/nodes`, { nodes: [{ short_text: 'Odvoz' }] }))
    .nodes;

  expect((await table()).rows.slice(1)).toMatchObject([{ quantity: '10.000' }, { short_text: 'Nasip' }]);
  expect([(await offer(fill, '5')).status, (await offer(added, '5')).status]).toEqual([200, 422]);
  expect((await admin.call('DELETE', `~/boqs/${boq.id}`)).body.code).toBe('in_use');

  await change({ status: 'open' });
  expect((await table()).rows).toBeNull();
  expect((await offer(added, '5')).status).toBe(200);
});

it("freezes everything on award, leaves the bill's prices, and lets only an admin withdraw it", async () => {
  const { admin, boq, dig, fill, tender, partner, offer, change } = await setUp();
  const estimator = await server.colleague(admin, 'estimator', [boq.project_id]);
  const other = await admin.create('partners', { name: 'Kop d.o.o.' });
  const { id } = (await offer(dig, '7')).body;
  expect((await change({ status: 'awarded' })).body.code).toBe('award_needs_winner');
  expect((await change({ status: 'awarded', awarded_partner_id: partner.id }, estimator)).status).toBe(200);

  const [bidder] = await admin.list('tender-bidders');
  const withdrawal = { status: 'closed', awarded_partner_id: null };
  const refused = [
    await offer(fill, '1'),
    await admin.call('PATCH', `~/offers/${id}`, { unit_price: '1' }),
    await admin.call('DELETE', `~/offers/${id}`),
    await admin.call('DELETE', `~/tender-bidders/${bidder.id}`),
    await admin.call('PUT', `~/tender-bidders/${randomUUID()}`, {
      tender_id: tender.id,
      partner_id: other.id,
    }),
    await admin.call('PUT', `~/tenders/${tender.id}`, { boq_id: boq.id, title: 'Iskopi' }),
    await admin.call('DELETE', `~/tenders/${tender.id}`),
    await admin.call('POST', `/tenders/${tender.id}/offers/${partner.id}/import`),
    await change({ awarded_partner_id: other.id }),
    await change(withdrawal, estimator),
  ];
  expect(refused.map(({ body }) => body.code)).toEqual(refused.map(() => 'tender_awarded'));
  expect(await admin.list('offers')).toMatchObject([{ unit_price: '7.00' }]);
  expect((await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('320.00');

  await change(withdrawal);
  expect((await offer(fill, '1')).status).toBe(200);
});

it('lists a bidder once, holds on to the partner, and removes their offers with them', async () => {
  const { admin, dig, partner, place, offer } = await setUp();
  await offer(dig, '7');
  const again = await admin.create('tender-bidders', place);
  expect(await admin.list('tender-bidders')).toMatchObject([{ id: again.id }]);
  expect(await admin.list('offers')).toHaveLength(1);
  expect((await admin.call('DELETE', `~/partners/${partner.id}`)).body.code).toBe('in_use');

  await admin.ok('DELETE', `~/tender-bidders/${again.id}`);
  expect(await admin.list('offers')).toEqual([]);
  await admin.ok('DELETE', `~/partners/${partner.id}`);
});

it('has offers in the change feed unless asked not to, and shows a site manager none', async () => {
  const { admin, boq, dig, tender, offer } = await setUp();
  await offer(dig, '7');
  const feed = `~/changes?since=0&project_id=${boq.project_id}`;
  expect((await admin.ok('GET', feed)).changes.offers).toHaveLength(1);
  expect((await admin.ok('GET', `${feed}&without=offers`)).changes.offers).toBeUndefined();

  const site = await server.colleague(admin, 'site', [boq.project_id]);
  expect(Object.keys((await site.ok('GET', feed)).changes)).toEqual(['boqs', 'boq-nodes']);
  expect((await site.call('GET', `/tenders/${tender.id}/prices`)).status).toBe(403);
});
