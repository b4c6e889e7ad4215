import { OPENING_WORDS } from './common-words';
import { corrections, farCorrections, wordsWithLetters } from './typos';
import { occurrences, type Term, type Vocabulary } from './vocabulary';
import { inflections, relatives, respellings, stemsOf } from './word-forms';

/** One way to read a part of a query: one of the terms of each step, side by side in the text. */
export interface Reading {
  steps: Term[][];
  /** 1 for the very thing that was typed. */
  quality: number;
}

export const QUALITY = {
  exact: 1,
  inflected: 0.95,
  begun: 0.85,
  tradeWord: 0.85,
  corrected: 0.75,
  related: 0.6,
  guessed: 0.55,
  inside: 0.45,
  // Low enough that the word itself in a description beats this in a title.
  doubtful: 0.25,
};

export const reading = (quality: number, ...steps: Term[][]): Reading[] =>
  steps.every((terms) => terms.length > 0) ? [{ steps, quality }] : [];

export const scaled = (readings: Reading[], factor: number): Reading[] =>
  readings.map(({ steps, quality }) => ({ steps, quality: quality * factor }));

/** At most how often the readings occur. */
export const frequency = (readings: Reading[]): number =>
  readings.reduce((sum, { steps }) => sum + Math.min(...steps.map(occurrences)), 0);

const SHORTEST_HALF = 3;

/** The word as two in the text: "gips kartonske" for gipskartonske. */
export function splitReadings(word: string, vocabulary: Vocabulary): Reading[] {
  const readings: Reading[] = [];
  for (let cut = SHORTEST_HALF; cut <= word.length - SHORTEST_HALF; cut++) {
    const head = vocabulary.exactly(word.slice(0, cut));
    if (head.length > 0)
      readings.push(...reading(QUALITY.begun, head, inflections(word.slice(cut), vocabulary)));
  }
  return readings;
}

/** The word as the second half of another: hidroizolacija. A shorter first half turns the meaning (demontaža). */
function compounds(word: string, vocabulary: Vocabulary): Term[] {
  const stem = stemsOf(word).findLast((candidate) => candidate.length >= 5);
  return stem ? wordsWithLetters(stem, 0, vocabulary).filter(({ text }) => text.includes(stem, 4)) : [];
}

/** The word as it was typed, in any case, or as the beginning of a longer one. */
export function plainReadings(word: string, vocabulary: Vocabulary): Reading[] {
  const begun = vocabulary.startingWith(word);
  const forms = inflections(word, vocabulary);
  // "bet" is far more often the start of beton than a form of "beta".
  const isUnfinished = word.length <= 4 && occurrences(begun) > 20 * occurrences(forms);
  const whole = isUnfinished ? QUALITY.begun : 1;
  // "pol" more likely starts the thing wanted, polica, than the polaganje that any title may open with.
  const telling = begun.filter((term) => !OPENING_WORDS.has(term.text));
  return [
    ...reading(QUALITY.exact * whole, vocabulary.exactly(word)),
    ...reading(QUALITY.inflected * whole, forms),
    ...reading(QUALITY.begun, telling),
    ...reading(
      QUALITY.corrected,
      begun.filter((term) => OPENING_WORDS.has(term.text)),
    ),
  ];
}

/** Of two spellings that the library holds, the commoner one leads. */
function spelledReadings(word: string, vocabulary: Vocabulary): Reading[] {
  const spellings = [word, ...respellings(word)].map((spelling) => plainReadings(spelling, vocabulary));
  const commonest = Math.max(...spellings.map(frequency));
  return spellings.flatMap((readings, at) => {
    const isRare = frequency(readings) * 5 < commonest;
    return scaled(readings, isRare ? 0.8 : at === 0 ? 1 : QUALITY.inflected);
  });
}

/** Corrections with their other cases. A common word is the likelier one. */
function correctedReadings(words: Term[], vocabulary: Vocabulary): Reading[] {
  const families = words.map((term) => ({ term, forms: inflections(term.text, vocabulary) }));
  const commonest = Math.max(...families.map(({ forms }) => occurrences(forms)));
  return families.flatMap(({ term, forms }) => {
    const likelihood = 0.7 + (0.3 * Math.log(1 + occurrences(forms))) / Math.log(1 + commonest);
    return [...reading(likelihood, [term]), ...reading(likelihood * QUALITY.inflected, forms)];
  });
}

/** A word that occurs this seldom may be a slip that the library's author made too. */
const SELDOM = 3;

interface WordContext {
  /** The word before "dj" was read as đ. */
  letters: string;
  /** It means something beyond the library, as a trade word does. */
  isKnown: boolean;
  /** Even a word that the library holds may be a slip. */
  isLoose: boolean;
}

export function wordReadings(
  word: string,
  vocabulary: Vocabulary,
  { letters, isKnown, isLoose }: WordContext,
): Reading[] {
  const spelled = spelledReadings(word, vocabulary);
  const readings = [
    ...spelled,
    ...splitReadings(word, vocabulary),
    ...reading(QUALITY.related, relatives(word, vocabulary)),
    ...reading(QUALITY.inside, compounds(word, vocabulary)),
  ];
  const found = occurrences([...new Set(spelled.flatMap(({ steps }) => steps.flat()))]);
  if (!isLoose && (isKnown || found > SELDOM)) return readings;

  const corrected = [...new Set([word, letters])].flatMap((typed) => corrections(typed, vocabulary, isLoose));
  if (found === 0 && !isKnown) {
    const far = isLoose || corrected.length === 0 ? farCorrections(word, vocabulary, isLoose) : [];
    return [
      ...readings,
      ...scaled(correctedReadings(corrected, vocabulary), QUALITY.corrected),
      ...reading(QUALITY.guessed, far),
    ];
  }
  const others = corrected.filter((term) => isLoose || term.count > 5 * Math.max(found, SELDOM));
  const isSlip = !isKnown && found <= SELDOM && word.length >= 7 && occurrences(others) > 20 * found;
  return [
    ...scaled(readings, isSlip ? QUALITY.corrected : 1),
    ...scaled(correctedReadings(others, vocabulary), isSlip ? QUALITY.begun : QUALITY.doubtful),
  ];
}
