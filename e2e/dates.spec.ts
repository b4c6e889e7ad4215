import { button, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ locale: 'en-US' });

test("a date is typed and shown in the app's language, whatever the browser's", async ({
  page,
  server,
  admin,
}) => {
  const { project_id } = await admin.createBoq();
  await openApp(page, server, admin, '/more');
  await page.getByRole('checkbox', { name: 'Hrvatski' }).click();
  await page.goto(`${server.url}/projects/edit/${project_id}`);
  const [start, end] = [textbox(page, 'Početak'), textbox(page, 'Završetak')];
  await start.pressSequentially('3.4.27');
  await page.keyboard.press('Tab');
  await expect(end).toBeFocused();
  await expect(start).toHaveValue(/^3\.\s4\.\s2027\.$/);

  await end.fill('31.4.2027');
  await button(page, 'Spremi').click();
  await expect(shown(page, 'Upišite datum, npr.')).toBeVisible();
  await expect(end).toHaveValue('31.4.2027');

  const calendar = page.locator('input[type=date]').last();
  await calendar.click();
  await expect(page.locator('input:open')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await calendar.fill('2027-05-06');
  await expect(end).toHaveValue(/^6\.\s5\.\s2027\.$/);
  await button(page, 'Spremi').click();
  await expect.poll(() => admin.list('projects')).toMatchObject([{ start: '2027-04-03', end: '2027-05-06' }]);
});
