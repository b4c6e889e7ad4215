import { startServerProcess } from '../server/test/server-process';
import { freshStorage } from '../server/test/storage';
import { button, DESK, openApp, PHONE, textbox } from './support/app';
import { expect, test } from './support/fixtures';

for (const viewport of [PHONE, DESK]) {
  test(`a bill of typed and library rows is right to the cent after a restart, at ${viewport.width} px`, async ({
    page,
  }) => {
    const storage = await freshStorage();
    let server = await startServerProcess(storage.settings);
    try {
      const admin = await server.founder();
      await admin.create('library-items', {
        short_text: 'Žbukanje zidova',
        unit: 'm²',
        default_price: '12.35',
      });
      await page.setViewportSize(viewport);
      await openApp(page, server, admin);
      await button(page, 'Create').click();
      await textbox(page, 'Name').fill('Obiteljska kuća');
      await button(page, 'Save').click();
      await page.getByRole('tab', { name: 'Bills' }).waitFor();
      await button(page, 'Create').click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Save|Create)$/ })
        .click();

      await button(page, 'Add').click();
      await button(page, 'New item').click();
      await textbox(page, 'Short text').fill('Iskop');
      await textbox(page, 'Quantity').fill('1.005');
      await textbox(page, 'Unit price').fill('1');
      await button(page, 'Save').click();
      await expect(page.getByRole('dialog')).toBeHidden();

      await button(page, 'Insert from library').click();
      await page.getByRole('searchbox', { name: 'Search the library' }).fill('zbukanje');
      await page.getByTestId('result').click();
      await textbox(page, 'Quantity').fill('2*(3,5+4,2)');
      await button(page, 'Insert').click();
      await expect(page.getByTestId('grand-total')).toHaveText('€191.20');
      await expect.poll(() => admin.list('boq-nodes')).toHaveLength(2);

      // A new port is a new origin, so the browser has no cache to answer from.
      const { pathname } = new URL(page.url());
      await server.stop('SIGKILL');
      server = await startServerProcess(storage.settings);
      await openApp(page, server, admin, pathname);
      await expect(page.getByTestId('grand-total')).toHaveText('€191.20');
    } finally {
      await server.stop();
      storage.remove();
    }
  });
}
