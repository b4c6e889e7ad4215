import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ENTITIES } from '../models';
import { isPercent, lineFrom, linesOfSet, linesReturned, rowOfLine, sumOfRows, typedShare } from './basket';
import { priceAge } from './price-age';

const concrete: any = {
  id: randomUUID(),
  ...ENTITIES['library-items'].input.parse({
    short_text: 'Beton',
    description: 'C25/30',
    spec: 'HRN EN 206',
    unit: 'm³',
    classification_code: '43.99.40',
    default_price: '99.99',
  }),
};
const row = (typed: string, percent: string | null = null, typedPrice?: string) =>
  rowOfLine({ ...lineFrom(concrete, randomUUID()), typed, typedPrice }, percent, 'hr');

test('a copy carries the texts, unit, price and KPD code, and remembers its source', () => {
  const { id, description, spec, unit, classification_code } = concrete;
  expect(row('1')).toMatchObject({
    description,
    spec,
    unit,
    classification_code,
    library_item_id: id,
    unit_price: '99.99',
  });
});

test('a skipped quantity is 0, and an unclear one makes no row', () => {
  expect([row('')?.quantity, row('1.250'), row('2*(')]).toEqual(['0.000', undefined, undefined]);
});

test('the percentage is rounded into the price before multiplying', () => {
  expect(row('2x5', '7.5')).toMatchObject({ unit_price: '107.49', formula: '2*5' });
  expect(sumOfRows([row('2x5', '7.5'), undefined])).toBe(107490n);
  expect(['-100', '-100.01', '1000', '1001', '?x'].map(isPercent)).toEqual([true, false, true, false, false]);
});

test('a typed price replaces the library price, and an unclear or oversized one makes no row', () => {
  expect(row('1', '10', '12,345')?.unit_price).toBe('13.59');
  expect([row('1', null, '1.250'), row('1', null, 'abc'), row('1', null, '9'.repeat(13))]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test("a set's quantity is shared out by its factors, and the set needs all its parts", () => {
  expect(['50', '5x10', '', '2x(', '0,001'].map((typed) => typedShare(typed, '0.2000', 'hr'))).toEqual([
    '10',
    '10',
    '',
    '2x(',
    '',
  ]);
  const set: any = { lines: [{ library_item_id: concrete.id, factor: '0.2000' }] };
  expect(linesOfSet(set, new Map([[concrete.id, concrete]]), randomUUID)).toHaveLength(1);
  expect(linesOfSet(set, new Map(), randomUUID)).toBeUndefined();
});

test('a refused row returns as a line that makes the same row', () => {
  for (const sent of [row('1,25', '7.5'), row('2x(3+4)'), row('')])
    expect(rowOfLine(linesReturned([sent], 'hr')[0], null, 'hr')).toEqual(sent);
});

test("a price's age is told in the largest whole unit", () => {
  const days = ['2027-01-07', '2026-12-07', '2026-12-06', '2026-01-07', '2024-06-01'];
  expect(days.map((day) => Object.values(priceAge(day, '2027-01-06')).join(' '))).toEqual([
    'days 0',
    'days 30',
    'months 1',
    'months 11',
    'years 2',
  ]);
});
