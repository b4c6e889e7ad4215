import { DECIMAL_PATTERN, type Decimal, fitsColumn, roundTo } from './decimal';
import { evaluateFormula } from './formula';
import { type Language, NUMBER_MARKS } from './language';
import { QUANTITY_PLACES } from './money';

export type NumberReading =
  | { kind: 'empty' }
  | { kind: 'invalid' }
  | { kind: 'number'; value: Decimal }
  | { kind: 'ambiguous'; asDecimal: Decimal; asThousands: Decimal };

export type QuantityReading = NumberReading | { kind: 'formula'; value: Decimal; formula: string };

const PLAIN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function numberFrom(sign: string, whole: string, fraction: string): NumberReading {
  const value = `${sign}${whole || '0'}${fraction ? `.${fraction}` : ''}`;
  return (whole || fraction) && DECIMAL_PATTERN.test(value) ? { kind: 'number', value } : { kind: 'invalid' };
}

/** Reads a figure as people type it. A lone group mark could be wrong a thousandfold, so it is ambiguous. */
export function readTypedNumber(typed: string, language: Language): NumberReading {
  const text = typed.trim().replace(/\s/g, ' ');
  if (!text) return { kind: 'empty' };
  const sign = /^[-−]/.test(text) ? '-' : '';
  const body = text.replace(/^[-−+] ?/, '');

  const plain = PLAIN.exec(body);
  const grouped = GROUPED.exec(body);
  if (plain) {
    const [, whole = '', mark, fraction = ''] = plain;
    if (grouped && mark === NUMBER_MARKS[language].group) {
      return {
        kind: 'ambiguous',
        asDecimal: `${sign}${whole}.${fraction}`,
        asThousands: sign + whole + fraction,
      };
    }
    return numberFrom(sign, whole, fraction);
  }
  if (!grouped) return { kind: 'invalid' };
  const [, whole = '', , fraction = ''] = grouped;
  return numberFrom(sign, whole.replace(/\D/g, ''), fraction);
}

/** A quantity is a figure or a formula. People write "times" as x, and start a formula with = out of habit. */
export function readTypedQuantity(typed: string, language: Language): QuantityReading {
  const text = typed.trim().replace(/^=\s*/, '');
  const reading = readTypedNumber(text, language);
  if (reading.kind === 'number') {
    return fitsColumn(reading.value, QUANTITY_PLACES)
      ? { kind: 'number', value: roundTo(reading.value, QUANTITY_PLACES) }
      : { kind: 'invalid' };
  }
  if (reading.kind !== 'invalid') return reading;
  const formula = text.replace(/[x×]/gi, '*').replace(/−/g, '-');
  const value = evaluateFormula(formula);
  return value === null ? reading : { kind: 'formula', value, formula };
}
