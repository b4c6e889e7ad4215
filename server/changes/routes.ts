import { RESOURCES } from '@cbq/domain/models';
import * as field from '@cbq/domain/models/fields';
import { CALLS_A_REPLAY, editCall } from '@cbq/domain/sync';
import { z } from 'zod';

import { companyParams, type Feature } from '../feature';
import { readAtOnce, visibleRow } from '../plugins/company-access';
import { changesSince } from './feed';
import { replay } from './replay';

const changePage: z.ZodType = z.object({
  changes: z.record(z.string(), z.array(z.looseObject({ id: z.string(), rev: z.int() }))),
  deleted: z.record(z.string(), z.array(z.string())),
  cursor: z.int().describe('The `since` of the next call'),
  head: z.int().describe('More pages remain while `cursor` is below this'),
  remaining: z.int().optional().describe('At most this many rows are in later pages'),
  access: z.string().describe('When this changes, start again from since=0'),
});

export const changes: Feature = {
  routes(api) {
    api.get(
      '/companies/:company/changes',
      {
        schema: {
          tags: ['sync'],
          summary: "What changed in the company's scope, or in one project's, by resource",
          params: companyParams,
          querystring: z.object({
            since: z.coerce
              .number()
              .int()
              .min(0)
              .max(2 ** 31 - 1)
              .default(0),
            project_id: field.id.or(z.literal('')).optional(),
            without: z.enum(RESOURCES).optional().describe('A resource to leave out'),
            posted: z
              .stringbool()
              .default(true)
              .describe('With false, a stock document leaves the feed when it is posted'),
          }),
          response: { 200: changePage },
        },
      },
      (request) =>
        readAtOnce(request, request.params.company, async (reader) => {
          const { since, project_id, ...omissions } = request.query;
          if (project_id) await visibleRow(reader, 'projects', project_id);
          return changesSince(reader, project_id || undefined, since, omissions);
        }),
    );

    api.post(
      '/replay',
      {
        schema: {
          tags: ['sync'],
          summary: 'Make queued write calls in order, each as if it came by itself',
          body: z.object({ calls: z.array(editCall).min(1, 'required').max(CALLS_A_REPLAY) }),
          response: { 200: z.object({ answers: z.array(z.object({ status: z.int(), body: z.unknown() })) }) },
        },
      },
      async (request) => ({ answers: await replay(request, api.prefix, request.body.calls) }),
    );
  },
};
