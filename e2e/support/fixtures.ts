import { test as base, expect } from '@playwright/test';

import type { ApiUser } from '../../server/test/api-user';
import { type ServerProcess, startServerProcess } from '../../server/test/server-process';
import { freshStorage } from '../../server/test/storage';

export { expect };

/** `server` is the built server on an empty database. `admin` is the founder of a new company on it. */
export const test = base.extend<{ admin: ApiUser }, { server: ServerProcess }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    async ({}, provide) => {
      const storage = await freshStorage();
      const server = await startServerProcess(storage.settings);
      await provide(server);
      await server.stop();
      storage.remove();
    },
    { scope: 'worker' },
  ],
  admin: async ({ server }, provide) => provide(await server.founder()),
  page: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});
