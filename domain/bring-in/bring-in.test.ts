import fc from 'fast-check';
import { expect, test } from 'vitest';

import { copyNodes } from '../boq/copy';
import { outlineOf } from '../boq/outline';
import { correctedLayout, mappingOf, ROLES } from '../sheets/mapping';
import { COLUMN_USES, columnUseOf, reassignColumn } from './columns';
import { flaggedItems, totalGap } from './report';
import { toggleTick } from './ticks';

const seeded = { seed: 4, numRuns: 200 };

test('after any corrections, the reader uses each column as the screen shows it, and for one thing', () => {
  const guess = { headerRow: 1, columns: { number: [0, 1], description: 2, unit: 3, quantity: 4 } };
  const letters = [...'ABCDEF'];
  const step = fc.tuple(fc.constantFrom(...letters), fc.constantFrom(undefined, ...COLUMN_USES.library));
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      let corrections = {};
      for (const [letter, use] of steps) {
        const before = mappingOf(correctedLayout(guess, corrections));
        corrections = { ...corrections, ...reassignColumn(before, letter, use) };
        const read = mappingOf(correctedLayout(guess, corrections));
        expect(columnUseOf(read, letter)).toBe(use);
        expect(read).toEqual({ ...before, ...corrections });
        const used = [read.number, ...ROLES.map((role) => read[role])].flat().filter(Boolean);
        expect(new Set(used).size).toBe(used.length);
      }
    }),
    seeded,
  );
});

// An id is the row's path, and a path that ends in a digit is an item's.
const { rows } = outlineOf(
  ['a', 'aa', 'aa1', 'aa2', 'aab', 'aab1', 'a1', 'b', 'b1'].map((id, position): any => ({
    id,
    position,
    parent_id: id.slice(0, -1) || null,
    kind: /\d$/.test(id) ? 'item' : 'section',
    short_text: id,
    number: '',
    quantity: '1',
    unit_price: '1',
  })),
);
const ticking = (ids: string[]) =>
  ids.reduce((ticked, id) => toggleTick(rows, ticked, id), new Set<string>() as ReadonlySet<string>);

test.each([
  [['aa'], 'aa aa1 aa2 aab aab1'],
  [['aa', 'aab'], 'aa aa1 aa2'],
  [['aab1', 'b1'], 'aab1 b1'],
  [['a', 'aa', 'aab1'], 'a a1 aa aab aab1'],
  [['b1', 'b', 'b'], ''],
])('tapping %j ticks "%s"', (taps, expected) => {
  expect([...ticking(taps)].sort().join(' ')).toBe(expected);
});

test('whatever is ticked, the copies read in the order of their originals', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...rows.map(({ node }) => node.id))), (taps) => {
      const ticked = ticking(taps);
      const nodes = rows.map(({ node }) => node).filter(({ id }) => ticked.has(id));
      let made = 0;
      const copies = copyNodes(nodes, { newId: () => `new${made++}`, withPrices: true, withNumbers: false });
      const copied = outlineOf(copies.map((node, position): any => ({ ...node, position })));
      expect(copied.rows.map(({ node }) => node.short_text)).toEqual(nodes.map(({ id }) => id));
      for (const { node, depth } of copied.rows)
        expect(depth).toBe(
          nodes.filter(({ id }) => id !== node.short_text && node.short_text.startsWith(id)).length,
        );
    }),
    seeded,
  );
});

test.each([
  ['4789748.72', '4789760.39', '-11.75', -1167n, false],
  ['4578211.74', '4575961.74', '0.00', 225000n, true],
  ['100.00', '100.00', '26.68', 0n, false],
  ['100.00', null, '26.68', 0n, false],
])('a total of %s beside %s, with rounding of %s', (total, amount, rounding, gap, unexplained) => {
  const stated_total = amount === null ? null : { amount, sheet: '', row: 1 };
  expect(totalGap({ total, stated_total, rounding, imported: 962 })).toEqual({ gap, unexplained });
});

test('a row to check takes the title of the item on its own sheet', () => {
  const item = { row: 7, number: '1.', unit: 'm²', quantity: '1.000', price: null };
  const items = [
    { ...item, sheet: 'A', text: 'Oplata' },
    { ...item, sheet: 'B', text: 'Žbuka' },
  ];
  const note = { sheet: 'A', row: 7, code: 'quantity_rounded', reason: 'Rounded', text: 'm2' };
  expect(flaggedItems({ items, flagged: [note, { ...note, row: 8 }] })).toMatchObject([
    { text: 'Oplata', reason: 'Rounded' },
    { text: 'm2' },
  ]);
});
