import type { Day } from '../days';

interface PriceAge {
  unit: 'days' | 'months' | 'years';
  count: number;
}

const DAY_MS = 86_400_000;
const MONTH_DAYS = 30.4;

/** How old a price is, in the largest whole unit. */
export function priceAge(priced: Day, now: Day): PriceAge {
  const days = Math.max(0, (Date.parse(now) - Date.parse(priced)) / DAY_MS);
  const months = Math.floor(days / MONTH_DAYS);
  if (months >= 12) return { unit: 'years', count: Math.floor(months / 12) };
  return months >= 1 ? { unit: 'months', count: months } : { unit: 'days', count: days };
}
