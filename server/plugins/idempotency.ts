import { Refusal } from '@cbq/domain/refusal';
import type { FastifyRequest } from 'fastify';

import { sha256 } from '../auth/hash';
import type { Database } from '../db/tables';

/** Does the work unless this Idempotency-Key has done it already. The receipt commits with the work. */
export async function once<T>(
  request: FastifyRequest,
  transaction: Database,
  work: () => Promise<T>,
): Promise<T> {
  const header = request.headers['idempotency-key'];
  if (typeof header !== 'string') return work();

  const owner = { user_id: request.userId, key: sha256(header) };
  // The raw body, because parsing fills in defaults, such as new ids, that differ on a retry.
  const fingerprint = sha256(`${request.method} ${request.url} ${request.bodyText}`);
  const receipt = await transaction
    .selectFrom('write_receipts')
    .select(['fingerprint', 'answer'])
    .where((where) => where.and(owner))
    .executeTakeFirst();
  if (receipt) {
    if (receipt.fingerprint !== fingerprint) throw new Refusal('key_reused');
    return JSON.parse(receipt.answer) as T;
  }

  const result = await work();
  const answer = JSON.stringify(result ?? null);
  await transaction
    .insertInto('write_receipts')
    .values({ ...owner, fingerprint, answer, created_at: new Date().toISOString() })
    .execute();
  return result;
}
