import { foldText } from '../text';

/** The counters of an item number: `I.A.01.02.` is I, A, 1 and 2. */
export type Counters = readonly string[];

const SHAPE = /^\(?[\p{L}\d]+(?:[./,-]+[\p{L}\d]+)*[./)]*$/u;
const ROMAN = /^(X{0,3})(IX|IV|V?I{0,3})$/;
const ROMAN_ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

const isDigits = (counter: string): boolean => counter.charCodeAt(0) <= 57;

/** Undefined for text that is no item number. */
export function countersOf(number: string): Counters | undefined {
  if (number.length > 30) return undefined;
  const compact = number.replace(/\s/g, '');
  if (!SHAPE.test(compact)) return undefined;
  const parts = compact.match(/\d+|\p{L}+/gu) ?? [];
  const isCounter = (part: string, at: number): boolean =>
    isDigits(part)
      ? part.length <= 6
      : part.length === 1 ||
        ROMAN.test(part.toUpperCase()) ||
        (at === 0 && part.length <= 3 && isDigits(parts[1] ?? 'a'));
  if (!parts.every(isCounter)) return undefined;
  const counters = parts.map((part) => (isDigits(part) ? String(Number(part)) : part));
  while (counters.length > 1 && counters.at(-1) === '0') counters.pop();
  return counters;
}

const kindOf = (counter: string): string => {
  if (isDigits(counter)) return '1';
  return counter === counter.toLowerCase() ? 'a' : 'A';
};

/** What a counter may count: I is the ninth letter or the Roman one. */
function valuesOf(counter: string): (number | undefined)[] {
  if (isDigits(counter)) return [Number(counter)];
  const upper = counter.toUpperCase();
  const [, tens, ones] = ROMAN.exec(upper) ?? [];
  return [
    upper.length === 1 ? upper.charCodeAt(0) - 64 : undefined,
    tens === undefined ? undefined : tens.length * 10 + ROMAN_ONES.indexOf(ones ?? ''),
  ];
}

const sameCounter = (a: string, b: string | undefined): boolean => a.toUpperCase() === b?.toUpperCase();

export const sameNumber = (a: Counters, b: Counters): boolean =>
  a.length === b.length && a.every((counter, at) => counter === b[at]);

/** 2.4.1 is inside 2.4 and inside 2. */
export const isInside = (inner: Counters, outer: Counters): boolean =>
  outer.length > 0 &&
  inner.length > outer.length &&
  outer.every((counter, at) => sameCounter(counter, inner[at]));

export const sameStyle = (a: Counters, b: Counters): boolean =>
  a.length === b.length && a.every((counter, at) => kindOf(counter) === kindOf(b[at] ?? ''));

/** How far `later` counts on from `earlier` in the same run; 0 when it does not. */
export function stepsAfter(later: Counters, earlier: Counters): number {
  if (!sameStyle(later, earlier) || (later.length > 1 && !isInside(later, earlier.slice(0, -1)))) return 0;
  const from = valuesOf(earlier.at(-1) ?? '');
  const steps = valuesOf(later.at(-1) ?? '')
    .map((value, at) => (value ?? NaN) - (from[at] ?? NaN))
    .filter((step) => step > 0);
  return steps.length > 0 ? Math.min(...steps) : 0;
}

export const startsRun = (counters: Counters): boolean => /^[01aAI]$/.test(counters.at(-1) ?? '');

/** a), b., c: a part of an item. */
export const isLetter = (counters: Counters | undefined): boolean =>
  counters?.length === 1 && kindOf(counters[0] ?? '') === 'a';

const LEADING =
  /^((?:[\p{Lu}\d]{1,5}\.\s?)*(?:\d{1,3}|[IVX]{1,5}|\p{L})[.)]|\d{1,3}(?:\.\d{1,3})+(?=\s))\s*(?:[-–]\s+)?(\S.*)$/su;

/** `2. ZEMLJANI RADOVI` or `a) beton`, written in one cell. */
export function splitLeadingNumber(text: string): { number: string; text: string } | undefined {
  const [, number, rest] = LEADING.exec(text) ?? [];
  if (!number || !rest || !countersOf(number)) return undefined;
  return number.endsWith('.') && /^\d/.test(rest) ? undefined : { number, text: rest };
}

const MONTHS = [
  'sij jan',
  'vlj velj feb',
  'ozu mar',
  'tra apr',
  'svi may',
  'lip jun',
  'srp jul',
  'kol aug',
  'ruj sep',
  'lis oct',
  'stu nov',
  'pro dec',
].map((names) => names.split(' '));

const monthNumber = (name: string): number => MONTHS.findIndex((names) => names.includes(foldText(name))) + 1;

/** A typed 1.2. gets the current year, so only a year before this one was a third counter. */
const FIRST_ADDED_YEAR = 2020;

/** Undoes a spreadsheet's habit of turning the number 1.2. into the first of February. */
export function fromDate(text: string): string {
  const iso = /^(20\d\d)-(\d\d)-(\d\d)(?:[ T]00:00(?::00)?)?$/.exec(text);
  if (iso) return fromDate(`${iso[3]}.${iso[2]}.${iso[1]}`);
  const [, day, month, year] = /^(\d\d?)[./]\s?(\d\d?)[./]\s?(20\d\d)\.?$/.exec(text)?.map(Number) ?? [];
  if (year) return `${day}.${month}.${year < FIRST_ADDED_YEAR ? `${year % 100}.` : ''}`;
  const [, before, name = '', after] = /^(?:(\d\d?)[-. ]+)?(\p{L}{3,4})(?:[-. ]+(\d\d))?$/u.exec(text) ?? [];
  const named = (before ?? after) ? monthNumber(name) : 0;
  if (!named) return text;
  return before ? `${Number(before)}.${named}.` : `${named}.${Number(after)}.`;
}

/** One number from the columns that it is split over. */
export function joinNumber(parts: readonly string[]): string {
  return parts.reduce((whole, part) => {
    if (!whole || (part.startsWith(whole) && isInside(countersOf(part) ?? [], countersOf(whole) ?? [])))
      return part;
    return /[.)/-]$/.test(whole) ? whole + part : `${whole}.${part}`;
  }, '');
}
