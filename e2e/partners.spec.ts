import type { Page } from '@playwright/test';

import { VALID_OIB } from '../server/test/api-user';
import { button, chip, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

async function deleteOpenPartner(page: Page) {
  await button(page, 'More actions').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This cannot be undone.')).toBeVisible();
  await button(page, 'Delete').click();
}

test('a partner is made, found, edited and deleted', async ({ page, server, admin }) => {
  await admin.create('partners', { name: 'Grad Sisak', kind: ['client'] });
  await openApp(page, server, admin, '/partners');
  await button(page, 'New partner').click();
  await textbox(page, 'Name').fill('Beton Đakovo d.o.o.');
  await chip(page, 'Supplier').click();
  await textbox(page, 'OIB').fill('12345678901');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is not a valid OIB')).toBeVisible();
  await textbox(page, 'OIB').fill(`HR ${VALID_OIB}`);
  await button(page, 'Save').click();

  for (const query of ['djakovo', VALID_OIB]) {
    await page.getByRole('searchbox').fill(query);
    await expect(button(page, /^Beton/)).toBeVisible();
    await expect(button(page, /^Grad Sisak/)).toBeHidden();
  }
  await button(page, 'Clear').click();
  await button(page, 'Filters').click();
  await chip(page, 'Suppliers').click();
  await expect(button(page, /^Grad Sisak/)).toBeHidden();

  await button(page, /^Beton/).click();
  await button(page, 'Edit').click();
  await textbox(page, 'Phone').fill('031 555 010');
  await button(page, 'Save').click();
  await expect(button(page, '031 555 010')).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(button(page, '031 555 010')).toBeHidden();

  await deleteOpenPartner(page);
  await expect(button(page, 'New partner')).toBeVisible();
  expect(await admin.list('partners')).toMatchObject([{ name: 'Grad Sisak' }]);
});

test('a partner in use is archived instead, and leaves the pickers', async ({ page, server, admin }) => {
  const client = await admin.create('partners', { name: 'Grad Sisak', kind: ['client'] });
  await admin.create('partners', { name: 'Grad Petrinja', kind: ['client'] });
  await admin.create('projects', { name: 'Dvorana', client_id: client.id });
  await openApp(page, server, admin, `/partners/${client.id}`);
  await deleteOpenPartner(page);
  await expect(shown(page, 'because it is used by: projects')).toBeVisible();
  await button(page, 'Archive').click();
  await expect.poll(() => admin.list('partners', 'archived=true')).toHaveLength(1);

  await page.goto(`${server.url}/projects/create`);
  await button(page, /^Client/).click();
  await expect(button(page, 'Grad Petrinja')).toBeVisible();
  await expect(button(page, 'Grad Sisak')).toBeHidden();

  await page.goto(`${server.url}/partners`);
  await button(page, 'Filters').click();
  await expect(button(page, /^Grad Sisak/)).toBeHidden();
  await chip(page, 'Archived').click();
  await button(page, /^Grad Sisak/).click();
  await button(page, 'Restore').click();
  await expect.poll(() => admin.list('partners', 'archived=true')).toHaveLength(0);
});

test('an unused partner is deleted without signal', async ({ page, context, server, admin }) => {
  const { id } = await admin.create('partners', { name: 'Grad Sisak' });
  await openApp(page, server, admin, `/partners/${id}`);
  await expect(button(page, 'Edit')).toBeVisible();
  await context.setOffline(true);
  await deleteOpenPartner(page);
  await expect(shown(page, 'No partners yet')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => admin.list('partners')).toEqual([]);
});

test('a site manager reads partners and cannot change them', async ({ page, server, admin }) => {
  await admin.create('partners', { name: 'Grad Sisak', phone: '044 510 110' });
  await openApp(page, server, await server.colleague(admin, 'site'), '/partners');
  await expect(button(page, /^Grad Sisak/)).toBeVisible();
  await expect(button(page, 'New partner')).toBeHidden();
  await button(page, /^Grad Sisak/).click();
  await expect(button(page, '044 510 110')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
});
