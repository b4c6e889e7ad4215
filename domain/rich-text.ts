/** A specification is a small subset of Markdown. Anything else in it, HTML included, is plain text. */
export interface Span {
  text: string;
  bold: boolean;
  italic: boolean;
}

export interface Block {
  kind: 'heading' | 'bullet' | 'paragraph';
  spans: Span[];
}

export interface TextRange {
  start: number;
  end: number;
}

const MARKS = { bold: '**', italic: '*', heading: '# ', bullet: '- ' } as const;
export type Mark = keyof typeof MARKS;

const LINE_MARK = /^(#{1,3}|[-*]) /;
// Stars inside a word or figure, as in 20*30*40, are multiplication signs.
const EMPHASIS = /(?<![\p{L}\d*])(\*{1,3})([^\s*](?:[^*]*[^\s*])?)\1(?![\p{L}\d*])/gu;

function spansOf(line: string): Span[] {
  const spans: Span[] = [];
  let at = 0;
  for (const { 0: whole, 1: stars = '', 2: text = '', index } of line.matchAll(EMPHASIS)) {
    spans.push(
      { text: line.slice(at, index), bold: false, italic: false },
      { text, bold: stars.length > 1, italic: stars.length !== 2 },
    );
    at = index + whole.length;
  }
  spans.push({ text: line.slice(at), bold: false, italic: false });
  return spans.filter(({ text }) => text !== '');
}

export function parseRichText(source: string): Block[] {
  return source
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '')
    .map((line) => {
      const marked = line.startsWith('#') ? 'heading' : 'bullet';
      return {
        kind: LINE_MARK.test(line) ? marked : 'paragraph',
        spans: spansOf(line.replace(LINE_MARK, '')),
      };
    });
}

function toggleLineMark(line: string, mark: string): string {
  return line.startsWith(mark) ? line.slice(mark.length) : mark + line.replace(LINE_MARK, '');
}

/** Emphasis takes the selected words, or the word at the caret. Headings and bullets take whole lines. */
export function applyMark(source: string, { start, end }: TextRange, mark: Mark): string {
  const wholeLines = mark === 'heading' || mark === 'bullet';
  const inside = wholeLines ? /[^\n]/ : /[\p{L}\d]/u;
  let [from, to] = [start, end];
  while (inside.test(source.charAt(from - 1))) from--;
  while (inside.test(source.charAt(to - 1)) || from === to) {
    if (!inside.test(source.charAt(to))) break;
    to++;
  }
  if (wholeLines && source.charAt(to - 1) === '\n' && to > from) to--;
  const lines = source
    .slice(from, to)
    .split('\n')
    .map((line) => {
      if (wholeLines) return toggleLineMark(line, MARKS[mark]);
      const words = line.replace(LINE_MARK, '').trim();
      return words ? line.replace(words, () => MARKS[mark] + words + MARKS[mark]) : line;
    });
  return source.slice(0, from) + lines.join('\n') + source.slice(to);
}
