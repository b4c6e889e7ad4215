import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromScaled } from '../decimal';
import type { BoqNode } from '../models';
import { Refusal } from '../refusal';
import { applyOperations } from './apply';
import { BoqDraft } from './draft';
import { operations } from './operations';
import { outlineOf, revisedOutline } from './outline';

type Nodes = Map<string, BoqNode>;

const context = {
  boq: { id: 'b', company_id: 'c', project_id: 'p', locked: false },
  actor: { role: 'estimator' as const },
  libraryPrice: () => null,
};

function apply(nodes: Nodes, batch: object[]) {
  const draft = new BoqDraft(new Map(nodes));
  const undo = batch.length > 0 ? applyOperations(draft, operations.parse(batch), context) : [];
  return { nodes: draft.nodes, undo, written: draft.written };
}

const reading = (nodes: Nodes) =>
  outlineOf(nodes.values()).rows.map(({ node: { position, rev, ...content }, ...row }) => ({
    ...row,
    content,
  }));
const numbers = (nodes: Nodes) => reading(nodes).map(({ number }) => number);
const insert = (rows: object[], place = {}) => ({
  type: 'insert',
  ...place,
  nodes: rows.map((row) => ({ id: randomUUID(), ...row })),
});

const figures = fc.record({
  quantity: fc.integer({ min: -9e6, max: 9e6 }).map((value) => fromScaled(BigInt(value), 3)),
  unit_price: fc.nat(9e6).map((value) => fromScaled(BigInt(value), 2)),
  number: fc.constantFrom('', '', '', '', 'A.', '2.4', 'b)'),
  formula: fc.constantFrom('', '', '2*3,5'),
});
const step = fc.record({
  type: fc.constantFrom('insert', 'insert', 'insert', 'update', 'move', 'move', 'delete'),
  picks: fc.array(fc.nat(), { minLength: 4, maxLength: 4 }),
  rows: fc.array(fc.tuple(fc.constantFrom('section', 'item'), figures), { minLength: 1, maxLength: 4 }),
});

function operationFor(nodes: Nodes, { type, picks, rows }) {
  const all = [...nodes.values()];
  const pick = <T>(from: T[], at: number) => from[picks[at] % from.length];
  const parent_id = pick([null, ...all.filter(({ kind }) => kind === 'section').map(({ id }) => id)], 0);
  const place = {
    parent_id,
    after_id: pick(
      [null, undefined, ...all.filter((row) => row.parent_id === parent_id).map(({ id }) => id)],
      1,
    ),
  };
  if (type === 'insert' || all.length === 0)
    return insert(
      rows.map(([kind, values]) => ({ kind, ...values })),
      place,
    );
  const ids = [pick(all, 2).id, pick(all, 3).id];
  if (type === 'update')
    return { type, id: ids[0], fields: picks[0] % 2 ? rows[0][1] : { quantity: rows[0][1].quantity } };
  return { type, ids, ...place };
}

/** Whole numbers and the schoolbook rule, sharing no code with the product. */
function independentTotal(nodes: Nodes) {
  const whole = (decimal: string) => Number(decimal.replace('.', ''));
  const products = [...nodes.values()]
    .filter(({ kind }) => kind === 'item')
    .map((row) => whole(row.quantity) * whole(row.unit_price));
  return products.reduce(
    (sum, product) => sum + Math.sign(product) * Math.floor((Math.abs(product) + 500) / 1000),
    0,
  );
}

test('any run of edits leaves a correctly totalled tree, and undo and redo retrace it exactly', () => {
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 40 }), (steps) => {
      let nodes: Nodes = new Map();
      const history = [];
      for (const next of steps) {
        let result;
        try {
          result = apply(nodes, [operationFor(nodes, next)]);
        } catch (error) {
          if (error instanceof Refusal && error.code === 'moved_into_itself') continue;
          throw error;
        }
        history.push({ before: reading(nodes), after: reading(result.nodes), undo: result.undo });
        if (next.type === 'update' && nodes.size > 0) {
          const [id] = result.written;
          const [before, after] = [nodes.get(id)!, result.nodes.get(id)!];
          const renumbered = before.number !== after.number;
          expect(revisedOutline(outlineOf(nodes.values()), before, after)).toEqual(
            renumbered ? undefined : outlineOf(result.nodes.values()),
          );
        }
        nodes = result.nodes;
        const { rows, total } = outlineOf(nodes.values());
        expect(rows).toHaveLength(nodes.size);
        expect(new Set(rows.map(({ node }) => `${node.parent_id} ${node.position}`)).size).toBe(nodes.size);
        expect(total).toBe(BigInt(independentTotal(nodes)));
      }
      for (const { before, after, undo } of history.reverse()) {
        const undone = apply(nodes, undo);
        expect(reading(undone.nodes)).toEqual(before);
        expect(reading(apply(undone.nodes, undone.undo).nodes)).toEqual(after);
        nodes = undone.nodes;
      }
    }),
    { seed: 2027, numRuns: 150 },
  );
});

test('inserting at one spot again and again keeps the order and touches few rows', () => {
  let { nodes } = apply(new Map(), [insert(Array.from({ length: 500 }, () => ({})))]);
  const [after_id] = nodes.keys();
  let touched = 0;
  for (let count = 0; count < 100; count++) {
    const result = apply(nodes, [insert([{ short_text: String(count) }], { after_id })]);
    nodes = result.nodes;
    touched += result.written.size;
  }
  expect(
    reading(nodes)
      .slice(1, 101)
      .map(({ content }) => Number(content.short_text)),
  ).toEqual([...Array(100).keys()].reverse());
  expect(touched).toBeLessThan(2000);
});

test.each([
  [['2.4.', '2.5.'], 2, ['2.4.', '2.5.', '2.6.', '2.7.']],
  [['2.4.', '2.5.'], 1, ['2.4.', '2.4a.', '2.4b.', '2.5.']],
  [['1.1', '1.2'], 0, ['1.0', '1.0a', '1.1', '1.2']],
  [['a)', 'b)'], 1, ['a)', 'a1)', 'a2)', 'b)']],
  [['II.', 'III.'], 2, ['II.', 'III.', 'IV.', 'V.']],
  [['H.', 'I.'], 2, ['H.', 'I.', 'J.', 'K.']],
  [['A-08', 'A-09'], 2, ['A-08', 'A-09', 'A-10', 'A-11']],
  [['', ''], 1, ['1.', '2.', '3.', '4.']],
])('two new rows among %j at %i give %j', (existing, index, expected) => {
  const { nodes } = apply(new Map(), [insert(existing.map((number) => ({ number })))]);
  const after_id = [null, ...nodes.keys()][index];
  expect(numbers(apply(nodes, [insert([{}, {}], { after_id })]).nodes)).toEqual(expected);
});

test('sections nest 20 deep and no more', () => {
  const chain = (length: number) => {
    const ids = Array.from({ length }, () => randomUUID());
    return [insert(ids.map((id, at) => ({ id, kind: 'section', parent_id: ids[at - 1] })))];
  };
  expect(numbers(apply(new Map(), chain(20)).nodes).at(-1)).toBe('1.'.repeat(20));
  expect(() => apply(new Map(), chain(21))).toThrow('20 levels');
});
