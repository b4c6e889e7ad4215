import { readFileSync } from 'node:fs';

import { button, openApp, shown, textbox } from './support/app';
import { giveFile } from './support/choose';
import { expect, test } from './support/fixtures';

const PICTURE = 'mobile/assets/icon.png';

test('a photo survives a failed upload, and shows in its project, item and partner', async ({
  page,
  context,
  server,
  admin,
}) => {
  const boq = await admin.createBoq([{ short_text: 'Iskop temelja' }]);
  const partner = await admin.create('partners', { name: 'Zemlja d.o.o.' });
  await openApp(page, server, admin, `/projects/${boq.project_id}/documents`);
  await button(page, 'Add a document').click();
  await giveFile(page, 'Choose a photo', PICTURE);
  await textbox(page, 'Name').fill('Temelj.png');
  await button(page, /^Item/).click();
  await button(page, /Iskop temelja/).click();
  await button(page, /^Partner/).click();
  await button(page, /^Zemlja/).click();

  await context.setOffline(true);
  await button(page, 'Upload').click();
  await expect(shown(page, 'Connection required')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Upload').click();
  await button(page, /^Temelj.png/).click();
  await expect(page.getByRole('img', { name: 'Temelj.png' }).first()).toBeAttached();
  const download = page.waitForEvent('download');
  await button(page, 'Open or share').click();
  expect((await download).suggestedFilename()).toBe('Temelj.png');
  expect(readFileSync(await (await download).path())).toEqual(readFileSync(PICTURE));

  await page.goto(`${server.url}/projects/${boq.project_id}/items/${boq.nodes[0].id}`);
  await expect(button(page, /^Temelj.png/)).toBeVisible();
  await page.goto(`${server.url}/partners/${partner.id}`);
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Add a document').click();
  await giveFile(page, 'Choose a file', {
    name: 'Ugovor.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF'),
  });
  await button(page, 'Upload').click();
  await expect(button(page, /^Ugovor.pdf/)).toBeVisible();
  await button(page, /^Temelj.png/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect
    .poll(async () => (await admin.list('documents')).map(({ name }) => name))
    .toEqual(['Ugovor.pdf']);
});
