import { randomUUID } from 'node:crypto';

import { fillLibrary } from '../bench/support/samples';
import { boqPath, button, openApp, shown, textbox } from './support/app';
import { expect, test } from './support/fixtures';

const WORDS = [
  'Iskop',
  'Beton',
  'Oplata',
  'Armatura',
  'Žbukanje',
  'Estrih',
  'Parket',
  'Crijep',
  'Fasada',
  'Ograda',
];

async function openPicker(page, server, admin) {
  await fillLibrary(
    admin,
    WORDS.map((short_text) => ({ short_text, unit: 'm²', default_price: '10.01' })),
  );
  const boq = await admin.createBoq([{ id: randomUUID(), kind: 'section', short_text: 'Radovi' }]);
  await openApp(page, server, admin, boqPath(boq));
  await button(page, 'Insert from library').click();
  return boq;
}

async function pick(page, word: string) {
  await expect(page.getByRole('searchbox', { name: 'Search the library' })).toBeFocused();
  await page.keyboard.type(word.replace('Ž', 'z'));
  await page.getByTestId('result').filter({ hasText: word }).click();
  await expect(textbox(page, 'Quantity')).toBeFocused();
  await page.keyboard.type('2,5');
  await button(page, 'Next').click();
}

for (const offline of [false, true]) {
  // One tap opens, two take each item, and one inserts.
  test(`ten searched items take 22 taps and one write, ${offline ? 'offline' : 'online'}`, async ({
    page,
    context,
    server,
    admin,
  }) => {
    const boq = await openPicker(page, server, admin);
    let writes = 0;
    page.on('response', (response) => (writes += Number(response.request().method() !== 'GET')));
    await context.setOffline(offline);
    for (const word of WORDS) await pick(page, word);
    await button(page, 'Insert').click();
    await expect(page.getByTestId('grand-total')).toContainText('250.30');

    await context.setOffline(false);
    await expect.poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('250.30');
    await expect.poll(() => writes).toBe(1);
  });
}

test('items return to the basket when their section was deleted meanwhile', async ({
  page,
  context,
  server,
  admin,
}) => {
  const boq = await openPicker(page, server, admin);
  await pick(page, 'Beton');
  await context.setOffline(true);
  await button(page, 'Insert').click();
  await admin.ok('DELETE', `~/boq-nodes/${boq.nodes[0].id}`);
  await context.setOffline(false);
  await expect(shown(page, '1 item is waiting in the basket.')).toBeVisible();
  await page.reload();
  await expect(shown(page, '1 item is waiting in the basket.')).toBeVisible();
});
