import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };
const exclude = ['**/node_modules/**', '**/*.shared.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'quick', include: ['{domain,server}/**/*.test.ts'], exclude, ...timeouts } },
      // The server tests again, on the PostgreSQL that TEST_DATABASE_URL names.
      { test: { name: 'postgres', include: ['server/**/*.test.ts'], exclude, ...timeouts } },
      // Tests that read ../shared.
      {
        test: {
          name: 'shared',
          include: ['{domain,server,bench}/**/*.shared.test.ts'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});
