import { afterEach, expect, test, vi } from 'vitest';

import { freePort } from '../../scripts/postgres.mjs';
import { ApiUser } from '../test/api-user';
import { startTestServer } from '../test/test-server';

const server = await startTestServer();
const strict = await startTestServer({ SIGN_INS_PER_MINUTE: '2' });
const mailless = await startTestServer({
  SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
  LOG_LEVEL: 'silent',
});
const aging = await startTestServer();
afterEach(() => vi.useRealTimers());

async function askForCode(user = new ApiUser(server.url)) {
  const answer = await user.call('POST', '/auth/email', { email: user.email });
  const verify = (code: string) => user.call('POST', '/auth/verify', { email: user.email, code });
  return { user, answer, verify, code: await server.codeFor(user.email) };
}

test('a mailed code signs in once, and is never in the response', async () => {
  const { answer, code, verify } = await askForCode();
  expect([answer.status, answer.body.length]).toEqual([204, 0]);
  expect((await verify(code)).body).toMatchObject({ token: expect.any(String), memberships: [] });
  expect((await verify(code)).body.code).toBe('wrong_code');
});

test('five wrong guesses use a code up', async () => {
  const { code, verify } = await askForCode();
  await Promise.all(Array.from({ length: 5 }, () => verify('wrong')));
  expect((await verify(code)).status).toBe(401);
});

test('a code expires after ten minutes', async () => {
  const { code, verify } = await askForCode();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 11 * 60_000 });
  expect((await verify(code)).status).toBe(401);
});

test('requests are limited by address', async () => {
  const user = new ApiUser(server.url);
  const statuses = [];
  for (let count = 0; count < 6; count++) statuses.push((await askForCode(user)).answer.status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test('requests are limited by caller', async () => {
  await strict.signIn();
  await strict.signIn();
  await expect(strict.signIn()).rejects.toThrow('too_many_requests');
});

test('codes and tokens are stored hashed', async () => {
  const { token } = await server.signIn();
  const { code, user } = await askForCode();
  const { db } = server.app;
  const stored = await db
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('email', '=', user.email)
    .executeTakeFirstOrThrow();
  expect(Object.values(stored)).not.toContain(code);
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
});

test('signing out revokes the token', async () => {
  const user = await server.founder();
  expect((await user.ok('GET', '/auth/me')).memberships).toMatchObject([
    { company_id: user.company, role: 'admin' },
  ]);
  await user.ok('POST', '/auth/sign-out');
  expect((await user.call('GET', '~/projects')).status).toBe(401);
});

test('a failing mail server is reported', async () => {
  await expect(mailless.signIn()).rejects.toThrow('mail_failed');
});

test('a sign-in clears expired sessions and old receipts', async () => {
  const fresh = await aging.founder();
  const write = (user: ApiUser, key: string) =>
    user.call('PATCH', '~', { city: key }, { 'idempotency-key': key });
  const start = Date.now();
  vi.useFakeTimers({ toFake: ['Date'] });
  const signInAfter = (days: number) => {
    vi.setSystemTime(start + days * 86_400_000);
    return aging.signIn(fresh.email);
  };
  await write(fresh, 'Split');
  await write(await signInAfter(100), 'Zadar');
  await signInAfter(181);

  const { db } = aging.app;
  const receipts = await db.selectFrom('write_receipts').select('answer').execute();
  expect(receipts.map(({ answer }) => JSON.parse(answer).city)).toEqual(['Zadar']);
  expect(await db.selectFrom('sessions').selectAll().execute()).toHaveLength(2);
});
