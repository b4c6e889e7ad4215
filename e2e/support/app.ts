import type { Page } from '@playwright/test';

import type { ApiUser, People } from '../../server/test/api-user';

export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

/** Signs in through the screen, in either language. */
export async function signIn(page: Page, server: People, email: string) {
  await page.getByRole('textbox', { name: /^(Email|E-pošta)$/ }).fill(email);
  await page.keyboard.press('Enter');
  const code = page.getByRole('textbox', { name: /^(Sign-in code|Kôd za prijavu)$/ });
  await code.fill(await server.codeFor(email));
  await page.keyboard.press('Enter');
  await code.waitFor({ state: 'detached' });
}

/** Signs a member of one company in, and opens `path`. */
export async function openApp(page: Page, server: People, user: ApiUser, path = '/') {
  await page.goto(server.url);
  await signIn(page, server, user.email);
  await page.getByRole('tab').first().waitFor();
  if (path !== '/') await page.goto(server.url + path);
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const textbox = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });
export const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const boqPath = (boq: { id: string; project_id: string }) =>
  `/projects/${boq.project_id}/boqs/${boq.id}`;
