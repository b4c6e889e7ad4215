import type { Language } from '../language';

interface MailText {
  subject: string;
  text: string;
}

export const SIGN_IN_MAIL: Record<Language, (code: string, minutes: number) => MailText> = {
  en: (code, minutes) => ({
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this email.`,
  }),
  hr: (code, minutes) => ({
    subject: 'Vaš kôd za prijavu',
    text: `Vaš kôd za prijavu je ${code}\n\nVrijedi jednom, ${minutes} minuta. Ako ga niste zatražili, zanemarite ovu poruku.`,
  }),
};

interface Invitation {
  company: string;
  /** The admin's address. */
  inviter: string;
  email: string;
  appUrl: string;
}

export const INVITATION_MAIL: Record<Language, (invitation: Invitation) => MailText> = {
  en: ({ company, inviter, email, appUrl }) => ({
    subject: `Invitation to ${company}`,
    text: `${inviter} has added you to ${company} in the Troškovnik app.\n\nOpen this address, or type it into the phone app:\n${appUrl}\n\nSign in as ${email}. You will be sent a code, so no password is needed.`,
  }),
  hr: ({ company, inviter, email, appUrl }) => ({
    subject: `Poziv u tvrtku ${company}`,
    text: `Dodani ste u tvrtku ${company} u aplikaciji Troškovnik. Poziv šalje ${inviter}.\n\nOtvorite ovu adresu ili je upišite u mobilnu aplikaciju:\n${appUrl}\n\nPrijavite se kao ${email}. Dobit ćete kôd, pa lozinka nije potrebna.`,
  }),
};
