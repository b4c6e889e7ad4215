import { type Day, isDay } from './days';
import type { Language } from './language';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const YEAR = /^(19|20)?\d\d$/;

const monthNamed = (word = ''): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1;

function dayFrom(date = '', month: string | number = '', year = ''): Day | undefined {
  const day = [year.padStart(4, '20'), `${month}`.padStart(2, '0'), date.padStart(2, '0')].join('-');
  return YEAR.test(year) && isDay(day) ? day : undefined;
}

/**
 * Reads a date as people type it: `6. 1. 2027.`, `6.1.27`, `06012027`, `6 Jan 2027` or `2027-01-06`.
 * In English, `3/4/2027` is March to some and April to others, and so is not read.
 */
export function readTypedDay(text: string, language: Language): Day | undefined {
  const spaced = text.trim().replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3');
  const parts = spaced.toLowerCase().match(/[^\s.,/-]+/g) ?? [];
  if (parts.length !== 3) return undefined;
  const [first = '', second, third] = parts;
  if (monthNamed(first)) return dayFrom(second, monthNamed(first), third);
  if (monthNamed(second)) return dayFrom(first, monthNamed(second), third);
  if (first.length === 4) return dayFrom(third, second, first);

  const dayFirst = dayFrom(first, second, third);
  if (language === 'hr' || text.includes('.')) return dayFirst;
  const monthFirst = dayFrom(second, first, third);
  return dayFirst && monthFirst && dayFirst !== monthFirst ? undefined : (dayFirst ?? monthFirst);
}
