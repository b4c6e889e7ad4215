import { readFileSync } from 'node:fs';

import { SHARED } from '../bench/support/samples';
import { workbookOf } from '../server/sheets/test/files';
import { boqPath, button, openApp, shown, textbox } from './support/app';
import { bringRows, chooseFile } from './support/bring-in';
import { expect, test } from './support/fixtures';

const HEADER = ['R.br.', 'Opis', 'Jed. mj.', 'Količina', 'Jed. cijena'];
const THREE_ROWS = workbookOf({
  List1: [
    HEADER,
    ['1.', 'Iskop', 'm3', 10, 12.5],
    ['2.', 'Nasip', 'm3', 'abc', 8],
    ['3.', 'Beton', 'm3', 2, 100],
  ],
});

const stored = (user, boq) => user.ok('GET', `/boqs/${boq.id}`);
const titles = async (user, boq) => (await stored(user, boq)).nodes.map((node) => node.short_text);
const column = (page, letter) => page.getByRole('combobox', { name: `Column ${letter}`, exact: true });
const summary = (page) => page.getByTestId('import-summary');

async function openEmptyBill(page, server, admin, action) {
  const boq = await admin.createBoq();
  await openApp(page, server, admin, boqPath(boq));
  await bringRows(page, action);
  return boq;
}

test('acceptance check 2: of three rows, two are imported and "abc" is rejected', async ({
  page,
  server,
  admin,
}) => {
  const boq = await openEmptyBill(page, server, admin, 'Import file');
  await chooseFile(page, 'troskovnik.xlsx', THREE_ROWS);
  await button(page, 'Import').click();
  await expect(shown(page, '2 items imported. 1 row rejected.')).toBeVisible();
  await expect(page.getByTestId('sheet-row')).toHaveText([/^3.*Nasip.*The quantity “abc” is not a number/]);
  expect(await titles(admin, boq)).toEqual(['Iskop', 'Beton']);

  await button(page, 'Undo import').click();
  await expect(shown(page, 'The import was undone.')).toBeVisible();
  expect(await titles(admin, boq)).toEqual([]);

  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('grand-total')).toContainText('325.00');
  await button(page, 'Undo').click();
  await expect.poll(() => titles(admin, boq)).toEqual([]);
});

test('acceptance check 3: four pasted lines, once mapped, are four items', async ({
  page,
  context,
  server,
  admin,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const boq = await openEmptyBill(page, server, admin, 'Paste from spreadsheet');
  // The price stands before the quantity, which no guess can know.
  const text =
    'Iskop\tm3\t12,50\t10\n"Žbuka\nu dva sloja"\tm2\t8,00\t2,5\nBeton\tm3\t1.100,00\t2\nVrata\tkom\t250,00\t4\n';
  await page.evaluate((text) => navigator.clipboard.writeText(text), text);
  await button(page, 'Paste from the clipboard').click();
  await column(page, 'C').selectOption('Unit price');
  await column(page, 'D').selectOption('Quantity');
  await button(page, 'Import').click();
  await button(page, 'Done').click();

  await expect(page.getByTestId('grand-total')).toContainText('3,345.00');
  await expect(shown(page, '2.50 m² × 8.00')).toBeVisible();
  expect(await titles(admin, boq)).toEqual(['Iskop', 'Žbuka', 'Beton', 'Vrata']);
});

test('a figure that could be wrong a thousandfold is asked about', async ({ page, server, admin }) => {
  await openEmptyBill(page, server, admin, 'Paste from spreadsheet');
  await textbox(page, 'Rows from the spreadsheet').fill('Armatura\tkg\t1.250\t2');
  await button(page, 'Next').click();
  await expect(shown(page, 'Which number is “1.250” in row 1?')).toBeVisible();
  await expect(button(page, 'Import')).toBeHidden();
  await button(page, '1250').click();
  await expect(summary(page)).toHaveText('1 item · €2,500.00');
  await page.getByRole('combobox', { name: 'Decimal mark' }).selectOption('Point');
  await expect(summary(page)).toHaveText('1 item · €2.50');
});

test('a wrong file names its cause, and the encoding can be overridden', async ({ page, server, admin }) => {
  await openEmptyBill(page, server, admin, 'Import file');
  await chooseFile(page, 'ponuda.xlsx', Buffer.from('%PDF-1.7'));
  await expect(page.getByRole('alert')).toContainText('This file is not a spreadsheet');
  await chooseFile(page, 'golem.xlsx', Buffer.alloc(10 * 2 ** 20 + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 10 MB');

  await chooseFile(page, 'devis.csv', Buffer.from('Plâtre à modèle;m2;3;4\n', 'latin1'));
  await page.getByRole('combobox', { name: 'Encoding' }).selectOption('windows-1252');
  await expect(page.getByTestId('preview')).toContainText('Plâtre à modèle');
});

test('sheets, the header row and recognition can be corrected', async ({ page, server, admin }) => {
  const boq = await openEmptyBill(page, server, admin, 'Import file');
  const sheets = {
    Zemljani: [HEADER, ['1.', 'Proba', 'kom', 1, 1], ['2.', 'Iskop'], ['', 'Obračun po m3', 'm3', 10, 2]],
    Stari: [HEADER, ['1.', 'Rušenje', 'm3', 1, 1000]],
  };
  const hide = (book) => (book.Workbook = { Sheets: [{ Hidden: 0 }, { Hidden: 1 }] });
  await chooseFile(page, 'radovi.xls', workbookOf(sheets, 'xls', hide));
  await expect(summary(page)).toHaveText('3 items · €1,021.00');
  await expect(shown(page, 'Hidden in the workbook, and taken too: Stari')).toBeVisible();

  await button(page, 'Sheets to import: 2 of 2').click();
  await page
    .getByRole('dialog', { name: 'Sheets to import' })
    .getByRole('checkbox', { name: 'Stari' })
    .click();
  await button(page, 'Done').click();
  await textbox(page, 'Header row').fill('2');
  await page.getByRole('checkbox', { name: /^Recognise/ }).click();
  await button(page, 'Import').click();
  await expect(shown(page, '1 item imported.')).toBeVisible();
  expect(await titles(admin, boq)).toEqual(['Iskop', 'Obračun po m3']);
});

test('a bill that is still in the queue takes an import, and a lost answer doubles nothing', async ({
  page,
  context,
  server,
  admin,
}) => {
  const project = await admin.create('projects', { name: 'Škola' });
  await openApp(page, server, admin, `/projects/${project.id}`);
  await button(page, 'Create').waitFor();
  await context.setOffline(true);
  await button(page, 'Create').click();
  await button(page, 'Save').click();
  await bringRows(page, 'Import file');
  await chooseFile(page, 'troskovnik.xlsx', THREE_ROWS);
  await expect(page.getByRole('alert')).toContainText('Connection required');
  await context.setOffline(false);
  await button(page, 'Try again').click();

  // The request reaches the server, and the app is told that it failed.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (body instanceof FormData && window['loseAnswer']) {
        window['loseAnswer'] = false;
        this.onloadend = this.onerror;
      }
      send.call(this, body);
    };
  });
  await button(page, 'Import').waitFor();
  await page.evaluate(() => (window['loseAnswer'] = true));
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('Connection required');
  const [boq] = await admin.list('boqs');
  expect(await titles(admin, boq)).toEqual(['Iskop', 'Beton']);
  await button(page, 'Import').click();
  await expect(shown(page, '2 items imported.')).toBeVisible();
  expect(await titles(admin, boq)).toEqual(['Iskop', 'Beton']);
});

test('a real workbook gives its expected total with no correction', async ({ page, server, admin }) => {
  const name = 'hr-vrtic-lekenik.xlsx';
  const folder = `${SHARED}samples/boq/`;
  const expected = JSON.parse(readFileSync(`${folder}expected.json`, 'utf8')).files[name];
  const euros = (figure: string) => Number(figure).toLocaleString('en', { minimumFractionDigits: 2 });
  const boq = await openEmptyBill(page, server, admin, 'Import file');
  await chooseFile(page, name, readFileSync(folder + name));
  await expect(page.getByTestId('sheet-row')).toHaveCount(20);
  await button(page, 'Import').click();
  await expect(page.getByTestId('import-totals')).toContainText(
    `Total in the spreadsheet€${euros(expected.stated_total_before_vat.value)}`,
  );
  await button(page, 'Done').click();
  await expect(page.getByTestId('grand-total')).toContainText(euros(expected.sum_at_spec_precision));
  expect((await stored(admin, boq)).total).toBe(expected.sum_at_spec_precision);
});

test('importing a price list again updates the library, and Undo puts it back', async ({
  page,
  server,
  admin,
}) => {
  const prices = async () =>
    Object.fromEntries((await admin.list('library-items')).map((item) => [item.code, item.default_price]));
  const importFile = async (name, bytes) => {
    await button(page, 'More actions').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Import a file' }).click();
    await chooseFile(page, name, bytes);
    await button(page, 'Import').click();
    await button(page, 'Done').waitFor();
  };
  const importList = (rows) => importFile('cjenik.csv', Buffer.from(`Šifra;Naziv;Jedinica;Cijena\n${rows}`));
  await openApp(page, server, admin, '/library');
  await importList('Z-1;Iskop;m3;12,50\nB-1;Beton;m3;100,00\n');
  await button(page, 'Done').click();
  await expect(shown(page, 'Beton')).toBeVisible();

  await importList('Z-1;Iskop;m3;14,00\nB-1;Beton;m3;100,00\nK-1;Crijep;m2;30,00\n');
  await expect(page.locator('body')).toContainText('1New1Updated1Unchanged');
  expect(await admin.list('library-items')).toHaveLength(3);
  expect(await prices()).toEqual({ 'Z-1': '14.00', 'B-1': '100.00', 'K-1': '30.00' });

  await button(page, 'Undo import').click();
  await expect(shown(page, 'The import was undone.')).toBeVisible();
  expect(await prices()).toEqual({ 'Z-1': '12.50', 'B-1': '100.00' });

  await page.goto(`${server.url}/library`);
  await button(page, 'More actions').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export to Excel').click(),
  ]);
  await importFile(download.suggestedFilename(), readFileSync(await download.path()));
  await expect(page.locator('body')).toContainText('0New0Updated2Unchanged');
});
