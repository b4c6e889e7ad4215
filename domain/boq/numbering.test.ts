import fc from 'fast-check';
import { expect, test } from 'vitest';

import { numberAfter, numberBefore, shownNumbers } from './numbering';

const shown = (parent: string, numbers: string[]) =>
  shownNumbers(
    parent,
    numbers.map((number) => ({ number })),
  );

test.each([
  ['', ['', ''], ['1.', '2.']],
  ['2.4', ['', ''], ['2.4.1.', '2.4.2.']],
  ['b)', [''], ['b.1.']],
  ['1.', ['', '1.1'], ['1.1a.', '1.1']],
])('under %j, rows numbered %j show %j', (parent, numbers, expected) => {
  expect(shown(parent, numbers)).toEqual(expected);
});

test.each([
  ['9.', [], '10.'],
  ['IX.', [], 'X.'],
  ['z)', [], 'z1)'],
  ['2.4.', ['2.5.', '2.4a.'], '2.4b.'],
  ['99999999999999999999', [], '100000000000000000000'],
])('after %s, with %j taken, comes %s', (previous, taken, expected) => {
  expect(numberAfter(previous, new Set([previous, ...taken]))).toBe(expected);
});

test('a new number is always free, and typed numbers are shown as typed', () => {
  const number = fc.stringMatching(/^[0-2aIVz.)-]{0,4}$/);
  fc.assert(
    fc.property(fc.uniqueArray(number, { minLength: 1, maxLength: 30 }), fc.nat(5), (numbers, blanks) => {
      const taken = new Set(numbers);
      for (const each of numbers.filter(Boolean)) {
        expect(taken.has(numberAfter(each, taken))).toBe(false);
        expect(taken.has(numberBefore(each, taken))).toBe(false);
      }
      const all = shown('', [...Array(blanks).fill(''), ...numbers]);
      expect(new Set(all).size).toBe(all.length);
      expect(all).toEqual(expect.arrayContaining(numbers.filter(Boolean)));
    }),
    { seed: 2027, numRuns: 300 },
  );
});
