import { Refusal } from '@cbq/domain/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { userOfToken } from '../db/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
  }
  interface FastifyContextConfig {
    /** The route needs no sign-in. Every other route does. */
    public?: boolean;
  }
}

export const tokenOf = (request: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

export function requireSignIn(api: FastifyInstance): void {
  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.config.public) return;
    const userId = await userOfToken(api.db, tokenOf(request));
    if (!userId) throw new Refusal('signed_out');
    request.userId = userId;
  });
}
