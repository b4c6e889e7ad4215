import { letterBits, type Term, type Vocabulary } from './vocabulary';
import { isEnding, stemsOf } from './word-forms';

/** Whether `typed` from `i` becomes `word` from `j` in `edits` slips, with a tail that `accepts` allows. */
function reaches(
  typed: string,
  word: string,
  edits: number,
  accepts: (tail: string) => boolean,
  i = 0,
  j = 0,
): boolean {
  while (i < typed.length && typed[i] === word[j]) {
    i++;
    j++;
  }
  if (i === typed.length && accepts(word.slice(j))) return true;
  if (edits === 0) return false;
  const more = i < typed.length;
  const swapped = more && typed[i] === word[j + 1] && typed[i + 1] === word[j];
  return (
    (swapped && reaches(typed, word, edits - 1, accepts, i + 2, j + 2)) ||
    (more && reaches(typed, word, edits - 1, accepts, i + 1, j)) ||
    (j < word.length && reaches(typed, word, edits - 1, accepts, i, j + 1)) ||
    (more && j < word.length && reaches(typed, word, edits - 1, accepts, i + 1, j + 1))
  );
}

/** The words that lack at most `lacking` of the text's letters, and are long enough to hold the rest. */
export function wordsWithLetters(text: string, lacking: number, vocabulary: Vocabulary): Term[] {
  const wanted = letterBits(text);
  const { words } = vocabulary;
  const found: Term[] = [];
  for (let at = 0; at < words.length; at++) {
    const term = words[at] as Term;
    let missing = wanted & ~term.letters;
    if (lacking > 0) missing &= missing - 1;
    if (lacking > 1) missing &= missing - 1;
    if (missing === 0 && term.count > 0 && term.text.length >= text.length - lacking) found.push(term);
  }
  return found;
}

const SHORTEST_TYPO = 4;
const SHORTEST_TYPO_IN_PART = 5;
const SHORTEST_FIRST_LETTER_TYPO = 6;
const SHORTEST_DOUBLE_TYPO = { strict: 9, loose: 6 };

const noTail = (tail: string): boolean => tail === '';

/** The words one slip away: a letter added, dropped, wrong, or swapped with the next. */
export function corrections(word: string, vocabulary: Vocabulary, isLoose = false): Term[] {
  if (word.length < SHORTEST_TYPO) return [];
  // A short word with another first letter is another word: kada, rada.
  const anyStart = isLoose || word.length >= SHORTEST_FIRST_LETTER_TYPO;
  return wordsWithLetters(word, 1, vocabulary).filter(
    ({ text }) =>
      text.length <= word.length + 1 &&
      (anyStart || text[0] === word[0] || text[1] === word[0]) &&
      reaches(word, text, 1, noTail),
  );
}

/** For a word with no plain correction: a slip with another ending, a slip while still typing, or two slips. */
export function farCorrections(word: string, vocabulary: Vocabulary, isLoose: boolean): Term[] {
  if (word.length < SHORTEST_TYPO_IN_PART) return [];
  const stems = stemsOf(word).filter((stem) => stem.length >= SHORTEST_TYPO);
  const near = wordsWithLetters(word, 2, vocabulary).filter(
    ({ text }) => text[0] === word[0] || text[1] === word[1] || text[0] === word[1] || text[1] === word[0],
  );
  const attempts: ((text: string) => boolean)[] = [
    (text) => stems.some((stem) => reaches(stem, text, 1, isEnding)) || reaches(word, text, 1, () => true),
    (text) =>
      word.length >= SHORTEST_DOUBLE_TYPO[isLoose ? 'loose' : 'strict'] &&
      text.length >= word.length - 1 &&
      reaches(word, text, 2, isEnding),
  ];
  for (const attempt of attempts) {
    const found = near.filter(({ text }) => attempt(text));
    if (found.length > 0) return found;
  }
  return [];
}
