import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { button } from './app';

/** A section and its items, for an insert. */
export function section(short_text: string, items: object[], fields = {}) {
  const id = randomUUID();
  return [
    { id, kind: 'section', short_text, ...fields },
    ...items.map((item) => ({ parent_id: id, ...item })),
  ];
}

/** Worth 400.00: 100.00 and 300.00, with one item unpriced and one without a quantity. */
export const house = () => [
  ...section('Zemljani radovi', [
    { short_text: 'Iskop', unit: 'm³', formula: '2*(3+2)', unit_price: '10' },
    { short_text: 'Odvoz', unit: 'm³', quantity: '8' },
  ]),
  ...section('Zidarski radovi', [
    { short_text: 'Zidanje', unit: 'm²', unit_price: '40' },
    { short_text: 'Žbukanje', unit: 'm²', quantity: '20', unit_price: '15' },
  ]),
];

export const rowOf = (page: Page, text: string | RegExp) =>
  page.getByTestId('bill-row').filter({ hasText: text, visible: true });

/** Goes through a row's menu. */
export async function chooseForRow(page: Page, row: string, ...actions: (string | RegExp)[]) {
  for (const name of [`Actions for ${row}`, ...actions]) await button(page, name).click();
}

export async function chooseForBill(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(page, action).click();
}

/** The list recycles its rows, so their order is the one on the screen, not the one in the page. */
export async function expectRows(page: Page, titles: string[]) {
  const read = () =>
    page
      .getByRole('button', { name: /^Actions for / })
      .evaluateAll((buttons) =>
        buttons
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((each) => each.ariaLabel!.replace('Actions for ', '')),
      );
  await expect.poll(read).toEqual(titles);
}
