import { readFileSync } from 'node:fs';

import * as XLSX from '@e965/xlsx';

import { workbookOf } from '../server/sheets/test/files';
import { button, openApp, shown, textbox } from './support/app';
import { giveFile } from './support/choose';
import { expect, test } from './support/fixtures';

const ITEMS = [
  { short_text: 'Excavation', unit: 'm³', quantity: '10', unit_price: '20' },
  { short_text: 'Backfill', unit: 'm³', quantity: '4', unit_price: '30' },
];
const [DIG, FILL] = ['Unit price: 1. Excavation', 'Unit price: 2. Backfill'];

async function seedTender(admin, names: string[]) {
  const boq = await admin.createBoq(ITEMS);
  const tender = await admin.create('tenders', { boq_id: boq.id, title: 'Earthworks' });
  const places = [];
  for (const name of names) {
    places.push({ tender_id: tender.id, partner_id: (await admin.create('partners', { name })).id });
    await admin.create('tender-bidders', places.at(-1));
  }
  return { boq, places, path: `/projects/${boq.project_id}/tenders/${tender.id}` };
}

const back = (page) => button(page, 'Back').filter({ visible: true }).click();
const storedPrices = async (admin) => (await admin.list('offers')).map((offer) => offer.unit_price).sort();

test('acceptance check 7: a blank is never lowest, and its total is incomplete', async ({
  page,
  server,
  admin,
}) => {
  const boq = await admin.createBoq(ITEMS);
  await openApp(page, server, admin, `/projects/${boq.project_id}/tenders`);
  await button(page, 'Create').click();
  await textbox(page, 'Title').fill('Earthworks');
  for (const name of ['Alfa', 'Beta']) {
    await button(page, 'Add bidder').click();
    await page.getByRole('searchbox').fill(name);
    await button(page, `Create “${name}”`).click();
  }
  await button(page, 'Save').click();

  await button(page, /^Alfa/).click();
  await textbox(page, DIG).fill('12,50');
  await page.keyboard.press('Enter');
  await expect(textbox(page, FILL)).toBeFocused();
  await page.keyboard.type('8');
  await back(page);
  await button(page, /^Beta/).click();
  await textbox(page, DIG).fill('11');
  await back(page);
  await button(page, 'Compare offers').click();

  for (const name of ['Alfa: 12.50', 'Beta: 11.00, Lowest', 'Alfa: 8.00, Lowest', 'Beta: no price'])
    await expect(page.getByLabel(name, { exact: true })).toBeVisible();
  await expect(page.getByLabel('Beta: no price')).toHaveText('—');
  await expect(page.getByTestId('bid-total')).toHaveText(['157.00Lowest', '110.00Incomplete']);

  await button(page, 'Award to Beta').click();
  await expect(shown(page, /This offer is incomplete: 1 item has no price/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Award to Alfa').click();
  await button(page, 'Award').click();
  await expect(shown(page, 'Winner')).toBeVisible();
  await expect.poll(async () => (await admin.list('tenders'))[0].status).toBe('awarded');

  await page.reload();
  await expect(page.getByTestId('bid-total')).toHaveText(['157.00Lowest', '110.00Incomplete']);
  await expect(button(page, /^Award/)).toHaveCount(0);
});

test('the sheet for bidders comes back as an offer, with its changes listed', async ({
  page,
  server,
  admin,
}) => {
  const { path } = await seedTender(admin, ['Alfa']);
  await openApp(page, server, admin, path);
  const download = page.waitForEvent('download');
  await button(page, 'Sheet for bidders').click();
  const [sheet] = Object.values(XLSX.read(readFileSync(await (await download).path())).Sheets);
  const rows = XLSX.utils.sheet_to_json<any[]>(sheet, { header: 1, defval: null });
  rows.find((row) => row[1] === 'Excavation').splice(3, 2, 9, '1.250');

  await button(page, /^Alfa/).click();
  const buffer = workbookOf({ Offer: rows }, 'xls');
  await giveFile(page, 'Import returned sheet', {
    name: 'offer.xls',
    mimeType: 'application/vnd.ms-excel',
    buffer,
  });
  await button(page, /^Comma/).click();
  await expect(shown(page, 'The quantity is 9.00 instead of 10.00. The total uses 10.00.')).toBeVisible();
  await button(page, 'Done').click();
  await expect(textbox(page, DIG)).toHaveValue('1250.00');
  await expect(shown(page, '€12,500.00').last()).toBeVisible();
});

test('a price typed offline is sent later, and names the price that it overwrote', async ({
  page,
  server,
  admin,
}) => {
  const { boq, places, path } = await seedTender(admin, ['Alfa']);
  await openApp(page, server, admin, `${path}/offers/${places[0].partner_id}`);
  await textbox(page, DIG).waitFor();
  await page.context().setOffline(true);
  await textbox(page, DIG).fill('abc');
  await page.keyboard.press('Enter');
  await expect(shown(page, /^Enter a number/)).toBeVisible();
  await textbox(page, DIG).fill('7');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Items priced: 1 of 2')).toBeVisible();

  for (const { id } of boq.nodes)
    await admin.create('offers', { ...places[0], node_id: id, unit_price: '99' });
  await page.context().setOffline(false);
  await expect(shown(page, /1\. Excavation – Alfa[^]*99/)).toBeVisible();
  await expect(textbox(page, FILL)).toHaveValue('99.00');
  await expect(textbox(page, DIG)).toHaveValue('7.00');
  expect(await storedPrices(admin)).toEqual(['7.00', '99.00']);
});

test('the total follows the price that is being typed', async ({ page, server, admin }) => {
  const { places, path } = await seedTender(admin, ['Alfa']);
  await openApp(page, server, admin, `${path}/offers/${places[0].partner_id}`);
  const footer = (text: string) => expect(page.locator('body')).toContainText(`Items priced: ${text}`);
  await textbox(page, DIG).fill('12,5');
  await footer('1 of 2IncompleteTotal€125.00');
  await textbox(page, DIG).fill('12,5x');
  await footer('0 of 2No offerTotal€0.00');
  await textbox(page, DIG).fill('10');
  await textbox(page, FILL).fill('2');
  await footer('2 of 2LowestTotal€108.00');
  await expect.poll(() => storedPrices(admin)).toEqual(['10.00']);
  await page.keyboard.press('Enter');
  await expect.poll(() => storedPrices(admin)).toEqual(['10.00', '2.00']);
  await footer('2 of 2LowestTotal€108.00');
});

test('a key pressed straight after Enter stays in the next price', async ({ page, server, admin }) => {
  const { boq, places, path } = await seedTender(admin, ['Alfa']);
  await admin.create('offers', { ...places[0], node_id: boq.nodes[1].id, unit_price: '1' });
  await page.clock.install();
  await openApp(page, server, admin, `${path}/offers/${places[0].partner_id}`);
  await textbox(page, DIG).fill('5');
  // A busy page takes keys before it runs its timers.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.press('Enter');
  await page.keyboard.type('1');
  await page.clock.runFor(10);
  await page.keyboard.type('25');
  await expect(textbox(page, FILL)).toHaveValue('125');
});

test('offers that failed to load are fetched again', async ({ page, server, admin }) => {
  const { path } = await seedTender(admin, ['Alfa']);
  await page.route('**/prices', (route) => route.abort());
  await openApp(page, server, admin, path);
  await expect(shown(page, 'Connection required')).toBeVisible();
  await page.unroute('**/prices');
  await expect(button(page, /^Alfa/)).toBeVisible({ timeout: 10_000 });
});

test('the item column stays in place while a phone scrolls to the last bidder', async ({
  page,
  server,
  admin,
}) => {
  const { path } = await seedTender(admin, ['Alfa', 'Beta', 'Gama', 'Omega']);
  await openApp(page, server, admin, `${path}/compare`);
  await expect(shown(page, 'Omega')).not.toBeInViewport();
  await page.getByTestId('comparison').evaluate((grid) => (grid.scrollLeft = grid.scrollWidth));
  await expect(shown(page, 'Omega')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, '1. Excavation')).toBeInViewport({ ratio: 1 });
});
