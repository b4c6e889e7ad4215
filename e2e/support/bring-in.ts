import type { Page } from '@playwright/test';

import { button } from './app';
import { giveFile } from './choose';

/** Opens one of the editor's ways to bring rows in. */
export async function bringRows(page: Page, action: string) {
  await button(page, /^(Add|Dodaj)$/).click();
  await button(page, action).click();
}

export const chooseFile = (page: Page, name: string, buffer: Buffer) =>
  giveFile(page, /^(Choose a file|Odaberi datoteku)$/, {
    name,
    buffer,
    mimeType: 'application/octet-stream',
  });
