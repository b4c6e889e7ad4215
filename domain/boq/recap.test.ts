import { expect, test } from 'vitest';

import { recapOf } from './recap';
import { TestBill } from './test/bill';

const worth = (unit_price: string) => ({ quantity: '1', unit_price });
const recap = (bill: TestBill) =>
  recapOf(bill.outline, 'Loose').map(({ title, amount, share }) => [title, amount, share]);

test('top sections and loose items add up to the total, a discount included', () => {
  const bill = new TestBill('A(a B(b)) c C(d)', {
    a: worth('50'),
    b: worth('25.01'),
    c: worth('-10'),
    d: worth('34.99'),
  });
  expect(recap(bill)).toEqual([
    ['1. A', 7501n, '75.0'],
    ['3. C', 3499n, '35.0'],
    ['Loose', -1000n, '-10.0'],
  ]);
});

test('a bill worth nothing has no shares', () => {
  expect(recap(new TestBill('A(a)'))).toEqual([['1. A', 0n, null]]);
});
