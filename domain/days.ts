import dayjs from 'dayjs';
import { z } from 'zod';

import type { Language } from './language';

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type Day = string;

const SHOWN_AS: Record<Language, string> = { en: 'D MMM YYYY', hr: 'D. M. YYYY.' };

export const isDay = (text: string): boolean => z.regexes.date.test(text);
export const dayOf = (moment: Date): Day => dayjs(moment).format('YYYY-MM-DD');
export const today = (): Day => dayOf(new Date());
export const startOfDay = (day: Day): Date => dayjs(day).toDate();
export const addDays = (day: Day, count: number): Day => dayOf(dayjs(day).add(count, 'day').toDate());
/** Its spaces do not break, so that a date stays on one line. */
export const showDay = (day: Day, language: Language): string =>
  dayjs(day).format(SHOWN_AS[language]).replaceAll(' ', '\u00a0');
export const addMonths = (day: Day, count: number): Day => dayOf(dayjs(day).add(count, 'month').toDate());
export const showMonth = (day: Day, language: Language): string =>
  startOfDay(day).toLocaleDateString(language, { month: 'long', year: 'numeric' });
