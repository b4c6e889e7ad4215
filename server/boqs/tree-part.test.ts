import { randomUUID } from 'node:crypto';

import { applyOperations } from '@cbq/domain/boq/apply';
import { BoqDraft } from '@cbq/domain/boq/draft';
import { operations } from '@cbq/domain/boq/operations';
import { outlineOf } from '@cbq/domain/boq/outline';
import { indexById } from '@cbq/domain/collections';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from '../test/test-server';

const admin = await (await startTestServer()).founder();

const step = fc.record({
  type: fc.constantFrom('insert', 'insert', 'move', 'move', 'delete'),
  kind: fc.constantFrom('section', 'item'),
  row: fc.nat(),
  anchor: fc.nat(),
  inside: fc.boolean(),
});

const shape = (nodes) => nodes.map(({ id, parent_id, position }) => [id, parent_id, position]);

test('an edit that reads part of the tree ends as one on the whole tree does', async () => {
  const play = async (batches) => {
    const boq = await admin.createBoq([{ kind: 'section' }, {}, { kind: 'section' }, {}]);
    let { nodes } = boq;
    for (const steps of batches) {
      if (nodes.length === 0) return;
      const batch = steps.map(({ type, kind, row, anchor, inside }) => {
        const { id, parent_id } = nodes[anchor % nodes.length];
        const place = inside ? { parent_id: id, after_id: null } : { parent_id, after_id: id };
        const rows =
          type === 'insert'
            ? { nodes: [{ id: randomUUID(), kind }] }
            : { ids: [nodes[row % nodes.length].id] };
        return { type, ...place, ...rows };
      });
      const whole = new BoqDraft(indexById(nodes));
      let expected;
      try {
        applyOperations(whole, operations.parse(batch), {
          boq,
          actor: { role: 'admin' },
          libraryPrice: () => null,
        });
        expected = shape(outlineOf(whole.nodes.values()).rows.map(({ node }) => node));
      } catch ({ code }) {
        expected = code;
      }
      const { body } = await admin.call('POST', `/boqs/${boq.id}/operations`, { operations: batch });
      ({ nodes } = await admin.ok('GET', `/boqs/${boq.id}`));
      expect(body.code ?? shape(nodes)).toEqual(expected);
    }
  };
  const batches = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), { minLength: 30, maxLength: 30 });
  await fc.assert(fc.asyncProperty(batches, play), { seed: 3, numRuns: 8, endOnFailure: true });
}, 60_000);
