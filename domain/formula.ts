import { type Decimal, divideRounded, fitsColumn, fromScaled } from './decimal';
import { QUANTITY_PLACES } from './money';

export const FORMULA_MAX_LENGTH = 200;

/** Fractions keep `1/3*3` exact; only the result is rounded. */
type Fraction = readonly [top: bigint, bottom: bigint];

const TOKEN = /\d+(?:[.,]\d*)?|[.,]\d+|\S/g;

function numberOf(token: string | undefined): Fraction | null {
  if (!token || !/\d/.test(token)) return null;
  const [whole = '', part = ''] = token.split(/[.,]/);
  return [BigInt(whole + part), 10n ** BigInt(part.length)];
}

function combine([a, b]: Fraction, operator: string, [c, d]: Fraction): Fraction | null {
  if (operator === '+') return [a * d + c * b, b * d];
  if (operator === '-') return [a * d - c * b, b * d];
  if (operator === '*') return [a * c, b * d];
  return c === 0n ? null : [a * d, b * c];
}

/** The quantity that a formula gives, or null when it is invalid. Comma and point are both decimal marks. */
export function evaluateFormula(formula: string): Decimal | null {
  if (formula.length > FORMULA_MAX_LENGTH) return null;
  const tokens = formula.match(TOKEN) ?? [];
  let next = 0;

  const take = (symbols: string): string | undefined => {
    const token = tokens[next];
    return token !== undefined && symbols.includes(token) ? tokens[next++] : undefined;
  };
  const chain = (operators: string, operand: () => Fraction | null): Fraction | null => {
    let left = operand();
    for (let operator = take(operators); left && operator; operator = take(operators)) {
      const right = operand();
      left = right && combine(left, operator, right);
    }
    return left;
  };
  const sum = (): Fraction | null => chain('+-', () => chain('*/', signed));
  const signed = (): Fraction | null => {
    const negative = take('-');
    const value = take('(') ? bracketed() : numberOf(tokens[next++]);
    return value && negative ? [-value[0], value[1]] : value;
  };
  const bracketed = (): Fraction | null => {
    const inner = sum();
    return take(')') ? inner : null;
  };

  const value = sum();
  if (!value || next !== tokens.length) return null;
  const result = fromScaled(divideRounded(value[0] * 1000n, value[1]), QUANTITY_PLACES);
  return fitsColumn(result, QUANTITY_PLACES) ? result : null;
}
