import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ENTITIES } from '../models';
import { amountOfRow, lineFrom, linesOfSet, rowOfLine } from './basket';

const concrete: any = {
  id: randomUUID(),
  ...ENTITIES['library-items'].input.parse({ short_text: 'Beton', default_price: '99.99' }),
};
const row = (typed: string, percent?: string) =>
  rowOfLine(lineFrom(concrete, randomUUID(), typed), percent, 'hr');

test('a skipped quantity is 0, and an unclear one makes no row', () => {
  expect([row('')?.quantity, row('1.250'), row('2*(')]).toEqual(['0.000', undefined, undefined]);
});

test('the percentage is rounded into the price before multiplying', () => {
  expect(row('2x5', '7.5')).toMatchObject({ unit_price: '107.49', formula: '2*5' });
  expect(amountOfRow(row('2x5', '7.5'))).toBe(107490n);
});

test('a set multiplies its factors, and needs all its parts', () => {
  const set: any = { lines: [{ library_item_id: concrete.id, factor: '0.2000' }] };
  expect(linesOfSet(set, '50', new Map([[concrete.id, concrete]]), randomUUID, 'hr')?.[0].typed).toBe('10');
  expect(linesOfSet(set, '50', new Map(), randomUUID, 'hr')).toBeUndefined();
});
