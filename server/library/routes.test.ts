import { expect, test } from 'vitest';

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

  expect((await admin.ok('GET', '~/library-usage'))[concrete]).toMatchObject({
    count: 2,
    last: { unit_price: '120.00' },
    companions: [[formwork, 1]],
  });
  const estimator = await server.colleague(admin, 'estimator', [shared.project_id]);
  expect((await estimator.ok('GET', '~/library-usage'))[concrete].last.unit_price).toBe('100.00');
});
