import { randomUUID } from 'node:crypto';

import { STARTING_SERIES } from '@cbq/domain/invoices/series';
import { ENTITIES } from '@cbq/domain/models';
import { companyFields } from '@cbq/domain/models/company';
import type { Actor } from '@cbq/domain/roles';
import { STANDARD_UNITS } from '@cbq/domain/units';
import { z } from 'zod';

import type { CompanyWriter } from '../db/writer';
import { companyParams, type Feature } from '../feature';
import { readIn, writeAs } from '../plugins/company-access';
import { answerSave, patchBody } from '../resources/routes';

/** What every company starts with: its founder as admin, a list of units and an invoice series. */
async function furnish(writer: CompanyWriter, userId: string): Promise<void> {
  const { company_id, member_id } = writer.actor;
  const fresh = (): { id: string; company_id: string; rev: number } => ({
    id: randomUUID(),
    company_id,
    rev: 0,
  });
  const { email } = await writer.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await writer.save('members', [
    {
      ...fresh(),
      id: member_id,
      user_id: userId,
      email,
      role: 'admin',
      name: '',
      oib: '',
      project_ids: [],
      invitation_failed: false,
    },
  ]);
  await writer.save(
    'units',
    STANDARD_UNITS.map(({ name, code }) => ({ ...fresh(), name, code })),
  );
  await writer.save('invoice-series', [{ ...fresh(), name: STARTING_SERIES }]);
}

export const companies: Feature = {
  routes(api) {
    const company: z.ZodType = ENTITIES.companies.row;
    const schema = { tags: ['companies'], response: { 200: company } };

    api.post(
      '/companies',
      {
        schema: {
          ...schema,
          summary: 'Create a company, with the caller as its admin',
          body: z.object(companyFields),
        },
      },
      (request) => {
        const id = randomUUID();
        const founder: Actor = { company_id: id, member_id: randomUUID(), role: 'admin', projects: 'all' };
        return writeAs(request, founder, async (writer) => {
          const row = { ...request.body, id, company_id: id, rev: 0 };
          await writer.save('companies', [row]);
          await furnish(writer, request.userId);
          return row;
        });
      },
    );

    api.get(
      '/companies/:company',
      { schema: { ...schema, summary: 'Read the company', params: companyParams } },
      async (request) => {
        const reader = await readIn(request, request.params.company);
        return reader.get('companies', reader.actor.company_id);
      },
    );

    api.patch(
      '/companies/:company',
      {
        schema: {
          ...schema,
          summary: 'Change company data',
          params: companyParams,
          body: patchBody('companies'),
        },
      },
      (request) => {
        const { company: id } = request.params;
        const { base_rev, ...values } = request.body;
        return answerSave(request, id, { method: 'patch', resource: 'companies', id, values, base_rev });
      },
    );
  },
};
