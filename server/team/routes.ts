import { requireRole } from '@cbq/domain/access';
import { ENTITIES, type Row } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { checkAnAdminStays, checkMember, checkNameFree } from '@cbq/domain/team';
import type { z } from 'zod';

import { userIdFor } from '../db/sessions';
import type { CompanyWriter } from '../db/writer';
import { type Feature, idParams } from '../feature';
import { readRow, writeRow } from '../plugins/company-access';
import { invite } from './invitation';
import { seriesGuards } from './series';

type Member = Row<'members'>;

/** Only the added ones, because a member keeps the id of a project that was deleted since. */
async function checkProjectsExist(writer: CompanyWriter, member: Member, before?: Member): Promise<void> {
  const kept = new Set(before?.project_ids);
  const added = new Set(member.project_ids.filter((id) => !kept.has(id)));
  if ((await writer.byId('projects', added)).size < added.size)
    throw new Refusal('unknown_reference', { field: 'project_ids' }).at('project_ids');
}

export const team: Feature = {
  routes(api) {
    const member: z.ZodType = ENTITIES.members.row;
    api.post(
      '/members/:id/invite',
      {
        config: { rateLimit: { max: api.settings.SIGN_INS_PER_MINUTE, timeWindow: '1 minute' } },
        schema: {
          tags: ['members'],
          summary: 'Mail the invitation again',
          params: idParams,
          response: { 200: member },
        },
      },
      async (request) => {
        const { id } = request.params;
        await writeRow(request, 'members', id, async (writer, row) => {
          requireRole(writer.actor, ['admin']);
          await invite(writer, await writer.update('members', row, { invitation_failed: false }));
        });
        const { row } = await readRow(request, 'members', id);
        if (row.invitation_failed) throw new Refusal('mail_failed');
        return row;
      },
    );
  },

  guards: {
    members: {
      async beforeSave(writer, member, before) {
        checkMember(await writer.list('members'), member);
        await checkProjectsExist(writer, member, before);
        if (before) return;
        member.user_id = await userIdFor(writer.db, member.email);
        await invite(writer, member);
      },
      beforeDelete: async (writer, leaving) => checkAnAdminStays(await writer.list('members'), leaving),
    },
    units: { beforeSave: async (writer, unit) => checkNameFree(await writer.list('units'), unit) },
    'invoice-series': seriesGuards,
  },
};
