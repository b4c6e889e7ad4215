import { VALID_OIB } from '../server/test/api-user';
import { button, DESK, openApp, PHONE, shown, signIn, textbox } from './support/app';
import { expect, test } from './support/fixtures';

for (const viewport of [PHONE, DESK]) {
  test(`acceptance check 1: a new company has an empty Projects list, at ${viewport.width} px`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize(viewport);
    await page.goto(server.url);
    await signIn(page, server, `new-${viewport.width}@example.com`);
    await button(page, 'New company').click();
    await textbox(page, 'Company name').fill('Gradnja d.o.o.');
    await textbox(page, 'OIB').fill('12345678901');
    await textbox(page, 'Street and number').fill('Ilica 1');
    await button(page, 'Create').click();
    await expect(shown(page, 'This is not a valid OIB')).toBeVisible();
    await expect(textbox(page, 'Company name')).toHaveValue('Gradnja d.o.o.');

    await textbox(page, 'OIB').fill(VALID_OIB);
    await button(page, 'Create').click();
    await expect(shown(page, 'No projects yet')).toBeVisible();
    await expect(button(page, 'Create')).toBeVisible();
  });
}

test('a project gets its client on the spot, and is found by search and filters', async ({
  page,
  server,
  admin,
}) => {
  const buildings = await admin.create('classifications', { name: 'Visokogradnja' });
  await admin.create('classifications', { name: 'Škole', parent_id: buildings.id });
  await admin.create('projects', { name: 'Cesta', status: 'active' });
  await openApp(page, server, admin);

  await button(page, 'New project').click();
  await textbox(page, 'Name').fill('Dvorana');
  await button(page, /^Client/).click();
  await page.getByRole('searchbox').fill('Općina Đulovac');
  await button(page, 'Create “Općina Đulovac”').click();
  await button(page, /^Classification/).click();
  await button(page, 'Škole').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Bills' })).toBeVisible();
  await expect
    .poll(() => admin.list('partners'))
    .toMatchObject([{ name: 'Općina Đulovac', kind: ['client'] }]);

  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('djulovac');
  await expect(button(page, /Dvorana/)).toBeVisible();
  await expect(button(page, /Cesta/)).toBeHidden();

  await button(page, 'Clear').click();
  await button(page, 'Filters').click();
  await button(page, /^Classification/).click();
  await button(page, 'Visokogradnja').click();
  await expect(button(page, /Dvorana/)).toBeVisible();
  await expect(button(page, /Cesta/)).toBeHidden();
});

test('leaving a form asks before losing what was typed', async ({ page, server, admin }) => {
  await openApp(page, server, admin);
  await button(page, 'Create').click();
  await textbox(page, 'Name').fill('Nedovršeno');
  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await expect(textbox(page, 'Name')).toHaveValue('Nedovršeno');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('a project made without signal opens at once, and is sent later', async ({
  page,
  context,
  server,
  admin,
}) => {
  await openApp(page, server, admin);
  await context.setOffline(true);
  await button(page, 'Create').click();
  await textbox(page, 'Name').fill('Bez signala');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Bills' })).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => admin.list('projects')).toMatchObject([{ name: 'Bez signala' }]);
});
