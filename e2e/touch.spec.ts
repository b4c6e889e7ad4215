import { fillLibrary } from '../bench/support/samples';
import { boqPath, button, openApp, shown, textbox } from './support/app';
import { chooseForBill, rowOf } from './support/bill';
import { chooseFile } from './support/bring-in';
import { expect, test } from './support/fixtures';
import { results, searchBox } from './support/picker';

test.use({ hasTouch: true });

test('the second half of a double tap presses nothing else', async ({ page, server, admin }) => {
  const item = (_, at) => ({ short_text: `Beton ${at}`, unit: 'm³', default_price: '10' });
  await fillLibrary(admin, Array.from({ length: 20 }, item));
  await openApp(page, server, admin, boqPath(await admin.createBoq()));
  // The page's clock stands still, so a slow machine cannot part the two taps.
  let now = Date.now();
  const doubleTap = async (control) => {
    await page.clock.setFixedTime((now += 1000));
    const { x, y, height } = await control.boundingBox();
    for (let tap = 0; tap < 2; tap++) await page.touchscreen.tap(x + 20, y + height / 2);
  };

  await doubleTap(button(page, 'Insert from library'));
  await expect(searchBox(page)).toBeVisible();
  await expect(results(page).nth(7)).toBeVisible();
  await doubleTap(results(page).nth(7));
  await expect(textbox(page, 'Quantity')).toHaveValue('');
  await doubleTap(button(page, '1'));
  await doubleTap(button(page, 'Next'));
  await expect(page.getByTestId('basket')).toContainText('1 item · €110.00');
});

test('a list under another screen keeps its place', async ({ page, server, admin }) => {
  const rows = Array.from({ length: 300 }, (_, at) => ({
    short_text: `Stavka ${at}`,
    quantity: '1',
    unit_price: at === 200 ? '0' : '1',
  }));
  await openApp(page, server, admin, boqPath(await admin.createBoq(rows)));
  await button(page, 'Unpriced: 1').click();
  await expect(rowOf(page, 'Stavka 200')).toBeInViewport();
  await chooseForBill(page, 'Recap');
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Stavka 200')).toBeInViewport();
});

test('the Library tab outlives a large import made over it', async ({ page, server, admin }) => {
  const lines = Array.from({ length: 3000 }, (_, at) => `S${at};Stavka ${at};kom;5`);
  await openApp(page, server, admin, '/library');
  await button(page, 'Import a file').click();
  await chooseFile(page, 'cjenik.csv', Buffer.from(['Šifra;Opis;Jed. mj.;Cijena', ...lines].join('\n')));
  await button(page, 'Import').click();
  await expect(shown(page, '3,000 items imported.')).toBeVisible();
  await expect(results(page).first()).toBeAttached();
  await button(page, 'Done').click();
  await expect(results(page).first()).toBeVisible();
});
