import { foldText } from '../../text';
import { OPENING_WORDS } from './common-words';
import { excerpt, type Span, type Word } from './excerpt';
import type { Matcher, Range } from './highlight';
import { comparisonKeys, lookAlikes } from './look-alikes';
import type { Searchable } from './text-index';

export type { Span };

export interface Preview {
  title: Span[];
  detail: Span[];
}

const TITLE_ROOM = 80;
const DETAIL_ROOM = 90;
const LONGEST_WORD = 40;
/** Of a longer description only this much is read from each end. */
const READ_FROM_EACH_END = 3000;
const COMPARED_WITH = 4;
/** More would cut a line into crumbs. */
const MOST_DIFFERENCES = 3;

const WORTH = { differingFigure: 21, match: 20, differs: 19, subject: 18, size: 17, end: 14 };

const UNBROKEN = new RegExp(`\\S{1,${LONGEST_WORD}}`, 'g');

/** A text on one line. Most descriptions are never compared, so keys are made on demand. */
class Text {
  readonly words: string[];
  readonly line: string;
  private compared?: { keys: string[]; set: Set<string> };

  constructor(written: string) {
    const read =
      written.length > 2 * READ_FROM_EACH_END
        ? `${written.slice(0, READ_FROM_EACH_END)} … ${written.slice(-READ_FROM_EACH_END)}`
        : written;
    this.words = read.match(UNBROKEN) ?? [];
    this.line = this.words.join(' ');
  }

  get comparison(): { keys: string[]; set: Set<string> } {
    if (this.compared) return this.compared;
    const keys = comparisonKeys(this.line);
    return (this.compared = { keys, set: new Set(keys) });
  }
}

function matchedWords(words: string[], ranges: Range[]): Word[] {
  let end = -1;
  let next = 0;
  return words.map((text) => {
    const start = end + 1;
    end = start + text.length;
    while ((ranges[next]?.[1] ?? Infinity) <= start) next++;
    const matches: Word['matches'] = [];
    for (let at = next, range = ranges[at]; range && range[0] < end; range = ranges[++at])
      matches.push([Math.max(range[0], start) - start, Math.min(range[1], end) - start]);
    return { text, matches, differs: false, worth: -Infinity };
  });
}

const hasFigures = (text: string): boolean => /\d/.test(text);
const isTelling = (key: string): boolean => /[a-z\dÀ-ɏ]/.test(key) && !OPENING_WORDS.has(foldText(key));

/** Enough of a matched word to know it again in another case. */
const gist = ({ text, matches }: Word): string => foldText(text.slice(matches[0]?.[0])).slice(0, 3);

function raise(word: Word | undefined, worth: number): void {
  if (word) word.worth = Math.max(word.worth, worth);
}

/** Raises the first of each matched word. */
function raiseMatches(words: Word[]): void {
  const raised = new Set<string>();
  for (const word of words)
    if (word.matches.length > 0 && !raised.has(gist(word))) {
      raised.add(gist(word));
      raise(word, WORTH.match);
    }
}

/**
 * Marks the words that the nearest look-alike lacks, and raises the first of them and the last figure.
 * A further look-alike adds its own only if it has all that is raised so far. `isShown` words are passed over.
 */
function raiseDifferences(
  words: Word[],
  keys: string[],
  others: Set<string>[],
  isShown?: (at: number) => boolean,
): void {
  const raised: string[] = [];
  for (const other of others) {
    if (raised.length >= MOST_DIFFERENCES || raised.some((key) => !other.has(key))) continue;
    const own: number[] = [];
    keys.forEach((key, at) => !other.has(key) && !isShown?.(at) && isTelling(key) && own.push(at));
    // Where nearly everything differs, marking it says nothing.
    if (own.length * 2 <= words.length) for (const at of own) (words[at] as Word).differs = true;
    const figure = own.findLast((at) => hasFigures(keys[at] ?? ''));
    for (const at of [own[0], figure]) {
      if (at === undefined) continue;
      raise(words[at], at === figure ? WORTH.differingFigure : WORTH.differs);
      raised.push(keys[at] ?? '');
    }
  }
}

function titleSpans(
  { line, words: texts, comparison: { keys } }: Text,
  others: Set<string>[],
  match: Matcher,
): Span[] {
  const words = matchedWords(texts, match(line));
  const subjectFrom = (start: number): Word | undefined =>
    words[keys.findIndex((key, at) => at >= start && isTelling(key))];
  raiseMatches(words);
  raiseDifferences(words, keys, others);
  raise(subjectFrom(0), WORTH.subject);
  // A sub-item's own words follow its parent's, after a slash.
  raise(subjectFrom(texts.lastIndexOf('/') + 1), WORTH.subject);
  raise(
    words.findLast((word) => hasFigures(word.text)),
    WORTH.size,
  );
  raise(words.at(-1), WORTH.end);
  return excerpt(words, TITLE_ROOM);
}

function detailSpans(description: Text, title: Text, others: Set<string>[], match: Matcher): Span[] {
  const ranges = match(description.line, title.line);
  if (ranges.length === 0 && others.length === 0) return [];
  const words = matchedWords(description.words, ranges);
  const inTitle = new Set(title.words);
  raiseMatches(words);
  raiseDifferences(words, description.comparison.keys, others, (at) =>
    inTitle.has(description.words[at] ?? ''),
  );
  return words.some((word) => word.worth > 0) ? excerpt(words, DETAIL_ROOM) : [];
}

/**
 * Two lines of title and one of detail for each result, chosen so that the results can be told apart.
 * The detail is what sets the description apart from look-alikes in the list, and any match that the title lacks.
 */
export function previewResults(
  items: Pick<Searchable, 'short_text' | 'description'>[],
  match: Matcher,
): Preview[] {
  const titles = items.map((item) => new Text(item.short_text));
  const descriptions = items.map((item) => new Text(item.description));
  const titleKeys = (at: number): Set<string> => (titles[at] as Text).comparison.set;
  const descriptionKeys = (at: number): Set<string> => (descriptions[at] as Text).comparison.set;
  const alike = lookAlikes(
    titles.map((_, at) => titleKeys(at)),
    descriptionKeys,
    COMPARED_WITH,
  );
  return titles.map((title, at) => {
    const others = alike[at] ?? [];
    return {
      title: titleSpans(title, others.map(titleKeys), match),
      detail: detailSpans(descriptions[at] as Text, title, others.map(descriptionKeys), match),
    };
  });
}

/** A title in two lines, keeping its subject, its last size and its end. */
export const shortTitle = (title: string): string =>
  title.length <= TITLE_ROOM
    ? title
    : titleSpans(new Text(title), [], () => [])
        .map(({ text }) => text)
        .join('');
