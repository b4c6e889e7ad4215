import { randomUUID } from 'node:crypto';

import { fillLibrary } from '../bench/support/samples';
import { boqPath, button, DESK, openApp, shown, textbox } from './support/app';
import { expect, test as base } from './support/fixtures';
import { openPicker, pick, results, searchBox, storedRows, tapResult } from './support/picker';

const WORDS = 'Iskop Beton Oplata Armatura Žbukanje Estrih Parket Crijep Fasada Ograda'.split(' ');

const test = base.extend<{ boq: any }>({
  boq: async ({ page, server, admin }, provide) => {
    const category = (at: number) => (at < 2 ? 'Radovi' : 'Završni radovi');
    await fillLibrary(
      admin,
      WORDS.map((short_text, at) => ({
        short_text,
        category: category(at),
        unit: at ? 'm²' : 'm³',
        default_price: '10.01',
      })),
    );
    const boq = await admin.createBoq([{ id: randomUUID(), kind: 'section', short_text: 'Radovi' }]);
    await openApp(page, server, admin, boqPath(boq));
    await page.getByTestId('grand-total').waitFor();
    await provide(boq);
  },
});

for (const offline of [false, true]) {
  test(`ten searched items take 22 taps and one write, ${offline ? 'offline' : 'online'}`, async ({
    page,
    context,
    admin,
    boq,
  }) => {
    let writes = 0;
    page.on('response', (response) => (writes += Number(response.request().method() !== 'GET')));
    await page.evaluate(() => {
      window['taps'] = 0;
      addEventListener('pointerdown', () => window['taps']++, true);
    });
    await context.setOffline(offline);
    await openPicker(page);
    for (const word of WORDS) await pick(page, word, '2,5');
    await expect(page.getByTestId('basket')).toContainText('10 items · €250.30');
    await button(page, 'Insert').click();
    await expect(page.getByTestId('grand-total')).toContainText('250.30');
    expect(await page.evaluate(() => window['taps'])).toBe(22);

    await context.setOffline(false);
    await expect.poll(async () => (await admin.ok('GET', `/boqs/${boq.id}`)).total).toBe('250.30');
    await expect.poll(() => writes).toBe(1);
    await button(page, 'Undo').last().click();
    await expect.poll(() => storedRows(admin, boq)).toEqual(['1. Radovi']);
  });
}

test('the keypad takes a formula, a price and the previous quantity; a skipped quantity is 0', async ({
  page,
  admin,
  boq,
}) => {
  const press = async (keys: string) => {
    for (const key of keys) await button(page, key).click();
  };
  await openPicker(page);
  await tapResult(page, 'Beton');
  await press('(2+1.5)×');
  await button(page, 'Next').click();
  await expect(shown(page, 'Invalid formula')).toBeVisible();
  await press('4');
  await textbox(page, 'Price').click();
  await press('20');
  await expect(page.getByTestId('line-amount')).toHaveText('€280.00');
  await button(page, 'Next').click();

  await tapResult(page, 'Oplata');
  await results(page).first().click();
  await button(page, /^Same as previous/).click();
  await button(page, 'Next').click();
  await tapResult(page, 'Parket');
  await button(page, 'Remove').click();
  await tapResult(page, 'Iskop');
  await expect(button(page, /^Same as previous/)).toHaveCount(0);
  await button(page, 'Insert').click();
  await expect
    .poll(() => storedRows(admin, boq))
    .toEqual(['1. Radovi', '1.1. Beton 14.000 20.00', '1.2. Oplata 14.000 10.01', '1.3. Iskop 0.000 10.01']);
});

test('the basket outlives a reload, and its lines are edited, reordered, repeated and removed', async ({
  page,
  admin,
  boq,
}) => {
  await openPicker(page);
  for (const [at, word] of WORDS.slice(0, 3).entries()) await pick(page, word, String(at + 1));
  await button(page, 'Close').click();
  await expect(shown(page, '3 items are waiting in the basket.')).toBeVisible();
  await page.reload();
  await button(page, 'Open').click();
  await page.getByTestId('basket').click();

  const line = (title: string) => page.getByTestId('basket-line').filter({ hasText: title });
  const tool = (title: string, name: string) =>
    line(title).locator('..').getByRole('button', { name, exact: true });
  await tool('Iskop', 'Remove').click();
  await tool('Oplata', 'Move up').click();
  await line('Beton').click();
  await button(page, '7').click();
  await button(page, 'Next').click();
  await tool('Beton', 'Repeat').click();
  await textbox(page, 'Change all prices by').fill('-10');
  await button(page, 'Insert').dblclick();
  await expect
    .poll(() => storedRows(admin, boq))
    .toEqual(['1. Radovi', '1.1. Oplata 3.000 9.01', '1.2. Beton 7.000 9.01', '1.3. Beton 7.000 9.01']);
});

test('the target is shown, and can be a new section or sections by category', async ({
  page,
  admin,
  boq,
}) => {
  await openPicker(page);
  await expect(page.getByTestId('target')).toContainText('1. Radovi');
  await pick(page, 'Crijep', '1');
  await page.getByTestId('target').click();
  await page.getByRole('searchbox', { name: /name a new one/ }).fill('Krov');
  await button(page, /^Create/).click();
  await button(page, 'Insert').click();

  await openPicker(page);
  await expect(page.getByTestId('target')).toContainText('2. Krov, after 2.1.');
  for (const word of ['Parket', 'Iskop']) await pick(page, word, '1');
  await searchBox(page).fill('crijep');
  await expect(results(page)).toContainText('Already at 2.1.');
  await page.getByTestId('target').click();
  await button(page, /^Sections by category/).click();
  await button(page, 'Insert').click();
  await expect
    .poll(async () => (await storedRows(admin, boq)).map((row) => row.replace(' 1.000 10.01', '')))
    .toEqual(['1. Radovi', '1.1. Iskop', '2. Krov', '2.1. Crijep', '3. Završni radovi', '3.1. Parket']);
});

test('on a wide window the whole loop works from the keyboard, beside the bill', async ({
  page,
  admin,
  boq,
}) => {
  await page.setViewportSize(DESK);
  await button(page, 'Insert from library').press('Enter');
  await expect(page.getByTestId('grand-total')).toBeVisible();
  for (const keys of [['o', 'ArrowDown', 'ArrowUp', 'p', 'l'], [...'beton']]) {
    await expect(searchBox(page)).toBeFocused();
    for (const key of [...keys, 'Enter']) await page.keyboard.press(key);
    await expect(textbox(page, 'Quantity')).toBeFocused();
    await page.keyboard.type('2x3\n');
  }
  await expect(searchBox(page)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect
    .poll(() => storedRows(admin, boq))
    .toEqual(['1. Radovi', '1.1. Oplata 6.000 10.01', '1.2. Beton 6.000 10.01']);
});

const MEANWHILE = {
  'their section was deleted': (admin, boq) => admin.ok('DELETE', `~/boq-nodes/${boq.nodes[0].id}`),
  'the bill was locked': (admin, boq) => admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: true }),
};
for (const [what, happen] of Object.entries(MEANWHILE)) {
  test(`items return to the basket when ${what} meanwhile`, async ({ page, context, admin, boq }) => {
    await openPicker(page);
    await pick(page, 'Beton', '2');
    await context.setOffline(true);
    await button(page, 'Insert').click();
    await happen(admin, boq);
    await context.setOffline(false);
    await expect(page.getByTestId('grand-total')).toHaveText('€0.00');
    await admin.ok('PATCH', `~/boqs/${boq.id}`, { locked: false });
    await expect(shown(page, '1 item is waiting in the basket.')).toBeVisible();
    await page.reload();
    await button(page, 'Open').click();
    await button(page, 'Insert').click();
    await expect(page.getByTestId('grand-total')).toHaveText('€20.02');
  });
}

test('a batch stays together when another device inserts at the same spot', async ({
  page,
  context,
  admin,
  boq,
}) => {
  await openPicker(page);
  for (const word of ['Beton', 'Oplata']) await pick(page, word, '1');
  await context.setOffline(true);
  await button(page, 'Insert').click();
  await admin.ok('POST', `/boqs/${boq.id}/nodes`, {
    parent_id: boq.nodes[0].id,
    nodes: [{ short_text: 'A' }, { short_text: 'B' }],
  });
  await context.setOffline(false);
  await expect
    .poll(async () => (await storedRows(admin, boq)).map((row) => row.split(' ')[1]))
    .toEqual(['Radovi', 'A', 'B', 'Beton', 'Oplata']);
});
