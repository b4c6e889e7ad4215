import { EMPHASIS, LINE_MARK } from './rich-text';

export interface TextRange {
  start: number;
  end: number;
}

interface SelectedText {
  source: string;
  selection: TextRange;
}

const LINE_MARKS = { heading: '# ', bullet: '- ' };
/** How many stars stand on each side. They add up, so three are both. */
const STARS = { italic: 1, bold: 2 };
export type Mark = keyof typeof LINE_MARKS | keyof typeof STARS;

/** A stretch of one line that has one emphasis, with its stars. */
interface Run extends TextRange {
  text: string;
  stars: number;
}

function widened(source: string, { start, end }: TextRange, inside: RegExp): TextRange {
  const within = (at: number): boolean => inside.test(source.charAt(at));
  const caret = start === end;
  while (within(start - 1) && (caret || within(start))) start--;
  while (within(end) && (caret || within(end - 1))) end++;
  return { start, end };
}

/** The line's emphasised runs that the range touches, whole, and its plain words between them. */
function runsOf(line: string, offset: number, range: TextRange): Run[] {
  const runs: Run[] = [];
  let at = LINE_MARK.exec(line)?.[0].length ?? 0;
  const addPlain = (until: number): void => {
    let start = Math.max(at, range.start - offset);
    let end = Math.min(until, range.end - offset);
    // Stars need a space or punctuation between them and the next run's.
    const isEdge = (index: number, neighbour: number): boolean =>
      /\s/.test(line.charAt(index)) || line.charAt(neighbour) === '*';
    while (start < end && isEdge(start, start - 1)) start++;
    while (start < end && isEdge(end - 1, end)) end--;
    if (start < end)
      runs.push({ start: offset + start, end: offset + end, text: line.slice(start, end), stars: 0 });
  };
  for (const { 0: whole, 1: stars = '', 2: text = '', index } of line.matchAll(EMPHASIS)) {
    addPlain(index);
    at = index + whole.length;
    if (offset + index < range.end && offset + at > range.start)
      runs.push({ start: offset + index, end: offset + at, text, stars: stars.length });
  }
  addPlain(line.length);
  return runs;
}

function toggleEmphasis({ source, selection }: SelectedText, stars: number): SelectedText {
  const range = widened(source, selection, /[\p{L}\d*]/u);
  const runs = [...source.matchAll(/.+/g)].flatMap(({ 0: line, index }) => runsOf(line, index, range));
  const [first] = runs;
  if (!first) return { source, selection };

  const takeOff = runs.every((run) => run.stars & stars);
  let written = '';
  let at = 0;
  for (const run of runs) {
    const mark = '*'.repeat(takeOff ? run.stars & ~stars : run.stars | stars);
    written += source.slice(at, run.start) + mark + run.text + mark;
    at = run.end;
  }
  return { source: written + source.slice(at), selection: { start: first.start, end: written.length } };
}

function toggleLines({ source, selection }: SelectedText, mark: string): SelectedText {
  const { start, end } = widened(source, selection, /[^\n]/);
  const from = source.slice(0, start).lastIndexOf('\n') + 1;
  const lines = source.slice(from, end).split('\n');
  const marked = lines.map((line) => {
    if (line.startsWith(mark)) return line.slice(mark.length);
    return line || lines.length === 1 ? mark + line.replace(LINE_MARK, '') : line;
  });
  const written = source.slice(0, from) + marked.join('\n');
  return {
    source: written + source.slice(end),
    selection: { start: selection.start === selection.end ? written.length : from, end: written.length },
  };
}

/** Emphasis takes the selected words, or the word at the caret. Headings and bullets take whole lines. */
export const toggleMark = (text: SelectedText, mark: Mark): SelectedText =>
  mark === 'bold' || mark === 'italic'
    ? toggleEmphasis(text, STARS[mark])
    : toggleLines(text, LINE_MARKS[mark]);
