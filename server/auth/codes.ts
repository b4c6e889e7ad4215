import { randomInt, randomUUID } from 'node:crypto';

import { Refusal } from '@cbq/domain/refusal';
import dayjs from 'dayjs';
import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { sha256 } from '../hash';

export const CODE_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const MAX_UNUSED_CODES = 5;

const oldestValid = (): string => dayjs().subtract(CODE_MINUTES, 'minute').toISOString();

/** A new code voids the earlier ones. They stay until they expire, and so limit the rate for the address. */
export function issueCode(db: Database, email: string): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('sign_in_codes').where('created_at', '<', oldestValid()).execute();
    const voided = await transaction
      .updateTable('sign_in_codes')
      .set({ attempts: MAX_ATTEMPTS })
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    if (voided.numUpdatedRows >= MAX_UNUSED_CODES) throw new Refusal('too_many_requests');

    const id = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await transaction
      .insertInto('sign_in_codes')
      .values({ id, email, code_hash: sha256(id + code), attempts: 0, created_at: new Date().toISOString() })
      .execute();
    return code;
  });
}

export async function redeemCode(db: Database, email: string, code: string): Promise<void> {
  // Counting the attempt and reading the hash in one statement keeps parallel guesses within the limit.
  const live = await db
    .updateTable('sign_in_codes')
    .set({ attempts: sql`attempts + 1` })
    .where('email', '=', email)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('created_at', '>=', oldestValid())
    .returning(['id', 'code_hash'])
    .execute();
  if (!live.some(({ id, code_hash }) => code_hash === sha256(id + code))) throw new Refusal('wrong_code');
  const used = await db.deleteFrom('sign_in_codes').where('email', '=', email).executeTakeFirstOrThrow();
  if (used.numDeletedRows === 0n) throw new Refusal('wrong_code');
}
