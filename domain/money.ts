import { type Decimal, divideRounded, fromScaled, toScaled } from './decimal';

export type Cents = bigint;

export const QUANTITY_PLACES = 3;
export const MONEY_PLACES = 2;
export const NO_QUANTITY: Decimal = '0.000';
export const NO_PRICE: Decimal = '0.00';

export const toCents = (amount: Decimal): Cents => toScaled(amount, MONEY_PLACES);
export const fromCents = (cents: Cents): Decimal => fromScaled(cents, MONEY_PLACES);

/** Both factors are rounded first, so the figures shown always multiply to the amount shown. */
export function lineAmount(quantity: Decimal, unitPrice: Decimal): Cents {
  return divideRounded(toScaled(quantity, QUANTITY_PLACES) * toCents(unitPrice), 1000n);
}

/** `part` as a percentage of `whole`, to one place; null when there is no whole to share. */
export function sharePercent(part: Cents, whole: Cents): Decimal | null {
  return whole === 0n ? null : fromScaled(divideRounded(part * 1000n, whole), 1);
}
