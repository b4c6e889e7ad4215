import { today } from '@cbq/domain/days';
import { LIMITS } from '@cbq/domain/limits';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const server = await startTestServer();

test('usage gives the last price and companions, within the projects that the user may open', async () => {
  const admin = await server.founder();
  const concrete = (await admin.create('library-items', { short_text: 'Beton' })).id;
  const formwork = (await admin.create('library-items', { short_text: 'Oplata' })).id;
  const shared = await admin.createBoq([
    { library_item_id: concrete, unit_price: '100' },
    { library_item_id: formwork },
  ]);
  await admin.createBoq([{ library_item_id: concrete, unit_price: '120' }]);
  // This rewrites the older bill's rows.
  await admin.ok('PATCH', `~/boqs/${shared.id}`, { locked: true });

  expect((await admin.ok('GET', '~/library-usage'))[concrete]).toMatchObject({
    count: 2,
    last: { unit_price: '120.00' },
    companions: [[formwork, 1]],
  });
  const estimator = await server.colleague(admin, 'estimator', [shared.project_id]);
  expect((await estimator.ok('GET', '~/library-usage'))[concrete].last.unit_price).toBe('100.00');
});

test('a full library takes no new item, and its items can still change', async () => {
  const { libraryItems } = LIMITS;
  onTestFinished(() => void Object.assign(LIMITS, { libraryItems }));
  Object.assign(LIMITS, { libraryItems: 1 });
  const admin = await server.founder();
  const { id } = await admin.create('library-items', { short_text: 'Beton' });

  await expect(admin.create('library-items', { short_text: 'Oplata' })).rejects.toThrow('library_full');
  await admin.ok('PATCH', `~/library-items/${id}`, { short_text: 'Beton C25/30' });
  expect(await admin.list('library-items')).toMatchObject([{ short_text: 'Beton C25/30' }]);
});

test('a set never names an item that is gone', async () => {
  const admin = await server.founder();
  const block = await admin.create('library-items', { short_text: 'Blok' });
  const wall = { name: 'Zid', lines: [{ library_item_id: block.id, factor: '16' }] };
  const set = await admin.create('library-sets', wall);

  const refused = await admin.call('DELETE', `~/library-items/${block.id}`);
  expect([refused.status, refused.body.message]).toEqual([
    409,
    expect.stringContaining('“Blok” is part of the set “Zid”'),
  ]);
  await expect((await server.founder()).create('library-sets', wall)).rejects.toThrow('unknown_reference');

  await admin.ok('DELETE', `~/library-sets/${set.id}`);
  await admin.ok('DELETE', `~/library-items/${block.id}`);
  await expect(admin.create('library-sets', wall)).rejects.toThrow('unknown_reference');
});

test('a price keeps its date until it changes, also through a PUT that leaves the date out', async () => {
  const admin = await server.founder();
  const item = { short_text: 'Beton', default_price: '100' };
  const { id } = await admin.create('library-items', { ...item, price_date: '2020-05-04' });
  const dateAfter = async (values: object) =>
    (await admin.ok('PUT', `~/library-items/${id}`, values)).price_date;
  expect(await dateAfter(item)).toBe('2020-05-04');
  expect(await dateAfter({ ...item, default_price: '110', price_date: '2020-05-04' })).toBe(today());
});
