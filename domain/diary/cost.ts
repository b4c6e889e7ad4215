import type { Decimal } from '../decimal';
import { type Cents, lineAmount } from '../money';

interface HoursCost {
  amount: Cents;
  /** Some of the hours have no rate, and count as nothing. */
  partial: boolean;
}

/** Nothing when no rate is known, as for the site, which is not shown them. */
export function costOf(entries: readonly { hours: Decimal; rate: Decimal | null }[]): HoursCost | undefined {
  const amounts = entries.flatMap(({ hours, rate }) => (rate === null ? [] : lineAmount(hours, rate)));
  if (amounts.length === 0) return undefined;
  return { amount: amounts.reduce((sum, amount) => sum + amount), partial: amounts.length < entries.length };
}
