import { randomUUID } from 'node:crypto';

import { fillLibrary } from '../bench/support/samples';
import { boqPath, button, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';
import { openPicker, pick, results, searchBox, storedRows, tapResult } from './support/picker';

const ITEMS = [
  { short_text: 'Beton', category: 'Betonski radovi', unit: 'm³', default_price: '100' },
  { short_text: 'Oplata', category: 'Tesarski radovi', unit: 'm2', default_price: '20' },
  { short_text: 'Parket', category: 'Podovi', unit: 'm²', default_price: '40', price_date: '2020-01-01' },
];
const rowOf = ({ id, short_text, unit }: any, unit_price: string, quantity = '1') => ({
  library_item_id: id,
  short_text,
  unit,
  unit_price,
  quantity,
});
const tick = (page, name: string) => page.getByRole('checkbox', { name });
const library = async (admin) => (await admin.ok('GET', '~/library-items')).items;

test('rows saved as a set come back as ordinary lines at another quantity', async ({
  page,
  server,
  admin,
}) => {
  const [concrete, formwork] = await fillLibrary(admin, ITEMS);
  const parent_id = randomUUID();
  const boq = await admin.createBoq([
    { id: parent_id, kind: 'section', short_text: 'Zid' },
    { ...rowOf(concrete, '100', '2'), parent_id },
    { ...rowOf(formwork, '20', '20'), parent_id },
  ]);
  await openApp(page, server, admin, boqPath(boq));
  await page.getByRole('button', { name: /^Actions for.*Zid/ }).click();
  await button(page, 'Save as a set').click();
  await textbox(page, 'Name').fill('AB zid 20 cm');
  await textbox(page, 'Base quantity').fill('10');
  await button(page, 'Save').click();

  await openPicker(page);
  await searchBox(page).fill('ab zida');
  await button(page, /^AB zid 20 cm/).click();
  await textbox(page, 'Quantity').fill('50');
  await expect(page.getByTestId('line-amount')).toHaveText('€3,000.00');
  await button(page, 'Insert').click();
  await expect
    .poll(async () => (await storedRows(admin, boq)).slice(3))
    .toEqual(['1.3. Beton 10.000 100.00', '1.4. Oplata 100.000 20.00']);
});

test('before typing come companions of the section, and the last price is one tap away', async ({
  page,
  server,
  admin,
}) => {
  const [concrete, formwork] = await fillLibrary(admin, ITEMS);
  await admin.createBoq([rowOf(concrete, '100'), rowOf(formwork, '23.5')]);
  const boq = await admin.createBoq([rowOf(concrete, '100')]);
  const usage = page.waitForResponse(/library-usage/);
  await openApp(page, server, admin, boqPath(boq));
  await (await usage).finished();
  await openPicker(page);
  await expect(results(page).first()).toContainText(/Oplata.*Goes with this section/);
  await expect(results(page).filter({ hasText: 'Parket' })).toContainText(/\d+ years old/);
  await tapResult(page, 'Oplata');
  await page.keyboard.type('2');
  await button(page, /^Last used €23.50/).click();
  await expect(button(page, /^Library price €20.00/)).toBeVisible();
  await button(page, 'Insert').click();
  await expect(page.getByTestId('grand-total')).toHaveText('€147.00');
});

test('filters narrow the results, and a miss offers to create the item', async ({ page, server, admin }) => {
  await fillLibrary(admin, ITEMS);
  await openApp(page, server, admin, boqPath(await admin.createBoq()));
  await openPicker(page);
  await button(page, 'Filters').click();
  await tick(page, 'Unit').click();
  await button(page, 'm²').click();
  await expect(results(page)).toHaveText([/Oplata/, /Parket/]);
  await button(page, 'Full text').last().click();
  await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  await tick(page, 'Favourites').click();
  await expect(results(page)).toHaveText([/Parket/]);
  await button(page, 'Filters').click();

  await searchBox(page).fill('Parket hrast');
  await expect(shown(page, 'No item has every word')).toBeVisible();
  await button(page, 'Create this item').click();
  await textbox(page, 'Unit price').fill('55');
  await button(page, 'Save').click();
  await textbox(page, 'Quantity').fill('2');
  await button(page, 'Insert').click();
  await expect(page.getByTestId('grand-total')).toHaveText('€110.00');
  await expect
    .poll(async () => (await library(admin)).map((item) => item.short_text))
    .toContain('Parket hrast');
});

test('a site user inserts at the library price and cannot touch it', async ({ page, server, admin }) => {
  const [concrete] = await fillLibrary(admin, ITEMS);
  const boq = await admin.createBoq([rowOf(concrete, '90')]);
  await openApp(page, server, await server.colleague(admin, 'site', [boq.project_id]), boqPath(boq));
  await openPicker(page);
  await tapResult(page, 'Beton');
  await expect(textbox(page, 'Price')).not.toBeEditable();
  await expect(button(page, /^Last used/)).toHaveCount(0);
  await page.keyboard.type('2');
  await page.getByTestId('basket').click();
  await expect(page.getByTestId('basket-line')).toBeVisible();
  await expect(textbox(page, 'Change all prices by')).toHaveCount(0);
  await button(page, 'Insert').click();
  await expect.poll(() => storedRows(admin, boq)).toContain('2. Beton 2.000 100.00');
  await expect(button(page, 'Review')).toHaveCount(0);
});

test("the review applies today's library prices to the ticked rows, and Undo takes them back", async ({
  page,
  server,
  admin,
}) => {
  const [concrete, formwork] = await fillLibrary(admin, ITEMS);
  const boq = await admin.createBoq([rowOf(concrete, '90', '2'), rowOf(formwork, '15')]);
  await openApp(page, server, admin, boqPath(boq));
  await button(page, 'Review').click();
  await tick(page, 'Oplata').click();
  await expect(shown(page, '€90.00 → €100.00 (+€20.00)')).toBeVisible();
  await button(page, 'Apply (1)').click();
  await expect(page.getByTestId('grand-total')).toHaveText('€215.00');
  await button(page, 'Undo').last().click();
  await expect(page.getByTestId('grand-total')).toHaveText('€195.00');
  await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: true });
  await expect(button(page, 'Review')).toHaveCount(0);
});

test('saving a bill to the library adds new items and offers known ones as updates', async ({
  page,
  server,
  admin,
}) => {
  await fillLibrary(admin, ITEMS);
  const boq = await admin.createBoq([
    { short_text: 'beton', unit: 'm3', unit_price: '130' },
    { short_text: 'Estrih', unit: 'm²', unit_price: '18' },
  ]);
  await openApp(page, server, admin, boqPath(boq));
  await button(page, 'More actions').first().click();
  await button(page, /^Save.*library/).click();
  await expect(shown(page, 'Updates “Beton”: €100.00 → €130.00')).toBeVisible();
  await tick(page, 'All').click();
  await button(page, 'Save (2)').click();
  await expect
    .poll(async () =>
      (await library(admin)).map((item) => `${item.short_text.toLowerCase()} ${item.default_price}`).sort(),
    )
    .toEqual(['beton 130.00', 'estrih 18.00', 'oplata 20.00', 'parket 40.00']);
});

test('an empty library offers the starter set, whose removal spares what was edited', async ({
  page,
  server,
  admin,
}) => {
  await openApp(page, server, admin, boqPath(await admin.createBoq()));
  await openPicker(page);
  await button(page, 'Add the starter items').click();
  await searchBox(page).focus();
  await pick(page, 'Gletanje zidova', '1');
  await expect.poll(async () => (await library(admin)).length).toBeGreaterThan(150);

  await page.goto(`${server.url}/library`);
  await searchBox(page).fill('oluk');
  await results(page).filter({ hasText: 'žlijeb' }).first().click();
  await textbox(page, 'Unit price').fill('25');
  await button(page, 'Save').click();
  await button(page, 'More actions').click();
  await button(page, 'Remove the starter items').click();
  await button(page, 'Remove').click();
  await expect.poll(async () => (await library(admin)).map((item) => item.default_price)).toEqual(['25.00']);
});

test('the empty Projects list opens a sample bill, marked as an example', async ({ page, server, admin }) => {
  await openApp(page, server, admin);
  await button(page, 'Open a sample project').click();
  await expect(shown(page, 'Bill with example prices')).toBeVisible();
  await openPicker(page);
  await searchBox(page).fill('iskolcenje');
  await expect(results(page).first()).toContainText('Already at 1.1.');
});
