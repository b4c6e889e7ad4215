import { button, openApp, textbox } from './support/app';
import { house, rowOf } from './support/bill';
import { expect, test } from './support/fixtures';
import { openPicker, searchBox } from './support/picker';

test.beforeEach(async ({ page, server, admin }) => {
  const boq = await admin.createBoq(house());
  await openApp(page, server, admin, `/projects/${boq.project_id}`);
  await button(page, /^Troškovnik/).click();
  await rowOf(page, 'Iskop').waitFor();
});

/** As the browser's own button. Playwright's `goBack` would wait for a navigation that never comes. */
async function pressBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test("the browser's Back closes the top sheet, then the picker, and then leaves the bill", async ({
  page,
}) => {
  await openPicker(page);
  await page.getByTestId('target').click();
  await expect(page.getByRole('dialog')).toHaveCount(2);
  await pressBack(page);
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await searchBox(page).click();
  await pressBack(page);
  await expect(searchBox(page)).toBeHidden();
  await expect(page).toHaveURL(/boqs/);
  await pressBack(page);
  await expect(page).not.toHaveURL(/boqs/);
});

test("the browser's Back asks before it drops what was typed", async ({ page }) => {
  await button(page, /^1\.1\. Iskop/).click();
  await textbox(page, 'Description').click();
  await page.keyboard.type('Strojni iskop');
  await pressBack(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(textbox(page, 'Description')).toHaveValue('Strojni iskop');
  await pressBack(page);
  await button(page, 'Discard').click();
  await expect(rowOf(page, 'Iskop')).toBeVisible();
  await expect(page).toHaveURL(/boqs/);
});

test('after a reload, Save leads from an item to its bill, and Back on to the project', async ({ page }) => {
  await button(page, /^1\.1\. Iskop/).click();
  await expect(page).toHaveURL(/items/);
  await page.reload();
  await textbox(page, 'Description').fill('Strojni iskop');
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Iskop')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Tenders' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
});
