import type { ContactLinks, EmergencyContact } from '@licol/domain/safety/contact';
import {
  contactStatus,
  wasReached,
  type ComposerState,
  type ContactStatus,
} from '@licol/domain/safety/notice';
import { uniq } from 'es-toolkit/array';
import { safetyApi } from '../../api/safety';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import type { Share } from './liveShare';

/** The ties between emergency contacts and accounts. Only the server makes them, so changing one needs a signal. */
export function createContactLinks(
  core: Pick<Core, 'api' | 'accountId' | 'devices' | 'i18n' | 'outbox' | 'queries'>,
) {
  const { accountId, devices, i18n, outbox, queries } = core;
  const api = safetyApi(core.api);
  const queryKey = ['contact-links'];

  return {
    query: { queryKey, queryFn: api.contactLinks, enabled: !!accountId, meta: { saved: true }, staleTime: 0 },
    invitationQuery: (token: string) => ({
      queryKey: ['invitation', token],
      queryFn: () => api.invitation(token),
      gcTime: 0,
    }),
    async invite(contactId: string) {
      // The contact may have been added a moment ago.
      await outbox.syncRecords();
      const { url } = await api.invite(contactId);
      await devices.sharing.shareText(i18n.t('safety:invitation.message', { url }));
    },
    async accept(token: string) {
      await api.acceptInvitation(token);
      await devices.notifications.requestPermission();
      await queries.invalidateQueries({ queryKey });
    },
    async unlink(contactId: string) {
      await api.unlink(contactId);
      await queries.invalidateQueries({ queryKey });
    },
    /** The server will do the same once it hears of the new number. */
    forgetLink: (contactId: string) =>
      queries.setQueryData<ContactLinks>(
        queryKey,
        (links) =>
          links && { ...links, contacts: links.contacts.filter((link) => link.contactId !== contactId) },
      ),

    /** Linked contacts get a notice. Those whom it does not reach get the SMS composer. */
    async sendLink({ id, url }: Share, contacts: EmergencyContact[]): Promise<Record<string, ContactStatus>> {
      // A card may have just been edited into someone else.
      if (outbox.state.getState().jobs.length > 0) await outbox.syncRecords();
      const contactIds = contacts.map((contact) => contact.id);
      const sentTo = (await api.tellFollowers(id, contactIds).catch(loggingFailure('liveShare.tell'))) ?? [];
      let composer: ComposerState = 'opened';
      const statusOf = (contact: EmergencyContact) => contactStatus(contact.id, sentTo, composer);
      const missed = contacts.filter((contact) => !wasReached(statusOf(contact)));
      if (missed.length > 0) {
        await devices.sms
          .compose(uniq(missed.map(({ phoneE164 }) => phoneE164)), i18n.t('safety:sms.share', { url }))
          .catch(() => (composer = 'failed'));
      }
      return Object.fromEntries(contacts.map((contact) => [contact.id, statusOf(contact)]));
    },
  };
}
