import type { Page } from '@playwright/test';

import { boqPath, button, DESK, openApp } from './support/app';
import { chooseForBill, chooseForRow, expectRows, house, rowOf, section } from './support/bill';
import { expect, test } from './support/fixtures';

type Point = { x: number; y: number };

/** On a row's handle, at this share of the row's height. */
async function handleOf(page: Page, row: string | RegExp, share = 0.5): Promise<Point> {
  await rowOf(page, row).waitFor();
  const { y, height } = (await rowOf(page, row).boundingBox())!;
  return { x: 22, y: y + height * share };
}

async function dragMouse(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 5 });
}

async function slideFinger(page: Page, from: Point, to: Point) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let share = 0.125; share <= 1; share += 0.125)
    await touch('touchMove', [{ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }]);
  await touch('touchEnd', []);
}

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('an item is dragged into another section, and a section with its rows', async ({
    page,
    server,
    admin,
  }) => {
    await openApp(page, server, admin, boqPath(await admin.createBoq(house())));
    await chooseForBill(page, 'Select and reorder');
    await slideFinger(page, await handleOf(page, 'Iskop'), await handleOf(page, 'Zidanje', 0.8));
    await expect(rowOf(page, '2.2. Iskop')).toBeVisible();
    await slideFinger(page, await handleOf(page, 'Zidarski'), await handleOf(page, 'Zemljani', 0.2));
    await button(page, 'Done').click();
    await expectRows(page, [
      '1. Zidarski radovi',
      '1.1. Zidanje',
      '1.2. Iskop',
      '1.3. Žbukanje',
      '2. Zemljani radovi',
      '2.1. Odvoz',
    ]);
  });

  test('a swipe, also with a mouse, inserts, duplicates and deletes', async ({ page, server, admin }) => {
    await openApp(page, server, admin, boqPath(await admin.createBoq(house())));
    const swipe = async (row: string, action: string) => {
      const { y } = await handleOf(page, row);
      await slideFinger(page, { x: 320, y }, { x: 40, y });
      // Chromium may swallow a tap that follows a fling at once.
      await button(page, action).click();
      await expect(button(page, action)).toBeHidden();
    };
    const { y } = await handleOf(page, 'Odvoz', 0.3);
    await dragMouse(page, { x: 320, y }, { x: 40, y });
    await page.mouse.up();
    await button(page, 'Insert').click();
    await button(page, 'Close').click();
    await expect(button(page, 'Insert')).toBeHidden();

    await swipe('Žbukanje', 'Delete');
    await expect(page.getByTestId('grand-total')).toHaveText('€100.00');
    await swipe('Iskop', 'Duplicate');
    await expect(page.getByTestId('grand-total')).toHaveText('€200.00');
  });
});

test('a mouse drags a row deep in a bill of 5,000, and the list scrolls under it', async ({
  page,
  server,
  admin,
}) => {
  const nodes = Array.from({ length: 200 }, (_, group) =>
    section(
      `Grupa ${group + 1}`,
      Array.from({ length: 24 }, (_, at) => ({ short_text: `Stavka ${group + 1}/${at + 1};` })),
    ),
  );
  const boq = await admin.createBoq(nodes.flat());
  const numberOf = async (text: string) =>
    (await admin.ok('GET', `/boqs/${boq.id}`)).nodes.find(({ short_text }) => short_text === text).number;
  await page.setViewportSize(DESK);
  await openApp(page, server, admin, boqPath(boq));
  await button(page, 'Find in this bill').click();
  await page.getByRole('searchbox').fill('160/23;');
  await chooseForRow(page, '160.23. Stavka 160/23;', 'Show in the bill');
  await expect(rowOf(page, '161/2;')).toBeInViewport();

  await dragMouse(page, await handleOf(page, '160/23;'), await handleOf(page, '161/2;', 0.8));
  await expect(page.getByText('Into 161. Grupa 161')).toBeVisible();
  await page.mouse.up();
  await expect.poll(() => numberOf('Stavka 160/23;')).toBe('161.3.');

  await dragMouse(page, await handleOf(page, '160/23;'), { x: 22, y: 720 });
  await expect(page.getByText(/^Into 1(6[3-9]|[7-9]\d)\./)).toBeVisible();
  await page.mouse.move(22, 400);
  await page.mouse.up();
  await expect.poll(async () => parseInt(await numberOf('Stavka 160/23;'))).toBeGreaterThan(161);
});
