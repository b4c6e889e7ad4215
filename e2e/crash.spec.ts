import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { ApiUser } from '../server/test/api-user';
import { startServerProcess } from '../server/test/server-process';
import { freshStorage } from '../server/test/storage';

const KILLS = 50;
const WRITERS = 3;
/** Rows in each table. A batch spans several, so half of one would show. */
const BATCH = { partners: 1, 'library-items': 60, workers: 1 };
const WHOLE = Object.values(BATCH);

function newBatch() {
  const key = randomUUID();
  const writes = Object.entries(BATCH).flatMap(([resource, rows]) =>
    Array.from({ length: rows }, () => ({
      method: 'put',
      resource,
      id: randomUUID(),
      values: resource === 'library-items' ? { short_text: key } : { name: key },
    })),
  );
  return { key, writes };
}
type Batch = ReturnType<typeof newBatch>;

const send = (user: ApiUser, { key, writes }: Batch) =>
  user.call('POST', '~/writes', { writes }, { 'idempotency-key': key });

/** The rows written after `since`, counted by batch and table, as the change feed gives them to devices. */
async function storedSince(user: ApiUser, since: number) {
  const counts = new Map<string, number[]>();
  for (let head = Infinity; since < head;) {
    const page = await user.ok('GET', `~/changes?since=${since}`);
    ({ cursor: since, head } = page);
    for (const [at, resource] of Object.keys(BATCH).entries()) {
      for (const { name, short_text: key = name } of page.changes[resource] ?? []) {
        if (!counts.has(key))
          counts.set(
            key,
            WHOLE.map(() => 0),
          );
        counts.get(key)![at]++;
      }
    }
  }
  return { counts, cursor: since };
}

test(`the server, killed ${KILLS} times in mid-write, loses no acknowledged write and keeps no half batch`, async () => {
  test.setTimeout(1_200_000);
  const storage = await freshStorage();
  let server = await startServerProcess(storage.settings);
  try {
    let user = await server.founder();
    const acknowledged: string[] = [];
    let since = 0;

    for (let kill = 0; kill < KILLS; kill++) {
      const answered: string[] = [];
      const writers = Array.from({ length: WRITERS }, async () => {
        for (;;) {
          const batch = newBatch();
          const answer = await send(user, batch).catch(() => undefined);
          if (!answer) return batch;
          expect(answer.status).toBe(200);
          answered.push(batch.key);
        }
      });
      while (answered.length === 0) await setTimeout(1);
      await setTimeout(kill);
      await server.stop('SIGKILL');
      const unanswered = await Promise.all(writers);

      server = await startServerProcess(storage.settings);
      user = Object.assign(new ApiUser(server.url), { token: user.token, company: user.company });
      const survived = await storedSince(user, since);
      expect([...survived.counts.keys()]).toEqual(expect.arrayContaining(answered));
      for (const counts of survived.counts.values()) expect(counts).toEqual(WHOLE);

      // A retry writes exactly the batches that were not stored.
      for (const batch of unanswered) expect((await send(user, batch)).status).toBe(200);
      const retried = await storedSince(user, survived.cursor);
      const keys = unanswered.map(({ key }) => key);
      expect([...retried.counts.keys()]).toEqual(keys.filter((key) => !survived.counts.has(key)));
      acknowledged.push(...answered, ...keys);
      since = retried.cursor;
    }
    expect((await storedSince(user, 0)).counts).toEqual(new Map(acknowledged.map((key) => [key, WHOLE])));
  } finally {
    await server.stop();
    storage.remove();
  }
});
