import type { z } from 'zod';

import type { Language } from './language';
import { isRefusalCode } from './locales';
import { type FieldProblem, Refusal, refusalText } from './refusal';

const PROBLEMS_LISTED = 20;

/** A schema names its own message by a refusal code; anything else gets a general one. */
function issueText(issue: z.core.$ZodIssue, language: Language): string {
  // First, because a text's own message stands on its length check too, and would hide the limit.
  if (issue.code === 'too_big' && (issue.origin === 'string' || issue.origin === 'array')) {
    return refusalText(
      issue.origin === 'string' ? 'too_long' : 'too_many',
      { max: Number(issue.maximum) },
      language,
    );
  }
  if (isRefusalCode(issue.message)) return refusalText(issue.message, {}, language);
  if (issue.code === 'invalid_value')
    return refusalText('not_one_of', { values: issue.values.join(', ') }, language);
  return refusalText('invalid_value', {}, language);
}

export function problemsOf(error: z.ZodError, language: Language): FieldProblem[] {
  return error.issues
    .slice(0, PROBLEMS_LISTED)
    .map((issue) => ({ field: issue.path.join('.'), message: issueText(issue, language) }));
}

export function invalidInput(error: z.ZodError): Refusal {
  const summary = (language: Language): string =>
    problemsOf(error, language)
      .map(({ field, message }) => (field ? `${field}: ${message}` : message))
      .join(' ');
  return new Refusal('invalid_input', { problems: { en: summary('en'), hr: summary('hr') } }, (language) =>
    problemsOf(error, language),
  );
}

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}
