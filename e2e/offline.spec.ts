import { randomUUID } from 'node:crypto';
import {
  appendFileSync,
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';

import type { Page } from '@playwright/test';

import { completeServiceWorker } from '../scripts/service-worker.mjs';
import { startServerProcess } from '../server/test/server-process';
import { freshStorage } from '../server/test/storage';
import { boqPath, button, DESK, openApp, PHONE, shown, signIn, textbox } from './support/app';
import { expect, test as base } from './support/fixtures';
import { storedCount, storedKeys } from './support/storage';

const total = (page: Page) => page.getByTestId('grand-total').filter({ visible: true });
const indicator = (page: Page) => page.getByTestId('sync-indicator').filter({ visible: true });

/** Opens the bill, and waits until the browser holds both the app and the project. */
async function openBill(page: Page, server, user, boq) {
  await openApp(page, server, user, boqPath(boq));
  await total(page).waitFor();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => storedCount(page, '/manifest')).toBe(2);
}

/** A bill of one section and one item of 10 x 5.00, open on the admin's device, and one item in the library. */
async function billOn(page: Page, server, admin) {
  await admin.create('library-items', { short_text: 'Žbukanje zidova', unit: 'm²', default_price: '12.35' });
  const parent_id = randomUUID();
  const boq = await admin.createBoq([
    { id: parent_id, kind: 'section', short_text: 'Zemljani radovi' },
    { parent_id, short_text: 'Iskop temelja', unit: 'm³', quantity: '10', unit_price: '5' },
  ]);
  await openBill(page, server, admin, boq);
  return boq;
}

/** `boq` is open on the admin's `page`, and `other` is a colleague's device with the same bill open. */
const test = base.extend<{ boq: any; other: Page }>({
  boq: async ({ page, server, admin }, provide) => provide(await billOn(page, server, admin)),
  other: async ({ browser, server, admin, boq }, provide) => {
    const page = await browser.newPage({ viewport: DESK, locale: 'en-GB' });
    await openBill(page, server, await server.colleague(admin, 'estimator', [boq.project_id]), boq);
    await provide(page);
    await page.close();
  },
});
test.use({ viewport: DESK });

async function typeCell(page: Page, cell: string, text: string) {
  await page.getByRole('button', { name: cell }).click();
  await textbox(page, cell).fill(text);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Escape');
}

async function addItem(page: Page, name: string) {
  await button(page, 'Add').click();
  await button(page, 'New item').click();
  for (const [label, text] of Object.entries({ 'Short text': name, Quantity: '2', 'Unit price': '1.50' }))
    await textbox(page, label).fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

const serverTotal = (admin, boq) =>
  expect.poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).total, { timeout: 20_000 });

test('one user inserts, edits and reloads offline, and both end with the same rows', async ({
  page,
  context,
  admin,
  other,
}) => {
  await context.setOffline(true);
  await typeCell(page, 'Quantity 1.1.', '20');
  await button(page, 'Insert from library').click();
  await page.getByRole('searchbox', { name: 'Search the library' }).fill('zbukanje');
  await page.getByTestId('result').click();
  await textbox(page, 'Quantity').fill('4');
  await button(page, 'Insert').click();
  await addItem(other, 'Odvoz zemlje');
  await expect.poll(() => storedCount(page, '/queue/')).toBe(2);

  await page.reload();
  await expect(total(page)).toHaveText('€149.40');
  await expect(indicator(page)).toContainText('Offline, 2 unsent edits');
  await context.setOffline(false);
  for (const device of [page, other]) {
    await expect(total(device)).toHaveText('€152.40');
    await expect(shown(device, /Iskop temelja|Odvoz zemlje|Žbukanje zidova/)).toHaveCount(3);
  }
  await expect(indicator(page)).toBeHidden();
});

test('when both edit one row the last wins, is told what it replaced, and can put it back', async ({
  page,
  context,
  admin,
  boq,
  other,
}) => {
  await context.setOffline(true);
  await typeCell(page, 'Quantity 1.1.', '15');
  await typeCell(other, 'Quantity 1.1.', '12');
  await serverTotal(admin, boq).toBe('60.00');

  await context.setOffline(false);
  await expect(
    shown(page, /also changed “Iskop temelja”\. Quantity: your “15\.00” replaced “12\.00”/),
  ).toBeVisible();
  await expect(total(other)).toHaveText('€75.00');
  await indicator(page).click();
  await button(page, 'Put theirs back').click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  await expect(total(other)).toHaveText('€60.00');
});

test("a form that was open during a colleague's edit says what it replaced", async ({ page, admin, boq }) => {
  await page.setViewportSize(PHONE);
  await button(page, /×/).click();
  await admin.ok('PATCH', `~/boq-nodes/${boq.nodes[1].id}`, { quantity: '12' });
  await expect(total(page)).toHaveText('€60.00');
  await textbox(page, 'Quantity').fill('15');
  await button(page, 'Save').click();
  await expect(shown(page, /your “15\.00” replaced “12\.00”/)).toBeVisible();
});

test('a row for a section that a colleague deleted is kept, and can go to the end of the bill', async ({
  page,
  context,
  admin,
  boq,
  other,
}) => {
  await context.setOffline(true);
  await addItem(page, 'Nasip šljunka');
  await button(other, 'Actions for 1. Zemljani radovi').click();
  await button(other, 'Delete').click();
  await serverTotal(admin, boq).toBe('0.00');

  await context.setOffline(false);
  await expect(indicator(page)).toContainText('1 refused edit');
  await page.reload();
  await indicator(page).click();
  for (const text of ['New: Nasip šljunka', 'Quantity: 2.00', 'Unit price: 1.50', /section.*deleted/i])
    await expect(shown(page, text)).toBeVisible();
  await button(page, 'Put at the end of the bill').click();
  await expect(total(other)).toHaveText('€3.00');
});

test('an expired token returns to sign-in, and the queue is sent afterwards', async ({
  page,
  context,
  server,
  admin,
  boq,
}) => {
  await context.setOffline(true);
  await typeCell(page, 'Quantity 1.1.', '30');
  const token = await page.evaluate(() => localStorage.token.split(' ')[1]);
  await admin.call('POST', '/auth/sign-out', {}, { authorization: `Bearer ${token}` });

  await context.setOffline(false);
  await expect(shown(page, /Unsent edits stay on this device/)).toBeVisible();
  await serverTotal(admin, boq).toBe('50.00');
  await signIn(page, server, admin.email);
  await serverTotal(admin, boq).toBe('150.00');
});

test('two tabs share one queue and one sign-out', async ({ page, context, server, admin, boq }) => {
  await context.setOffline(true);
  const second = await context.newPage();
  await second.goto(page.url());
  await addItem(second, 'Iz druge kartice');
  await addItem(page, 'Iz prve kartice');
  for (const tab of [page, second]) await expect(total(tab)).toHaveText('€56.00');
  await second.close();
  await context.setOffline(false);
  await serverTotal(admin, boq).toBe('56.00');
  await expect.poll(() => storedCount(page, '/queue/')).toBe(0);

  await context.setOffline(true);
  await addItem(page, 'Neposlano');
  const third = await context.newPage();
  await third.goto(`${server.url}/more`);
  await button(third, 'Sign out').click();
  await expect(shown(third, /1 edit has not reached the server/)).toBeVisible();
  await button(third, 'Sign out').last().click();
  for (const tab of [page, third]) await expect(textbox(tab, 'Email')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['session']);
});

test('a member loses the project, then the company, from the screen and from storage', async ({
  page,
  server,
  admin,
}) => {
  const boq = await admin.createBoq([{ short_text: 'Iskop temelja' }]);
  const user = await server.colleague(admin, 'site', [boq.project_id]);
  const [member] = await user.list('members');
  await openBill(page, server, user, boq);

  await admin.ok('PATCH', `~/members/${member.id}`, { project_ids: [] });
  await expect(shown(page, 'This was not found')).toBeVisible();
  await expect.poll(() => storedCount(page, boq.project_id)).toBe(0);
  await admin.ok('DELETE', `~/members/${member.id}`);
  await expect(shown(page, 'You are no longer a member')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['session']);
});

test('full storage is reported, and the edit is still sent', async ({ page, context, admin, boq }) => {
  await context.setOffline(true);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await typeCell(page, 'Quantity 1.1.', '30');
  await expect(shown(page, /no room for your edits/)).toBeVisible();
  await expect(indicator(page)).toContainText('Storage full');
  await context.setOffline(false);
  await serverTotal(admin, boq).toBe('150.00');
});

test('the app starts with its server gone, and a new build replaces the old', async ({ page }) => {
  const storage = await freshStorage();
  // A copy of the build, beside the original so that it finds the same packages.
  const copy = `dist/copy-${randomUUID()}`;
  for (const part of ['server', 'web']) cpSync(`dist/${part}`, `${copy}/${part}`, { recursive: true });
  let server = await startServerProcess(storage.settings, [`${copy}/server/cli.mjs`]);
  const { port: PORT } = new URL(server.url);
  try {
    const boq = await billOn(page, server, await server.founder());
    await server.stop();
    await page.goto(server.url + boqPath(boq));
    await expect(total(page)).toHaveText('€50.00');

    const scripts = `${copy}/web/_expo/static/js/web`;
    const entry = readdirSync(scripts).find((name) => name.startsWith('entry'))!;
    renameSync(`${scripts}/${entry}`, `${scripts}/entry-next.js`);
    appendFileSync(`${scripts}/entry-next.js`, '\nwindow.nextBuild = true;');
    const index = `${copy}/web/index.html`;
    writeFileSync(index, readFileSync(index, 'utf8').replace(entry, 'entry-next.js'));
    completeServiceWorker(`${copy}/web`);
    const [old] = await page.evaluate(() => caches.keys());

    server = await startServerProcess({ ...storage.settings, PORT }, [`${copy}/server/cli.mjs`]);
    await page.reload();
    await expect.poll(() => page.evaluate(() => caches.keys()), { timeout: 30_000 }).not.toContain(old);
    await server.stop();
    await page.reload();
    await expect(total(page)).toHaveText('€50.00');
    expect(await page.evaluate('window.nextBuild')).toBe(true);
  } finally {
    await server.stop();
    storage.remove();
    rmSync(copy, { recursive: true });
  }
});
