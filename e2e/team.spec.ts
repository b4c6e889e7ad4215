import type { Page } from '@playwright/test';

import { VALID_OIB } from '../server/test/api-user';
import { button, openApp, shown, signIn, textbox } from './support/app';
import { expect, test } from './support/fixtures';

const openMore = (page: Page) => page.getByRole('tab', { name: 'More' }).click();

test('an invited member signs in and sees only their projects', async ({ page, browser, server, admin }) => {
  const email = `ana-${admin.company}@example.com`;
  await admin.create('projects', { name: 'Dvorana' });
  await admin.create('projects', { name: 'Cesta' });
  await openApp(page, server, admin);
  await openMore(page);
  await button(page, 'Members and roles').click();
  await button(page, 'Invite a member').click();
  await textbox(page, 'Email').fill(admin.email.toUpperCase());
  await button(page, 'Invite').click();
  await expect(shown(page, 'This address is already a member.').first()).toBeVisible();

  await textbox(page, 'Email').fill(email);
  await page.getByRole('combobox', { name: 'Role' }).selectOption('Accountant');
  await page.getByRole('checkbox', { name: 'Dvorana' }).click();
  await button(page, 'Invite').click();
  await expect(button(page, /ana-.*Accountant.*Dvorana/)).toBeVisible();
  await expect.poll(() => admin.list('members')).toHaveLength(2);

  const theirs = await browser.newPage();
  await theirs.goto(server.url);
  await signIn(theirs, server, email);
  await expect(button(theirs, /Dvorana/)).toBeVisible();
  await expect(button(theirs, /Cesta/)).toBeHidden();

  await openMore(theirs);
  await button(theirs, 'My details').click();
  await textbox(theirs, 'Full name').fill('Ana Horvat');
  await textbox(theirs, 'Personal OIB').fill(VALID_OIB);
  await button(theirs, 'Save').click();
  await expect(button(page, /Ana Horvat/)).toBeVisible();
  await theirs.close();
});

const MORE_TAB = {
  admin: { shows: ['Partners', 'Members and roles', 'Company data', 'Invoice series', 'Units'], hides: [] },
  site: {
    shows: ['Partners'],
    hides: ['Classifications', 'Members and roles', 'Company data', 'Units', 'Invoices'],
  },
  warehouse: { shows: [], hides: ['Partners', 'Classifications', 'Members and roles', 'Invoices'] },
};
for (const [role, { shows, hides }] of Object.entries(MORE_TAB)) {
  test(`the More tab is filtered for the ${role} role`, async ({ page, server, admin }) => {
    await openApp(page, server, await server.colleague(admin, role));
    await openMore(page);
    for (const name of ['My details', ...shows]) await expect(button(page, name)).toBeVisible();
    for (const name of hides) await expect(button(page, name)).toBeHidden();
    await page.goto(`${server.url}/settings/members`);
    await expect(
      role === 'admin'
        ? button(page, 'Invite a member')
        : shown(page, role === 'warehouse' ? 'This was not found' : 'For admins only'),
    ).toBeVisible();
  });
}

test('a user switches company without signing out, and has that role there', async ({
  page,
  server,
  admin,
}) => {
  await admin.create('projects', { name: 'Dvorana' });
  await openApp(page, server, admin);
  const other = await server.founder({ name: 'Krov d.o.o.' });
  const roof = await other.create('projects', { name: 'Krovište' });
  await other.create('members', { email: admin.email, role: 'site', project_ids: [roof.id] });

  await openMore(page);
  await button(page, /^Switch company/).click();
  await button(page, /^Krov d\.o\.o\./).click();
  await expect(button(page, /Krovište/)).toBeVisible();
  await expect(button(page, /Dvorana/)).toBeHidden();
  await expect(button(page, 'New project')).toBeHidden();

  await openMore(page);
  await button(page, /^Switch company/).click();
  await button(page, /^Gradnja d\.o\.o\./).click();
  await expect(button(page, /Dvorana/)).toBeVisible();
  await expect(button(page, 'New project')).toBeVisible();
});

test('a removed member is put out of the open app, and a removal never waits in the queue', async ({
  page,
  context,
  browser,
  server,
  admin,
}) => {
  const project = await admin.create('projects', { name: 'Dvorana' });
  const user = await server.colleague(admin, 'site', [project.id]);
  const theirs = await browser.newPage();
  await openApp(theirs, server, user);
  await button(theirs, /Dvorana/).click();

  await openApp(page, server, admin, '/settings/members');
  await button(page, /Site manager/).click();
  const remove = async () => {
    await button(page, 'More actions').click();
    await button(page, 'Remove from the company').click();
    await button(page, 'Remove').click();
  };
  await context.setOffline(true);
  await remove();
  await expect(shown(page, 'Connection required')).toBeVisible();
  await context.setOffline(false);
  await remove();
  await expect(button(page, 'Invite a member')).toBeVisible();
  await expect(button(page, /Site manager/)).toBeHidden();

  await expect(shown(theirs, 'You have no company yet')).toBeVisible();
  await expect(theirs.getByText('Dvorana')).toHaveCount(0);
  await theirs.reload();
  await expect(shown(theirs, 'You are no longer a member')).toBeVisible();
  await theirs.close();
});

test('an admin keeps company data, series and units', async ({ page, server, admin }) => {
  await openApp(page, server, admin, '/more');
  await button(page, 'Company data').click();
  await textbox(page, 'IBAN').fill('hr12 1001 0051 8630 0016 0');
  await button(page, 'Save').click();
  await expect.poll(() => admin.ok('GET', '~')).toMatchObject({ iban: 'HR1210010051863000160' });

  await button(page, 'Invoice series').click();
  await button(page, /^1 /).click();
  await expect(button(page, 'Delete')).toBeHidden();
  await textbox(page, 'Label').fill('ZG1');
  await button(page, 'Save').click();
  await expect(shown(page, '1-ZG1-1')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Units').click();
  await button(page, 'New unit').click();
  await textbox(page, 'Name').fill('Kom');
  await page.getByRole('combobox', { name: 'UN/ECE code' }).selectOption('bag (XBG)');
  await button(page, 'Save').click();
  await expect(shown(page, '“kom” is already on the list.').first()).toBeVisible();
  await textbox(page, 'Name').fill('vreća');
  await button(page, 'Save').click();
  await expect.poll(() => admin.list('units', 'code=XBG')).toMatchObject([{ name: 'vreća' }]);
});

test('a wrong code is explained, and a new one can be asked for', async ({ page, server, admin }) => {
  await page.goto(server.url);
  await textbox(page, 'Email').fill(admin.email);
  await button(page, 'Send code').click();
  const code = await server.codeFor(admin.email);
  await textbox(page, 'Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The code is wrong or has expired')).toHaveCount(1);
  await button(page, 'New code').click();
  await expect(shown(page, 'The code is wrong or has expired')).toHaveCount(0);
  await textbox(page, 'Sign-in code').fill(await server.codeFor(admin.email));
  await button(page, 'Sign in').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});
