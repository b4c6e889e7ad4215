import { Refusal } from '@cbq/domain/refusal';

import { userIdFor } from '../auth/sessions';
import type { CompanyWriter } from '../db/writer';
import type { Feature } from '../feature';

async function checkAnAdminStays(writer: CompanyWriter, leaving: string[]): Promise<void> {
  const admins = await writer.list('members', { role: 'admin' });
  if (admins.every(({ id }) => leaving.includes(id))) throw new Refusal('last_admin');
}

export const team: Feature = {
  guards: {
    members: {
      async beforeSave(writer, member, before) {
        if (member.role !== 'admin') await checkAnAdminStays(writer, [member.id]);
        if (before) return;
        if ((await writer.count('members', { email: member.email })) > 0)
          throw new Refusal('already_member').at('email');
        member.user_id = await userIdFor(writer.db, member.email);
      },
      beforeDelete: (writer, members) =>
        checkAnAdminStays(
          writer,
          members.map(({ id }) => id),
        ),
    },
  },
};
