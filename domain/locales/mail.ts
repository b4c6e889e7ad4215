import type { Language } from '../language';

export const SIGN_IN_MAIL: Record<
  Language,
  (code: string, minutes: number) => { subject: string; text: string }
> = {
  en: (code, minutes) => ({
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this email.`,
  }),
  hr: (code, minutes) => ({
    subject: 'Vaš kôd za prijavu',
    text: `Vaš kôd za prijavu je ${code}\n\nVrijedi jednom, ${minutes} minuta. Ako ga niste zatražili, zanemarite ovu poruku.`,
  }),
};
