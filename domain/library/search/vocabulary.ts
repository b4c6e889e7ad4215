import { isNumber } from './atoms';

export interface Term {
  text: string;
  /** One bit for each letter in it, to pass over most words without comparing them. */
  letters: number;
  /** How often it occurs now. A term at 0 belongs to removed text only. */
  count: number;
  /** Where it occurs, ascending. See `TextIndex` for what a place is. */
  inTitles: number[];
  inDescriptions: number[];
}

export type Field = 'inTitles' | 'inDescriptions';

export function letterBits(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) & 31);
  return bits;
}

export const occurrences = (terms: Term[]): number => terms.reduce((sum, term) => sum + term.count, 0);

const SHELF_LETTERS = 3;
const ANSWERS_KEPT = 2000;

/** The distinct atoms of some texts. Shelves by first letters stand in for sorting, so adding stays cheap. */
export class Vocabulary {
  /** Every term but the numbers. */
  readonly words: Term[] = [];
  private readonly terms = new Map<string, Term>();
  private readonly shelves = new Map<string, Term[]>();
  private readonly answers = new Map<unknown, unknown>();

  /** Each keystroke reads the earlier words again, so their readings are kept until the texts change. */
  remembered<T>(question: unknown, answer: () => T): T {
    if (this.answers.size > ANSWERS_KEPT) this.forget();
    if (!this.answers.has(question)) this.answers.set(question, answer());
    return this.answers.get(question) as T;
  }

  forget(): void {
    if (this.answers.size > 0) this.answers.clear();
  }

  intern(text: string): Term {
    const known = this.terms.get(text);
    if (known) return known;
    const term: Term = { text, letters: letterBits(text), count: 0, inTitles: [], inDescriptions: [] };
    this.terms.set(text, term);
    if (!isNumber(text)) this.words.push(term);
    for (let length = Math.min(SHELF_LETTERS, text.length); length > 0; length--) {
      const opening = text.slice(0, length);
      const shelf = this.shelves.get(opening);
      if (shelf) shelf.push(term);
      else this.shelves.set(opening, [term]);
    }
    return term;
  }

  /** The term itself, as a list of one or none. */
  exactly(text: string): Term[] {
    const term = this.terms.get(text);
    return term?.count ? [term] : [];
  }

  startingWith(opening: string): Term[] {
    const shelf = this.shelves.get(opening.slice(0, SHELF_LETTERS)) ?? [];
    return shelf.filter((term) => term.count > 0 && term.text.startsWith(opening));
  }
}
