import { expect, test } from 'vitest';

import { COLUMNS, readCell, stepCell } from './cells';
import { TestBill } from './test/bill';

test.each([
  ['1.250,5', 'quantity', { quantity: '1250.500', formula: '' }],
  ['2x3,5', 'quantity', { quantity: '7.000', formula: '2*3,5' }],
  ['', 'unit_price', { unit_price: '0.00' }],
  ['1.250', 'unit_price', undefined],
  ['2*3', 'unit_price', undefined],
  ['deset', 'quantity', undefined],
] as const)('%j typed as a Croatian %s gives %j', (text, column, expected) => {
  expect(readCell(text, column, 'hr')).toEqual(expected);
});

test('the cursor passes over sections, wraps sideways and stops at the ends', () => {
  const bill = new TestBill('A(a) B(C(b))');
  const cell = (name: string, column) => ({ id: bill.row(name).node.id, column });
  const step = (from, direction) => stepCell(bill.rows, COLUMNS, from, direction);
  expect(step(cell('a', 'unit'), 'down')).toEqual(cell('b', 'unit'));
  expect(step(cell('a', 'unit'), 'right')).toEqual(cell('a', 'quantity'));
  expect(step(cell('a', 'unit_price'), 'right')).toEqual(cell('b', 'short_text'));
  expect(step(cell('b', 'short_text'), 'left')).toEqual(cell('a', 'unit_price'));
  expect(step(cell('a', 'unit'), 'up')).toBeUndefined();
  expect(step(cell('b', 'unit'), 'down')).toBeUndefined();
});
