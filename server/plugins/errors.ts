import { Refusal } from '@cbq/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { languageOf } from './language';

/** As the file system, SQLite and PostgreSQL say it. */
const DISK_FULL = new Set(['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100']);

function refusalFor(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (DISK_FULL.has(error.code)) return new Refusal('disk_full');
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 429) return new Refusal('too_many_requests');
  return status < 500 ? new Refusal('bad_request', { cause: error.message }) : new Refusal('server_error');
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error);
  if (refusal.code === 'server_error' || refusal.code === 'disk_full') request.log.error(error);
  const language = languageOf(request);
  void reply
    .status(refusal.status)
    .type('application/json')
    .send({ code: refusal.code, message: refusal.text(language), details: refusal.details?.(language) });
}
