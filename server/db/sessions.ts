import { randomBytes, randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { sha256 } from '../hash';
import type { Database } from './tables';

const SESSION_DAYS = 90;

/** An address gets its user on first sign-in, or earlier when it is invited. */
export async function userIdFor(db: Database, email: string): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), email })
    .onConflict((clash) => clash.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function openSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expires_at = dayjs().add(SESSION_DAYS, 'day').toISOString();
  await db.deleteFrom('sessions').where('expires_at', '<=', new Date().toISOString()).execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), user_id: userId, expires_at })
    .execute();
  return token;
}

export async function userOfToken(db: Database, token: string): Promise<string | undefined> {
  const session = await db
    .selectFrom('sessions')
    .select('user_id')
    .where('token_hash', '=', sha256(token))
    .where('expires_at', '>', new Date().toISOString())
    .executeTakeFirst();
  return session?.user_id;
}

export async function closeSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', sha256(token)).execute();
}
