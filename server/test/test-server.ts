import { text } from 'node:stream/consumers';

import type { FastifyInstance } from 'fastify';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

import { buildApp } from '../app';
import { readSettings } from '../settings';
import { People } from './api-user';
import { freshStorage } from './storage';

async function startSmtp() {
  const inbox = new Map<string, string>();
  /** Addresses that the mail server turns away. */
  const bouncing = new Set<string>();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(bouncing.has(address) ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return { smtp, inbox, bouncing, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}

/** The real server in this process, with a real database and SMTP. Await it at the top of a test file. */
export async function startTestServer(
  overrides: Record<string, string> = {},
): Promise<People & { app: FastifyInstance; inbox: Map<string, string>; bouncing: Set<string> }> {
  const { smtp, inbox, bouncing, url: SMTP_URL } = await startSmtp();
  const storage = await freshStorage();
  const app = await buildApp(
    readSettings({ ...storage.settings, SMTP_URL, SIGN_INS_PER_MINUTE: '10000', ...overrides }),
  );
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  afterAll(async () => {
    await app.close();
    smtp.close();
    storage.remove();
  });
  const codeFor = async (email: string) => /\b\d{6}\b/.exec(inbox.get(email)!.split('\r\n\r\n')[1])![0];
  return Object.assign(new People(url, codeFor), { app, inbox, bouncing });
}
