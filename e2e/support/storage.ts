import type { Page } from '@playwright/test';

/** The keys of what the app keeps in the browser. */
export const storedKeys = (page: Page) =>
  page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('construction-bill-quantities');
        opening.onsuccess = () => {
          const keys = opening.result.transaction('values').objectStore('values').getAllKeys();
          keys.onsuccess = () => resolve(keys.result as string[]);
        };
      }),
  );

export const storedCount = async (page: Page, part: string) =>
  (await storedKeys(page)).filter((key) => key.includes(part)).length;
