import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';

import { version } from '../../package.json';
import { describeRoute } from './openapi';

export async function registerThirdPartyPlugins(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // A small firm may serve plain HTTP on its own network.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
      },
    },
  });
  // Calls carry a token and no cookie, so another origin gains nothing from a user's browser.
  await app.register(cors, {
    methods: ['GET', 'PUT', 'PATCH', 'POST', 'DELETE'],
    exposedHeaders: ['content-disposition'],
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
  await app.register(multipart);
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      info: { title: 'Construction Bill Quantities', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
}
