import { wordsOf } from './atoms';
import { QUALITY, reading, type Reading, scaled, splitReadings } from './readings';
import TRADES from './trade-words.json';
import { corrections } from './typos';
import { type Term, Vocabulary } from './vocabulary';
import { inflections } from './word-forms';

// trade-words.json is model-written. "a, b" are names of one thing. "a, b > c, d" finds c and d from a or b
// but not the reverse, and the first meaning is the likeliest. A closing * stands for any continuation.

interface Meaning {
  words: string[];
  isOpen: boolean;
}

interface Entry {
  name: string[];
  meanings: Meaning[];
}

interface Glossary {
  names: Vocabulary;
  byFirstWord: Map<string, Entry[]>;
}

function readGlossary(): Glossary {
  const names = new Vocabulary();
  const byFirstWord = new Map<string, Entry[]>();
  const phrases = (list: string): Meaning[] =>
    list
      .split(',')
      .map((phrase) => ({ words: wordsOf(phrase.replace('*', '')), isOpen: phrase.includes('*') }));
  for (const line of Object.values(TRADES).flat()) {
    const [left = '', right] = line.split('>');
    const same = phrases(left);
    const meant = right ? phrases(right) : [];
    for (const own of same) {
      for (const word of own.words) names.intern(word).count++;
      const first = own.words[0] ?? '';
      const entry = { name: own.words, meanings: [...meant, ...same.filter((other) => other !== own)] };
      byFirstWord.set(first, [...(byFirstWord.get(first) ?? []), entry]);
    }
  }
  return { names, byFirstWord };
}

let glossary: Glossary | undefined;

function meaningReadings({ words, isOpen }: Meaning, vocabulary: Vocabulary): Reading[] {
  const steps = words.map((word, at) =>
    isOpen && at === words.length - 1 ? vocabulary.startingWith(word) : inflections(word, vocabulary),
  );
  const halves = words.length === 1 ? splitReadings(words.join(''), vocabulary) : [];
  return [...reading(1, ...steps), ...halves];
}

const entryReadings = ({ meanings }: Entry, vocabulary: Vocabulary): Reading[] =>
  meanings.flatMap((meaning, at) =>
    scaled(meaningReadings(meaning, vocabulary), QUALITY.tradeWord * (at === 0 ? 1 : 0.92)),
  );

const entriesOf = (terms: Term[]): Entry[] =>
  terms.flatMap(({ text }) => glossary?.byFirstWord.get(text) ?? []);

/** The trade names that `words` begin with: how many words each takes, and what it means in the library. */
export function tradeNames(
  words: string[],
  vocabulary: Vocabulary,
): { length: number; readings: Reading[] }[] {
  const { names } = (glossary ??= readGlossary());
  // An abbreviation has no cases: "gk" and "eps" are only themselves.
  const forms = (word = ''): Term[] => (word.length <= 3 ? names.exactly(word) : inflections(word, names));
  return entriesOf(forms(words[0]))
    .filter(({ name }) =>
      name.every((word, at) => at === 0 || forms(words[at]).some(({ text }) => text === word)),
    )
    .map((entry) => ({
      length: entry.name.length,
      readings: vocabulary.remembered(entry, () => entryReadings(entry, vocabulary)),
    }));
}

/** What a trade word means when it is half typed or mistyped. */
export function guessedTradeWord(word: string, vocabulary: Vocabulary): Reading[] {
  if (word.length < 4) return [];
  const { names } = (glossary ??= readGlossary());
  const slips = word.length > 4 ? corrections(word, names) : [];
  const entries = entriesOf([...names.startingWith(word), ...slips]).filter(({ name }) => name.length === 1);
  return scaled(
    entries.flatMap((entry) => entryReadings(entry, vocabulary)),
    QUALITY.corrected,
  );
}
