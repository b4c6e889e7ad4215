/** A specification is a small subset of Markdown. Anything else in it, HTML included, is plain text. */
interface Span {
  text: string;
  bold: boolean;
  italic: boolean;
}

interface Block {
  kind: 'heading' | 'bullet' | 'paragraph';
  spans: Span[];
}

export const LINE_MARK = /^(#{1,3}|[-*]) /;
// Stars inside a word or figure, as in 20*30*40, are multiplication signs.
export const EMPHASIS =
  /(?<![\p{L}\d*])(\*{1,3})([^\s*](?:(?:[^*]|(?<=[\p{L}\d])\*(?=[\p{L}\d]))*[^\s*])?)\1(?![\p{L}\d*])/gu;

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
