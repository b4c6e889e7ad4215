import type { Page } from '@playwright/test';

import { openYard } from '../server/stock/test/yard';
import { button, chip, openApp, PHONE, shown, textbox } from './support/app';
import { choose } from './support/choose';
import { expect, test } from './support/fixtures';

const SYNCED = { timeout: 15_000 };

/** A project with one item and one worker. `open` puts a new site manager on its diary. */
async function diaryOf(server, admin) {
  const { project_id, nodes } = await admin.createBoq([{ short_text: 'Zidanje', unit: 'm²' }]);
  await admin.create('workers', { name: 'Ivo Ivić', hourly_rate: '12.50' });
  const path = `/projects/${project_id}/diary`;
  const open = async (page: Page) => {
    await openApp(page, server, await server.colleague(admin, 'site', [project_id]), path);
    await shown(page, 'No hours on this day').waitFor();
  };
  return { project_id, item: nodes[0], path, open };
}

async function logHours(page: Page, hours: string, item?: string) {
  await button(page, 'Add hours').click();
  await choose(page, 'Worker', 'Ivo Ivić');
  await textbox(page, 'Hours').fill(hours);
  if (item) await choose(page, 'BoQ item', item);
  await button(page, 'Save').click();
}

test('acceptance check 10: a time entry made offline appears on another device', async ({
  page,
  browser,
  server,
  admin,
}) => {
  const { path, open, item } = await diaryOf(server, admin);
  const office = await browser.newPage({ viewport: PHONE, locale: 'en-GB' });
  await Promise.all([open(page), openApp(office, server, admin, path)]);

  await page.context().setOffline(true);
  await logHours(page, '7,5', 'Zidanje');
  await expect(button(page, /^Ivo Ivić.*Zidanje.*7\.50 h$/)).toBeVisible();
  expect(await admin.list('time-entries')).toEqual([]);

  await page.context().setOffline(false);
  await expect(button(office, /^Ivo Ivić.*Zidanje.*7\.50 h$/)).toBeVisible(SYNCED);
  expect(await admin.list('time-entries')).toMatchObject([{ hours: '7.50', node_id: item.id }]);
  await expect(shown(office, '€93.75')).toBeVisible();
  await expect(shown(page, '€')).toHaveCount(0);
  await office.close();
});

test('acceptance check 12: 25 hours for one worker on one day are rejected', async ({
  page,
  server,
  admin,
}) => {
  await (await diaryOf(server, admin)).open(page);
  await logHours(page, '25');
  await expect(shown(page, /limit is 24 a day/)).toHaveCount(1);
  await textbox(page, 'Hours').fill('20');
  await button(page, 'Save').click();

  await logHours(page, '5');
  await expect(shown(page, /Ivo Ivić would have 25 hours/)).toBeVisible();
  await textbox(page, 'Hours').fill('4');
  await button(page, 'Save').click();
  await expect(shown(page, /^24\.00$/)).toBeVisible();
  await expect
    .poll(async () => (await admin.list('time-entries')).map(({ hours }) => hours))
    .toEqual(['20.00', '4.00']);
  await button(page, 'Previous day').click();
  await expect(shown(page, 'No hours on this day')).toBeVisible();
});

test('of two devices that each log 13 hours offline, the second is visibly refused', async ({
  page,
  browser,
  server,
  admin,
}) => {
  const { open } = await diaryOf(server, admin);
  const second = await browser.newPage({ viewport: PHONE, locale: 'en-GB' });
  for (const device of [page, second]) {
    await open(device);
    await device.context().setOffline(true);
    await logHours(device, '13');
    await expect(button(device, /13\.00 h$/)).toBeVisible();
  }
  await page.context().setOffline(false);
  await expect.poll(() => admin.list('time-entries'), SYNCED).toHaveLength(1);
  await second.context().setOffline(false);

  await expect(shown(second, /was not saved\. Ivo Ivić would have 26 hours/)).toBeVisible(SYNCED);
  await expect(button(second, /13\.00 h$/)).toHaveCount(1);
  await second.getByTestId('sync-indicator').filter({ visible: true }).click();
  await expect(shown(second, 'Worker: Ivo Ivić')).toBeVisible();
  expect(await admin.list('time-entries')).toHaveLength(1);
  await second.close();
});

test('materials used stay a draft offline, and posting makes a warehouse issue', async ({ page, server }) => {
  const { admin, posted, held } = await openYard(server);
  await posted('receipt', '5');
  const { open, project_id, item } = await diaryOf(server, admin);
  await open(page);
  const post = async () => {
    await button(page, 'Post').click();
    await button(page, 'Post').last().click();
  };

  await page.context().setOffline(true);
  await chip(page, /^Materials/).click();
  await button(page, 'Add a material used').click();
  await choose(page, 'Material', 'Cement');
  await textbox(page, 'Quantity').fill('2');
  await choose(page, 'BoQ item', 'Zidanje');
  await choose(page, 'From store', 'Glavno');
  await button(page, 'Save').click();
  await post();
  await expect(shown(page, 'Connection required')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => admin.list('stock-docs', 'status=draft'), SYNCED).toHaveLength(1);
  expect(await held()).toBe('5.000');
  await post();
  await expect(button(page, /^Cement.*IZ-1.*Zidanje.*2\.00 kg$/)).toBeVisible();
  await expect(button(page, 'Post')).toBeHidden();
  expect(await held()).toBe('3.000');
  expect(await admin.list('stock-docs', 'kind=issue')).toMatchObject([
    { project_id, lines: [{ node_id: item.id }] },
  ]);
});

test('a worker with hours in any project is not deleted, and no refused edit is left', async ({
  page,
  server,
  admin,
}) => {
  const { project_id } = await diaryOf(server, admin);
  const [{ id: worker_id }] = await admin.list('workers');
  await admin.create('time-entries', { project_id, worker_id, date: '2025-03-10', hours: '8' });
  await openApp(page, server, admin, '/workers');
  await button(page, /^Ivo Ivić/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect(shown(page, /^“Ivo Ivić” cannot be deleted/).first()).toBeVisible();
  await expect(button(page, 'Save')).toBeVisible();
  await expect(page.getByTestId('sync-indicator')).toBeHidden();
});

test('machine hours are entered with a new machine, changed and deleted', async ({ page, server, admin }) => {
  await (await diaryOf(server, admin)).open(page);
  await chip(page, /^Machines/).click();
  await button(page, 'Add hours').click();
  await button(page, /^Machine:/).click();
  await page.getByRole('searchbox').fill('Bager');
  await button(page, 'Create “Bager”').click();
  await button(page, 'Save').click();
  await button(page, /^Bager.*8\.00 h$/).click();
  await textbox(page, 'Hours').fill('6');
  await button(page, 'Save').click();
  await expect.poll(() => admin.list('machine-entries')).toMatchObject([{ hours: '6.00' }]);
  await button(page, /^Bager.*6\.00 h$/).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').last().click();
  await expect.poll(() => admin.list('machine-entries')).toEqual([]);
});
