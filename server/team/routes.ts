import { requireRole } from '@cbq/domain/access';
import { ENTITIES } from '@cbq/domain/models';
import { Refusal } from '@cbq/domain/refusal';
import { checkNameFree } from '@cbq/domain/team';
import type { z } from 'zod';

import { type Feature, idParams } from '../feature';
import { readRow, writeRow } from '../plugins/company-access';
import { invite } from './invitation';
import { memberGuards } from './members';
import { seriesGuards } from './series';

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
    members: memberGuards,
    units: { beforeSave: async (writer, unit) => checkNameFree(await writer.list('units'), unit) },
    'invoice-series': seriesGuards,
  },
};
