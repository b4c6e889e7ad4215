import type { FileChooser, Page } from '@playwright/test';

import { button } from './app';

/** Opens the field with this label, and picks the first choice that starts with `name`. */
export async function choose(page: Page, label: string, name: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await page.getByRole('dialog').last().getByRole('button', { name }).first().click();
}

/** Presses the button that opens the system's picker, and gives it this file. */
export async function giveFile(
  page: Page,
  opener: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, opener).click()]);
  await chooser.setFiles(file);
}
