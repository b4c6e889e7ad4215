import { groupBy } from '../../collections';
import { OPENING_WORDS } from './common-words';
import { corrections, farCorrections, wordsWithLetters } from './typos';
import { occurrences, type Term, type Vocabulary } from './vocabulary';
import { inflections, relatives, respellings, stemsOf } from './word-forms';

/** One way to read a part of a query: one of the terms of each step, side by side in the text. */
export interface Reading {
  steps: Term[][];
  /** 1 for the very thing that was typed. */
  quality: number;
  titlesOnly?: boolean;
}

export const QUALITY = {
  exact: 1,
  inflected: 0.95,
  begun: 0.85,
  tradeWord: 0.85,
  corrected: 0.75,
  related: 0.55,
  guessed: 0.6,
  inside: 0.45,
  // Low enough that the word itself in a description beats this in a title.
  doubtful: 0.25,
};

export const reading = (quality: number, ...steps: Term[][]): Reading[] =>
  steps.every((terms) => terms.length > 0) ? [{ steps, quality }] : [];

export const scaled = (readings: Reading[], factor: number): Reading[] =>
  readings.map((one) => ({ ...one, quality: one.quality * factor }));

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

/** The longer words that begin so, the likelier ones first: "sig" is sigurnosna before signalna. */
function begunReadings(word: string, begun: Term[]): Reading[] {
  // Every description has some word with any one letter at its start.
  if (word.length === 1) return reading(QUALITY.begun, begun).map((one) => ({ ...one, titlesOnly: true }));
  if (word.length === 2) return reading(QUALITY.begun, begun);
  // "pol" more likely starts the thing wanted, polica, than the polaganje that any title may open with.
  const [telling, opening] = [false, true].map((opens) =>
    begun.filter(({ text }) => OPENING_WORDS.has(text) === opens),
  );
  const families = [...groupBy(telling ?? [], ({ text }) => text.slice(0, word.length + 2)).values()];
  const commonest = Math.max(...families.map(occurrences));
  return [
    ...families.flatMap((terms) =>
      reading(QUALITY.begun * (0.93 + 0.07 * Math.sqrt(occurrences(terms) / commonest)), terms),
    ),
    ...reading(QUALITY.corrected, opening ?? []),
  ];
}

/** The word as it was typed, in any case, or as the beginning of a longer one. */
export function plainReadings(word: string, vocabulary: Vocabulary): Reading[] {
  const itself = vocabulary.exactly(word);
  const forms = inflections(word, vocabulary);
  const begun = vocabulary.startingWith(word).filter((term) => term.text !== word);
  // "bet" and "cem" occur as abbreviations, which have no cases, but are typed for beton and cement.
  const isAbbreviation = word.length > 2 && occurrences(forms) < 1.1 * occurrences(itself);
  const isUnfinished =
    word.length <= 5 && occurrences(begun) > (isAbbreviation ? 2 : 20) * occurrences(forms);
  // "vodovo" is no word of the library, and likelier the start of vodovod than a case of vod.
  const isMereStart =
    itself.length === 0 && occurrences(begun.filter((term) => !forms.includes(term))) > occurrences(forms);
  const whole = isUnfinished || isMereStart ? QUALITY.corrected : 1;
  return [
    ...reading(QUALITY.exact * whole, itself),
    ...reading(QUALITY.inflected * whole, forms),
    ...begunReadings(word, begun),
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
/** So may a long word that occurs this often, since descriptions are copied with their slips. */
const COPIED = 25;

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
  // "radij" is on its way to radijator, and no relative of rad.
  const isUnfinished =
    word.length <= 5 &&
    occurrences(vocabulary.startingWith(word)) > 5 * occurrences(inflections(word, vocabulary));
  const readings = [
    ...spelled,
    ...splitReadings(word, vocabulary),
    ...reading(QUALITY.related, isUnfinished ? [] : relatives(word, vocabulary)),
    ...reading(QUALITY.inside, compounds(word, vocabulary)),
  ];
  const found = occurrences([...new Set(spelled.flatMap(({ steps }) => steps.flat()))]);
  if (!isLoose && (isKnown || found > (word.length >= 6 ? COPIED : SELDOM))) return readings;

  const corrected = [...new Set([word, letters])].flatMap((typed) => corrections(typed, vocabulary, isLoose));
  if (found === 0 && !isKnown) {
    const far = isLoose || corrected.length === 0 ? farCorrections(word, vocabulary, isLoose) : [];
    return [
      ...readings,
      ...scaled(correctedReadings(corrected, vocabulary), QUALITY.corrected),
      ...reading(QUALITY.guessed, far),
    ];
  }
  const others = corrected.filter(
    (term) => isLoose || term.count > (found > SELDOM ? 20 * found : 5 * SELDOM),
  );
  const isOutnumbered = !isKnown && word.length >= 6 && occurrences(others) > 20 * found;
  const isSlip = isOutnumbered && found <= SELDOM && word.length >= 7;
  const quality = isSlip ? QUALITY.begun : isOutnumbered ? QUALITY.guessed : QUALITY.doubtful;
  return [
    ...scaled(readings, isSlip ? QUALITY.corrected : 1),
    ...scaled(correctedReadings(others, vocabulary), quality),
  ];
}
