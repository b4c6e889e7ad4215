import type { Page } from '@playwright/test';

import { button } from './app';

/** Opens one of the editor's ways to bring rows in. */
export async function bringRows(page: Page, action: string) {
  await button(page, /^(Add|Dodaj)$/).click();
  await button(page, action).click();
}

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^(Choose a file|Odaberi datoteku)$/).click(),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
