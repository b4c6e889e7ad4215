import { z } from 'zod';

import { DECIMAL_PATTERN, fitsColumn, isZero, roundTo } from '../decimal';
import { isValidIban } from '../iban';
import { LIMITS } from '../limits';
import { MONEY_PLACES, QUANTITY_PLACES } from '../money';
import { isValidOib } from '../oib';

// A message is a refusal code, which `problemsOf` puts into the reader's language.
// A default stands outermost, so that a PATCH schema can take it off.

type Optional<T> = z.ZodDefault<z.ZodType<T, T | null>>;

const orRequired = (code: string): { error: (issue: { input?: unknown }) => string } => ({
  error: ({ input }) => (input === undefined || input === null || input === '' ? 'required' : code),
});

/** PostgreSQL cannot store the NUL character. */
const plainText = (max: number): z.ZodString =>
  z
    .string(orRequired('invalid_value'))
    .max(max)
    .overwrite((text) => text.replaceAll('\0', ''));

/** Text that may be left out, null or empty; all three are stored as the empty string. */
const emptiable = (schema: z.ZodString): Optional<string> =>
  schema
    .nullable()
    .transform((text) => text ?? '')
    .pipe(z.string())
    .default('');

const checkedIfGiven = (
  schema: z.ZodString,
  test: (text: string) => boolean,
  code: string,
): Optional<string> => emptiable(schema.refine((text) => text === '' || test(text), code));

export const requiredText = (max = 200): z.ZodString => plainText(max).trim().min(1, 'required');
export const optionalText = (max = 200): Optional<string> => emptiable(plainText(max).trim());
export const longText = (): Optional<string> => emptiable(plainText(LIMITS.descriptionLength));

export const id = z.guid(orRequired('invalid_id')).overwrite((value) => value.toLowerCase());
export const optionalId = id.nullable().default(null);

export const day = z.iso.date(orRequired('invalid_day'));
export const optionalDay = day.nullable().default(null);

/** Fields that a user cannot leave empty. Their default is for a new row, and a replacement keeps what is stored. */
export const SETTINGS = z.registry();

export function setting<S extends z.ZodType>(schema: S): S {
  SETTINGS.add(schema);
  return schema;
}

export const flag = (initial: boolean): z.ZodDefault<z.ZodBoolean> => setting(z.boolean().default(initial));

/** A decimal string, stored rounded to its places. */
export const decimal = (places: number): z.ZodString =>
  z
    .string(orRequired('not_a_number'))
    .regex(DECIMAL_PATTERN, { ...orRequired('not_a_number'), abort: true })
    .refine((value) => fitsColumn(value, places), 'number_too_large')
    .overwrite((value) => (DECIMAL_PATTERN.test(value) ? roundTo(value, places) : value));

export const positive = (places: number): z.ZodString =>
  decimal(places).refine((value) => !value.startsWith('-') && !isZero(value), 'must_be_positive');

export const quantity = decimal(QUANTITY_PLACES);
export const money = decimal(MONEY_PLACES);
export const optionalMoney = money.nullable().default(null);

const emailText = plainText(254).trim().toLowerCase();
const isEmail = (text: string): boolean => z.regexes.email.test(text);
export const email = emailText.refine(isEmail, orRequired('invalid_email'));
export const optionalEmail = checkedIfGiven(emailText, isEmail, 'invalid_email');

const compact = plainText(60).overwrite((text) => text.replace(/\s/g, '').toUpperCase());
const oibText = compact.overwrite((text) => text.replace(/^HR/, ''));
export const oib = oibText.refine(isValidOib, orRequired('invalid_oib'));
export const optionalOib = checkedIfGiven(oibText, isValidOib, 'invalid_oib');
export const optionalIban = checkedIfGiven(compact, isValidIban, 'invalid_iban');
export const optionalKpd = checkedIfGiven(compact, (code) => /^\d\d\.\d\d\.\d\d$/.test(code), 'invalid_kpd');

/** What an address has beside its street line. */
export const townFields = {
  postal_code: optionalText(20),
  city: optionalText(),
  country: setting(compact.regex(/^[A-Z]{2}$/, 'invalid_country').default('HR')),
};
