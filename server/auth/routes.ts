import { type Account, account, codeAnswer, codeRequest } from '@cbq/domain/account';
import { SIGN_IN_MAIL } from '@cbq/domain/locales/mail';
import { Refusal } from '@cbq/domain/refusal';
import { z } from 'zod';

import { closeSession, openSession, userIdFor } from '../db/sessions';
import type { Database } from '../db/tables';
import type { Feature } from '../feature';
import { tokenOf } from '../plugins/authentication';
import { forgetOldReceipts } from '../plugins/idempotency';
import { languageOf } from '../plugins/language';
import { CODE_MINUTES, issueCode, redeemCode } from './codes';

async function accountOf(db: Database, userId: string): Promise<Account> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('members')
    .innerJoin('companies', 'companies.id', 'members.company_id')
    .select(['members.id', 'members.company_id', 'companies.name as company_name', 'members.role'])
    .where('members.user_id', '=', userId)
    .where('members.deleted', '=', 0)
    .orderBy('companies.name')
    .execute();
  return { user, memberships };
}

export const auth: Feature = {
  routes(api) {
    const { db, mailer, settings } = api;
    const tags = ['auth'];
    const config = { public: true, rateLimit: { max: settings.SIGN_INS_PER_MINUTE, timeWindow: '1 minute' } };

    api.post(
      '/auth/email',
      { config, schema: { tags, summary: 'Email a sign-in code', body: codeRequest } },
      async (request, reply) => {
        const { email } = request.body;
        const code = await issueCode(db, email);
        const mail = SIGN_IN_MAIL[languageOf(request)](code, CODE_MINUTES);
        if (!(await mailer({ ...mail, to: email, printed: `Sign-in code for ${email}: ${code}` })))
          throw new Refusal('mail_failed');
        return reply.status(204).send();
      },
    );

    api.post(
      '/auth/verify',
      {
        config,
        schema: {
          tags,
          summary: 'Trade the code for a token',
          body: codeAnswer,
          response: { 200: account.extend({ token: z.string() }) },
        },
      },
      async ({ body: { email, code } }) => {
        await redeemCode(db, email, code);
        // Everyone must sign in now and then, so this needs no timer.
        await forgetOldReceipts(db);
        const userId = await userIdFor(db, email);
        return { token: await openSession(db, userId), ...(await accountOf(db, userId)) };
      },
    );

    api.get(
      '/auth/me',
      { schema: { tags, summary: 'The user and their companies', response: { 200: account } } },
      (request) => accountOf(db, request.userId),
    );

    api.post('/auth/sign-out', { schema: { tags, summary: 'Revoke this token' } }, async (request, reply) => {
      await closeSession(db, tokenOf(request));
      return reply.status(204).send();
    });
  },
};
