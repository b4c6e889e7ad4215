import type { Day } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import { byName } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRows, useTable } from '../core/useStore';
import { type Crew, CREWS, type HoursEntry } from './crews';

type NamedHours = HoursEntry & { name: string; rate: Decimal | null };

export interface DayHours {
  entries: NamedHours[];
  /** The one entered last, whose hours and item the next is likely to share. */
  latest: HoursEntry | undefined;
}

export function useDayHours(crew: Crew, day: Day): DayHours {
  const all = useRows(CREWS[crew].resource);
  const members = useTable(crew);
  return useMemo(() => {
    const onDay = all.filter(({ date }) => date === day);
    const entries = onDay.map((entry) => {
      const member = members.get(String(entry[CREWS[crew].field]));
      return { ...entry, name: member?.name ?? '—', rate: member?.hourly_rate ?? null };
    });
    return { entries: entries.sort(byName), latest: onDay.at(-1) };
  }, [all, members, crew, day]);
}
