import { readFileSync } from 'node:fs';

import * as XLSX from '@e965/xlsx';
import type { Page } from '@playwright/test';

import { openYard } from '../server/stock/test/yard';
import { boqPath, button, chip, openApp, shown, textbox } from './support/app';
import { choose } from './support/choose';
import { expect, test } from './support/fixtures';

const confirmed = async (page: Page, name: string) => {
  await button(page, name).click();
  await button(page, name).last().click();
};

test('acceptance check 8: an issue of 8 against a stock of 5 is blocked', async ({ page, server }) => {
  const { admin, posted, held } = await openYard(server);
  await posted('receipt', '5');
  await openApp(page, server, await server.colleague(admin, 'warehouse'));
  await expect(page.getByTestId('stock-level')).toHaveText('Glavno skladište5.00 kg');

  await button(page, 'New document').click();
  await chip(page, 'Issue').click();
  await choose(page, 'From store', 'Glavno');
  await button(page, 'Save').click();
  await button(page, 'Add line').click();
  await choose(page, 'Material', 'Cement');
  await textbox(page, 'Quantity').fill('8');
  await button(page, 'Save').click();
  await confirmed(page, 'Post');
  await expect(shown(page, 'Insufficient stock: Cement')).toBeVisible();
  expect(await held()).toBe('5.000');

  await button(page, /^Cement/).click();
  await textbox(page, 'Quantity').fill('3,5');
  await button(page, 'Save').click();
  await expect(shown(page, 'Insufficient stock')).toBeHidden();
  await confirmed(page, 'Post');
  await expect(shown(page, /^IZ-1.* Issue/)).toBeVisible();
  await expect(button(page, 'Add line')).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByTestId('stock-level')).toHaveText('Glavno skladište1.50 kg');
});

test('a keeper starts from nothing, receives, exports and reverses', async ({ page, server, admin }) => {
  await openApp(page, server, await server.colleague(admin, 'warehouse'));
  await page.getByRole('tab', { name: 'Materials' }).click();
  await button(page, 'New material').click();
  await textbox(page, 'Name').fill('Armatura Ø12');
  await page.getByLabel('Unit').selectOption('kg');
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Warehouse' }).click();
  await button(page, 'New document').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose the store that receives')).toBeVisible();
  await button(page, /^To store/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Deponij');
  await button(page, /^Create/).click();
  await button(page, 'Save').click();
  await button(page, 'Add line').click();
  await choose(page, 'Material', 'Armatura');
  await textbox(page, 'Quantity').fill('120');
  await textbox(page, 'Unit price').fill('0.95');
  await button(page, 'Save').click();
  await confirmed(page, 'Post');
  await expect(shown(page, /^PR-1.* Receipt/)).toBeVisible();
  await expect(shown(page, /^€114.00$/)).toBeVisible();

  await button(page, 'Back').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export stock').click();
  const { Sheets } = XLSX.read(readFileSync(await (await download).path()));
  expect(XLSX.utils.sheet_to_json(Sheets.Stock)).toMatchObject([
    { Store: 'Deponij', Material: 'Armatura Ø12', Quantity: 120 },
  ]);

  await chip(page, 'Documents').click();
  await button(page, /^PR-1.* Receipt/).click();
  await confirmed(page, 'Reverse');
  await button(page, 'Open the reversed document').click();
  await expect(shown(page, /^Reversed$/)).toBeVisible();
  expect(await admin.list('stock')).toEqual([]);
});

test('an open line does not overwrite its neighbour after someone else removes it', async ({
  page,
  server,
}) => {
  const { admin, draft, cement, sand } = await openYard(server);
  const lines = [cement, sand].map((material_id) => ({ material_id, quantity: '1' }));
  const { id } = await draft('receipt', '1', { lines });
  await openApp(page, server, admin, `/stock-docs/${id}`);
  await button(page, /^Cement/).click();
  await textbox(page, 'Quantity').fill('7');
  await admin.ok('PATCH', `~/stock-docs/${id}`, { lines: [lines[1]] });
  await expect(page.getByText(/^001$/)).toHaveCount(0, { timeout: 15_000 });
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await admin.ok('GET', `~/stock-docs/${id}`)).lines)
    .toMatchObject([{ material_id: cement, quantity: '7.000' }, { material_id: sand }]);

  await button(page, /^Cement/).click();
  await button(page, 'Remove line').click();
  await button(page, 'Delete').last().click();
  await expect
    .poll(async () => (await admin.ok('GET', `~/stock-docs/${id}`)).lines)
    .toMatchObject([{ material_id: sand }]);
});

test('a warehouse user sees only Warehouse and Materials, whatever address they open', async ({
  page,
  server,
  admin,
}) => {
  const boq = await admin.createBoq([{ short_text: 'Iskop' }]);
  const supplier = await admin.create('partners', { name: 'Beton d.o.o.', kind: ['supplier'] });
  await openApp(page, server, await server.colleague(admin, 'warehouse', [boq.project_id]));
  await expect(page.getByRole('tab')).toHaveText([/Warehouse$/, /Materials$/, /More$/]);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('heading')).toHaveText(['More', 'Language', 'Account']);
  await button(page, 'My details').click();
  await expect(button(page, 'Save')).toBeVisible();

  await page.goto(`${server.url}/library`);
  await expect(page).toHaveURL(/\/warehouse$/);
  for (const path of [
    `/projects/${boq.project_id}`,
    boqPath(boq),
    `/partners/${supplier.id}`,
    '/workers',
    '/library/create',
  ]) {
    await page.goto(server.url + path);
    await expect(shown(page, 'This was not found')).toBeVisible();
    await expect(page.getByText(/Obiteljska|Beton/)).toHaveCount(0);
  }
});

test('other roles reach the stock from More, and only read it', async ({ page, server }) => {
  const { admin, posted } = await openYard(server);
  await openApp(page, server, await server.colleague(admin, 'estimator'), '/more');
  await button(page, 'Warehouse').click();
  await expect(shown(page, 'Cement')).toBeVisible();
  await posted('receipt', '5');
  await expect(page.getByTestId('stock-level')).toHaveText('Glavno skladište5.00 kg', { timeout: 15_000 });
  await expect(button(page, 'New document')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'My details')).toBeVisible();
});
