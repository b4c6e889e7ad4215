import { firstLine, isBareOpening, namesNothing } from './wording';

export interface Titled {
  title: string;
  description: string;
}

/** A first line up to this long is the title as it stands. */
const WHOLE_LINE = 160;
const CUT_LINE = 110;
/** A line this long that breaks off in mid-sentence was wrapped by hand. */
const FULL_LINE = 35;

const withoutBullet = (text: string): string => text.replace(/^[-–—~•●►▪·*]+\s*(?=\S)/, '');

/** At the end of the first sentence, or else of a word. */
export function shorten(text: string, length = CUT_LINE): string {
  if (text.length <= length) return text;
  const sentence = /^.{15,}?[\p{Ll}\d)²³]{2}\.(?= +\p{Lu})/u.exec(text.slice(0, length + 30))?.[0];
  if (sentence) return sentence;
  const words = text.slice(0, length + 1).replace(/[\s,;:(–-]*\s\S*$/, '');
  return `${[...words].slice(0, length).join('')}…`;
}

/** The first line is the title. Where the title had to be cut or composed, the description has the whole text. */
export function titled(text: string): Titled {
  const first = firstLine(text);
  const rest = text.slice(text.indexOf(first) + first.length).trim();
  if (rest && isBareOpening(first)) {
    return { title: shorten(`${first} ${withoutBullet(firstLine(rest))}`), description: text };
  }
  if (
    first.length >= FULL_LINE &&
    first.length <= CUT_LINE &&
    /[\p{Ll},]$/u.test(first) &&
    /^\p{Ll}{2}/u.test(rest)
  ) {
    const sentence = firstLine(text.replace(/(?<=[\p{Ll},]) *\n(?=\p{Ll}{2})/gu, ' '));
    if (sentence !== first) return { title: shorten(withoutBullet(sentence)), description: text };
  }
  if (first.length <= WHOLE_LINE) return { title: withoutBullet(first), description: rest };
  return { title: shorten(withoutBullet(first)), description: text };
}

/** "Iskop rova – ručno": a part under the name of what it is part of. */
export function partTitle(whole: string, part: string): string {
  if (!whole || !part) return whole || part;
  return `${shorten(whole.replace(/[\s.:]+$/, ''), 80)} – ${shorten(part, 80)}`;
}

/** For an item whose own row says "Obračun po m³" or nothing, and has no text above it either. */
export function borrowedTitle(from: string, text: string): Titled {
  const measure = firstLine(text);
  const tellsApart = measure.length <= 80 && /\w{3}/.test(measure) && !namesNothing(from);
  return { title: partTitle(from, tellsApart ? withoutBullet(measure) : ''), description: text };
}

export const paragraphs = (...texts: string[]): string => texts.filter(Boolean).join('\n');
