import type { Term, Vocabulary } from './vocabulary';

// Everything here works on folded words, where č, ć and c are one letter.
const ENDINGS = [
  '',
  ...'a e i o u om em og oga omu oj im ih ima ama eg ovi ova ove ovima evi eva eve evima'.split(' '),
];
const ENDING_SET = new Set(ENDINGS);

/** What makes a related word of a root: zid, zidni, zidanje, zidarski. */
const SUFFIXES =
  'n an en sk ck ick nj anj enj iranj ivanj avanj iran irat at it ov ev ovn evn arsk ij ijsk acij acijsk acion ion ik'.split(
    ' ',
  );
const TAIL_SET = new Set(['', ...SUFFIXES].flatMap((suffix) => ENDINGS.map((ending) => suffix + ending)));

/** How the end of a stem changes between its forms. */
const SOUND_CHANGES: [RegExp, string][] = [
  // Fleeting a: poklopac, poklopci; pločica stays, svjetiljka, svjetiljaka.
  [/(..[^aeiou])a([cklmnrtv]|lj|nj)$/, '$1$2'],
  [/(.[^aeiou])([cklmnrtv]|lj|nj)$/, '$1a$2'],
  // With the consonant that it parted: priključak, otpadak, otpaci; žlijebac, žljepci.
  [/[td]ak$/, 'c'],
  [/zak$/, 'sk'],
  [/sk$/, 'zak'],
  [/bac$/, 'pc'],
  // K, g and h before i: rubnjak, rubnjaci; priključak, priključci; podloga, podlozi.
  [/([^aeiou])ak$/, '$1c'],
  [/([^aeiou])c$/, '$1ak'],
  [/(...)k$/, '$1c'],
  [/(...)c$/, '$1k'],
  [/(...)g$/, '$1z'],
  [/(..[aeiou])z$/, '$1g'],
  // L and o: kotao, kotla; dio, dijela.
  [/([^aeiou])ao$/, '$1l'],
  [/([^aeiou])l$/, '$1ao'],
  [/^dio$/, 'dijel'],
  [/^dijel$/, 'dio'],
];

const SPELLINGS: [RegExp, string][] = [
  [/ije(?=[^aeiou])/, 'je'],
  [/([^aeiou])je(?=[^aeiou])/, '$1ije'],
  [/x/, 'ks'],
  [/ks/, 'x'],
  [/w/, 'v'],
  [/y/, 'i'],
  [/^protiv/, 'protu'],
];

const rewritten = (word: string, rules: [RegExp, string][]): string[] =>
  rules.filter(([from]) => from.test(word)).map(([from, to]) => word.replace(from, to));

/** The word as others spell it: svijetiljka, extrudirani. */
export const respellings = (word: string): string[] => (word.length < 4 ? [] : rewritten(word, SPELLINGS));

const without = (word: string, tails: string[], shortest: number): string[] =>
  tails
    .filter((tail) => word.length - tail.length >= shortest && word.endsWith(tail))
    .map((tail) => word.slice(0, word.length - tail.length));

/** Every way to take a case ending off. Which one is right shows in what the vocabulary holds. */
export const stemsOf = (word: string): string[] => without(word, ENDINGS, 3);

const changedStems = (stems: string[]): string[] => stems.flatMap((stem) => rewritten(stem, SOUND_CHANGES));

function termsOn(stems: string[], tails: Set<string>, vocabulary: Vocabulary): Term[] {
  const found = [...new Set(stems)].flatMap((stem) =>
    vocabulary.startingWith(stem).filter((term) => tails.has(term.text.slice(stem.length))),
  );
  return [...new Set(found)];
}

export const isEnding = (tail: string): boolean => ENDING_SET.has(tail);

/** The word in every case and number. */
export function inflections(word: string, vocabulary: Vocabulary): Term[] {
  if (word.length < 3) return vocabulary.exactly(word);
  return vocabulary.remembered(`forms of ${word}`, () => {
    const stems = stemsOf(word);
    return termsOn([...stems, ...changedStems(stems)], ENDING_SET, vocabulary);
  });
}

/** Other words of the same root: žbuka for žbukanje, keramičke for keramika. */
export function relatives(word: string, vocabulary: Vocabulary): Term[] {
  const stems = stemsOf(word);
  const roots = stems.flatMap((stem) => without(stem, SUFFIXES, 3));
  return termsOn([...stems, ...roots, ...changedStems(stems)], TAIL_SET, vocabulary);
}
