import { expect, it } from 'vitest';

import { WorkerPool } from './worker-pool';

const pool = (seconds: number) =>
  new WorkerPool(
    new URL('./test/greedy', import.meta.url),
    { seconds, megabytes: 64 },
    'spreadsheet_too_heavy',
  );

it('stops a job that takes too long', async () => {
  await expect(pool(0.5).run('spin')).rejects.toMatchObject({ code: 'spreadsheet_too_heavy' });
});

it('stops a job that takes too much memory, and serves the next', async () => {
  const workers = pool(3600);
  await expect(workers.run('swell')).rejects.toMatchObject({ code: 'spreadsheet_too_heavy' });
  expect(await workers.run('answer')).toBe('done');
});
