import type { Row } from '@cbq/domain/models';

/** Workers and machines, and their hours, are kept alike under these names. */
export const CREWS = {
  workers: { resource: 'time-entries', field: 'worker_id', icon: 'engineering' },
  machines: { resource: 'machine-entries', field: 'machine_id', icon: 'agriculture' },
} as const;

export type Crew = keyof typeof CREWS;
export type HoursResource = (typeof CREWS)[Crew]['resource'];
export type HoursEntry = Row<HoursResource>;
