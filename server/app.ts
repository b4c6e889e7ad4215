import Fastify, { type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { auth } from './auth/routes';
import { boqs } from './boqs/routes';
import { certificates } from './certificates/routes';
import { changes } from './changes/routes';
import { companies } from './companies/routes';
import { openDatabase } from './db/open';
import { diary } from './diary/guards';
import { documents } from './documents/routes';
import { exporting } from './exports/routes';
import type { Api } from './feature';
import { invoices } from './invoices/routes';
import { library } from './library/routes';
import { requireSignIn } from './plugins/authentication';
import { answerError } from './plugins/errors';
import { rememberRefusals } from './plugins/idempotency';
import { handleJson } from './plugins/json';
import { createMailer } from './plugins/mailer';
import { registerThirdPartyPlugins } from './plugins/third-party';
import { serveWebApp } from './plugins/web-app';
import { projects } from './projects/guards';
import { installFeatures } from './resources/installed';
import { resources } from './resources/routes';
import type { Settings } from './settings';
import { sheets } from './sheets/routes';
import { stock } from './stock/routes';
import { team } from './team/routes';
import { tenders } from './tenders/routes';

const FEATURES = [
  auth,
  companies,
  resources,
  changes,
  projects,
  boqs,
  library,
  sheets,
  exporting,
  team,
  tenders,
  certificates,
  invoices,
  diary,
  stock,
  documents,
];

function addRoutes(api: Api): void {
  const config = { public: true };
  requireSignIn(api);
  rememberRefusals(api);
  api.get('/health', { config, schema: { summary: '200 when ready' } }, async () => {
    await sql`select 1`.execute(api.db);
    return { status: 'ok' };
  });
  api.get('/openapi.json', { config, schema: { summary: 'This document' } }, () => api.swagger());
  for (const { routes } of FEATURES) routes?.(api);
}

export async function buildApp(settings: Settings, webRoot?: string): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: answerError,
  });
  const db = await openDatabase(settings);
  app.decorate('db', db).decorate('settings', settings).decorate('mailer', createMailer(settings, app.log));
  app.addHook('onClose', () => db.destroy());
  installFeatures(FEATURES);

  app.setErrorHandler(answerError);
  handleJson(app);
  await registerThirdPartyPlugins(app);
  await serveWebApp(app, webRoot);
  await app.register(async (api) => addRoutes(api.withTypeProvider<ZodTypeProvider>()), { prefix: '/api' });
  return app;
}
