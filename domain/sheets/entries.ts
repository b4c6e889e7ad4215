import type { Decimal } from '../decimal';
import { LIMITS } from '../limits';
import { isInside, isLetter, sameNumber, stepsAfter } from './item-number';
import { type Line, wholeText } from './line';
import { type Block, hasItems } from './nesting';
import { settleSubheadings } from './subheadings';
import { borrowedTitle, paragraphs, type Titled, titled } from './titles';
import { firstLine, isUpperCase, looksLikeTitle, namesNothing, opensConditions } from './wording';

/** A section or an item of the tree that the author meant. */
export interface Entry extends Titled {
  kind: 'section' | 'item';
  /** An item's row is the one with its quantity. */
  row: number;
  /** The row that it starts on. */
  firstRow: number;
  number: string;
  unit: string;
  /** As written, before any rounding; null when the cell is empty. */
  quantity: Decimal | null;
  price: Decimal | null;
  code: string;
  category: string;
  /** A section that is the text which its items share, and not a group of works. */
  sharedText: boolean;
  children: Entry[];
}

const SHORT_TITLE = 60;
/** How many blocks away an empty one looks for the items of its run. */
const NEARBY = 40;

const numbered = (line: Line): string => `${line.number} ${wholeText(line)}`.trim();
export const proseOf = (lines: readonly Line[]): string => paragraphs(...lines.map(numbered));

export function entryFrom(line: Line, text: Titled, kind: Entry['kind']): Entry {
  const { row, number, unit, quantity, price, code, category } = line;
  const figures = kind === 'item' ? { unit, quantity, price } : { unit: '', quantity: null, price: null };
  return {
    kind,
    row,
    firstRow: row,
    number,
    ...text,
    ...figures,
    code,
    category,
    sharedText: false,
    children: [],
  };
}

/** The line's own text, followed by more. */
export function textOfLine(line: Line, more = ''): Titled {
  return line.shortText && line.shortText.length <= LIMITS.titleLength
    ? { title: line.shortText, description: paragraphs(line.text, more) }
    : titled(paragraphs(wholeText(line), more));
}

function linesOf({ before, line, children, after }: Block): Line[] {
  return [...before, ...(line ? [line] : []), ...children.flatMap(linesOf), ...after];
}

const areNeighbours = (earlier: Block | undefined, later: Block | undefined): boolean =>
  stepsAfter(later?.line?.counters ?? [], earlier?.line?.counters ?? ['']) > 0;

/** A block without items is a section if it belongs to the bill's own numbering, and otherwise conditions. */
function standsEmpty(parent: Block, at: number): boolean {
  const { children } = parent;
  const block = children[at] as Block;
  const { line } = block;
  if (!line || block.closesAt !== undefined) return true;
  if (line.aboveHeader || isLetter(line.counters)) return false;
  const bare =
    block.after.length === 0 &&
    !children[at + 1]?.before.length &&
    block.children.every((child) => !child.before.length);
  const { counters } = line;
  if (!counters) return bare && block.role === 'heading';
  if (
    children
      .slice(at + 1, at + NEARBY)
      .some((later) => sameNumber(counters, later.line?.counters ?? []) && hasItems(later))
  )
    return false;
  if (
    bare &&
    looksLikeTitle(wholeText(line)) &&
    (isInside(counters, parent.line?.counters ?? []) || block.role === 'heading')
  )
    return true;

  const runReachesItems = (step: number): boolean => {
    for (let from = at; Math.abs(from - at) < NEARBY; from += step) {
      const [here, next] = [children[from], children[from + step]];
      if (!next || !(step > 0 ? areNeighbours(here, next) : areNeighbours(next, here))) return false;
      if (hasItems(next)) return true;
    }
    return false;
  };
  return runReachesItems(-1) || runReachesItems(1);
}

/** Turns conditions back into prose, which then stands before the next block. */
function foldConditions(parent: Block): void {
  const kept: Block[] = [];
  let folded: Line[] = [];
  const keeps = parent.children.map((child, at) => hasItems(child) || standsEmpty(parent, at));
  for (const [at, child] of parent.children.entries()) {
    if (!keeps[at]) for (const line of linesOf(child)) folded.push(line);
    else {
      child.before = folded.concat(child.before);
      folded = [];
      foldConditions(child);
      kept.push(child);
    }
  }
  parent.children = kept;
  parent.after = folded.concat(parent.after);
}

const isUnnamed = (block: Block): boolean =>
  block.role === 'item' && !block.line?.number && namesNothing(wholeText(block.line as Line));

/** Where the last paragraph starts: after the last blank row. */
const lastParagraph = (lines: readonly Line[]): number =>
  Math.max(
    0,
    lines.findLastIndex((line) => line.afterBlank),
  );

/** How many of the lines before a block end the text above, rather than lead in to the block. */
function linesBelongingAbove(block: Block, isFirst: boolean, parent: Block): number {
  const { before, line } = block;
  if (isFirst) return isUnnamed(block) && parent.role === 'heading' ? lastParagraph(before) : before.length;
  const firstBlank = before.findIndex((each) => each.afterBlank);
  const trailing = firstBlank < 0 ? (line?.afterBlank ? before.length : 0) : firstBlank;
  if (isUnnamed(block)) return firstBlank < 0 ? 0 : firstBlank;
  if (block.role === 'item' && (!line?.counters || isLetter(line.counters))) return trailing;
  const leadsIn =
    firstBlank >= 0 && !line?.afterBlank && !opensConditions(before[lastParagraph(before)]?.text ?? '');
  return leadsIn ? lastParagraph(before) : before.length;
}

function lastItemIn(entry: Entry): Entry {
  const last = entry.children.at(-1);
  return last && entry.sharedText ? lastItemIn(last) : entry;
}

function itemEntry(block: Block, leadIn: readonly Line[], neighbourTitle: string): Entry {
  const line = block.line as Line;
  const own = wholeText(line);
  const after = proseOf(block.after);
  if (!namesNothing(own) || line.shortText) {
    const text = textOfLine(line, after);
    return entryFrom(line, { ...text, description: paragraphs(proseOf(leadIn), text.description) }, 'item');
  }
  const whole = paragraphs(proseOf(leadIn), own, after);
  const standsAlone =
    own !== '' &&
    (!neighbourTitle || (line.counters && !isLetter(line.counters) && !/^\W*obra[cč]un/i.test(own)));
  const text =
    !namesNothing(whole) || standsAlone
      ? titled(whole)
      : { ...borrowedTitle(neighbourTitle, own), description: whole };
  return { ...entryFrom(line, text, 'item'), firstRow: leadIn[0]?.row ?? line.row };
}

/** A lead whose only quantity is on an unnumbered row is one item with it. */
function isOneItem({ role, line, children, closesAt }: Block): boolean {
  const [only] = children;
  if (!line || children.length !== 1 || only?.role !== 'item' || only.line?.number || closesAt) return false;
  const lead = wholeText(line);
  if (!lead || isUnnamed(only)) return true;
  const continues = only.before.length > 0 || !/^\p{Lu}\p{Ll}/u.test(only.line?.text ?? '');
  return (
    role === 'lead' &&
    (lead.length > SHORT_TITLE ||
      /[.:]$/.test(lead) ||
      (continues && !(isUpperCase(lead) && only.before.length === 0)))
  );
}

/** Whether these are a), b), c) or unnumbered, and so mean little without the text above them. */
export const hasParts = (children: readonly Entry[]): boolean =>
  children.some(({ number }) => !number || /^\(?\p{Ll}\W*$/u.test(number));

/** The block's entries, and the prose that describes the block itself. */
function contentOf(parent: Block, title: string): { children: Entry[]; prose: Line[] } {
  const children: Entry[] = [];
  let prose: Line[] = [];
  for (const block of parent.children) {
    const previous = children.at(-1);
    const split = linesBelongingAbove(block, !previous, parent);
    const [above, leadIn] = [block.before.slice(0, split), block.before.slice(split)];
    const endsItem =
      previous && (previous.kind === 'item' || previous.sharedText || previous.children.length === 0);
    const opensSection =
      block.role === 'heading' &&
      (!endsItem ||
        above.some((line) => line.number) ||
        (!previous && !parent.line?.counters && above.length === 0));
    if (previous && endsItem && !opensSection) {
      const holder = lastItemIn(previous);
      holder.description = paragraphs(holder.description, proseOf(above));
    } else if (previous && opensSection) leadIn.unshift(...above);
    else prose = prose.concat(above);
    const borrowed = parent.role === 'lead' || !previous ? title : previous.title;
    children.push(entryOf(block, leadIn, borrowed));
  }
  return { children, prose: prose.concat(parent.after) };
}

function entryOf(block: Block, leadIn: readonly Line[], neighbourTitle: string): Entry {
  if (block.role === 'item') return itemEntry(block, leadIn, neighbourTitle);
  const line = block.line as Line;
  const withLeadIn = (text: Titled): Titled => ({
    ...text,
    description: paragraphs(proseOf(leadIn), text.description),
  });
  const [only] = block.children;
  if (only?.line && isOneItem(block)) {
    const text = textOfLine(line, proseOf([...only.before, only.line, ...only.after, ...block.after]));
    const named = namesNothing(text.title)
      ? borrowedTitle(neighbourTitle, paragraphs(text.title, text.description))
      : text;
    const item = entryFrom(only.line, withLeadIn(named), 'item');
    return { ...item, firstRow: line.row, number: line.number, code: line.code || item.code };
  }
  const { children, prose } = contentOf(
    block,
    textOfLine(line, firstLine(proseOf(only?.before ?? []))).title,
  );
  const section = entryFrom(line, withLeadIn(textOfLine(line, proseOf(prose))), 'section');
  return {
    ...section,
    sharedText: block.role === 'lead' && (hasParts(children) || !looksLikeTitle(wholeText(line))),
    children,
  };
}

/** The sheet's entries, and the prose that stands outside all of them. */
export function entriesOf(root: Block): { children: Entry[]; prose: Line[] } {
  settleSubheadings(root);
  foldConditions(root);
  return contentOf(root, '');
}

export function flatten(entries: readonly Entry[], all: Entry[] = []): Entry[] {
  for (const entry of entries) {
    all.push(entry);
    flatten(entry.children, all);
  }
  return all;
}

export const itemsOf = (entries: readonly Entry[]): Entry[] =>
  flatten(entries).filter((entry) => entry.kind === 'item');
