import type { ContactLink } from '@licol/domain/safety/contact';
import { inLanguage, type Language } from '@licol/domain/common/language';
import { viewerUrl, type LiveSession } from '@licol/domain/safety/live';
import type { ContactDelivery, Delivery, NoticeKind, Push } from '@licol/domain/safety/notice';
import { linkedContactsOf } from '../models/contactLinks';
import { fileNotice, recordDelivery } from '../models/safetyNotices';
import { findUser } from '../models/users';
import type { CoreServices } from '../coreServices';
import { found } from '../utils/httpError';
import type { PushCause, PushSender } from './pushSender';
import type { Wording } from './wording';

interface Announcement {
  kind: NoticeKind;
  subjectId: string;
  session: LiveSession;
  wording: Wording;
  /** All of the rider's linked contacts, unless given. */
  contactIds?: string[];
}

export type TellContacts = ReturnType<typeof contactTeller>;

/** Files a notice in each linked contact's inbox and pushes it. A repeat goes only to those who were not reached. */
export function contactTeller({ db, clock, log, publicUrl }: CoreServices, sender: PushSender) {
  async function deliver(userId: string, { title, body, link }: Push, cause: PushCause): Promise<Delivery> {
    try {
      const { status, byEmailOnly } = await sender.send(userId, title, body, link, cause);
      if (status === 'ok') return byEmailOnly ? 'emailed' : 'delivered';
    } catch (err) {
      log.warn({ err }, 'push not sent');
    }
    return 'failed';
  }

  return async ({ kind, subjectId, session, wording, contactIds }: Announcement) => {
    const { title, body } = wording(found(await findUser(db, session.userId)).displayName);
    const link = viewerUrl(publicUrl, session.token);

    async function tell(contact: ContactLink & { language: Language }): Promise<ContactDelivery> {
      const { contactId, linkedUserId, language } = contact;
      const push = { title: inLanguage(title, language), body: inLanguage(body, language), link };
      const notice = await fileNotice(db, clock.now(), { ...push, kind, subjectId, contactId });
      if (notice?.status !== 'failed') return { contactId, status: notice?.status ?? 'failed' };
      const status = await deliver(linkedUserId, push, { kind, riderId: session.userId });
      await recordDelivery(db, notice.id, status);
      return { contactId, status };
    }

    const contacts = await linkedContactsOf(db, session.userId);
    return Promise.all(contacts.filter(({ contactId }) => contactIds?.includes(contactId) ?? true).map(tell));
  };
}
