import type { Clause } from './query';
import { frequency } from './readings';
import {
  codeKey,
  LAST_POSITION,
  placesOf,
  POSITION_BITS,
  type Searchable,
  type TextIndex,
  TITLE_POSITIONS,
} from './text-index';

/** The slots of the items found, and the points of every slot. */
export interface Scores {
  slots: number[];
  points: Float64Array;
}

// The clauses of a query share these points between them.
const IN_TITLE = 100;
const IN_DESCRIPTION = 35;
const AS_SUBJECT = 16;
const AS_THING_REMOVED = -8;
const SIDE_BY_SIDE = 20;
const HAVING_A_WORD = 100;

const WHOLE_CODE = 2000;
const START_OF_CODE = 1000;

type Index = TextIndex<Searchable>;

/** Rare words say more about an item than common ones. The shares add up to 1. */
function sharesOf(clauses: Clause[], itemCount: number): number[] {
  const weights = clauses.map(({ readings }) => 4 + Math.log(1 + itemCount / (1 + frequency(readings))));
  const sum = weights.reduce((a, b) => a + b, 0);
  return weights.map((weight) => weight / sum);
}

function slotsWithCode({ codes }: Index, key: string, where: 'start' | 'anywhere'): number[] {
  const slots: number[] = [];
  const anywhere = where === 'anywhere';
  for (let slot = 0; slot < codes.length; slot++) {
    const code = codes[slot] as string;
    if (anywhere ? code.includes(key) : code.startsWith(key)) slots.push(slot);
  }
  return slots;
}

/** A code beside other words, or its tail: "HR-0012 beton", "00125". A size such as 110 is not one. */
const looksLikeCode = (typed: string): boolean => /^0\d\d|^\d{4}|[a-z\d][._-]\d/i.test(typed);

/** Scores the items that have every clause or, with `needs` at 'any', at least one. */
export function scoreClauses(index: Index, clauses: Clause[], needs: 'all' | 'any'): Scores {
  const { subjects, removals, items } = index;
  const points = new Float64Array(items.length);
  const best = new Float64Array(items.length);
  const passed = new Uint8Array(items.length);
  let positions = new Int16Array(items.length);
  let previous = new Int16Array(items.length);
  const shares = sharesOf(clauses, index.slots.size);
  const needsAll = needs === 'all';
  let slots: number[] = [];

  clauses.forEach(({ typed, readings }, turn) => {
    const reached: number[] = [];
    const isFirst = turn === 0;
    for (const { steps, quality } of readings) {
      const inDescription = IN_DESCRIPTION * quality;
      for (const places of placesOf(steps))
        for (let at = 0, count = places.length; at < count; at++) {
          const place = places[at] as number;
          const slot = place >>> POSITION_BITS;
          if (needsAll && passed[slot] !== turn) continue;
          const position = place & LAST_POSITION;
          let score = inDescription;
          if (position < TITLE_POSITIONS) {
            const late = position - (subjects[slot] as number);
            const bonus =
              late <= 0 ? AS_SUBJECT : removals[slot] ? AS_THING_REMOVED : (AS_SUBJECT * 2) / (2 + late);
            score = quality * (IN_TITLE + bonus);
          }
          if (!isFirst) {
            const gap = position + 1 - (previous[slot] as number);
            if (gap >= -3 && gap <= 3) score += SIDE_BY_SIDE * quality * (gap === 0 || gap === 1 ? 1 : 0.6);
          }
          const before = best[slot] as number;
          if (score < before || (score === before && position >= (positions[slot] as number))) continue;
          if (before === 0) reached.push(slot);
          best[slot] = score;
          positions[slot] = position + 1;
        }
    }
    if (looksLikeCode(typed))
      for (const slot of slotsWithCode(index, codeKey(typed), 'anywhere'))
        if (best[slot] === 0 && (!needsAll || passed[slot] === turn)) {
          reached.push(slot);
          best[slot] = IN_DESCRIPTION;
        }

    const share = shares[turn] as number;
    for (let at = 0; at < reached.length; at++) {
      const slot = reached[at] as number;
      if (!needsAll && passed[slot] === 0) slots.push(slot);
      passed[slot] = turn + 1;
      points[slot] = (points[slot] as number) + share * (HAVING_A_WORD + (best[slot] as number));
      best[slot] = 0;
    }
    if (needsAll) slots = reached;
    [previous, positions] = [positions, previous.fill(0)];
  });
  return { slots, points };
}

/** Puts the items whose code is the query, or begins with it, ahead of all others. */
export function withCodes(index: Index, query: string, { slots, points }: Scores): Scores {
  const key = codeKey(query);
  // The first letters of a word are not yet a code, unless they are all of it.
  const mayBegin = key.length >= 3 || /\d/.test(key);
  const coded = key
    ? slotsWithCode(index, key, 'start').filter((slot) => mayBegin || index.codes[slot] === key)
    : [];
  if (coded.length === 0) return { slots, points };
  for (const slot of coded) points[slot] = index.codes[slot] === key ? WHOLE_CODE : START_OF_CODE;
  return { slots: coded.concat(slots.filter((slot) => (points[slot] as number) < START_OF_CODE)), points };
}

export const isCodeMatch = (points: number): boolean => points >= START_OF_CODE;
