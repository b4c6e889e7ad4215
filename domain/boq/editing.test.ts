import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  duplicateRows,
  lastPlace,
  outermost,
  placeAt,
  placePast,
  renumberRows,
  touchedIds,
  visibleRows,
} from './editing';
import { TestBill } from './test/bill';

const SKETCH = 'A(a b B(c)) C(d)';
const names = (rows) => rows.map((row) => (row.node ?? row).short_text).join(' ');
const insertAt = (bill: TestBill, place) => {
  bill.apply([{ type: 'insert', ...place, nodes: [{ id: randomUUID(), short_text: 'x' }] }]);
  return bill.sketch;
};

test('a collapsed section hides all that is inside it, and a chosen one stands for it', () => {
  const bill = new TestBill(SKETCH);
  expect(names(visibleRows(bill.rows, bill.ids('B', 'C')))).toBe('A a b B C');
  expect(names(outermost(bill.rows, bill.ids('d', 'c', 'A')))).toBe('A d');
});

test.each([
  ['a', 'A(a x b B(c)) C(d)'],
  ['A', 'A(a b B(c) x) C(d)'],
])('a row added at %s gives %s', (name, expected) => {
  const bill = new TestBill(SKETCH);
  expect(insertAt(bill, placeAt(bill.row(name).node))).toBe(expected);
});

test.each([
  ['A(a B(b))', 'A(a B(b x))'],
  ['A(a) B', 'A(a) B(x)'],
  ['A(a) b', 'A(a) b x'],
])('a row added last to %s gives %s', (sketch, expected) => {
  const bill = new TestBill(sketch);
  expect(insertAt(bill, lastPlace(bill.rows))).toBe(expected);
});

test.each([
  ['b', -1, 'A(b a B(c)) C(d)'],
  ['b', 1, 'A(a B(c) b) C(d)'],
  ['C', -1, 'C(d) A(a b B(c))'],
  ['a', -1, undefined],
  ['B', 1, undefined],
] as const)('%s moved by %i gives %s', (name, by, expected) => {
  const bill = new TestBill(SKETCH);
  const place = placePast(bill.rows, bill.row(name).node, by);
  if (place) bill.apply([{ type: 'move', ids: [...bill.ids(name)], ...place }]);
  expect(place && bill.sketch).toBe(expected);
});

test('duplicates land below the last chosen row, with their formula and under new ids', () => {
  const bill = new TestBill(SKETCH, { c: { formula: '2*3', unit_price: '5' } });
  const before = bill.rows.map(({ node }) => node.id);
  const batch = duplicateRows(bill.rows, bill.ids('a', 'B', 'c'), { newId: randomUUID, withPrices: true });
  bill.apply(batch);
  expect(bill.sketch).toBe('A(a b B(c) a B(c)) C(d)');
  expect(bill.outline.total).toBe(6000n);
  expect(touchedIds(batch)).toEqual(
    bill.rows.map(({ node }) => node.id).filter((id) => !before.includes(id)),
  );
});

test('renumbering replaces contract numbers, and undo returns them', () => {
  const bill = new TestBill('A(a b)', { A: { number: 'IV.' }, a: { number: '7' }, b: { number: '9' } });
  const undo = bill.apply(renumberRows(bill.rows));
  expect(bill.titles).toEqual(['1. A', '1.1. a', '1.2. b']);
  bill.apply(undo);
  expect(bill.titles).toEqual(['IV. A', '7 a', '9 b']);
});
