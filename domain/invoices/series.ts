import type { Row } from '../models';
import { compareText } from '../text';

type Series = Row<'invoice-series'>;

/** The series that a new company is given. */
export const STARTING_SERIES = '1';

export const seriesNames = (series: readonly Series[]): string[] =>
  series.map(({ name }) => name).sort(compareText);

/** The series of an invoice that names none. */
export const firstSeries = (series: readonly Series[]): string => seriesNames(series)[0] ?? STARTING_SERIES;

/** The name as the company's list spells it, if it is there. */
export const listedSeries = (series: readonly Series[], name: string): string | undefined =>
  series.find((each) => each.name.toLowerCase() === name.toLowerCase())?.name;

/** Until an admin sets the list up, a program may name series of its own. `ever` includes deleted ones. */
export const takesAnySeries = (ever: readonly Series[]): boolean =>
  ever.every(({ name }) => name === STARTING_SERIES);
