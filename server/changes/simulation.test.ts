import { afterAll, expect, test, vi } from 'vitest';

import { freshStorage } from '../test/storage';
import { simulate, simulatedServer } from './test/simulation';

// SEEDS=1000 runs the seeds up to 1,000, and SEEDS=17-17 one of them.
const [last, first = 1] = (process.env.SEEDS ?? '8').split('-').map(Number).reverse();
const seeds = Array.from({ length: last - first + 1 }, (_, at) => first + at);

// Without SMTP the server prints its invitations.
vi.spyOn(console, 'log').mockImplementation(() => undefined);
const storage = await freshStorage('');
const server = await simulatedServer(storage.settings.DATA_DIR);
const tally: Record<string, number> = {};
afterAll(async () => {
  await server.app.close();
  storage.remove();
  if (process.env.SEEDS) console.info(tally);
});

test.each(seeds)('seed %i: each edit is applied once or visibly refused, and all copies agree', (seed) =>
  simulate(seed, server, tally),
);

test.runIf(seeds.length >= 8)('the seeds met every kind of fault', () => {
  const faults = ['dropped', 'doubled', 'delayed', 'app restarts', 'server restarts', 'refused', 'retries'];
  expect(Object.keys(tally)).toEqual(expect.arrayContaining(faults));
});
