import { cpSync, readdirSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { ApiUser } from '../../server/test/api-user';
import { startServerProcess } from '../../server/test/server-process';
import { freshStorage } from '../../server/test/storage';
import { boqPath, button, PHONE } from '../support/app';
import { contentsOf } from './contents';

// The folders beside this file are never edited: every later release must open them.
for (const version of readdirSync('e2e/releases').filter((name) => /^\d/.test(name))) {
  test(`what ${version} stored on a server and on a device opens whole`, async ({ browser }) => {
    const read = (name: string) => JSON.parse(readFileSync(`e2e/releases/${version}/${name}.json`, 'utf8'));
    const { user, boq, contents } = read('server');
    const storage = await freshStorage('');
    cpSync(`e2e/releases/${version}/data`, storage.settings.DATA_DIR, { recursive: true });
    const server = await startServerProcess(storage.settings);
    const storageState = { cookies: [], origins: [{ ...read('device'), origin: server.url }] };
    const context = await browser.newContext({
      storageState,
      viewport: PHONE,
      locale: 'en-GB',
      serviceWorkers: 'block',
    });
    try {
      const admin = Object.assign(new ApiUser(server.url), user);
      expect(await contentsOf(admin, Object.keys(contents.rows))).toMatchObject(contents);

      const page = await context.newPage();
      await page.route('**/api/**', (route) => route.abort());
      await page.goto(server.url + boqPath(boq));
      await expect(page.getByTestId('grand-total')).toHaveText('€21.01');
      await button(page, 'Open').click();
      await button(page, 'Insert').click();
      await page.unrouteAll();
      await expect.poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('51.01');
    } finally {
      await context.close();
      await server.stop();
      storage.remove();
    }
  });
}
