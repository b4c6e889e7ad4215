import dayjs from 'dayjs';

import { type Day, today } from '../days';

export interface PriceAge {
  unit: 'days' | 'months' | 'years';
  count: number;
}

/** How old a price is, in the largest whole unit. */
export function priceAge(priced: Day, now: Day = today()): PriceAge {
  const months = dayjs(now).diff(priced, 'month');
  if (months >= 12) return { unit: 'years', count: Math.floor(months / 12) };
  if (months >= 1) return { unit: 'months', count: months };
  return { unit: 'days', count: Math.max(0, dayjs(now).diff(priced, 'day')) };
}
