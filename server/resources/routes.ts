import { asSeenBy } from '@cbq/domain/access';
import { type AnyRow, entityOf, type Resource, RESOURCES } from '@cbq/domain/models';
import * as field from '@cbq/domain/models/fields';
import { Refusal } from '@cbq/domain/refusal';
import { conflict, type RowWrite, rowWrites } from '@cbq/domain/sync';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { type Api, companyParams, type Feature } from '../feature';
import { readIn, visibleRow, writeIn } from '../plugins/company-access';
import { bodyAsSent } from '../plugins/json';
import { applyWrites } from './apply-writes';
import { listPage } from './list';

const rowParams = companyParams.extend({ id: field.id });
const listQuery = z
  .object({
    next: z
      .string()
      .regex(/^\d{1,9}_[\da-f-]{36}$/)
      .optional(),
  })
  .catchall(z.string());

export function answerSave(request: FastifyRequest, company: string, write: RowWrite): Promise<AnyRow> {
  return writeIn(request, company, async (writer) => {
    const {
      rows: [row],
      conflicts: [stale],
    } = await applyWrites(writer, [write]);
    if (!row) throw new Refusal('not_found');
    return { ...asSeenBy(writer.actor, write.resource, row), ...(stale && { conflict: stale }) };
  });
}

export const patchBody = (resource: Resource): z.ZodType<{ base_rev?: number }> =>
  (entityOf(resource).patch as unknown as z.ZodObject).extend({ base_rev: z.int().optional() });

function putRules(resource: Resource): string {
  const { settings } = entityOf(resource);
  const kept = settings.length > 0 ? `, but for ${settings.join(', ')}, which stay as they are` : '';
  return `Fields that a replacement leaves out are emptied${kept}. Read-only fields are the server's, and are ignored.`;
}

function resourceRoutes(api: Api, resource: Resource): void {
  const entity = entityOf(resource);
  const tags = [resource];
  const collection = `/companies/:company/${resource}`;
  const one = `${collection}/:id`;
  const row: z.ZodType = entity.row.extend({ conflict: conflict.optional() });
  const page: z.ZodType = z.object({ items: z.array(entity.row), next: z.string().optional() });
  const schema = { tags, params: rowParams, response: { 200: row } };

  api.get(
    collection,
    {
      schema: {
        tags,
        summary: 'List rows. Filter with ?field=value, and pass `next` back for more',
        params: companyParams,
        querystring: listQuery,
        response: { 200: page },
      },
    },
    async (request) => listPage(await readIn(request, request.params.company), resource, request.query),
  );

  api.get(one, { schema: { ...schema, summary: 'Read a row' } }, async (request) => {
    const reader = await readIn(request, request.params.company);
    return asSeenBy(reader.actor, resource, await visibleRow(reader, resource, request.params.id));
  });

  api.put(
    one,
    {
      schema: {
        ...schema,
        summary: 'Create or replace a row',
        description: putRules(resource),
        body: entity.input,
      },
    },
    (request) => {
      const { company, id } = request.params;
      return answerSave(request, company, { method: 'put', resource, id, values: bodyAsSent(request) });
    },
  );

  api.patch(
    one,
    { schema: { ...schema, summary: 'Change some fields', body: patchBody(resource) } },
    (request) => {
      const { company, id } = request.params;
      const { base_rev } = request.body;
      return answerSave(request, company, {
        method: 'patch',
        resource,
        id,
        values: bodyAsSent(request),
        base_rev,
      });
    },
  );

  api.delete(
    one,
    { schema: { ...schema, summary: 'Delete a row; the answer is the row as it last was' } },
    (request) => {
      const { company, id } = request.params;
      return writeIn(request, company, async (writer) => {
        await applyWrites(writer, [{ method: 'delete', resource, id }]);
        const gone = await writer.findDeleted(resource, id);
        return gone && asSeenBy(writer.actor, resource, gone);
      });
    },
  );
}

export const resources: Feature = {
  routes(api) {
    for (const resource of RESOURCES) resourceRoutes(api, resource);

    api.post(
      '/companies/:company/writes',
      {
        schema: {
          tags: ['sync'],
          summary: 'Several PUT, PATCH and DELETE writes, all or none',
          params: companyParams,
          body: z.object({ writes: rowWrites }),
          response: { 200: z.object({ conflicts: z.array(conflict) }) },
        },
      },
      (request) =>
        writeIn(request, request.params.company, async (writer) => ({
          conflicts: (await applyWrites(writer, request.body.writes)).conflicts,
        })),
    );
  },
};
