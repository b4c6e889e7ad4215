import { type NewNode, newNode, type Place } from '../boq/operations';
import type { Outline, OutlineRow } from '../boq/outline';
import { type Decimal, divideRounded, fromScaled, toScaled } from '../decimal';
import { showForTyping } from '../figures';
import type { Language } from '../language';
import type { LibraryItem, Row } from '../models';
import { FACTOR_PLACES } from '../models/library';
import { type Cents, fromCents, lineAmount, NO_PRICE, NO_QUANTITY, QUANTITY_PLACES, toCents } from '../money';
import { readTypedQuantity } from '../typed-number';

/** A row on its way into a bill. Its id is the row's, so inserting it twice adds nothing. */
export interface BasketLine {
  node: NewNode;
  /** The quantity or formula as typed. Empty is a skipped quantity. */
  typed: string;
}

export interface Basket {
  lines: BasketLine[];
  target?: Place;
  /** The title of a section to create at the target, around the lines. */
  newSection?: string;
  /** Added to every price. */
  percent?: Decimal | null;
}

export function lineFrom(item: LibraryItem, id: string, typed = ''): BasketLine {
  const { short_text, description, spec, unit, classification_code } = item;
  const copy = { short_text, description, spec, unit, classification_code, library_item_id: item.id };
  return { node: newNode.parse({ ...copy, id, unit_price: item.default_price ?? NO_PRICE }), typed };
}

/** A set's parts at `quantity` of the set. Undefined when the library has lost one of them. */
export function linesOfSet(
  set: Row<'library-sets'>,
  quantity: Decimal,
  items: ReadonlyMap<string, LibraryItem>,
  newId: () => string,
  language: Language,
): BasketLine[] | undefined {
  const lines = set.lines.map(({ library_item_id, factor }) => {
    const item = items.get(library_item_id);
    const product = toScaled(quantity, QUANTITY_PLACES) * toScaled(factor, FACTOR_PLACES);
    const share = fromScaled(divideRounded(product, 10n ** BigInt(FACTOR_PLACES)), QUANTITY_PLACES);
    return item && lineFrom(item, newId(), showForTyping(share, language));
  });
  return lines.every((line) => line !== undefined) ? lines : undefined;
}

/** The row that a line makes, or undefined while its quantity cannot be read. */
export function rowOfLine(
  { node, typed }: BasketLine,
  percent: Decimal | null | undefined,
  language: Language,
): NewNode | undefined {
  const reading = readTypedQuantity(typed, language);
  if (reading.kind === 'invalid' || reading.kind === 'ambiguous') return undefined;
  const price = divideRounded(toCents(node.unit_price) * (10_000n + toScaled(percent ?? '0', 2)), 10_000n);
  return {
    ...node,
    unit_price: fromCents(price),
    quantity: reading.kind === 'empty' ? NO_QUANTITY : reading.value,
    formula: reading.kind === 'formula' ? reading.formula : '',
  };
}

export const amountOfRow = (row: NewNode | undefined): Cents =>
  row ? lineAmount(row.quantity, row.unit_price) : 0n;

/** The lines of an insert that the server refused, at the prices that they were sent with. */
export const linesReturned = (nodes: NewNode[], language: Language): BasketLine[] =>
  nodes
    .filter(({ kind }) => kind === 'item')
    .map((node) => ({
      node: { ...node, parent_id: null },
      typed: node.formula || showForTyping(node.quantity, language),
    }));

export interface Landing {
  place: Place;
  section?: OutlineRow;
  after?: OutlineRow;
}

/** Where a target is today. Without one, or when its section has gone, it is the end of the bill. */
export function landingOf({ rows }: Outline, target: Place | undefined): Landing {
  const known =
    target && (target.parent_id === null || rows.some(({ node }) => node.id === target.parent_id));
  const last = rows.at(-1)?.node;
  const place = known
    ? target
    : { parent_id: (last?.kind === 'section' ? last.id : last?.parent_id) ?? null };
  const siblings = rows.filter(({ node }) => node.parent_id === place.parent_id);
  const after =
    place.after_id === null
      ? undefined
      : (siblings.find(({ node }) => node.id === place.after_id) ?? siblings.at(-1));
  return { place, section: rows.find(({ node }) => node.id === place.parent_id), after };
}
