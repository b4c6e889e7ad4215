import type { Language } from './language';
import { REFUSALS, type RefusalCode } from './locales';

export type RefusalParams = Record<string, string | number | Record<Language, string>>;

/** One thing wrong with one field, in the reader's language. */
export interface FieldProblem {
  field: string;
  message: string;
}

export function refusalText(code: RefusalCode, params: RefusalParams, language: Language): string {
  return REFUSALS[code][language].replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = params[name];
    return typeof value === 'object' ? value[language] : String(value ?? '');
  });
}

/** A rule said no. The phone shows it at once, and the server answers with it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly params: RefusalParams = {},
    readonly details?: (language: Language) => FieldProblem[],
  ) {
    super(refusalText(code, params, 'en'));
  }

  get status(): number {
    return REFUSALS[this.code].status;
  }

  text(language: Language): string {
    return refusalText(this.code, this.params, language);
  }

  /** The same refusal, pinned to the field that a form should mark. */
  at(field: string): Refusal {
    return new Refusal(this.code, this.params, (language) => [{ field, message: this.text(language) }]);
  }
}
