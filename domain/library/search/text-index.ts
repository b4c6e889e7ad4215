import { wordsOf } from './atoms';
import { Codes } from './codes';
import { OPENING_WORDS, REMOVAL_WORDS } from './common-words';
import { type Term, Vocabulary } from './vocabulary';

export type Searchable = { id: string; code: string; short_text: string; description: string };

// A place is an item's slot and an atom's position in its title or description, in one integer.
// Atoms past the last position share it, so they are found as words but not as terms.
export const POSITION_BITS = 13;
export const LAST_POSITION = (1 << POSITION_BITS) - 1;

/** Where each atom of each item occurs. Items get ascending slots, and a removed item leaves its slot empty. */
export class TextIndex<T extends Searchable> {
  readonly vocabulary = new Vocabulary();
  readonly items: (T | undefined)[] = [];
  readonly codes = new Codes();
  readonly titleLengths: number[] = [];
  /** The position in each title of the first word that says what the item is. */
  readonly subjects: number[] = [];
  readonly removals: boolean[] = [];
  readonly slots = new Map<string, number>();
  /** Texts repeat their words, so each stretch between spaces is cut and folded only once. */
  private readonly stretches = new Map<string, Term[]>();

  /** Returns the work that it took, in about the time of one character. */
  add(item: T): number {
    const slot = this.items.length;
    this.vocabulary.forget();
    const known = this.stretches.size;
    this.items.push(item);
    this.slots.set(item.id, slot);
    this.codes.set(slot, item.code);
    this.titleLengths.push(this.record(item.short_text, slot, true));
    const subject = this.subjectOf(item.short_text);
    this.subjects.push(subject.position);
    this.removals.push(REMOVAL_WORDS.has(subject.word));
    this.record(item.description, slot, false);
    return 100 + item.short_text.length + item.description.length + 150 * (this.stretches.size - known);
  }

  /** Returns the work, as `add` does. The item's places stay behind, pointing at an empty slot. */
  remove(slot: number): number {
    const item = this.items[slot];
    if (!item) return 0;
    this.items[slot] = undefined;
    this.slots.delete(item.id);
    this.vocabulary.forget();

    const text = `${item.short_text} ${item.description}`;
    for (const stretch of text.split(' ')) for (const term of this.termsOf(stretch)) term.count--;
    return 100 + 2 * text.length;
  }

  private termsOf(stretch: string): Term[] {
    let terms = this.stretches.get(stretch);
    if (!terms) {
      terms = wordsOf(stretch).map((word) => this.vocabulary.intern(word));
      this.stretches.set(stretch, terms);
    }
    return terms;
  }

  /** Returns the number of positions that the text took. */
  private record(text: string, slot: number, isTitle: boolean): number {
    const first = slot * (LAST_POSITION + 1);
    const last = first + LAST_POSITION;
    const known = this.stretches;
    const stretches = text.split(' ');
    let place = first;
    for (let at = 0, count = stretches.length; at < count; at++) {
      const stretch = stretches[at] as string;
      const terms = known.get(stretch) ?? this.termsOf(stretch);
      for (let next = 0; next < terms.length; next++) {
        const term = terms[next] as Term;
        term.count++;
        (isTitle ? term.inTitles : term.inDescriptions).push(place);
        if (place < last) place++;
      }
    }
    return place - first;
  }

  private subjectOf(title: string): { word: string; position: number } {
    let position = 0;
    for (const stretch of title.split(' ', 10))
      for (const { text } of this.termsOf(stretch)) {
        if (!OPENING_WORDS.has(text)) return { word: text, position };
        position++;
      }
    return { word: '', position };
  }
}
