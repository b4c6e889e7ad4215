import type { Day } from '@cbq/domain/days';
import type { Decimal } from '@cbq/domain/decimal';
import { checkDailyHours } from '@cbq/domain/diary/hours';
import type { Row, RowInput } from '@cbq/domain/models';
import { byName } from '@cbq/domain/text';
import { useMemo } from 'react';

import { useRowForm } from '../core/useRowForm';
import type { SchemaForm } from '../core/useSchemaForm';
import { useProjectId, useRows, useTable } from '../core/useStore';

/** Workers' and machines' hours are kept alike, under these names. */
export const HOURS_OF = {
  workers: { resource: 'time-entries', field: 'worker_id' },
  machines: { resource: 'machine-entries', field: 'machine_id' },
} as const;

export type Crew = keyof typeof HOURS_OF;
type HoursResource = (typeof HOURS_OF)[Crew]['resource'];
export type HoursEntry = Row<HoursResource>;
export type NamedHours = HoursEntry & { name: string; rate: Decimal | null };

export interface DayHours {
  entries: NamedHours[];
  /** The one entered last, whose hours and item the next is likely to share. */
  latest: HoursEntry | undefined;
}

export function useDayHours(crew: Crew, day: Day): DayHours {
  const all = useRows(HOURS_OF[crew].resource);
  const members = useTable(crew);
  return useMemo(() => {
    const onDay = all.filter(({ date }) => date === day);
    const entries = onDay.map((entry) => {
      const member = members.get(String(entry[HOURS_OF[crew].field]));
      return { ...entry, name: member?.name ?? '—', rate: member?.hourly_rate ?? null };
    });
    return { entries: entries.sort(byName), latest: onDay.at(-1) };
  }, [all, members, crew, day]);
}

/** The device knows one project's hours. The server adds the worker's other projects. */
export function useHoursForm(
  crew: Crew,
  entry: HoursEntry | undefined,
  date: Day,
  like: HoursEntry | undefined,
): SchemaForm<RowInput<HoursResource>> {
  const timesheet = useTable('time-entries');
  const workers = useTable('workers');
  const initial = {
    project_id: useProjectId(),
    date,
    hours: like?.hours ?? '8',
    node_id: like?.node_id ?? null,
  };
  return useRowForm<HoursResource>(HOURS_OF[crew].resource, entry, initial, (saved) => {
    if (crew === 'workers') checkDailyHours([saved as Row<'time-entries'>], timesheet.values(), workers);
  });
}
