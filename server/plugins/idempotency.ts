import { Refusal } from '@cbq/domain/refusal';
import { isEditCall, isRefusal } from '@cbq/domain/sync';
import dayjs from 'dayjs';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database, Tables } from '../db/tables';
import { sha256 } from '../hash';

type Receipt = Tables['write_receipts'];
type Ticket = Pick<Receipt, 'user_id' | 'key' | 'fingerprint'>;

const DONE = 200;
/** Far longer than a device waits to send an unanswered edit again. */
const RECEIPT_DAYS = 180;

function ticketOf(request: FastifyRequest): Ticket | undefined {
  const header = request.headers['idempotency-key'];
  if (typeof header !== 'string' || header === '' || request.method === 'GET') return undefined;
  // The raw body, because parsing fills in defaults, such as new ids, that differ on a retry.
  const fingerprint = sha256(`${request.method} ${request.url} ${request.bodyText}`);
  return { user_id: request.userId, key: sha256(header), fingerprint };
}

/** Stores the receipt and returns nothing, or returns the one that its key has already. */
async function claim(db: Database, receipt: Receipt): Promise<Receipt | undefined> {
  // Inserting first makes a twin call wait for this one, even where they hold no lock in common.
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('write_receipts')
    .values(receipt)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return undefined;
  return db
    .selectFrom('write_receipts')
    .selectAll()
    .where((where) => where.and({ user_id: receipt.user_id, key: receipt.key }))
    .executeTakeFirst();
}

const receiptFor = (ticket: Ticket, status: number, answer: string): Receipt => ({
  ...ticket,
  status,
  answer,
  created_at: new Date().toISOString(),
});

/** Does the work unless this Idempotency-Key has done it already. The receipt commits with the work. */
export async function once<T>(
  request: FastifyRequest,
  transaction: Database,
  work: () => Promise<T>,
): Promise<T> {
  const ticket = ticketOf(request);
  if (!ticket) return work();

  const first = await claim(transaction, receiptFor(ticket, DONE, ''));
  if (first) {
    const same = first.fingerprint === ticket.fingerprint;
    if (same && first.status === DONE) return JSON.parse(first.answer) as T;
    // For a call that was refused before, `rememberRefusals` puts the first answer in place of this one.
    // Once corrected, such a call may keep its key.
    if (same || first.status === DONE) throw new Refusal('key_reused');
  }

  const result = await work();
  const { user_id, key, ...outcome } = receiptFor(ticket, DONE, JSON.stringify(result ?? null));
  await transaction
    .updateTable('write_receipts')
    .set(outcome)
    .where((where) => where.and({ user_id, key }))
    .execute();
  return result;
}

export async function forgetOldReceipts(db: Database): Promise<void> {
  const oldest = dayjs().subtract(RECEIPT_DAYS, 'day').toISOString();
  await db.deleteFrom('write_receipts').where('created_at', '<', oldest).execute();
}

/**
 * An edit's first answer stands, even when it is no. Otherwise a copy that was held up in the network
 * could apply after the user saw it refused, or an applied edit be reported refused on a retry.
 */
export function rememberRefusals(api: FastifyInstance): void {
  api.addHook('onSend', async (request, reply, payload) => {
    const path = request.url.slice(api.prefix.length);
    const refusedEdit = isRefusal(reply.statusCode) && isEditCall(request.method, path);
    const ticket = refusedEdit && request.userId && ticketOf(request);
    if (!ticket) return payload;

    const first = await claim(api.db, receiptFor(ticket, reply.statusCode, String(payload)));
    if (first?.fingerprint !== ticket.fingerprint) return payload;
    void reply.status(first.status);
    return first.answer;
  });
}
