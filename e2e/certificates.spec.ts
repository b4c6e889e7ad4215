import type { Page } from '@playwright/test';

import { FEBRUARY, JANUARY, MARCH, openSite } from '../server/certificates/test/site';
import { button, DESK, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

const tabPath = ({ boq }, tab: string) => `/projects/${boq.project_id}/${tab}`;
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
const day = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function chooseItem(page: Page, query: string) {
  await button(page, /^Item:/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(query);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^1\.\d\./ })
    .click();
}

test('acceptance check 5: a proof line shows its result or "Invalid formula", and the total flows to the entry', async ({
  page,
  server,
  admin,
}) => {
  const site = await openSite(admin);
  await openApp(page, server, admin, tabPath(site, 'log-book'));
  await button(page, 'New entry').click();
  await chooseItem(page, 'sljunka');
  await textbox(page, 'Formula 1').fill('2*(3,5+4,2)');
  await expect(page.getByTestId('line-result')).toHaveText('15.40');
  await page.keyboard.press('Enter');
  await expect(textbox(page, 'Description 2')).toBeFocused();
  await textbox(page, 'Formula 2').fill('2*(');
  await expect(shown(page, 'Invalid formula')).toBeVisible();
  await expect(shown(page, '15.40 m3')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, /Nasip šljunka.*Invalid formula.*15\.40 m3/).click();
  await textbox(page, 'Formula 2').fill('-0.4');
  await button(page, 'Save').click();
  await expect(button(page, /Nasip šljunka.*15\.00 m3/)).toBeVisible();
  await expect
    .poll(() => admin.list('log-entries'))
    .toMatchObject([{ node_id: site.gravel.id, quantity: '15.000' }]);
});

test('acceptance check 6: certificate 2 shows period 3 and cumulative 18', async ({
  page,
  server,
  admin,
}) => {
  const site = await openSite(admin);
  await openApp(page, server, admin, tabPath(site, 'log-book'));
  for (const [date, quantity] of [
    ['2025-01-10', '10'],
    ['2025-01-31', '5'],
    ['2025-02-01', '3'],
  ]) {
    await button(page, 'New entry').click();
    await chooseItem(page, 'iskop');
    await day(page, 'Date').fill(date);
    await page.getByRole('checkbox', { name: 'Quantity only' }).click();
    await textbox(page, 'Quantity').fill(quantity);
    await button(page, 'Save').click();
  }

  await page.getByRole('tab', { name: 'Certificates' }).click();
  await button(page, 'Create').click();
  await expect(day(page, 'From')).toHaveValue(/^1\sJan\s2025$/);
  await button(page, 'Save').click();
  await expect(page.getByTestId('period')).toContainText('15.00');
  await expect(shown(page, 'Extra work')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'New certificate').click();
  await day(page, 'From').fill('2025-01-31');
  await button(page, 'Save').click();
  await expect(shown(page, 'Periods may not overlap')).toBeVisible();
  await day(page, 'From').fill('2025-02-01');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Certificate 2' })).toBeVisible();
  await expect(page.getByTestId('previous')).toHaveText('Previous15.00');
  await expect(page.getByTestId('period')).toHaveText('This period3.00');
  await expect(page.getByTestId('cumulative')).toHaveText('Cumulative18.00');
  await expect(page.getByTestId('certificate-line')).toContainText(/Extra work.*€37\.50/);
  await expect(shown(page, 'Approve certificate 1 first.')).toBeVisible();
  await expect(button(page, 'Approve')).toBeDisabled();
});

test('a site manager measures with the operator keys and drafts a certificate, without signal', async ({
  page,
  context,
  server,
  admin,
}) => {
  const site = await openSite(admin);
  await openApp(
    page,
    server,
    await server.colleague(admin, 'site', [site.boq.project_id]),
    tabPath(site, 'log-book'),
  );
  await expect(shown(page, 'No entries yet')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'New entry').click();
  await chooseItem(page, 'iskop');
  await textbox(page, 'Formula 1').click();
  for (const key of ['2', 'Times', '3', 'Plus', '4', 'Closing bracket'])
    await (key.length === 1 ? page.keyboard.type(key) : button(page, key).click());
  for (let step = 0; step < 4; step++) await page.keyboard.press('ArrowLeft');
  await button(page, 'Opening bracket').click();
  await page.keyboard.type('1');
  await expect(textbox(page, 'Formula 1')).toHaveValue('2*(13+4)');
  await button(page, 'Save').click();
  await button(page, /34\.00 m3/).click();
  await textbox(page, 'Formula 1').fill('8');
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Certificates' }).click();
  await button(page, 'Create').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Certificate 1' })).toBeVisible();
  await expect(page.getByTestId('certificate-line')).toContainText('€100.00');
  await expect(button(page, 'Approve')).toBeHidden();
  await context.setOffline(false);
  await expect.poll(() => admin.list('certificates')).toMatchObject([{ number: 1 }]);
  expect(await admin.list('log-entries')).toMatchObject([{ quantity: '8.000' }]);
});

test('approving needs a connection and closes the log book, until the admin reopens', async ({
  page,
  context,
  server,
  admin,
}) => {
  const site = await openSite(admin);
  await site.log('2025-01-10', '0', { proof_sheet_id: (await site.sheet('2*5')).id });
  await site.draft(JANUARY);
  await page.setViewportSize(DESK);
  await openApp(page, server, admin, tabPath(site, 'certificates'));
  await button(page, /Certificate 1/).click();
  await context.setOffline(true);
  await button(page, 'Approve').click();
  await confirm(page, 'Approve');
  await expect(shown(page, 'Connection required')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Approve').click();
  await confirm(page, 'Approve');
  await expect(shown(page, /^Approved$/)).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Log book' }).click();
  await button(page, /Iskop temelja.*Certified/).click();
  await expect(shown(page, '2*5')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'New entry').click();
  await chooseItem(page, 'iskop');
  await day(page, 'Date').fill('2025-01-31');
  await textbox(page, 'Formula 1').fill('1');
  await button(page, 'Save').click();
  await expect(shown(page, 'Work is certified up to 31 Jan 2025')).toBeVisible();
  await day(page, 'Date').fill('2025-02-01');
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Certificates' }).click();
  await button(page, /Certificate 1/).click();
  await button(page, 'More actions').click();
  await button(page, 'Reopen').click();
  await confirm(page, 'Reopen');
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('a draft leads to the entry that no period bills', async ({ page, server, admin }) => {
  const site = await openSite(admin);
  await site.log(FEBRUARY[0], '4');
  const { id } = await site.draft(MARCH);
  await openApp(page, server, admin, tabPath(site, `certificates/${id}`));
  await expect(button(page, 'Approve')).toBeDisabled();
  await button(page, 'Show').click();
  await day(page, 'Date').fill(MARCH[0]);
  await button(page, 'Save').click();
  await expect(page.getByTestId('period')).toContainText('4.00');
  await expect(button(page, 'Approve')).toBeEnabled();
});

test('a second item takes the same proof sheet, which goes with its last entry', async ({
  page,
  server,
  admin,
}) => {
  const site = await openSite(admin);
  await site.log('2025-01-10', '0', { proof_sheet_id: (await site.sheet('2*5', '1')).id });
  await openApp(page, server, admin, tabPath(site, 'log-book'));
  await button(page, 'New entry').click();
  await chooseItem(page, 'nasip');
  await button(page, 'Use another proof sheet').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Iskop temelja/ })
    .click();
  await expect(shown(page, '1 other entry uses this proof sheet')).toBeVisible();
  await textbox(page, 'Formula 2').fill('2');
  await button(page, 'Save').click();
  await expect(button(page, /12\.00 m3/)).toHaveCount(2);

  for (const [item, sheetsLeft] of [
    [/Nasip/, 1],
    [/Iskop/, 0],
  ] as const) {
    await button(page, item).click();
    await button(page, 'Delete').click();
    await confirm(page, 'Delete');
    await expect.poll(() => admin.list('log-entries')).toHaveLength(sheetsLeft);
    expect(await admin.list('proof-sheets')).toHaveLength(sheetsLeft);
  }
  await expect(shown(page, 'No entries yet')).toBeVisible();
});

test('an accountant starts an invoice from an approved certificate', async ({ page, server, admin }) => {
  const site = await openSite(admin);
  await site.log('2025-01-10', '10');
  const { id } = await site.approve(await site.draft(JANUARY));
  const accountant = await server.colleague(admin, 'accountant', [site.boq.project_id]);
  await openApp(page, server, accountant, tabPath(site, `certificates/${id}`));
  await button(page, 'Create invoice').click();
  await expect(page).toHaveURL(`${server.url}/invoices/create?certificate=${id}`);
});

test('an address gives no form or list to a role that may not use it', async ({ page, server, admin }) => {
  const site = await openSite(admin);
  const entry = await site.log('2025-01-10', '10');
  const accountant = await server.colleague(admin, 'accountant', [site.boq.project_id]);
  await openApp(page, server, accountant, tabPath(site, `log-entries/edit/${entry.id}`));
  await expect(page.getByRole('heading', { name: 'Log book entry' })).toBeVisible();
  await page.goto(server.url + tabPath(site, 'log-entries/create'));
  await expect(shown(page, 'This was not found')).toBeVisible();

  const [member] = await accountant.list('members');
  await admin.ok('PATCH', `~/members/${member.id}`, { role: 'site' });
  for (const path of ['/partners/create', tabPath(site, 'invoices')]) {
    await page.goto(server.url + path);
    await expect(shown(page, 'This was not found')).toBeVisible();
  }
});
