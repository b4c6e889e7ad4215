import { LIMITS } from '../limits';
import { type Entry, entryFrom, flatten, hasParts, textOfLine } from './entries';
import { cellAt, type Sheet, textOf } from './grid';
import { type Line, wholeText } from './line';
import { readLines } from './lines';
import type { Layout } from './mapping';
import { type Mark, readMark } from './marks';
import type { SheetReading } from './read-sheet';
import { paragraphs, titled } from './titles';

/** The tree of one of our own exports, into which somebody may since have put rows without a mark. */
class MarkedTree {
  readonly entries: Entry[] = [];
  /** Those whose title is cut from their description. */
  readonly untitled: Entry[] = [];
  private open: Entry[] = [];
  private last: Entry | undefined;
  private lastUnmarkedSection: Entry | undefined;
  private hasEnded = false;

  constructor(private readonly columns: Layout['columns']) {}

  private add(entry: Entry, level: number): Entry {
    this.open = this.open.slice(0, Math.min(level, LIMITS.sectionLevels + Number(entry.kind === 'item')) - 1);
    (this.open.at(-1)?.children ?? this.entries).push(entry);
    if (entry.kind === 'section') this.open.push(entry);
    return (this.last = entry);
  }

  addMarked(line: Line, mark: Mark): void {
    const written = (column: number | undefined): string => textOf(cellAt(line.source, column));
    const { number, short_text, description, unit } = this.columns;
    const text = written(description);
    if (mark.kind === 'total') {
      Object.assign(line, { kind: 'total', reason: 'subtotal' });
      this.open = this.open.slice(0, Math.max(0, mark.level - 1));
      this.hasEnded = mark.level === 0;
    } else if (mark.kind === 'text') {
      Object.assign(
        line,
        this.last ? { kind: 'text', reason: undefined } : { kind: 'skipped', reason: 'not_an_item' },
      );
      if (this.last) this.last.description += (this.last.description && mark.gap) + text;
    } else {
      if (line.kind !== 'item')
        Object.assign(line, { kind: mark.kind === 'item' ? 'item' : 'text', reason: undefined });
      const texts =
        short_text === undefined && !mark.whole
          ? { title: text, description: '' }
          : { title: written(short_text), description: text };
      const own = { ...line, number: written(number[0]), unit: written(unit) };
      const entry = this.add(entryFrom(own, texts, mark.kind), Math.max(1, mark.level));
      if (mark.whole || entry.title.length > LIMITS.titleLength) this.untitled.push(entry);
    }
  }

  addUnmarked(line: Line): void {
    const inside = this.open.length + 1;
    if (line.kind === 'item') this.add(entryFrom(line, textOfLine(line), 'item'), inside);
    else if (line.kind === 'rejected') this.last = undefined;
    else if (line.kind !== 'text') return;
    else if (this.hasEnded && !line.number) Object.assign(line, { kind: 'skipped', reason: 'footer' });
    else if (this.last && !line.number)
      this.last.description = paragraphs(this.last.description, wholeText(line));
    else {
      const isSibling = inside > 1 && this.open.at(-1) === this.lastUnmarkedSection;
      this.lastUnmarkedSection = this.add(
        entryFrom(line, textOfLine(line), 'section'),
        inside - Number(isSibling),
      );
    }
  }
}

/** Reads one of our own exports by its marks, and takes every text as it is written. */
export function readMarked(sheet: Sheet, layout: Layout, markColumn: number): SheetReading {
  const marks = new Map(sheet.rows.map(({ row, cells }) => [row, readMark(textOf(cells[markColumn]))]));
  const rows = sheet.rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell, at) => (at === markColumn ? undefined : cell)),
  }));
  const isMarked = (row: number): boolean => marks.get(row) !== undefined;
  const { lines, doubt } = readLines({ ...sheet, rows }, layout, true, isMarked);

  const tree = new MarkedTree(layout.columns);
  for (const line of lines) {
    const mark = marks.get(line.row);
    if (line.aboveHeader) Object.assign(line, { kind: 'skipped', reason: 'above_header' });
    // A row that was typed over keeps its mark, but a quantity outweighs that.
    else if (!mark || line.kind === 'rejected' || (line.kind === 'item' && mark.kind !== 'item'))
      tree.addUnmarked(line);
    else tree.addMarked(line, mark);
  }
  for (const entry of tree.untitled) Object.assign(entry, titled(paragraphs(entry.title, entry.description)));
  for (const entry of flatten(tree.entries)) entry.sharedText = hasParts(entry.children);
  return { lines, entries: tree.entries, prose: [], doubt };
}
