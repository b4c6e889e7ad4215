import { foldText } from '../../text';
import { atomsOf } from './atoms';
import { SMALL_WORDS } from './common-words';
import { measureLength, measureReadings, unfinishedMeasure } from './measures';
import { frequency, plainReadings, reading, type Reading, QUALITY, scaled, wordReadings } from './readings';
import { guessedTradeWord, tradeNames } from './trade-words';
import { occurrences, type Vocabulary } from './vocabulary';
import { inflections } from './word-forms';

/** A word or a term of the query. An item has it when it has any of its readings. */
export interface Clause {
  /** The stretch between spaces that it came from, which may be a code. */
  typed: string;
  readings: Reading[];
  isMeasure?: boolean;
}

/** For the nearest items a query is stretched: any word may be a slip, and a last number unfinished. */
export type Reach = 'strict' | 'nearest';

interface Part {
  typed: string;
  /** Its letters as typed, where "dj" may be a slip and not a đ. */
  letters: string;
  atoms: string[];
  isMeasure: boolean;
}

// A pasted paragraph is searched by its opening.
const LONGEST_QUERY = 200;
const MOST_CLAUSES = 12;

function partsOf(query: string): Part[] {
  const atoms = atomsOf(query);
  const parts: Part[] = [];
  for (let at = 0; at < atoms.length;) {
    const length = measureLength(atoms, at);
    const own = atoms.slice(at, (at += length || 1));
    const start = query.lastIndexOf(' ', own[0]?.start) + 1;
    const typed = query.slice(start).split(' ', 1).join('');
    const letters = foldText(query.slice(own[0]?.start, own[0]?.end));
    parts.push({ typed, letters, atoms: own.map((atom) => atom.text), isMeasure: length > 0 });
  }
  return parts;
}

/** "betontemelja" as two words, when nothing else explains it. */
function unglued(word: string, vocabulary: Vocabulary): string[] | undefined {
  let best: string[] | undefined;
  let bestCount = 0;
  for (let cut = 2; cut <= word.length - 3; cut++) {
    const [head, tail] = [word.slice(0, cut), word.slice(cut)];
    const heads = occurrences(inflections(head, vocabulary));
    const count = heads && Math.min(heads, occurrences(inflections(tail, vocabulary)));
    if (count > bestCount) [best, bestCount] = [[head, tail], count];
  }
  return best;
}

function ownReadings(
  { atoms: [word = ''], letters }: Part,
  isKnown: boolean,
  reach: Reach,
  vocabulary: Vocabulary,
): Reading[] {
  const readings = wordReadings(word, vocabulary, { letters, isKnown, isLoose: reach === 'nearest' });
  const isUnheardOf = !isKnown && frequency(plainReadings(word, vocabulary)) === 0;
  return isUnheardOf ? [...readings, ...guessedTradeWord(word, vocabulary)] : readings;
}

/** Where the library itself uses a word, that word leads its synonyms by more. */
const OWN_WORD_FIRST = 0.85;
const isInUse = (word: string, vocabulary: Vocabulary): boolean =>
  occurrences(inflections(word, vocabulary)) > 20;

function clausesOf(parts: Part[], reach: Reach, vocabulary: Vocabulary): Clause[] {
  const words = parts.map(({ atoms }) => atoms.join(' '));
  // What several words mean together counts for each of them.
  const shared = parts.map((): Reading[] => []);
  const share = (start: number, length: number, readings: Reading[]): void =>
    shared.slice(start, start + length).forEach((list) => list.push(...readings));
  words.forEach((word, at) => {
    for (const { length, readings } of tradeNames(words.slice(at), vocabulary))
      share(at, length, scaled(readings, isInUse(word, vocabulary) ? OWN_WORD_FIRST : 1));
    const next = words[at + 1];
    if (!next || SMALL_WORDS.has(word) || SMALL_WORDS.has(next)) return;
    share(at, 2, plainReadings(word + next, vocabulary));
    for (const { readings } of tradeNames([word + next], vocabulary)) share(at, 2, readings);
  });

  const hasSubject = words.some((word) => !SMALL_WORDS.has(word));
  return parts.flatMap((part, at): Clause[] => {
    const { typed, atoms, isMeasure } = part;
    const [word = '', together = []] = [words[at], shared[at]];
    if (isMeasure) {
      const unfinished = reach === 'nearest' && at === parts.length - 1;
      const guide = unfinished ? unfinishedMeasure(atoms, vocabulary) : [];
      const exact = vocabulary.remembered(`measure ${word}`, () => measureReadings(atoms, vocabulary));
      return [{ typed, isMeasure, readings: [...exact, ...guide] }];
    }
    if (hasSubject && SMALL_WORDS.has(word)) return [];
    const isKnown = together.length > 0;
    const own = vocabulary.remembered(`${reach} ${isKnown} ${word} ${part.letters}`, () =>
      ownReadings(part, isKnown, reach, vocabulary),
    );
    const readings = [...own, ...together];
    const isExplained =
      isKnown || readings.some(({ steps, quality }) => steps.length === 1 && quality >= QUALITY.inside);
    const halves = isExplained ? undefined : unglued(word, vocabulary);
    if (!halves) return [{ typed, readings }];
    return halves
      .filter((half) => !SMALL_WORDS.has(half))
      .map((half) => ({
        typed,
        readings: [
          ...reading(QUALITY.inflected, inflections(half, vocabulary)),
          ...tradeNames([half], vocabulary).flatMap((name) => name.readings),
        ],
      }));
  });
}

/** Keeps each single term under its best reading only, so that its places are visited once. */
function withoutRepeats(readings: Reading[]): Reading[] {
  const seen = new Set<string>();
  return [...readings]
    .sort((a, b) => b.quality - a.quality)
    .flatMap((one) => {
      const [terms = [], ...more] = one.steps;
      if (more.length > 0) return [one];
      const unseen = terms.filter(({ text }) => !seen.has(text) && seen.add(text));
      return unseen.length > 0 ? [{ ...one, steps: [unseen] }] : [];
    });
}

export function parseQuery(query: string, reach: Reach, vocabulary: Vocabulary): Clause[] {
  const parts = partsOf(query.slice(0, LONGEST_QUERY).replace(/\s+/g, ' '));
  return clausesOf(parts, reach, vocabulary)
    .slice(0, MOST_CLAUSES)
    .map((clause) => ({ ...clause, readings: withoutRepeats(clause.readings) }));
}
