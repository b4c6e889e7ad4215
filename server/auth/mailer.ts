import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The line that the server prints instead, when it has no SMTP_URL. */
  printed: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return async ({ printed }) => console.log(printed);
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: MAIL_FROM, to, subject, text });
  };
}
