import { foldText } from '../../text';
import { wordsOf } from './atoms';
import { OPENING_WORDS, REMOVAL_WORDS } from './common-words';
import { occurrences, type Term, Vocabulary } from './vocabulary';

export type Searchable = { id: string; code: string; short_text: string; description: string };

// A place is an item's slot and an atom's position in it, in one integer. The title takes the first positions.
export const POSITION_BITS = 13;
export const LAST_POSITION = (1 << POSITION_BITS) - 1;
export const TITLE_POSITIONS = 512;

/** HR-001, hr 001 and hr001 are one code; 1.11 and 11.1 are two. */
export const codeKey = (code: string): string =>
  foldText(code.trim()).replace(/([a-z])[\s._-]+|[\s._-]+(?=[a-z])/g, '$1');

/** Where each atom of each item occurs. Items get ascending slots, and a removed item leaves its slot empty. */
export class TextIndex<T extends Searchable> {
  readonly vocabulary = new Vocabulary();
  readonly items: (T | undefined)[] = [];
  readonly codes: string[] = [];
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
    const base = slot * (LAST_POSITION + 1);
    const known = this.stretches.size;
    this.items.push(item);
    this.slots.set(item.id, slot);
    this.codes.push(codeKey(item.code));
    this.titleLengths.push(this.record(item.short_text, base, base + TITLE_POSITIONS - 2) - base);
    const subject = this.subjectOf(item.short_text);
    this.subjects.push(subject.position);
    this.removals.push(REMOVAL_WORDS.has(subject.word));
    this.record(item.description, base + TITLE_POSITIONS, base + LAST_POSITION);
    return 100 + item.short_text.length + item.description.length + 100 * (this.stretches.size - known);
  }

  /** Returns the work, as `add` does. The item's places stay behind, pointing at an empty slot. */
  remove(slot: number): number {
    const item = this.items[slot];
    if (!item) return 0;
    this.items[slot] = undefined;
    this.slots.delete(item.id);
    this.codes[slot] = '';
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

  private record(text: string, place: number, lastPlace: number): number {
    const stretches = text.split(' ');
    for (let at = 0; at < stretches.length; at++) {
      const terms = this.termsOf(stretches[at] as string);
      for (let next = 0; next < terms.length; next++) {
        const term = terms[next] as Term;
        term.count++;
        term.places.push(place);
        if (place < lastPlace) place++;
      }
    }
    return place;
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

function holds(places: number[], place: number): boolean {
  let low = 0;
  let high = places.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((places[middle] as number) < place) low = middle + 1;
    else high = middle;
  }
  return places[low] === place;
}

/** Lists of the places where the steps occur side by side. */
export function placesOf(steps: Term[][]): number[][] {
  const [rarest, ...others] = steps
    .map((terms, offset) => ({ terms, offset, count: occurrences(terms) }))
    .sort((a, b) => a.count - b.count);
  if (!rarest) return [];
  if (others.length === 0) return rarest.terms.map((term) => term.places);
  return rarest.terms.map(({ places }) => {
    let starts = places.map((place) => place - rarest.offset);
    for (const { terms, offset } of others)
      starts = starts.filter((start) => terms.some((term) => holds(term.places, start + offset)));
    return starts;
  });
}
