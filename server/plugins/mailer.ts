import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The line that the server prints instead, when it has no SMTP_URL. */
  printed: string;
}

/** Says whether the mail went. The reason for a failure is logged. */
export type Mailer = (mail: Mail) => Promise<boolean>;

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: FastifyBaseLogger): Mailer {
  if (!SMTP_URL) {
    return async ({ printed }) => {
      console.log(printed);
      return true;
    };
  }
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return ({ to, subject, text }) =>
    transport.sendMail({ from: MAIL_FROM, to, subject, text }).then(
      () => true,
      (error: Error) => {
        log.error(`Sending mail through SMTP_URL failed: ${error.message}`);
        return false;
      },
    );
}
