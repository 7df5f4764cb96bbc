import { mapValues } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Db } from '../config/db';
import { SetupError, type Settings } from '../config/settings';
import { sharedAllowance } from '../middleware/rateLimits';
import { isTrustedAddress } from '../models/users';

const TIMEOUT_MS = 10_000;
const HOUR = 60;
const DAY = 24 * HOUR;

/** What one mailbox can be sent. Kinds count apart, and so do riders, so that nothing uses up another's alerts. */
export const MAIL_BOUNDS = {
  alert: { trusted: { mails: 60, minutes: HOUR }, unconfirmed: { mails: 20, minutes: DAY } },
  notice: { trusted: { mails: 20, minutes: HOUR }, unconfirmed: { mails: 6, minutes: DAY } },
  passwordReset: { trusted: { mails: 5, minutes: HOUR }, unconfirmed: { mails: 5, minutes: HOUR } },
  confirmation: { trusted: { mails: 5, minutes: DAY }, unconfirmed: { mails: 5, minutes: DAY } },
};
const SHARE_OF_ONE_RIDER = 1 / 2;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** An `alert` is a fall or its all-clear. A `notice` is anything else that a rider causes. */
  kind?: keyof typeof MAIL_BOUNDS;
  /** The account that caused it. */
  riderId?: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has taken the mail. Past the mailbox's bound, it throws a 429. */
  send(mail: Mail): Promise<void>;
}

/** Many providers deliver `a.b+c@` to `ab@`. */
const mailboxOf = (address: string) => address.replace(/\+.*(?=@)|\.(?=.*@)/g, '');

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, db: Db): Mailer | null {
  if (!SMTP_URL) return null;
  if (!MAIL_FROM) throw new SetupError('MAIL_FROM must be set along with SMTP_URL');
  const url = new URL(SMTP_URL);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(timeout)) url.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: MAIL_FROM });
  const allowances = mapValues(MAIL_BOUNDS, (bounds, kind) =>
    mapValues(bounds, ({ mails, minutes }, standing) => ({
      ofMailbox: sharedAllowance(db, `mail-${kind}-${standing}`, mails, minutes),
      ofRider: sharedAllowance(db, `mail-${kind}-${standing}-rider`, mails * SHARE_OF_ONE_RIDER, minutes),
    })),
  );

  return {
    async send({ kind = 'alert', riderId, ...mail }) {
      const standing = (await isTrustedAddress(db, mail.to)) ? 'trusted' : 'unconfirmed';
      const { ofMailbox, ofRider } = allowances[kind][standing];
      const mailbox = mailboxOf(mail.to);
      const send = () => ofMailbox.spendOnSuccess(mailbox, () => transport.sendMail(mail));
      await (riderId ? ofRider.spendOnSuccess(`${mailbox} ${riderId}`, send) : send());
    },
  };
}
