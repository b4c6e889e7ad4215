import { readCell } from '../boq/cells';
import { type NewNode, newNode } from '../boq/operations';
import {
  type Decimal,
  DECIMAL_PATTERN,
  divideRounded,
  fitsColumn,
  fromScaled,
  isZero,
  toScaled,
} from '../decimal';
import { showForTyping } from '../figures';
import type { Language } from '../language';
import type { LibraryItem, LibrarySet } from '../models';
import { FACTOR_PLACES } from '../models/library';
import {
  type Cents,
  fromCents,
  lineAmount,
  MONEY_PLACES,
  NO_PRICE,
  QUANTITY_PLACES,
  toCents,
} from '../money';
import type { Target } from './target';

/** A row on its way into a bill. Its id is the row's, so inserting it twice adds nothing. */
export interface BasketLine {
  node: NewNode;
  /** The quantity or formula as typed. Empty is a skipped quantity. */
  typed: string;
  /** A price as typed, in place of the node's. */
  typedPrice?: string;
}

export interface Basket {
  lines: BasketLine[];
  target: Target;
  /** Added to every price. */
  percent: Decimal | null;
}

export function lineFrom(item: LibraryItem, id: string): BasketLine {
  const { short_text, description, spec, unit, classification_code } = item;
  const copy = { short_text, description, spec, unit, classification_code, library_item_id: item.id };
  return { node: newNode.parse({ ...copy, id, unit_price: item.default_price ?? NO_PRICE }), typed: '' };
}

/** A set's parts, still without quantities. Undefined when the library has lost one of them. */
export function linesOfSet(
  set: LibrarySet,
  items: ReadonlyMap<string, LibraryItem>,
  newId: () => string,
): BasketLine[] | undefined {
  const parts = set.lines.map(({ library_item_id }) => items.get(library_item_id));
  return parts.every((item) => item !== undefined) ? parts.map((item) => lineFrom(item, newId())) : undefined;
}

/** What a part's line says when the set's says `typed`. Text that is no quantity is passed on, to be noticed. */
export function typedShare(typed: string, factor: Decimal, language: Language): string {
  const quantity = readCell(typed, 'quantity', language)?.quantity;
  if (quantity === undefined) return typed;
  const product = toScaled(quantity, QUANTITY_PLACES) * toScaled(factor, FACTOR_PLACES);
  return typedFigure(
    fromScaled(divideRounded(product, 10n ** BigInt(FACTOR_PLACES)), QUANTITY_PLACES),
    language,
  );
}

const typedFigure = (value: Decimal, language: Language): string =>
  isZero(value) ? '' : showForTyping(value, language);

export const priceText = ({ node, typedPrice }: BasketLine, language: Language): string =>
  typedPrice ?? typedFigure(node.unit_price, language);

/** A discount of more than the whole price is a slip. */
export const isPercent = (value: string): boolean =>
  DECIMAL_PATTERN.test(value) && toScaled(value, 2) >= -10_000n && toScaled(value, 2) <= 100_000n;

/** The row that a line makes, or undefined while its quantity or price cannot be read. */
export function rowOfLine(
  line: BasketLine,
  percent: Decimal | null,
  language: Language,
): NewNode | undefined {
  const measure = readCell(line.typed, 'quantity', language);
  const price = readCell(priceText(line, language), 'unit_price', language)?.unit_price;
  if (!measure || price === undefined) return undefined;
  const unit_price = fromCents(
    divideRounded(toCents(price) * (10_000n + toScaled(percent ?? '0', 2)), 10_000n),
  );
  return fitsColumn(unit_price, MONEY_PLACES) ? { ...line.node, ...measure, unit_price } : undefined;
}

export const sumOfRows = (rows: readonly (NewNode | undefined)[]): Cents =>
  rows.reduce((sum, row) => sum + (row ? lineAmount(row.quantity, row.unit_price) : 0n), 0n);

/** The lines of an insert that the server refused, at the prices that they were sent with. */
export const linesReturned = (nodes: NewNode[], language: Language): BasketLine[] =>
  nodes
    .filter(({ kind }) => kind === 'item')
    .map((node) => ({
      node: { ...node, parent_id: null },
      typed: node.formula || typedFigure(node.quantity, language),
    }));
