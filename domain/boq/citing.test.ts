import { expect, it } from 'vitest';

import { citedItems } from './citing';
import { outlineOf } from './outline';

/** Each number is a row inside the one before it, and the last is an item. */
function cited(numbers: string[]) {
  const nodes: any[] = numbers.map((number, at) => ({
    id: `n${at}`,
    parent_id: at === 0 ? null : `n${at - 1}`,
    kind: at === numbers.length - 1 ? 'item' : 'section',
    position: 0,
    number,
    quantity: '1.000',
    unit_price: '1.00',
  }));
  return citedItems(outlineOf(nodes).rows).map(({ number }) => number);
}

it.each([
  [['B.', 'B.1.', 'B.1.9.', 'a)'], 'B.1.9. a)'],
  [['3.', '3.1.', '2.', '44.'], '3.1. 2. 44.'],
  [['10.', 'č'], '10. č'],
  [['II.', 'II.1.', 'II.1.15.'], 'II.1.15.'],
  [['', '', ''], '1.1.1.'],
  [['3.'], '3.'],
])('the item at %j is cited as %s', (numbers, expected) => {
  expect(cited(numbers)).toEqual([expected]);
});
