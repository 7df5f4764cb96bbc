import { createTransport } from 'nodemailer';
import { SetupError, type Settings } from '../config/settings';

export interface Mailer {
  /** Resolves once the SMTP server has taken the mail. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

const TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM) throw new SetupError('MAIL_FROM must be set along with SMTP_URL');
  const url = new URL(SMTP_URL);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
