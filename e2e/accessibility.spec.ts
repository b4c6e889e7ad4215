import { fillLibrary } from '../bench/support/samples';
import { expectAccessible } from './support/accessibility';
import { boqPath, button, DESK, openApp, shown, signIn, textbox } from './support/app';
import { chooseForBill, house } from './support/bill';
import { bringRows, chooseFile } from './support/bring-in';
import { expect, test } from './support/fixtures';
import { openPicker, tapResult } from './support/picker';

const ITEMS = [{ short_text: 'Beton', category: 'Radovi', unit: 'm³', default_price: '120' }];

test('signing in and founding a company are accessible', async ({ page, server }) => {
  await page.goto(server.url);
  await button(page, 'Send code').click();
  await expectAccessible(page, 'sign-in with an error');
  await signIn(page, server, 'accessible@example.com');
  await button(page, 'New company').waitFor();
  await expectAccessible(page, 'companies');
  await button(page, 'New company').click();
  await textbox(page, 'OIB').waitFor();
  await expectAccessible(page, 'new company');
});

test('projects, the library, tenders and documents are accessible', async ({ page, server, admin }) => {
  await fillLibrary(admin, ITEMS);
  const boq = await admin.createBoq(house());
  const tender = await admin.create('tenders', { boq_id: boq.id, title: 'Earthworks' });
  const partner = await admin.create('partners', { name: 'Alfa' });
  await admin.create('tender-bidders', { tender_id: tender.id, partner_id: partner.id });
  const project = `/projects/${boq.project_id}`;
  await openApp(page, server, admin);
  for (const [path, text] of [
    ['/', 'Draft'],
    ['/projects/create', 'Client'],
    ['/classifications', 'No classifications yet'],
    ['/library', 'Beton'],
    ['/library/create', 'Category'],
    [project, 'Version 1'],
    [`${project}/boqs/recap/${boq.id}`, 'Share of the total'],
    [`${project}/tenders/${tender.id}`, 'Alfa'],
    [`${project}/tenders/${tender.id}/offers/${partner.id}`, 'Iskop'],
    [`${project}/tenders/${tender.id}/compare`, 'Iskop'],
    [`${project}/documents`, 'No documents yet'],
  ]) {
    await page.goto(server.url + path);
    await expect(shown(page, text).first()).toBeVisible();
    await expectAccessible(page, path);
  }
});

test('the editor, the picker and the import are accessible', async ({ page, server, admin }) => {
  await fillLibrary(admin, ITEMS);
  await openApp(page, server, admin, boqPath(await admin.createBoq(house())));
  await page.getByTestId('grand-total').waitFor();
  await expectAccessible(page, 'editor');
  await openPicker(page);
  await tapResult(page, 'Beton');
  await expectAccessible(page, 'results and keypad');
  await page.getByTestId('basket').click();
  await expectAccessible(page, 'basket');
  await page.getByTestId('target').click();
  await expectAccessible(page, 'a sheet over the picker');
  await button(page, 'Top level').click();
  await button(page, 'Insert').click();

  await bringRows(page, 'Import file');
  await chooseFile(page, 'bill.csv', Buffer.from('Opis;Jed. mj.;Količina\nNasip;m3;4\n'));
  await button(page, 'Import').waitFor();
  await expectAccessible(page, 'import review');
  await button(page, 'Import').click();
  await button(page, 'Done').waitFor();
  await expectAccessible(page, 'import result');
  await button(page, 'Done').click();

  await page.setViewportSize(DESK);
  await openPicker(page);
  await expectAccessible(page, 'table beside the picker');
  await chooseForBill(page, 'Export');
  await expectAccessible(page, 'export');
});
