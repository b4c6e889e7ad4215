import { Refusal } from '@cbq/domain/refusal';
import { isEditCall, isRefusal } from '@cbq/domain/sync';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { sha256 } from '../auth/hash';
import type { Database, Tables } from '../db/tables';

type Receipt = Tables['write_receipts'];
type Ticket = Pick<Receipt, 'user_id' | 'key' | 'fingerprint'>;

const DONE = 200;

function ticketOf(request: FastifyRequest): Ticket | undefined {
  const header = request.headers['idempotency-key'];
  if (typeof header !== 'string') return undefined;
  // The raw body, because parsing fills in defaults, such as new ids, that differ on a retry.
  const fingerprint = sha256(`${request.method} ${request.url} ${request.bodyText}`);
  return { user_id: request.userId, key: sha256(header), fingerprint };
}

function findReceipt(db: Database, { user_id, key }: Ticket): Promise<Receipt | undefined> {
  return db
    .selectFrom('write_receipts')
    .selectAll()
    .where((where) => where.and({ user_id, key }))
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

  const receipt = await findReceipt(transaction, ticket);
  if (receipt) {
    const same = receipt.fingerprint === ticket.fingerprint;
    if (same && receipt.status === DONE) return JSON.parse(receipt.answer) as T;
    // For a call that was refused before, `rememberRefusals` puts the first answer in place of this one.
    if (same || receipt.status === DONE) throw new Refusal('key_reused');
    // A refused call that has been corrected may keep its key.
    await transaction
      .deleteFrom('write_receipts')
      .where((where) => where.and({ user_id: ticket.user_id, key: ticket.key }))
      .execute();
  }

  const result = await work();
  await transaction
    .insertInto('write_receipts')
    .values(receiptFor(ticket, DONE, JSON.stringify(result ?? null)))
    .execute();
  return result;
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

    await api.db
      .insertInto('write_receipts')
      .values(receiptFor(ticket, reply.statusCode, String(payload)))
      .onConflict((clash) => clash.doNothing())
      .execute();
    const first = await findReceipt(api.db, ticket);
    if (first?.fingerprint !== ticket.fingerprint) return payload;
    void reply.status(first.status);
    return first.answer;
  });
}
