import { SECOND } from '@licol/domain/common/time';
import type { NoticeKind, Push } from '@licol/domain/safety/notice';
import { findUser } from '../models/users';
import type { CoreServices } from '../coreServices';
import type { Sockets } from './sockets';

const ACKNOWLEDGE_WITHIN = 5 * SECOND;

/** What a mailbox's bounds count by. */
export interface PushCause {
  kind: NoticeKind;
  riderId: string;
}

export interface PushSender {
  send(
    userId: string,
    title: string,
    body: string,
    link: string,
    cause?: PushCause,
  ): Promise<{ status: 'ok' | 'failed'; /** No app of theirs showed it. */ byEmailOnly?: boolean }>;
}

/** Needs no vendor: it reaches the person's running app over our own socket, and their mailbox. */
export function createPushSender({ db, mailer, log }: CoreServices, { appsOf }: Sockets): PushSender {
  async function showInApp(userId: string, push: Push) {
    const apps = await appsOf([userId]);
    if (!apps) return false;
    return new Promise<boolean>((resolve) =>
      apps
        .timeout(ACKNOWLEDGE_WITHIN)
        .emit('push', push, (_someWereSilent, answers) => resolve(answers.includes(true))),
    );
  }

  async function email(userId: string, { title, body, link }: Push, cause?: PushCause) {
    const kind = cause?.kind === 'share' ? 'notice' : 'alert';
    try {
      const user = mailer && (await findUser(db, userId));
      if (user)
        await mailer.send({
          to: user.email,
          subject: title,
          text: `${body}\n\n${link}\n`,
          kind,
          riderId: cause?.riderId,
        });
      return !!user;
    } catch (err) {
      log.warn({ err }, 'safety mail not sent');
      return false;
    }
  }

  return {
    async send(userId, title, body, link, cause) {
      const push = { title, body, link };
      const [shown, emailed] = await Promise.all([showInApp(userId, push), email(userId, push, cause)]);
      return { status: shown || emailed ? 'ok' : 'failed', byEmailOnly: emailed && !shown };
    },
  };
}
