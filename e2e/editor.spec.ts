import { boqPath, button, DESK, openApp, PHONE, textbox } from './support/app';
import { chooseForBill, chooseForRow, expectRows, house, rowOf, section } from './support/bill';
import { expect, test } from './support/fixtures';

test('typed rows are totalled, undone, edited in the table and kept', async ({ page, server }) => {
  const user = await server.founder();
  const boq = await user.createBoq();
  await page.setViewportSize(PHONE);
  await openApp(page, server, user, boqPath(boq));
  const total = page.getByTestId('grand-total');
  const add = async (kind: string, fields: Record<string, string>) => {
    await button(page, 'Add').click();
    await button(page, kind).click();
    for (const [label, text] of Object.entries(fields)) await textbox(page, label).fill(text);
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
  };

  await add('New section', { 'Short text': 'Zemljani radovi' });
  await add('New item', { 'Short text': 'Iskop temelja', Quantity: '2*(3.5+4)', 'Unit price': '12.35' });
  await add('New item', { 'Short text': 'Odvoz zemlje', Quantity: '10', 'Unit price': '4.5' });
  await expect(total).toContainText('230.25');
  await button(page, 'Undo').click();
  await expect(total).toContainText('185.25');
  await button(page, 'Redo').click();

  await page.setViewportSize(DESK);
  await button(page, /^Unit price 1\.1\./).click();
  await textbox(page, 'Unit price 1.1.').fill('10');
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Unit price 1.2.')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(total).toContainText('195.00');
  await page.keyboard.press('Control+z');
  await expect(total).toContainText('230.25');

  await page.reload();
  await expect(total).toContainText('230.25');
});

test('rows are moved, duplicated and deleted from their menu', async ({ page, server }) => {
  const user = await server.founder();
  const boq = await user.createBoq([
    { id: crypto.randomUUID(), short_text: 'Iskop', quantity: '2', unit_price: '10' },
    { id: crypto.randomUUID(), kind: 'section', short_text: 'Temelji' },
  ]);
  await openApp(page, server, user, boqPath(boq));
  const total = page.getByTestId('grand-total');

  await chooseForRow(page, '1. Iskop', 'Move…', 'Move down');
  await chooseForRow(page, '2. Iskop', 'Move…', 'Move to section');
  await page.getByRole('dialog').getByText('1. Temelji').click();
  await chooseForRow(page, '1.1. Iskop', 'Duplicate');
  await expect(total).toContainText('40.00');
  await chooseForRow(page, '1.2. Iskop', 'Select');
  await page.getByRole('checkbox', { name: '1.1. Iskop' }).click();
  await button(page, 'Actions (2)').click();
  await button(page, 'Delete').click();
  await expect(total).toHaveText('€0.00');
});

test('rows are collapsed, found and jumped to, and the mark fades', async ({ page, server, admin }) => {
  const filler = Array.from({ length: 200 }, () => ({
    short_text: 'Oplata',
    quantity: '1',
    unit_price: '1',
  }));
  const boq = await admin.createBoq([
    ...house(),
    ...section('Tesarski radovi', [...filler, { short_text: 'Skela', quantity: '1' }]),
  ]);
  await openApp(page, server, admin, boqPath(boq));
  await expect(rowOf(page, 'Iskop')).toContainText('= 2*(3+2)');

  await chooseForBill(page, 'Collapse all');
  await expectRows(page, ['1. Zemljani radovi', '2. Zidarski radovi', '3. Tesarski radovi']);
  await button(page, 'Find in this bill').click();
  await page.getByRole('searchbox').fill('zbuk');
  await expectRows(page, ['2. Zidarski radovi', '2.2. Žbukanje']);
  await expect(page.getByText('Found: 1')).toBeVisible();
  await chooseForRow(page, '2.2. Žbukanje', 'Show in the bill');
  await expectRows(page, [
    '1. Zemljani radovi',
    '2. Zidarski radovi',
    '2.1. Zidanje',
    '2.2. Žbukanje',
    '3. Tesarski radovi',
  ]);
  await expect(rowOf(page, 'Žbukanje')).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  for (const [count, row] of [
    ['Unpriced: 2', 'Skela'],
    ['Unpriced: 2', 'Odvoz'],
    ['No quantity: 1', 'Zidanje'],
  ]) {
    await button(page, count).click();
    await expect(rowOf(page, row)).toBeInViewport({ ratio: 0.9 });
  }
});

test('a row added among contract numbers takes a free one, until Renumber', async ({
  page,
  server,
  admin,
}) => {
  const items = [
    { short_text: 'Iskop', number: '7.4.' },
    { short_text: 'Odvoz', number: '7.5.' },
  ];
  await openApp(
    page,
    server,
    admin,
    boqPath(await admin.createBoq(section('Radovi', items, { number: 'VII.' }))),
  );
  await chooseForRow(page, '7.4. Iskop', /^Add below/);
  await expect(button(page, 'Paste from spreadsheet')).toBeVisible();
  await button(page, 'New item').click();
  await textbox(page, 'Short text').fill('Nasip');
  await page.keyboard.press('Enter');
  const contracted = ['VII. Radovi', '7.4. Iskop', '7.4a. Nasip', '7.5. Odvoz'];
  await expectRows(page, contracted);

  await chooseForBill(page, 'Renumber');
  await page.getByRole('button', { name: 'Renumber' }).last().click();
  await expectRows(page, ['1. Radovi', '1.1. Iskop', '1.2. Nasip', '1.3. Odvoz']);
  await button(page, 'Undo').click();
  await expectRows(page, contracted);
});

test('the specification is marked from the toolbar, previewed and kept', async ({ page, server, admin }) => {
  const boq = await admin.createBoq(house());
  await openApp(page, server, admin, boqPath(boq));
  await button(page, '1.1. Iskop').click();
  const spec = textbox(page, 'Specification');
  await spec.pressSequentially('<b>tlo</b> kategorije C');
  for (const [tool, text] of [
    ['Bold', '**C**'],
    ['Italic', '***C***'],
    ['Bold', '*C*'],
  ]) {
    await button(page, tool).click();
    await expect(spec).toHaveValue(`<b>tlo</b> kategorije ${text}`);
  }
  await expect(page.getByText('C', { exact: true })).toHaveCSS('font-style', 'italic');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).nodes[1].spec)
    .toBe('<b>tlo</b> kategorije *C*');
});
