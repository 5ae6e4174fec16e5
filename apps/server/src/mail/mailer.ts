import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<unknown>;

/** With no SMTP server, mail goes to the terminal. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): SendMail {
  if (!SMTP_URL) return async ({ to, subject }) => console.error(`Mail to ${to}: ${subject}`);
  const transport = createTransport(SMTP_URL);
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from: MAIL_FROM, to: { name: '', address: to } });
}
