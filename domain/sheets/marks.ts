import type { SheetRow } from './grid';

// Our exports say in a hidden column what each row is, so that importing one guesses nothing.

export const MARK_HEADING = '#outline';

export type Mark =
  /** `level` counts from 1. With `whole`, the title is not written, since it is the start of the description. */
  | { kind: 'section' | 'item'; level: number; whole?: boolean }
  /** More of the description above. `gap` is the white space that stood before it. */
  | { kind: 'text'; gap: string }
  /** Closes the section of that level, or at 0 the bill. */
  | { kind: 'total'; level: number };

export function writeMark(mark: Mark): string {
  if (mark.kind === 'text') return `text ${encodeURIComponent(mark.gap)}`.trim();
  return `${mark.kind} ${mark.level}${'whole' in mark && mark.whole ? ' whole' : ''}`;
}

export function readMark(text: string): Mark | undefined {
  const [, kind, level, whole] = /^(section|item|total) (\d+)( whole)?$/.exec(text) ?? [];
  if (kind) return { kind, level: Number(level), whole: Boolean(whole) } as Mark;
  const [isText, gap = ''] = /^text(?: ((?:%0A|%09|%20)+))?$/.exec(text) ?? [];
  return isText ? { kind: 'text', gap: decodeURIComponent(gap) } : undefined;
}

export function markColumnIn(header: SheetRow | undefined): number | undefined {
  const column = header?.cells.indexOf(MARK_HEADING) ?? -1;
  return column < 0 ? undefined : column;
}

interface Piece {
  gap: string;
  text: string;
}

/** Where the first piece of a text ends: at a line, a sentence or a word, if one is in reach. */
function pieceEnd(text: string, length: number, lines: number): number {
  const start = text.slice(0, length).split('\n', lines).join('\n');
  if (start.length === text.length || text[start.length] === '\n') return start.length;
  const breaks = [start.lastIndexOf('\n'), start.lastIndexOf('. ') + 1, start.lastIndexOf(' ')];
  return breaks.find((at) => at > length / 4) ?? start.replace(/[\ud800-\udbff]$/, '').length;
}

/** A long text in pieces that each fit one cell. */
export function inPieces(text: string, length: number, lines: number): Piece[] {
  const pieces: Piece[] = [];
  for (let [rest, gap] = [text.replace(/\r\n?/g, '\n').trim(), '']; rest;) {
    const piece = rest.slice(0, pieceEnd(rest, length, lines)).trimEnd();
    pieces.push({ gap, text: piece });
    const next = rest.slice(piece.length).trimStart();
    gap = rest.slice(piece.length, Math.min(rest.length - next.length, piece.length + 100));
    [rest, gap] = [next, gap.replace(/[^\n\t]/g, ' ')];
  }
  return pieces;
}
