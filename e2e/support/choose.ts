import type { Page } from '@playwright/test';

/** Opens the field with this label, and picks the first choice that starts with `name`. */
export async function choose(page: Page, label: string, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('dialog').last().getByRole('button', { name }).first().click();
}
