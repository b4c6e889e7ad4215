import type { Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { checkAnAdminStays, checkMember } from '@cbq/domain/team';

import { userIdFor } from '../db/sessions';
import type { CompanyWriter } from '../db/writer';
import type { Guards } from '../feature';
import { invite } from './invitation';

type Member = Row<'members'>;

/** Only the added ones, because a member keeps the id of a project that was deleted since. */
async function checkProjectsExist(writer: CompanyWriter, member: Member, before?: Member): Promise<void> {
  const kept = new Set(before?.project_ids);
  const added = new Set(member.project_ids.filter((id) => !kept.has(id)));
  if ((await writer.byId('projects', added)).size < added.size)
    throw new Refusal('unknown_reference', { field: 'project_ids' }).at('project_ids');
}

export const memberGuards: Guards<Member> = {
  async beforeSave(writer, member, before) {
    checkMember(await writer.list('members'), member);
    await checkProjectsExist(writer, member, before);
    if (before) return;
    member.user_id = await userIdFor(writer.db, member.email);
    await invite(writer, member);
  },
  beforeDelete: async (writer, leaving) => checkAnAdminStays(await writer.list('members'), leaving),
};
