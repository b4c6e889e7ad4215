import { entriesOf, type Entry, entryFrom, proseOf, textOfLine } from './entries';
import type { Doubt } from './figures';
import type { Sheet } from './grid';
import { type Line, wholeText } from './line';
import { readLines } from './lines';
import type { Layout } from './mapping';
import { nest } from './nesting';
import { readMarked } from './read-marked';
import { assignRoles } from './roles';
import { recogniseTotals } from './totals';
import { opensConditions } from './wording';

export interface SheetReading {
  /** Every row that is not blank, with what became of it. */
  lines: Line[];
  entries: Entry[];
  /** Conditions that stand outside every section. */
  prose: Line[];
  doubt?: Doubt;
}

const PARAGRAPH = 200;

/** With recognition off, a row is an entry, and a section holds the items down to the next. */
function oneEntryARow(lines: readonly Line[]): Entry[] {
  const entries: Entry[] = [];
  for (const line of lines) {
    if (line.kind === 'text') entries.push(entryFrom(line, textOfLine(line), 'section'));
    if (line.kind !== 'item') continue;
    const last = entries.at(-1);
    (last?.kind === 'section' ? last.children : entries).push(entryFrom(line, textOfLine(line), 'item'));
  }
  return entries;
}

/** A title that is merged down beside several described items is their section. */
function withTitlesApart(lines: readonly Line[]): Line[] {
  return lines.flatMap((line, at) => {
    const next = lines[at + 1];
    const isShared = line.shortText && line.text && next?.kind === 'item' && !next.shortText && !next.number;
    if (line.kind !== 'item' || !isShared || !line.number) return line;
    const item = { ...line, number: '', counters: undefined, shortText: '', afterBlank: false };
    return [{ ...line, kind: 'text', text: '', amount: undefined }, item];
  });
}

const skipAsTitle = (line: Line): Line => Object.assign(line, { kind: 'skipped', reason: 'above_header' });

/** Above the header, short lines up to the conditions are a letterhead, wherever they fall among the headings. */
function skipLetterhead(lines: readonly Line[]): void {
  const above = lines.filter((line) => line.aboveHeader && line.kind === 'text');
  const firstParagraph = above.findIndex((line) => wholeText(line).length >= PARAGRAPH);
  const opening = above.findIndex((line) => opensConditions(wholeText(line)));
  const end = Math.min(...[firstParagraph, opening, above.length].filter((at) => at >= 0));
  // The line right above the header may title the first section, as may any numbered one.
  for (const line of above.slice(0, Math.min(end, above.length - 1))) if (!line.counters) skipAsTitle(line);
}

export function readSheet(sheet: Sheet, layout: Layout, recognise = true): SheetReading {
  if (layout.markColumn !== undefined && recognise) return readMarked(sheet, layout, layout.markColumn);
  const { lines, doubt } = readLines(sheet, layout, recognise);
  if (!recognise) return { lines, entries: oneEntryARow(lines), prose: [], doubt };

  const closers = recogniseTotals(lines);
  skipLetterhead(lines);
  const kept = withTitlesApart(lines.filter(({ kind }) => kind !== 'skipped' && kind !== 'rejected'));
  const headerRepeats = lines.some(({ reason, row }) => reason === 'header' && row > layout.headerRow + 1);
  const { children, prose } = entriesOf(nest(kept, assignRoles(kept, closers, headerRepeats), closers));

  const isLetterhead = prose.every((line) => line.aboveHeader) && proseOf(prose).length < PARAGRAPH;
  if (isLetterhead) prose.forEach(skipAsTitle);
  return { lines, entries: children, prose: isLetterhead ? [] : prose, doubt };
}
