import { foldText } from '../text';
import { isFigure } from './figures';
import { countersOf, isInside, startsRun, stepsAfter } from './item-number';
import { type Line, wholeText } from './line';
import { firstLine, isUpperCase, looksLikeTitle, opensRecap, plainWords, withoutTotalWords } from './wording';

/** For each heading that a subtotal names, that subtotal. All between the two is inside the section. */
export type Closers = Map<Line, Line>;

interface Named {
  line: Line;
  number: string;
  title: string;
  /** It is next in number after a heading that no subtotal has closed. */
  followsOpen?: boolean;
}

const named = (line: Line): Named => ({
  line,
  number: plainWords(foldText(line.number)),
  title: plainWords(withoutTotalWords(firstLine(wholeText(line)).slice(0, 200))),
});

const isRealItem = (line: Line): boolean =>
  line.kind === 'rejected'
    ? line.unit !== ''
    : line.kind === 'item' && (line.unit !== '' || line.price !== null);

function skip(line: Line, reason: 'recap' | 'subtotal' | 'footer'): void {
  Object.assign(line, { kind: reason === 'subtotal' ? 'total' : 'skipped', reason });
}

/** A recap runs from its title to its last figure before the next item, or to the end of the sheet. */
function skipTitledRecaps(lines: readonly Line[]): void {
  const titles = new Set<string>();
  const sums = new Set<number | undefined>();
  for (const [at, line] of lines.entries()) {
    if (isRealItem(line) || line.kind === 'skipped') continue;
    if (line.number && line.text.length < 100) titles.add(line.text);
    if (line.kind === 'total' && line.amount) sums.add(line.amount);
    if (!opensRecap(wholeText(line))) continue;

    // A recap may list a section as one piece, which its title or its sum gives away.
    const resumes = (other: Line): boolean =>
      isRealItem(other) && (other.price !== null || !(titles.has(other.text) || sums.has(other.amount)));
    let end = at + 1;
    while (end < lines.length && !resumes(lines[end] as Line)) end++;
    const stretch = lines.slice(at, end);
    const lastFigure = stretch.findLastIndex((other) => other.kind === 'total' || Boolean(other.amount));
    const lastZero = stretch.findLastIndex((other) => other.amount === 0 || other.kind === 'item');
    const last = end === lines.length ? Infinity : lastFigure > 0 ? lastFigure : Math.max(lastZero, 0);
    for (const other of stretch.slice(0, last + 1)) if (other.kind !== 'skipped') skip(other, 'recap');
  }
}

/** Whether the rows below add up to this row's amount, or carry on its number: then it heads them. */
function headsWhatFollows(lines: readonly Line[], at: number): boolean {
  const { amount = 0, counters } = lines[at] as Line;
  let sum = 0;
  let nextNumber: Line['counters'];
  for (let index = at + 1; index < lines.length && sum < amount + 1; index++) {
    const line = lines[index] as Line;
    if (line.kind === 'total' && sum === 0) return false;
    nextNumber ??= line.counters;
    if (line.kind !== 'item') continue;
    if (counters && nextNumber && isInside(nextNumber, counters)) return true;
    sum += Number(line.quantity) * Number(line.price);
    if (sum > 0 && Math.abs(sum - amount) < 0.5) return true;
  }
  return false;
}

/** Whether the rows below start this heading's content, which they do not after a subtotal. */
function opensRows(lines: readonly Line[], at: number): boolean {
  const next = lines.slice(at + 1, at + 500).find((line) => line.kind !== 'text' || line.counters);
  if (!next || next.kind === 'total') return false;
  if (next.kind !== 'text' || !next.counters) return true;
  return startsRun(next.counters) || isInside(next.counters, lines[at]?.counters ?? []);
}

/** A subtotal need not say so: it may only repeat its section's title, with an amount or without. */
function findUnlabelledTotals(lines: readonly Line[]): void {
  const seenAt = new Map<string, number>();
  let lastItem = -1;
  for (const [at, line] of lines.entries()) {
    if (line.kind === 'item') lastItem = at;
    if (line.kind !== 'text' || firstLine(wholeText(line)).length > 200) continue;
    const { number, title } = named(line);
    const keys = [`${number}|${title}`, title, ...(number ? [`${number}|`] : [])];
    const repeats = (seenAt.get(`${number}|${title}`) ?? Infinity) < lastItem;
    if (!line.amount) {
      if (Number(line.price)) Object.assign(line, { reason: 'amount_without_quantity', value: line.price });
      if (repeats && number && isUpperCase(line.text) && !opensRows(lines, at)) skip(line, 'subtotal');
    } else if ((repeats && !opensRows(lines, at)) || !headsWhatFollows(lines, at)) {
      const amongTotals = [lines[at - 1], lines[at + 1]].some(
        (other) => !other || other.kind === 'total' || (other.kind === 'text' && other.amount),
      );
      if (amongTotals || line.aboveHeader || keys.some((key) => seenAt.has(key))) skip(line, 'subtotal');
      else Object.assign(line, { reason: 'amount_without_quantity', value: line.amount.toFixed(2) });
    }
    if (line.kind === 'text') for (const key of keys) seenAt.set(key, at);
  }
}

/** How surely a subtotal names a heading. Authors copy subtotals and forget the number, so the title counts more. */
const LIKENESS = { whole: 6, title: 5, upperCaseNumber: 4, unnumberedTitle: 3, number: 2, none: 0 };

function likeness(total: Named, heading: Named): number {
  const label = `${total.number} ${total.title}`.trim();
  if (label && label === `${heading.number} ${heading.title}`.trim()) return LIKENESS.whole;
  if (heading.title.length > 3 && ` ${total.title}`.endsWith(` ${heading.title}`))
    return heading.number ? LIKENESS.title : LIKENESS.unnumberedTitle;

  const inColumn = total.number !== '' && total.number === heading.number;
  const inLabel =
    `${label} `.startsWith(`${heading.number} `) && !/^ \d/.test(label.slice(heading.number.length));
  if (!heading.number || !(inColumn || inLabel) || !looksLikeTitle(firstLine(wholeText(heading.line))))
    return LIKENESS.none;
  // Had it been a section, a subtotal would have closed the one before it.
  return (
    (isUpperCase(heading.line.text) ? LIKENESS.upperCaseNumber : LIKENESS.number) -
    (heading.followsOpen ? 0.5 : 0)
  );
}

function closedBy(total: Line, open: readonly Named[]): number {
  const label = named(total);
  let [found, score] = [-1, 0];
  for (let at = open.length - 1; at >= 0 && score < LIKENESS.whole; at--) {
    const own = likeness(label, open[at] as Named);
    if (own > score) [found, score] = [at, own];
  }
  return found;
}

function matchClosers(lines: readonly Line[]): Closers {
  const closers: Closers = new Map();
  const open: Named[] = [];
  for (const [at, line] of lines.entries()) {
    const isConditionsTitle = line.aboveHeader && lines[at + 1]?.aboveHeader;
    if (
      line.kind === 'text' &&
      (line.number || (!isConditionsTitle && looksLikeTitle(firstLine(line.text))))
    ) {
      const before = line.counters && open.findLast((other) => other.line.counters)?.line.counters;
      open.push({ ...named(line), followsOpen: stepsAfter(line.counters ?? [], before ?? ['']) === 1 });
    }
    if (line.kind !== 'total') continue;
    const found = closedBy(line, open);
    if (found < 0) continue;
    // Subtotals close from the inside out. A list that goes on to a later heading is a recap.
    const next = lines[at + 1];
    const isRecap = next?.kind === 'total' && closedBy(next, open) > found;
    const [heading] = open.splice(found, isRecap ? 1 : Infinity);
    if (heading && !isRecap) closers.set(heading.line, line);
  }
  return closers;
}

/** After the last item's subtotal come recaps without a title, and signatures. An empty section there stays. */
function skipEnding(lines: readonly Line[], closers: Closers): void {
  const lastItem = lines.findLastIndex((line) => line.kind === 'item');
  const firstTotal = lines.findIndex((line, at) => at > lastItem && line.kind === 'total');
  if (lastItem < 0 || firstTotal < 0) return;
  const earlier = new Set(
    lines.slice(0, lastItem).map(({ number, text }) => `${countersOf(number)}|${text}`),
  );
  const ending = lines.slice(firstTotal);
  const lastTotal = ending.findLastIndex((line) => line.kind === 'total');
  let keptUntil = 0;
  for (const [at, line] of ending.entries()) {
    const isNew = !earlier.has(`${countersOf(line.number)}|${line.text}`);
    if (isNew) keptUntil = Math.max(keptUntil, closers.get(line)?.row ?? 0);
    if (line.row <= keptUntil || (line.kind !== 'text' && (line.kind !== 'rejected' || line.unit))) continue;
    skip(line, at < lastTotal || line.source.cells.some(isFigure) ? 'recap' : 'footer');
  }
}

/** Marks subtotals and recaps, which are no entries of their own, and tells which section each subtotal closes. */
export function recogniseTotals(all: readonly Line[]): Closers {
  skipTitledRecaps(all);
  const lines = all.filter((line) => line.kind !== 'skipped');
  findUnlabelledTotals(lines);
  const closers = matchClosers(lines);
  skipEnding(lines, closers);
  return closers;
}
