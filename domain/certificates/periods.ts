import dayjs from 'dayjs';

import { addDays, type Day, dayOf, showDay } from '../days';
import type { Language } from '../language';
import type { Certificate } from '../models/certificate';
import { Refusal } from '../refusal';
import type { Role } from '../roles';
import { compareText } from '../text';

export const APPROVING_ROLES: readonly Role[] = ['estimator'];

/** A certificate without its lines, which can be many. */
export type Period = Pick<Certificate, 'id' | 'boq_id' | 'number' | 'status' | 'period_from' | 'period_to'>;
export type Span = Pick<Period, 'period_from' | 'period_to'>;

export const dayInMessage = (day: Day): Record<Language, string> => ({
  en: showDay(day, 'en'),
  hr: showDay(day, 'hr'),
});

export const covers = ({ period_from, period_to }: Span, day: Day): boolean =>
  period_from <= day && day <= period_to;

/** One bill's certificates, first to last. One that the server has not numbered gets the number it can expect. */
export function seriesOf<P extends Period>(certificates: Iterable<P>, boqId: string): P[] {
  return [...certificates]
    .filter(({ boq_id }) => boq_id === boqId)
    .sort((a, b) => compareText(a.period_from, b.period_from))
    .map((row, index) => (row.number === 0 ? { ...row, number: index + 1 } : row));
}

const lastApproved = <P extends Period>(series: readonly P[]): P | undefined =>
  series.filter(({ status }) => status !== 'draft').at(-1);

/** From the day after the last period, or from the start of the month of `firstWork`, to the month's end. */
export function nextSpan(series: readonly Period[], firstWork: Day): Span {
  const last = series.at(-1);
  const period_from = last ? addDays(last.period_to, 1) : dayOf(dayjs(firstWork).startOf('month').toDate());
  return { period_from, period_to: dayOf(dayjs(period_from).endOf('month').toDate()) };
}

/** Periods follow each other as their numbers do, and a new one comes last. */
export function checkSpan(series: readonly Period[], draft: Span & { id: string }): void {
  const place = series.findIndex(({ id }) => id === draft.id);
  const previous = place < 0 ? series.at(-1) : series[place - 1];
  const next = place < 0 ? undefined : series[place + 1];
  if (previous && draft.period_from <= previous.period_to) {
    const day = dayInMessage(previous.period_to);
    throw new Refusal('period_starts_early', { number: previous.number, day }).at('period_from');
  }
  if (next && draft.period_to >= next.period_from) {
    const day = dayInMessage(next.period_from);
    throw new Refusal('period_ends_late', { number: next.number, day }).at('period_to');
  }
}

/** Deleting from the end keeps the numbers running from 1 without a gap. */
export function checkDeletedFromEnd(series: readonly Period[], doomed: ReadonlySet<string>): void {
  const kept = series.filter(({ id }) => !doomed.has(id));
  if (kept.some((row, index) => row !== series[index])) throw new Refusal('certificate_not_last');
}

export const canReopen = (series: readonly Period[], { id, status }: Period): boolean =>
  status === 'approved' && lastApproved(series)?.id === id;

export function checkReopenable(series: readonly Period[], certificate: Period): void {
  if (certificate.status === 'invoiced') throw new Refusal('certificate_invoiced');
  if (!canReopen(series, certificate)) throw new Refusal('reopen_not_latest');
}
