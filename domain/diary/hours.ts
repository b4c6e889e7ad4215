import { groupBy } from '../collections';
import { type Day, showDay } from '../days';
import { type Decimal, sumDecimals, toScaled } from '../decimal';
import { showForTyping } from '../figures';
import { Refusal } from '../refusal';

export const HOUR_PLACES = 2;
const HOURS_A_DAY = toScaled('24', HOUR_PLACES);

interface Worked {
  id: string;
  worker_id: string;
  date: Day;
  hours: Decimal;
}

export const fitsOneDay = (hours: Decimal): boolean => toScaled(hours, HOUR_PLACES) <= HOURS_A_DAY;

export const totalHours = (entries: readonly { hours: Decimal }[]): Decimal =>
  sumDecimals(
    entries.map(({ hours }) => hours),
    HOUR_PLACES,
  );

const workday = ({ worker_id, date }: Worked): string => `${worker_id} ${date}`;

/** Refuses if `saved` would take a worker past 24 hours in a day. `stored` may hold their earlier versions. */
export function checkDailyHours(
  saved: readonly Worked[],
  stored: Iterable<Worked>,
  workers: ReadonlyMap<string, { name: string }>,
): void {
  const replaced = new Set(saved.map(({ id }) => id));
  const days = groupBy(saved, workday);
  for (const entry of stored) if (!replaced.has(entry.id)) days.get(workday(entry))?.push(entry);

  for (const entries of days.values()) {
    const [first] = entries;
    const total = totalHours(entries);
    if (!first || fitsOneDay(total)) continue;
    throw new Refusal('day_full', {
      worker: workers.get(first.worker_id)?.name ?? '',
      hours: { en: showForTyping(total, 'en'), hr: showForTyping(total, 'hr') },
      day: { en: showDay(first.date, 'en'), hr: showDay(first.date, 'hr') },
    }).at('hours');
  }
}
