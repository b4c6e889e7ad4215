import { expect, type Page } from '@playwright/test';

import { button, textbox } from './app';

export const searchBox = (page: Page) => page.getByRole('searchbox', { name: 'Search the library' });
export const results = (page: Page) => page.getByTestId('result');
export const openPicker = (page: Page) => button(page, 'Insert from library').click();

/** Types over the selected search text, and taps the result. */
export async function tapResult(page: Page, title: string) {
  await expect(searchBox(page)).toBeFocused();
  await page.keyboard.type(title.replace('Ž', 'z'));
  await results(page).filter({ hasText: title }).first().click();
  await expect(textbox(page, 'Quantity')).toBeFocused();
}

export async function pick(page: Page, title: string, quantity: string) {
  await tapResult(page, title);
  await page.keyboard.type(quantity);
  await button(page, 'Next').click();
}

/** The stored bill, a line a row: "1.2. Beton 2.000 10.00". */
export async function storedRows(user, boq): Promise<string[]> {
  const { nodes } = await user.ok('GET', `/boqs/${boq.id}`);
  return nodes.map(({ number, short_text, kind, quantity, unit_price }) =>
    [number, short_text, ...(kind === 'item' ? [quantity, unit_price] : [])].join(' '),
  );
}
