import type { Row } from '../models';
import { compareText } from '../text';

export const seriesNames = (series: readonly Row<'invoice-series'>[]): string[] =>
  series.map(({ name }) => name).sort(compareText);

/** The series of an invoice that names none. */
export const firstSeries = (series: readonly Row<'invoice-series'>[]): string =>
  seriesNames(series)[0] ?? '1';
