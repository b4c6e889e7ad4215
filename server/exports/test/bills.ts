import { outlineOf } from '@cbq/domain/boq/outline';
import { fromScaled } from '@cbq/domain/decimal';
import type { BoqNode } from '@cbq/domain/models';
import fc from 'fast-check';

/** What an export must keep of a bill, row by row. */
export const shapeOf = (nodes: object[]) =>
  outlineOf(nodes.map((node, position) => ({ ...node, position }) as BoqNode)).rows.map(
    ({ node, depth, number, amount }) => {
      const { kind, short_text, description, unit, quantity, unit_price } = node;
      return { depth, kind, number, short_text, description, unit, quantity, unit_price, amount };
    },
  );

/** Words that the reader of other people's sheets would take for something else. */
const word = fc.constantFrom(
  ...[
    'UKUPNO',
    'Rekapitulacija',
    'Obračun po m³',
    'PDV 25%',
    'a)',
    '1.',
    '=A1',
    '-',
    '0',
    '1.250',
    'Opći uvjeti',
  ],
  ...[
    'Količina',
    'Iskop rova.',
    'Dobava i ugradnja:',
    '<&>"',
    '_x000D_',
    '🧱',
    '\n',
    '\n\n',
    '\t',
    'ž'.repeat(999),
  ],
);
const text = (words: number, length: number) =>
  fc.array(word, { maxLength: words }).map((all) => [...all.join(' ')].slice(0, length).join('').trim());
const decimal = (places: number, limit: bigint) =>
  fc
    .oneof(fc.constantFrom(0n, 1005n, 50n), fc.bigInt(-limit / 10n, limit))
    .map((value) => fromScaled(value, places));

const row = fc.record({
  isSection: fc.boolean(),
  up: fc.constantFrom(0, 0, 0, 1, 2, 9),
  number: fc.constantFrom('', '', '1.', '1.10', '007', 'a)', 'II', '1.2.2024', 'Stavka A', '*'),
  short_text: text(3, 400),
  description: text(40, 50_000),
  unit: fc.constantFrom('', 'm²', 'm2', 'kom', '%', '100 kg', 'ukupno', '-'),
  quantity: decimal(3, 10n ** 7n),
  unit_price: decimal(2, 10n ** 7n),
});

/** A bill's rows in document order, with at least one item. */
export const anyBill = fc.array(row, { minLength: 1, maxLength: 30, size: 'max' }).map((rows) => {
  let open: string[] = [];
  return rows.map(({ isSection, up, ...content }, position) => {
    open = open.slice(0, Math.max(0, open.length - up));
    const node = { id: `${position}`, position, parent_id: open.at(-1) ?? null, kind: 'item', ...content };
    if (!isSection || position === rows.length - 1 || open.length === 20) return node as BoqNode;
    open.push(node.id);
    return { ...node, kind: 'section', unit: '', quantity: '0.000', unit_price: '0.00' } as BoqNode;
  });
});

const EMPTY = { parent_id: null, kind: 'item', number: '', short_text: '', description: '', unit: '' };

/** A row's id is its place from 0. */
export const billOf = (rows: object[]) =>
  rows.map(
    (row, position) =>
      ({ id: `${position}`, position, ...EMPTY, quantity: '0.000', unit_price: '0.00', ...row }) as BoqNode,
  );
