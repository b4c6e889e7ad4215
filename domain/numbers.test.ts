import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromScaled, roundTo } from './decimal';
import { showEuro, showForTyping, showQuantity } from './figures';
import { evaluateFormula } from './formula';
import { isValidIban } from './iban';
import { LANGUAGES } from './language';
import { lineAmount } from './money';
import { isValidOib } from './oib';
import { readTypedNumber, readTypedQuantity } from './typed-number';

const seeded = { seed: 2027, numRuns: 1000 };

test.each([
  ['1.005', '1.00', 101n],
  ['-1.005', '1.00', -101n],
  ['1.0045', '0.995', 101n],
  ['99999999999.999', '999999999999.99', 9999999999999800000000000n],
])('%s x %s is %s cents', (quantity, price, cents) => {
  expect(lineAmount(quantity, price)).toBe(cents);
});

test.each([
  ['3,5', '3.5'],
  ['3.5', '3.5'],
  ['1.250,50', '1250.50'],
  ['1,250.50', '1250.50'],
  ['1 250,5', '1250.5'],
  ['1\u00a0250', '1250'],
  ['1.250.000', '1250000'],
  ['0.250', '0.250'],
  ['1250.500', '1250.500'],
  ['-,5', '-0.5'],
])('%s reads as %s in both languages', (typed, value) => {
  for (const language of LANGUAGES)
    expect(readTypedNumber(typed, language)).toEqual({ kind: 'number', value });
});

test('a lone group mark asks which is meant', () => {
  const question = { kind: 'ambiguous', asDecimal: '1.250', asThousands: '1250' };
  expect([readTypedNumber('1.250', 'hr'), readTypedNumber('1,250', 'en')]).toEqual([question, question]);
  expect(readTypedNumber('1,250', 'hr')).toEqual({ kind: 'number', value: '1.250' });
});

test.each(['abc', '1,2,3', '1.25.0', '12 m', '-', ',', '1e3', '1 25'])('%s is no number', (typed) => {
  expect(readTypedNumber(typed, 'hr').kind).toBe('invalid');
});

test('a figure put into a field reads back unchanged', () => {
  fc.assert(
    fc.property(
      fc.bigInt({ min: -(10n ** 9n), max: 10n ** 9n }),
      fc.constantFrom(...LANGUAGES),
      (scaled, language) => {
        const value = fromScaled(scaled, 3);
        expect(readTypedQuantity(showForTyping(value, language), language)).toEqual({
          kind: 'number',
          value,
        });
      },
    ),
    seeded,
  );
});

test('figures follow the language', () => {
  expect([showQuantity('15.400', 'hr'), showQuantity('1250.125', 'en')]).toEqual(['15,40', '1,250.125']);
  expect([showEuro(-123456n, 'hr'), showEuro(-123456n, 'en')]).toEqual(['-1.234,56\u00a0€', '-€1,234.56']);
});

test.each([
  ['2*(3,5+4,2)', '15.400'],
  ['2*(3.5+4.2)*2.8', '43.120'],
  [' -2 + 3 * 4 ', '10.000'],
  ['10-2-3', '5.000'],
  ['0,0005/3*3', '0.001'],
  ['1.250*2', '2.500'],
  ['2*(', null],
  ['1/(2-2)', null],
  ['2 3', null],
  ['2(3)', null],
  ['', null],
  ['alert(1)', null],
  ['99999999999*10', null],
  [`${'1+'.repeat(100)}1`, null],
])('formula %s gives %s', (formula, result) => {
  expect(evaluateFormula(formula)).toBe(result);
});

test('a quantity may be typed as a formula, with x for times', () => {
  expect(readTypedQuantity('=2x3,5', 'hr')).toEqual({ kind: 'formula', value: '7.000', formula: '2*3,5' });
});

test('the formula parser answers any text with a quantity or null', () => {
  const nearFormula = fc.string({
    unit: fc.constantFrom(...'0123456789+-*/().,  '),
    maxLength: 220,
    size: 'small',
  });
  fc.assert(
    fc.property(
      fc.oneof(
        nearFormula,
        fc.string({ unit: 'binary' }),
        fc.nat(200).map((n) => '('.repeat(n)),
      ),
      (text) => {
        const result = evaluateFormula(text);
        expect(result).toBe(result === null ? null : roundTo(result, 3));
      },
    ),
    { ...seeded, numRuns: 5000 },
  );
});

test('tax IDs and IBANs are checked', () => {
  expect(['69435151530', '69435151531', '6943515153'].map(isValidOib)).toEqual([true, false, false]);
  expect(['HR1210010051863000160', 'HR1210010051863000161'].map(isValidIban)).toEqual([true, false]);
});
