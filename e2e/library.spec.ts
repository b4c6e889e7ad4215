import { boqPath, button, openApp, textbox } from './support/app';
import { expect, test } from './support/fixtures';

test('a set becomes ordinary lines, and a basket percentage reaches their prices', async ({
  page,
  server,
  admin,
}) => {
  const concrete = await admin.create('library-items', {
    short_text: 'Beton',
    unit: 'm³',
    default_price: '100',
  });
  const formwork = await admin.create('library-items', {
    short_text: 'Oplata',
    unit: 'm²',
    default_price: '20',
  });
  const lines = [
    { library_item_id: concrete.id, factor: '0.2' },
    { library_item_id: formwork.id, factor: '2' },
  ];
  await admin.create('library-sets', { name: 'AB zid 20 cm', unit: 'm²', lines });
  const boq = await admin.createBoq();
  await openApp(page, server, admin, boqPath(boq));

  await button(page, 'Insert from library').click();
  await page.getByRole('searchbox').fill('ab zid');
  await button(page, /^AB zid 20 cm/).click();
  await textbox(page, 'Quantity').fill('50');
  await button(page, 'Next').click();
  await page.getByTestId('basket').click();
  await textbox(page, 'Change all prices by').fill('10');
  await button(page, 'Insert').click();
  await expect(page.getByTestId('grand-total')).toHaveText('€3,300.00');
  await expect
    .poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).nodes.map((node) => node.quantity))
    .toEqual(['10.000', '100.000']);
});

test("a bill takes today's library price through the review, and Undo takes it back", async ({
  page,
  server,
  admin,
}) => {
  const item = await admin.create('library-items', { short_text: 'Beton', unit: 'm³', default_price: '120' });
  const boq = await admin.createBoq([
    { library_item_id: item.id, short_text: 'Beton', unit: 'm³', quantity: '2', unit_price: '100' },
  ]);
  await openApp(page, server, admin, boqPath(boq));
  await button(page, 'Review').click();
  await page.getByRole('dialog').getByRole('checkbox').last().check();
  await button(page, /^Apply/).click();
  await expect(page.getByTestId('grand-total')).toHaveText('€240.00');
  await button(page, 'Undo').last().click();
  await expect(page.getByTestId('grand-total')).toHaveText('€200.00');
});
