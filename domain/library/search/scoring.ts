import { codeKey, looksLikeCode } from './codes';
import { placesOf } from './places';
import type { Clause } from './query';
import { frequency } from './readings';
import { LAST_POSITION, POSITION_BITS, type Searchable, type TextIndex } from './text-index';

/** The slots of the items found, and the points of every slot. */
export interface Scores {
  slots: number[];
  points: Int32Array;
}

// Points are whole numbers, since an engine without a JIT allocates every fraction.
// The clauses of a query share these between them.
const IN_TITLE = 10_000;
const IN_DESCRIPTION = 3500;
const AS_SUBJECT = 1600;
const AS_THING_REMOVED = -800;
const SIDE_BY_SIDE = 2000;
const CLOSE_BY = 1200;
const HAVING_A_WORD = 10_000;

const WHOLE_CODE = 200_000;
export const START_OF_CODE = 100_000;

const CLOSE = 3;
/** Noted positions of titles and of descriptions lie far apart, and far from the 0 of "none". */
const TITLE_MARK = 2 * CLOSE;
const DESCRIPTION_MARK = 2 * LAST_POSITION;
const LATEST = 15;

type Index = TextIndex<Searchable>;

/** Adds up points clause by clause. With `needsAll`, an item that lacks a clause drops out. */
class Tally implements Scores {
  slots: number[] = [];
  readonly points: Int32Array;
  /** How many clauses are done. */
  private turn = 0;
  /** The turn at which each slot last had a clause, plus one. */
  private readonly passed: Uint8Array;
  /** In this clause: the slots reached, their best points, and where those were found. */
  private reached: number[] = [];
  private readonly best: Int32Array;
  private positions: Int16Array;
  private previousPositions: Int16Array;

  constructor(
    private readonly index: Index,
    private readonly needsAll: boolean,
  ) {
    const { length } = index.items;
    this.points = new Int32Array(length);
    this.passed = new Uint8Array(length);
    this.best = new Int32Array(length);
    this.positions = new Int16Array(length);
    this.previousPositions = new Int16Array(length);
  }

  /** `byLateness` holds the points for a word that many positions after the title's subject. */
  visit(places: number[], weight: number, byLateness?: number[]): void {
    const { turn, passed, reached, best, positions, previousPositions } = this;
    const { subjects, removals } = this.index;
    const dropsOut = this.needsAll && turn > 0;
    const inDescription = Math.round(weight * IN_DESCRIPTION);
    const asThingRemoved = Math.round(weight * (IN_TITLE + AS_THING_REMOVED));
    const sideBySide = Math.round(weight * SIDE_BY_SIDE);
    const closeBy = Math.round(weight * CLOSE_BY);
    const most = (byLateness?.[0] ?? inDescription) + (turn > 0 ? sideBySide : 0);
    const mark = byLateness ? TITLE_MARK : DESCRIPTION_MARK;
    // The app's bundler looks an import up again at each use.
    const bits = POSITION_BITS;
    const lastPosition = LAST_POSITION;

    for (let at = 0, count = places.length; at < count; at++) {
      const place = places[at] as number;
      const slot = place >>> bits;
      if (dropsOut && passed[slot] !== turn) continue;
      const before = best[slot] as number;
      if (before > most) continue;

      const position = place & lastPosition;
      let score = inDescription;
      if (byLateness) {
        const late = position - (subjects[slot] as number);
        if (late > 0 && removals[slot]) score = asThingRemoved;
        else score = byLateness[late < 0 ? 0 : late > LATEST ? LATEST : late] as number;
      }
      if (turn > 0) {
        const gap = position + mark - (previousPositions[slot] as number);
        if (gap >= -CLOSE && gap <= CLOSE) score += gap === 0 || gap === 1 ? sideBySide : closeBy;
      }
      if (before === 0) reached.push(slot);
      else if (score < before || (score === before && position + mark > (positions[slot] as number)))
        continue;
      best[slot] = score;
      positions[slot] = position + mark;
    }
  }

  endClause(forHaving: number): void {
    const { reached, passed, points, best, needsAll, slots } = this;
    const turn = ++this.turn;
    for (let at = 0, count = reached.length; at < count; at++) {
      const slot = reached[at] as number;
      if (!needsAll && passed[slot] === 0) slots.push(slot);
      passed[slot] = turn;
      points[slot] = (points[slot] as number) + forHaving + (best[slot] as number);
    }
    if (needsAll) this.slots = reached;
    this.reached = [];
    best.fill(0);
    [this.previousPositions, this.positions] = [this.positions, this.previousPositions.fill(0)];
  }
}

/** Rare words say more about an item than common ones. The shares add up to 1. */
function sharesOf(clauses: Clause[], itemCount: number, measureWeight: number): number[] {
  const weights = clauses.map(
    ({ readings, isMeasure }) =>
      (isMeasure ? measureWeight : 1) * (4 + Math.log(1 + itemCount / (1 + frequency(readings)))),
  );
  const sum = weights.reduce((a, b) => a + b, 0);
  return weights.map((weight) => weight / sum);
}

const titlePoints = (weight: number): number[] =>
  Array.from({ length: LATEST + 1 }, (_, late) =>
    Math.round(weight * (IN_TITLE + (AS_SUBJECT * 2) / (2 + late))),
  );

/** Scores the items that have every clause or, with `needs` at 'any', at least one. */
export function scoreClauses(index: Index, clauses: Clause[], needs: 'all' | 'any'): Scores {
  const tally = new Tally(index, needs === 'all');
  // The same thing in another size is nearer than another thing in that size.
  const shares = sharesOf(clauses, index.slots.size, needs === 'all' ? 1 : 0.4);
  for (const [turn, { typed, readings }] of clauses.entries()) {
    const share = shares[turn] ?? 0;
    // Titles go first, so that most places in descriptions can be passed over.
    for (const { steps, quality } of readings) {
      const byLateness = titlePoints(share * quality);
      for (const places of placesOf(steps, 'inTitles'))
        if (places.length > 0) tally.visit(places, share * quality, byLateness);
    }
    for (const { steps, quality, titlesOnly } of readings)
      if (!titlesOnly)
        for (const places of placesOf(steps, 'inDescriptions')) tally.visit(places, share * quality);
    if (looksLikeCode(typed)) {
      const slots = index.codes.find(codeKey(typed), 'anywhere');
      tally.visit(
        slots.map((slot) => slot * (LAST_POSITION + 1) + LAST_POSITION),
        share,
      );
    }
    tally.endClause(Math.round(share * HAVING_A_WORD));
    if (needs === 'all' && tally.slots.length === 0) break;
  }
  return tally;
}

/** Puts the items whose code is the query, or begins with it, ahead of all others. */
export function withCodes({ codes }: Index, query: string, { slots, points }: Scores): Scores {
  const key = codeKey(query);
  // The first letters of a word are not yet a code, unless they are all of it.
  const coded = key ? codes.find(key, key.length >= 3 || /\d/.test(key) ? 'start' : 'whole') : [];
  if (coded.length === 0) return { slots, points };
  for (const slot of coded) points[slot] = START_OF_CODE;
  for (const slot of codes.find(key, 'whole')) points[slot] = WHOLE_CODE;
  return { slots: coded.concat(slots.filter((slot) => (points[slot] as number) < START_OF_CODE)), points };
}
