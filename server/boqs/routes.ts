import { randomUUID } from 'node:crypto';

import { newNode, operations } from '@cbq/domain/boq/operations';
import { LIMITS } from '@cbq/domain/limits';
import { ENTITIES } from '@cbq/domain/models';
import * as field from '@cbq/domain/models/fields';
import { Refusal } from '@cbq/domain/refusal';
import { conflict } from '@cbq/domain/sync';
import { z } from 'zod';

import { type Feature, idParams } from '../feature';
import { readRow, writeRow } from '../plugins/company-access';
import { editBoq } from './edit';
import { freezeNumbers } from './lock';
import { writeNode } from './node-writes';
import { SAID_BY_THE_BILL, totalledJson } from './totalled';
import { createVersion } from './versions';

const nodeRow = ENTITIES['boq-nodes'].row;
const boqRow: z.ZodType = ENTITIES.boqs.row;
const totalledBoq: z.ZodType = ENTITIES.boqs.row.extend({
  total: z.string(),
  nodes: z.array(nodeRow.omit(SAID_BY_THE_BILL).extend({ amount: z.string() })),
});
const insertedNodes: z.ZodType = z.object({ nodes: z.array(nodeRow) });

const insertion = z.object({
  parent_id: field.optionalId,
  after_id: field.optionalId,
  nodes: z
    .array(newNode.extend({ id: field.id.optional() }))
    .min(1, 'required')
    .max(LIMITS.boqRows),
});

export const boqs: Feature = {
  rowWriters: { 'boq-nodes': writeNode },

  guards: {
    boqs: {
      async afterSave(writer, boq, before) {
        if (boq.locked && before?.locked === false) await freezeNumbers(writer, boq);
      },
    },
  },

  routes(api) {
    const schema = { tags: ['boqs'], params: idParams };

    api.get(
      '/boqs/:id',
      {
        schema: {
          ...schema,
          summary: 'The bill with its total, and its rows in document order',
          response: { 200: totalledBoq },
        },
      },
      async (request, reply) => {
        const { reader, row: boq } = await readRow(request, 'boqs', request.params.id);
        return reply.type('application/json; charset=utf-8').send(await totalledJson(reader, boq));
      },
    );

    api.post(
      '/boqs/:id/nodes',
      {
        schema: {
          ...schema,
          summary: 'Insert rows, all or none, after `after_id` or else last in the parent',
          body: insertion,
          response: { 200: insertedNodes },
        },
      },
      (request) =>
        writeRow(request, 'boqs', request.params.id, async (writer, boq) => {
          const { parent_id, after_id } = request.body;
          const anchor = after_id ? await writer.find('boq-nodes', after_id) : undefined;
          if (after_id && (anchor?.boq_id !== boq.id || (parent_id && anchor.parent_id !== parent_id))) {
            throw new Refusal('row_missing').at('after_id');
          }
          const nodes = request.body.nodes.map((node) => ({ ...node, id: node.id ?? randomUUID() }));
          const place = { parent_id: anchor?.parent_id ?? parent_id, after_id: anchor?.id };
          const { rows } = await editBoq(writer, boq, [{ type: 'insert', ...place, nodes }]);
          const stored = new Map(rows.map((row) => [row.id, row]));
          return { nodes: nodes.map(({ id }) => stored.get(id)) };
        }),
    );

    api.post(
      '/boqs/:id/operations',
      {
        schema: {
          ...schema,
          summary: 'Insert, update, move, delete and restore rows, all or none',
          body: z.object({ operations }),
          response: { 200: z.object({ conflicts: z.array(conflict) }) },
        },
      },
      (request) =>
        writeRow(request, 'boqs', request.params.id, async (writer, boq) => ({
          conflicts: (await editBoq(writer, boq, request.body.operations)).conflicts,
        })),
    );

    api.post(
      '/boqs/:id/versions',
      { schema: { ...schema, summary: 'Copy the bill as its next version', response: { 200: boqRow } } },
      (request) => writeRow(request, 'boqs', request.params.id, createVersion),
    );
  },
};
