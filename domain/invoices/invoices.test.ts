import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromScaled, negated } from '../decimal';
import { inZagreb } from './issuing';
import { readPaymentRef } from './payment';
import { unitCoder } from './unit-codes';
import { totalsOf, VAT_KINDS } from './vat';

const figure = (places: number) =>
  fc.bigInt(-9_999_999n, 9_999_999n).map((value) => fromScaled(value, places));
const lines = fc.array(
  fc
    .tuple(figure(3), figure(2), fc.constantFrom(...Object.values(VAT_KINDS)))
    .map(([quantity, unit_price, vat]) => ({ quantity, unit_price, ...vat })),
);

test('negated lines cancel exactly, and VAT is within half a cent of each rate’s share', () => {
  fc.assert(
    fc.property(lines, (original) => {
      const totals = totalsOf(original);
      const mirror = totalsOf(
        original.map((line) => ({ ...line, quantity: negated(line.quantity) })).reverse(),
      );
      expect([mirror.net, mirror.vat]).toEqual([-totals.net, -totals.vat]);
      for (const { net, vat, vat_rate } of totals.subtotals)
        expect(Math.abs(Number(vat * 100n - net * BigInt(vat_rate)))).toBeLessThanOrEqual(50);
    }),
    { seed: 6 },
  );
});

test.each([
  ['5-2027', 'HR00 5-2027'],
  [' hr01  12 - 345-6 ', 'HR01 12-345-6'],
  ['HR00-77', 'HR00 77'],
  ['HR99', 'HR99'],
  ['HR00', undefined],
  ['HR99 1', undefined],
  ['1-2-3-4', undefined],
  ['5/2027', undefined],
  ['123456789012-1234567890', undefined],
])('reads the payment reference %j as %j', (typed, read) => {
  expect(readPaymentRef(typed)).toBe(read);
});

test("finds a unit's code however it is spelt, the company's own first", () => {
  const codeOf = unitCoder([{ name: 'Pak', code: 'SET' }]);
  const units = ['M3', "m'", 'kom.', 'PAUŠ.', 'ha', '', 'pak.', 'bala'];
  expect(units.map(codeOf)).toEqual(['MTQ', 'MTR', 'H87', 'LS', 'H18', 'C62', 'SET', undefined]);
  expect(['kom L', 'kom. D', 'set.'].map(codeOf)).toEqual(['H87', 'H87', 'SET']);
});

test('Zagreb keeps summer time', () => {
  expect(inZagreb(new Date('2027-06-30T22:00:00Z'))).toEqual({
    day: '2027-07-01',
    time: '00:00:00',
    year: 2027,
  });
});
