import { INVITATION_MAIL } from '@cbq/domain/locales/mail';
import type { FastifyRequest } from 'fastify';

import { CompanyWriter } from '../db/writer';
import { languageOf } from '../plugins/language';

/** Mails the member once the write is committed. A mail that fails undoes nothing, and is marked on the member. */
export async function invite(
  writer: CompanyWriter,
  { id, email }: { id: string; email: string },
): Promise<void> {
  const { actor } = writer;
  const { name: company } = await writer.get('companies', actor.company_id);
  const { email: inviter } = await writer.get('members', actor.member_id);

  writer.afterCommit.push(async (request: FastifyRequest) => {
    const { db, mailer } = request.server;
    const appUrl = `${request.protocol}://${request.host}`;
    const mail = INVITATION_MAIL[languageOf(request)]({ company, inviter, email, appUrl });
    if (await mailer({ ...mail, to: email, printed: `Invitation for ${email}: sign in at ${appUrl}` }))
      return;
    await CompanyWriter.transact(db, actor, async (marker) => {
      const member = await marker.find('members', id);
      if (member) await marker.update('members', member, { invitation_failed: true });
    });
  });
}
