import type { Day } from '@cbq/domain/days';
import { checkDailyHours } from '@cbq/domain/diary/hours';
import type { Row, RowInput } from '@cbq/domain/models';

import { useRowForm } from '../core/useRowForm';
import type { SchemaForm } from '../core/useSchemaForm';
import { useProjectId, useTable } from '../core/useStore';
import { type Crew, CREWS, type HoursEntry, type HoursResource } from './crews';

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
  return useRowForm<HoursResource>(CREWS[crew].resource, entry, initial, (saved) => {
    if (crew === 'workers') checkDailyHours([saved as Row<'time-entries'>], timesheet.values(), workers);
  });
}
