import { groupBy, indexById } from '../collections';
import type { ReturnedRow } from './returned-rows';
import { traitReader, type Traits } from './row-traits';
import { itemsIn, type TenderRow, wordingOf } from './rows';

type Trait = keyof Traits;

export interface Match {
  item: TenderRow;
  changed: Record<'text' | 'unit' | 'quantity', boolean>;
  /** It may have the price of a row just like it: only their order tells them apart, and that was changed. */
  guessed: boolean;
}

const WORDINGS = ['own', 'whole', 'title'] as const;

/** What must agree beside the text, from the surest. Each later one allows for another kind of edit. */
const LIKENESSES: Trait[][] = [
  ['section', 'number', 'unit', 'quantity'],
  ['number', 'unit', 'quantity'],
  ['section', 'unit', 'quantity'],
  ['section', 'number', 'unit'],
  ['unit', 'quantity'],
  ['number', 'unit'],
  ['section', 'unit'],
  ['number', 'quantity'],
];

const content = ({ own, unit, quantity }: Traits): string => `${unit}\n${quantity}\n${own}`;

/** A few rows may be moved by hand. Beyond this share, the sheet was sorted. */
const MOVED_SHARE = 0.05;

function wasSorted(ours: readonly Traits[], theirs: readonly Traits[]): boolean {
  const placesOf = groupBy(ours.entries(), ([, traits]) => content(traits));
  const places = theirs.flatMap((traits) => {
    const [first, twin] = placesOf.get(content(traits)) ?? [];
    return first && !twin ? first[0] : [];
  });
  return places.filter((place, at) => place < (places[at - 1] ?? 0)).length > places.length * MOVED_SHARE;
}

/** Sorting only the visible columns leaves the hidden ids beside other items, and so at least two astray. */
function idsHold(ours: readonly Traits[], theirs: readonly Traits[]): boolean {
  const contents = new Map(ours.map((traits) => [traits.id, content(traits)]));
  const known = new Set(contents.values());
  const isAstray = (traits: Traits): boolean =>
    contents.has(traits.id) && contents.get(traits.id) !== content(traits) && known.has(content(traits));
  return theirs.filter(isAstray).length < 2;
}

/** Pairs each returned row with at most one item. Rows that are alike pair in order. */
export function matchRows(
  rows: readonly TenderRow[],
  returned: readonly ReturnedRow[],
): Map<ReturnedRow, Match> {
  const byId = indexById(rows);
  const traitsOf = traitReader();
  let ours = itemsIn(rows).map((item) => {
    const section = byId.get(item.parent_id ?? '')?.short_text ?? '';
    return Object.assign(traitsOf({ ...item, section, text: wordingOf(item), title: item.short_text }), {
      item,
    });
  });
  let theirs = returned.map((row) => Object.assign(traitsOf(row), { row }));
  const matches = new Map<ReturnedRow, Match>();
  const sorted = wasSorted(ours, theirs);
  // The heading above a sorted row is there by chance.
  if (sorted) for (const side of [...ours, ...theirs]) side.section = '';

  /** Groups of unequal size leave open which row is which, so they pair only when `anyway`. */
  const pair = (traits: Trait[], anyway = false): void => {
    const keyOf = (side: Traits): string => traits.map((trait) => side[trait]).join('\n');
    const groups = groupBy(ours, keyOf);
    const taken = new Set<TenderRow>();
    for (const [key, alike] of groupBy(theirs, keyOf)) {
      const items = groups.get(key) ?? [];
      if (items.length !== alike.length && !anyway) continue;
      const guessed = sorted && items.length > 1 && new Set(alike.map(({ row }) => row.price)).size > 1;
      alike.forEach((their, at) => {
        const our = items[at];
        if (!our) return;
        taken.add(our.item);
        const changed = {
          text: our.own !== their.own && our.whole !== their.whole,
          unit: our.unit !== their.unit && our.unit !== '' && their.unit !== '',
          quantity: our.quantity !== their.quantity,
        };
        matches.set(their.row, { item: our.item, changed, guessed });
      });
    }
    ours = ours.filter(({ item }) => !taken.has(item));
    theirs = theirs.filter(({ row }) => !matches.has(row));
  };

  if (idsHold(ours, theirs)) {
    // A row copied as an alternative repeats its id, and the one with our text comes first.
    pair(['id', 'own'], true);
    pair(['id'], true);
  }
  for (const [rank, likeness] of LIKENESSES.entries()) {
    for (const wording of WORDINGS) {
      if (ours.length === 0 || theirs.length === 0) return matches;
      pair([...likeness, wording], rank === 0 && wording === 'whole');
    }
  }
  return matches;
}
