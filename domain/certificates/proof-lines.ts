import { type Decimal, sumDecimals } from '../decimal';
import { evaluateFormula } from '../formula';
import { NO_QUANTITY, QUANTITY_PLACES } from '../money';

interface Measure {
  formula: string;
}

/** Null for an invalid formula. A line without one is a heading or a note. */
export const resultOf = ({ formula }: Measure): Decimal | null =>
  formula.trim() === '' ? NO_QUANTITY : evaluateFormula(formula);

export const countedResult = (line: Measure): Decimal => resultOf(line) ?? NO_QUANTITY;

export const sheetTotal = (lines: readonly Measure[]): Decimal =>
  sumDecimals(lines.map(countedResult), QUANTITY_PLACES);

/** For a saved sheet, where only a line that counted 0 needs reading again. */
export const hasInvalidFormula = (lines: readonly (Measure & { result: Decimal })[]): boolean =>
  lines.some((line) => line.result === NO_QUANTITY && resultOf(line) === null);
