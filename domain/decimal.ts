/** An exact decimal written with a point, such as `-12.50`. Figures never pass through a float. */
export type Decimal = string;

export const DECIMAL_PATTERN = /^-?\d{1,30}(\.\d{1,30})?$/;

/** Halves round away from zero, so that a reversal cancels exactly. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  const negative = dividend < 0n !== divisor < 0n;
  const top = dividend < 0n ? -dividend : dividend;
  const bottom = divisor < 0n ? -divisor : divisor;
  const quotient = (top * 2n + bottom) / (bottom * 2n);
  return negative ? -quotient : quotient;
}

/** The value in units of 10^-places, rounded: `toScaled('1.005', 2)` is `101n`. */
export function toScaled(value: Decimal, places: number): bigint {
  const point = value.indexOf('.');
  const written = point < 0 ? 0 : value.length - point - 1;
  const digits = BigInt(point < 0 ? value : value.slice(0, point) + value.slice(point + 1));
  if (written === places) return digits;
  const factor = 10n ** BigInt(Math.abs(places - written));
  return written < places ? digits * factor : divideRounded(digits, factor);
}

export function fromScaled(scaled: bigint, places: number): Decimal {
  const digits = (scaled < 0n ? -scaled : scaled).toString().padStart(places + 1, '0');
  const point = digits.length - places;
  return `${scaled < 0n ? '-' : ''}${digits.slice(0, point)}${places ? '.' : ''}${digits.slice(point)}`;
}

export function roundTo(value: Decimal, places: number): Decimal {
  return fromScaled(toScaled(value, places), places);
}

export function sumDecimals(values: Iterable<Decimal>, places: number): Decimal {
  let sum = 0n;
  for (const value of values) sum += toScaled(value, places);
  return fromScaled(sum, places);
}

export function isZero(value: Decimal): boolean {
  return !/[1-9]/.test(value);
}

/** Whether the value fits the stored decimal(14, places). */
export function fitsColumn(value: Decimal, places: number): boolean {
  const scaled = toScaled(value, places);
  return scaled < 100_000_000_000_000n && scaled > -100_000_000_000_000n;
}

export function negated(value: Decimal): Decimal {
  return value.startsWith('-') ? value.slice(1) : isZero(value) ? value : `-${value}`;
}
