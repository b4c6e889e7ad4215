import type { Page } from '@playwright/test';

import { certifyThreeMonths } from '../server/invoices/test/certified';
import { equipOffice, LINE } from '../server/invoices/test/office';
import { openYard } from '../server/stock/test/yard';
import { expectAccessible } from './support/accessibility';
import { button, DESK, openApp, shown, textbox } from './support/app';
import { choose } from './support/choose';
import { test } from './support/fixtures';

/** Each step is checked once it shows `text`. */
function tourOf(page: Page) {
  const check = async (text: string | RegExp) => {
    await shown(page, text).first().waitFor();
    await expectAccessible(page, String(text));
  };
  return {
    check,
    async visit(path: string, text: string | RegExp) {
      await page.goto(new URL(path, page.url()).href);
      await check(text);
    },
    async press(name: string | RegExp, text: string | RegExp) {
      await button(page, name).last().click();
      await check(text);
    },
  };
}

test('settings and partners have no serious accessibility fault', async ({ page, server, admin }) => {
  await equipOffice(admin);
  await admin.createBoq();
  await openApp(page, server, admin);
  const { visit, press } = tourOf(page);
  await visit('/more', 'Members and roles');
  await press('Members and roles', 'All projects');
  await press('Invite a member', 'Personal OIB');
  await visit('/settings/company', 'IBAN');
  await visit('/settings/units', 'UN/ECE code');
  await press(/^kg/, 'Delete');
  await visit('/partners', 'Subcontractors');
  await press(/^Ogledni/, 'Details');
  await press('Edit', 'Country');
});

test('the log book, certificates and invoices have no serious accessibility fault', async ({
  page,
  server,
  admin,
}) => {
  const office = await equipOffice(admin);
  const { project_id, certificates } = await certifyThreeMonths(office);
  const issued = await office.issued();
  const draft = await office.draft({ buyer_id: null, lines: [{ ...LINE, classification_code: '' }] });
  await openApp(page, server, admin);
  const { check, visit, press } = tourOf(page);
  await visit(`/projects/${project_id}/log-book`, 'Certified');
  await button(page, 'New entry').click();
  await textbox(page, 'Formula 1').fill('2*(');
  await check('Invalid formula');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await visit(`/projects/${project_id}/certificates`, 'Approved so far');
  await press('New certificate', 'Save');
  await visit('/invoices', 'Issued, before VAT');
  await visit(`/invoices/${issued.id}`, 'intermediary');
  await visit(`/invoices/edit/${draft.id}`, 'Payment reference');
  await visit(`/invoices/${draft.id}`, 'No KPD code');
  await press('Issue', 'Missing for the e-invoice');
  await press(/^Line 1:/, 'Remove line');
  await visit(`/projects/${project_id}/certificates/${certificates[0].id}`, 'Cumulative');
  await page.setViewportSize(DESK);
  await check('Unit price');
});

test('the warehouse has no serious accessibility fault', async ({ page, server }) => {
  const { admin, posted, draft } = await openYard(server);
  await posted('receipt', '5');
  const { id } = await draft('issue', '8');
  await openApp(page, server, await server.colleague(admin, 'warehouse'));
  const { check, visit, press } = tourOf(page);
  await check('5.00 kg');
  await page.getByRole('checkbox', { name: 'Documents' }).click();
  await check('Draft');
  await press('New document', 'To store');
  await visit('/materials', 'Pijesak');
  await visit(`/stock-docs/${id}`, '8.00 kg');
  await button(page, 'Post').click();
  await press('Post', 'Insufficient stock');
  await press(/^Cement/, 'Remove line');
});

test('the diary and the Sync screen have no serious accessibility fault', async ({ page, server, admin }) => {
  const { project_id } = await admin.createBoq();
  const worker = await admin.create('workers', { name: 'Ivo Ivić' });
  await openApp(page, server, admin);
  const { check, visit, press } = tourOf(page);
  await visit(`/projects/${project_id}/diary`, 'No hours on this day');
  await page.context().setOffline(true);
  await press('Add hours', 'BoQ item');
  await choose(page, 'Worker', 'Ivo Ivić');
  await press('Save', '8.00 h');
  await press(/^Offline/, 'You are offline');
  await admin.ok('DELETE', `~/workers/${worker.id}`);
  await page.context().setOffline(false);
  await check(/^Not saved$/);
});
