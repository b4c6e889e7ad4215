import { Refusal } from '@cbq/domain/refusal';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web build. An address that is neither a file nor the API is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  // Validators come from a file's size and date, which an npm package keeps the same from build to build.
  const validators = { etag: false, lastModified: false };
  if (root) await app.register(fastifyStatic, { root, wildcard: false, cacheControl: false, ...validators });

  app.addHook('onSend', async (request, reply) => {
    // These names hold a hash of the content.
    const hashed = /^\/(_expo|assets)\//.test(request.url) && reply.statusCode === 200;
    if (!reply.hasHeader('cache-control'))
      reply.header('cache-control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
  });

  app.setNotFoundHandler((request, reply) => {
    const screen = request.method === 'GET' && !/^\/(api|_expo|assets)(\/|$)/.test(request.url);
    if (!root || !screen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
