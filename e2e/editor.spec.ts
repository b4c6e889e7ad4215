import { boqPath, button, DESK, openApp, PHONE, textbox } from './support/app';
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
  const choose = async (row: string, action: string) => {
    await button(page, `Actions for ${row}`).click();
    await button(page, action).click();
  };

  await choose('1. Iskop', 'Move down');
  await choose('2. Iskop', 'Move to section');
  await page.getByRole('dialog').getByText('1. Temelji').click();
  await choose('1.1. Iskop', 'Duplicate');
  await expect(total).toContainText('40.00');
  await choose('1.2. Iskop', 'Select');
  await page.getByRole('checkbox', { name: '1.1. Iskop' }).click();
  await button(page, 'Actions (2)').click();
  await button(page, 'Delete').click();
  await expect(total).toHaveText('€0.00');
});
