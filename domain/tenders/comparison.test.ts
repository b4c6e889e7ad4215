import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromCents } from '../money';
import { lowestPrices, lowestTotals, offerTotal, repriced } from './comparison';
import { priceColumns, priceReader, withQuotes } from './prices';

const row = (id: string, quantity: string, kind: 'item' | 'section' = 'item') => ({
  ...{ id, kind, quantity },
  ...{ number: '', short_text: '', unit: '' },
});
const rows = [row('section', '0', 'section'), row('a', '1.005'), row('b', '2')];
const totalOf = (prices: Record<string, string | null>) => offerTotal(rows, (id) => prices[id] ?? null);

test('zero is a price, ties all get the mark, and a blank never does', () => {
  expect(lowestPrices(['0.00', null, '3.00'])).toEqual([true, false, false]);
  expect(lowestPrices(['10.00', '9.50', '9.50'])).toEqual([false, true, true]);
  expect(lowestPrices([null, null])).toEqual([false, false]);
});

test('an incomplete total is never ranked lowest', () => {
  const totals = [
    totalOf({ a: '1.00' }),
    totalOf({ a: '1.00', b: '5.00' }),
    totalOf({ a: '9.00', b: '5.00' }),
  ];
  expect(totals.slice(0, 2)).toEqual([
    { total: 101n, priced: 1, missing: 1 },
    { total: 1101n, priced: 2, missing: 0 },
  ]);
  expect(lowestTotals(totals)).toEqual([false, true, false]);
  expect(lowestTotals([offerTotal([], () => null)])).toEqual([false]);
});

test('changing one price gives the total of a fresh sum', () => {
  const price = fc.option(fc.bigInt(-500n, 500n).map(fromCents));
  fc.assert(
    fc.property(price, price, price, (from, to, b) => {
      expect(repriced(totalOf({ a: from, b }), row('a', '1.005'), from, to)).toEqual(totalOf({ a: to, b }));
    }),
  );
});

test('whatever was quoted, the last price is read back and exactly the cheapest are marked', () => {
  const partners = ['p', 'q', 'r'];
  const quote = fc.record({
    partner_id: fc.constantFrom(...partners),
    node_id: fc.constantFrom('a', 'b'),
    unit_price: fc.option(fc.bigInt(-2n, 12n).map((euros) => fromCents(euros * 100n))),
  });
  fc.assert(
    fc.property(fc.array(quote), fc.array(quote), (stored, newer) => {
      const prices = partners.map((id) =>
        withQuotes(
          priceReader(priceColumns(stored))(id),
          newer.filter(({ partner_id }) => partner_id === id),
        )('a'),
      );
      const quoted = [...stored, ...newer].filter(({ node_id }) => node_id === 'a');
      expect(prices).toEqual(
        partners.map((id) => quoted.findLast(({ partner_id }) => partner_id === id)?.unit_price ?? null),
      );
      const least = Math.min(...prices.filter((price) => price !== null).map(Number));
      expect(lowestPrices(prices)).toEqual(prices.map((price) => price !== null && Number(price) === least));
    }),
    { seed: 7 },
  );
});
