import { boqPath, button, DESK, openApp, shown, textbox } from './support/app';
import { chooseForBill, house, rowOf } from './support/bill';
import { expect, test } from './support/fixtures';

test('a locked bill is only read, and its new version is edited apart from it', async ({
  page,
  server,
  admin,
}) => {
  const boq = await admin.createBoq(house());
  await openApp(page, server, admin, `/projects/${boq.project_id}`);
  await button(page, /Version 1/).waitFor();
  const forBill = async (action: string) => {
    await button(page, 'More actions').last().click();
    await button(page, action).click();
  };
  await forBill('Lock');
  await button(page, 'Lock').last().click();
  await button(page, /Version 1/).click();
  await expect(shown(page, /^This bill is locked/)).toBeVisible();
  await expect(button(page, 'Insert from library')).toBeHidden();
  await button(page, 'Actions for 1.1. Iskop').click();
  await expect(button(page, 'Save to library')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();

  await forBill('New version');
  await button(page, /Version 2/).click();
  await button(page, /^8\.00 m³/).click();
  await textbox(page, 'Unit price').fill('5');
  await button(page, 'Save').click();
  await expect(page.getByTestId('grand-total')).toHaveText('€440.00');
  expect((await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('400.00');
});

test('a site manager changes quantities and never a price', async ({ page, server, admin }) => {
  const boq = await admin.createBoq(house());
  await openApp(page, server, await server.colleague(admin, 'site', [boq.project_id]), boqPath(boq));
  await button(page, /^20\.00 m²/).click();
  await textbox(page, 'Quantity').fill('30');
  await expect(textbox(page, 'Unit price')).toBeHidden();
  await button(page, 'Save').click();
  await expect.poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('550.00');

  await page.setViewportSize(DESK);
  await button(page, /^Quantity 1\.1\./).click();
  await page.keyboard.press('Tab');
  await expect(textbox(page, 'Short text 1.2.')).toBeFocused();
});

test('an accountant reads the bill, an item and the recap', async ({ page, server, admin }) => {
  const boq = await admin.createBoq(house());
  await openApp(page, server, await server.colleague(admin, 'accountant', [boq.project_id]), boqPath(boq));
  await expect(rowOf(page, 'Iskop')).toBeVisible();
  await expect(button(page, /^(Add|Insert from library|Actions for .*)$/)).toHaveCount(0);
  await button(page, /^20\.00 m²/).click();
  await expect(shown(page, 'Item 2.2.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await button(page, 'Back').click();

  await chooseForBill(page, 'Recap');
  await expect(shown(page, '25.0 %')).toBeVisible();
  await expect(shown(page, '75.0 %')).toBeVisible();
});
