import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, showDay } from './days';
import { LANGUAGES } from './language';
import { readTypedDay } from './typed-day';

test('a shown date has no space to wrap at, and reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(36_000), fc.constantFrom(...LANGUAGES), (count, language) => {
      const day = addDays('1990-01-01', count);
      expect(showDay(day, language)).not.toContain(' ');
      expect(readTypedDay(showDay(day, language), language)).toBe(day);
      expect(readTypedDay(day, language)).toBe(day);
    }),
    { seed: 2027, numRuns: 500 },
  );
});

test.each([
  '3. 4. 2027.',
  '3.4.27',
  ' 03.04.2027 ',
  '3/4/2027',
  '3-4-2027',
  '3,4,2027',
  '3 4 27',
  '03042027',
])('in Croatian, %j is the third of April', (text) => expect(readTypedDay(text, 'hr')).toBe('2027-04-03'));

test.each([
  ['3 april 2027', '2027-04-03'],
  ['Apr 3, 2027', '2027-04-03'],
  ['3.4.2027', '2027-04-03'],
  ['13/4/2027', '2027-04-13'],
  ['4/13/2027', '2027-04-13'],
  ['4/4/2027', '2027-04-04'],
  ['3/4/2027', undefined],
  ['03042027', undefined],
  ['3 ju 2027', undefined],
])('in English, %j is %s', (text, day) => expect(readTypedDay(text, 'en')).toBe(day));

test.each(['', '3.4.', '29.2.2027', '4.13.2027', '3.4.202', '3.4.0227', '3.4.2027.5', '3.4.2027x', 'sutra'])(
  '%j is no date',
  (text) => expect(readTypedDay(text, 'hr')).toBeUndefined(),
);
