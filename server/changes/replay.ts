import { type EditCall, isRefusal } from '@cbq/domain/sync';
import type { FastifyRequest } from 'fastify';

/** Well inside a device's timeout. It sends the unanswered calls again. */
const LONGEST_MS = 5000;

interface Answer {
  status: number;
  body: unknown;
}

/** Who calls, in which language, and by which address, which an invitation names. */
const CALLER_HEADERS = /^(authorization|accept-language|host|x-forwarded-.+)$/;

/**
 * Spares a long queue one round trip an edit. Each call passes through its own route, with its own
 * checks, transaction and receipt. The answers end at a call to try again, or when time is up.
 */
export async function replay(request: FastifyRequest, prefix: string, calls: EditCall[]): Promise<Answer[]> {
  const passedOn = Object.entries(request.headers).filter(([name]) => CALLER_HEADERS.test(name));
  const answers: Answer[] = [];
  const deadline = Date.now() + LONGEST_MS;
  for (const { method, path, key, body } of calls) {
    const response = await request.server.inject({
      method,
      url: prefix + path,
      payload: body,
      remoteAddress: request.socket.remoteAddress,
      headers: {
        ...Object.fromEntries(passedOn),
        'content-type': 'application/json',
        'idempotency-key': key,
      },
    });
    const status = response.statusCode;
    answers.push({ status, body: response.json() });
    if ((status !== 200 && !isRefusal(status)) || Date.now() > deadline) break;
  }
  return answers;
}
