import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { ApiUser } from '../test/api-user';
import { FROM_SOURCE, startServerProcess } from '../test/server-process';
import { freshStorage } from '../test/storage';
import { startTestServer } from '../test/test-server';
import { openOffice } from './test/office';

const server = await startTestServer();
afterEach(() => void vi.useRealTimers());

test('50 Issue calls at once give 1 to 50, across two processes on PostgreSQL and one on SQLite', async () => {
  const storage = await freshStorage();
  const processes = [await startServerProcess(storage.settings, FROM_SOURCE)];
  onTestFinished(async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    storage.remove();
  });
  if (storage.settings.DATABASE_URL) processes.push(await startServerProcess(storage.settings, FROM_SOURCE));
  const { admin, draft } = await openOffice(processes[0]);
  const callers = processes.map(({ url }) => Object.assign(new ApiUser(url), { token: admin.token }));
  const drafts = await Promise.all(Array.from({ length: 50 }, () => draft()));

  // Each draft is also issued a second time, through the other process where there is one.
  const issueAll = (shift: number) =>
    Promise.all(
      drafts.map(
        async ({ id }, at) =>
          (await callers[(at + shift) % callers.length].ok('POST', `/invoices/${id}/issue`)).number,
      ),
    );
  const [numbers, repeated] = await Promise.all([issueAll(0), issueAll(1)]);
  expect(numbers.toSorted((a, b) => parseInt(a) - parseInt(b))).toEqual(
    drafts.map((_, at) => `${at + 1}-1-1`),
  );
  expect(repeated).toEqual(numbers);
}, 180_000);

test('each series of each company counts by itself', async () => {
  const [ours, theirs] = [await openOffice(server), await openOffice(server)];
  const numbers = [];
  for (const [office, series] of [
    [ours, 'ZG'],
    [ours, 'ST'],
    [theirs, 'ZG'],
    [ours, 'ZG'],
  ] as const)
    numbers.push((await office.issued({ series })).number);
  expect(numbers).toEqual(['1-ZG-1', '1-ST-1', '1-ZG-1', '2-ZG-1']);
});

test('the year turns at midnight in Zagreb', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-12-31T12:00:00Z') });
  const { issued } = await openOffice(server);
  const at = (moment: string) => {
    vi.setSystemTime(new Date(moment));
    return issued();
  };
  await issued();
  expect(await at('2027-12-31T22:59:59Z')).toMatchObject({
    number: '2-1-1',
    issue_date: '2027-12-31',
    issue_time: '23:59:59',
  });
  expect(await at('2027-12-31T23:00:00Z')).toMatchObject({
    number: '1-1-1',
    issue_date: '2028-01-01',
    issue_time: '00:00:00',
    due_date: '2028-01-31',
    payment_ref: 'HR00 1-2028',
  });
  expect((await at('2028-01-01T00:00:00Z')).number).toBe('2-1-1');
});
