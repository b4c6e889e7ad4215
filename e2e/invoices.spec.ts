import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { certifyThreeMonths } from '../server/invoices/test/certified';
import { BUYER, equipOffice, IBAN, LINE, OPERATOR } from '../server/invoices/test/office';
import { button, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').or(page.getByRole('alertdialog')).getByRole('button', { name, exact: true });

async function issue(page: Page) {
  await button(page, 'Issue').click();
  await inDialog(page, 'Issue').click();
}

test('acceptance check 9: export lists a missing code, and Issue then numbers and locks the invoice', async ({
  page,
  server,
  admin,
}) => {
  await equipOffice(admin);
  await openApp(page, server, admin, '/invoices');
  await button(page, 'Create').click();
  await button(page, /^Buyer/).click();
  await button(page, /^Ogledni Investitor/).click();
  await button(page, 'Save').click();
  await button(page, 'Add line').click();
  await textbox(page, 'Description').fill('Betoniranje temelja');
  await textbox(page, 'Quantity').fill('2,5');
  await textbox(page, 'Unit price').fill('100');
  await inDialog(page, 'Save').click();
  await expect(shown(page, '€312.50').last()).toBeVisible();

  await button(page, 'Export e-invoice').click();
  const missing = button(page, 'Line 1: the classification code (KPD) is missing.');
  await expect(missing).toBeVisible();
  await missing.click();
  await button(page, /^KPD code/).click();
  await page.getByRole('searchbox').fill('concrete work');
  await button(page, '43.99.20 Concrete work').click();
  await inDialog(page, 'Save').click();
  await expect(missing).toBeHidden();

  await issue(page);
  await expect(page.getByRole('heading', { name: 'Invoice 1-1-1' })).toBeVisible();
  await expect(shown(page, 'Betoniranje temelja')).toBeVisible();
  for (const name of ['Issue', 'Add line', /^Betoniranje/, /^Ogledni/])
    await expect(button(page, name)).toBeHidden();

  const download = page.waitForEvent('download');
  await button(page, 'Export e-invoice').click();
  expect((await download).suggestedFilename()).toMatch(/^eRacun-\d{4}-1-1-1\.xml$/);
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('>312.50</cbc:PayableAmount>');
  await expect(shown(page, 'Exported')).toBeVisible();

  await page.goto(page.url().replace('/invoices/', '/invoices/edit/'));
  await expect(page.getByRole('heading', { name: 'Invoice 1-1-1' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('the first draft asks once for details, and what is still missing leads to its form', async ({
  page,
  server,
  admin,
}) => {
  const buyer = await admin.create('partners', { ...BUYER, oib: '' });
  await openApp(page, server, admin, '/invoices/create');
  await page.getByRole('textbox').first().fill(OPERATOR.name);
  await page.getByRole('textbox').last().fill(OPERATOR.oib);
  await button(page, 'Save').click();
  await textbox(page, 'Postal code').fill('10000');
  await textbox(page, 'City').fill('Zagreb');
  await button(page, 'Save').click();
  await expect(button(page, /^Buyer/)).toBeVisible();
  await expect.poll(async () => (await admin.ok('GET', '~')).city).toBe('Zagreb');
  await page.reload();
  await expect(button(page, /^Buyer/)).toBeVisible();

  const { id } = await admin.create('invoices', { buyer_id: buyer.id, lines: [LINE] });
  await page.goto(`${server.url}/invoices/${id}`);
  await button(page, 'Issue').click();
  await button(page, /^The buyer’s OIB is missing/).click();
  await textbox(page, 'OIB').fill(BUYER.oib);
  await button(page, 'Save').click();
  await button(page, /IBAN is missing/).click();
  await textbox(page, 'IBAN').fill(IBAN);
  await button(page, 'Save').click();

  await page.context().setOffline(true);
  await issue(page);
  await expect(shown(page, 'Connection required')).toBeVisible();
  expect((await admin.ok('GET', `~/invoices/${id}`)).status).toBe('draft');
  await page.context().setOffline(false);
  await issue(page);
  await expect(page.getByRole('heading', { name: 'Invoice 1-1-1' })).toBeVisible();
});

test('a certificate is invoiced and reversed, and its project stays', async ({ page, server, admin }) => {
  const { project_id, certificates } = await certifyThreeMonths(await equipOffice(admin));
  const status = async () => (await admin.ok('GET', `~/certificates/${certificates[0].id}`)).status;
  await openApp(page, server, admin, `/projects/${project_id}/certificates/${certificates[0].id}`);
  await button(page, 'Create invoice').click();
  await button(page, 'Save').click();
  await expect(button(page, /Iskop temelja.*Reverse charge.*43\.12\.02/)).toBeVisible();

  await button(page, 'More actions').click();
  await button(page, 'VAT for all lines').click();
  await button(page, 'VAT 25%').click();
  await issue(page);
  await expect(page.getByRole('heading', { name: 'Invoice 1-1-1' })).toBeVisible();
  expect(await status()).toBe('invoiced');

  await button(page, 'More actions').click();
  await button(page, 'Reverse').click();
  await inDialog(page, 'Reverse').click();
  await expect(page.getByRole('heading', { name: 'Reversal 2-1-1' })).toBeVisible();
  await expect(shown(page, '-€281.45')).toBeVisible();
  expect(await status()).toBe('approved');

  await page.goto(`${server.url}/projects/${project_id}/invoices`);
  await expect(button(page, /^Invoice 1-1-1.*Reversed/)).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /because it has issued invoices/)).toBeVisible();
});

test('the lines that lack a KPD code get one in a single choice', async ({ page, server, admin }) => {
  await equipOffice(admin);
  const line = { text: 'Iskop', unit: 'kom L', quantity: '1', unit_price: '10', vat_rate: '25' };
  const { id } = await admin.create('invoices', {
    buyer_id: (await admin.create('partners', BUYER)).id,
    lines: [line, { ...line, classification_code: '43.12.02' }, line],
  });
  await openApp(page, server, admin, `/invoices/${id}`);
  await button(page, 'Issue').click();
  await button(page, /^Lines 1, 3: the classification code/).click();
  await page.getByRole('searchbox').fill('concrete work');
  await button(page, '43.99.20 Concrete work').click();
  await issue(page);
  await expect(page.getByRole('heading', { name: 'Invoice 1-1-1' })).toBeVisible();
  const { lines } = await admin.ok('GET', `~/invoices/${id}`);
  expect(lines.map((each) => each.classification_code)).toEqual(['43.99.20', '43.12.02', '43.99.20']);
});
