export const LANGUAGES = ['en', 'hr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const NUMBER_MARKS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  hr: { decimal: ',', group: '.' },
};
