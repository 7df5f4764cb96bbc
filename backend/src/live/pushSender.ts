import { SECOND } from '@licol/domain/common/time';
import type { Push } from '@licol/domain/safety/notice';
import { findUser } from '../models/users';
import type { CoreServices } from '../coreServices';
import { roomOfUser, type LiveServer } from './sockets';

const ACKNOWLEDGE_WITHIN = 5 * SECOND;

export interface PushSender {
  send(
    userId: string,
    title: string,
    body: string,
    link: string,
  ): Promise<{ status: 'ok' | 'failed'; /** No app of theirs showed it. */ byEmailOnly?: boolean }>;
}

/** Needs no vendor: it reaches the person's running app over our own socket, and their mailbox. */
export function createPushSender({ db, mailer, log }: CoreServices, io: LiveServer): PushSender {
  const showInApp = (userId: string, push: Push) =>
    new Promise<boolean>((resolve) =>
      io
        .to(roomOfUser(userId))
        .timeout(ACKNOWLEDGE_WITHIN)
        .emit('push', push, (_someWereSilent, answers) => resolve(answers.includes(true))),
    );

  async function email(userId: string, { title, body, link }: Push) {
    try {
      const user = mailer && (await findUser(db, userId));
      if (user) await mailer.send({ to: user.email, subject: title, text: `${body}\n\n${link}\n` });
      return !!user;
    } catch (err) {
      log.warn({ err }, 'safety mail not sent');
      return false;
    }
  }

  return {
    async send(userId, title, body, link) {
      const push = { title, body, link };
      const [shown, emailed] = await Promise.all([showInApp(userId, push), email(userId, push)]);
      return { status: shown || emailed ? 'ok' : 'failed', byEmailOnly: emailed && !shown };
    },
  };
}
