import { boqPath, button, DESK, openApp, textbox } from './support/app';
import { house, rowOf, section } from './support/bill';
import { expect, test } from './support/fixtures';

test('the edit sheet keeps text that is no number, and asks what 1,250 means', async ({
  page,
  server,
  admin,
}) => {
  await openApp(page, server, admin, boqPath(await admin.createBoq(house())));
  const total = page.getByTestId('grand-total');
  await button(page, /^8\.00 m³/).click();
  await textbox(page, 'Quantity').fill('eight');
  await textbox(page, 'Unit price').fill('1,250');
  await button(page, 'Save').click();
  await expect(page.getByText('Invalid formula')).toBeVisible();
  await expect(textbox(page, 'Quantity')).toHaveValue('eight');
  await expect(total).toHaveText('€400.00');

  await button(page, '1250').click();
  await textbox(page, 'Quantity').fill('2x1,5');
  await button(page, 'Save').click();
  await expect(total).toHaveText('€4,150.00');
  await expect(rowOf(page, 'Odvoz')).toContainText('= 2*1,5');
});

test.describe('in the table', () => {
  test.use({ viewport: DESK });

  test('the keyboard goes from cell to cell', async ({ page, server, admin }) => {
    await openApp(page, server, admin, boqPath(await admin.createBoq(house())));
    await button(page, /^Quantity 1\.1\./).click();
    for (const [key, cell] of [
      ['ArrowRight', 'Unit price 1.1.'],
      ['Tab', 'Short text 1.2.'],
      ['ArrowDown', 'Short text 2.1.'],
      ['ArrowLeft', 'Unit price 1.2.'],
    ]) {
      await page.keyboard.press(key);
      await expect(textbox(page, cell)).toBeFocused();
    }
    await page.keyboard.type('15');
    await page.keyboard.press('ArrowLeft');
    await page.keyboard.type('2.');
    await page.keyboard.press('Shift+Tab');
    await expect(page.getByTestId('grand-total')).toHaveText('€500.00');

    await page.keyboard.type('999');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Quantity 1.2.: 8.00')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(textbox(page, 'Quantity 1.2.')).toHaveValue('8');
  });

  test('typed text survives a mistake, a click elsewhere and a scroll', async ({ page, server, admin }) => {
    const filler = Array.from({ length: 200 }, () => ({ short_text: 'Oplata' }));
    await openApp(
      page,
      server,
      admin,
      boqPath(await admin.createBoq([...house(), ...section('Oplate', filler)])),
    );
    const total = page.getByTestId('grand-total');
    const price = textbox(page, 'Unit price 1.2.');
    await button(page, /^Unit price 1\.2\./).click();
    await price.fill('abc');
    await button(page, /^Quantity 2\.1\./).click();
    await expect(page.getByRole('alert')).toContainText('“abc” is not a number.');
    await expect(price).toHaveValue('abc');

    await price.fill('1,250');
    await page.keyboard.press('Enter');
    await expect(total).toHaveText('€400.00');
    await button(page, '1.25').click();
    await expect(total).toHaveText('€410.00');

    await page.keyboard.press('ArrowDown');
    await textbox(page, 'Unit price 2.2.').fill('20');
    await page.mouse.move(600, 400);
    await page.mouse.wheel(0, 6000);
    await expect(total).toHaveText('€510.00');
  });
});
