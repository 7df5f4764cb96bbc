import type { ContactLinks } from '@licol/domain/safety/contact';
import type { Core } from '../core';

/** The ties between emergency contacts and accounts. Only the server makes them, so changing one needs a signal. */
export function createContactLinks({ api, accountId, devices, i18n, outbox, queries }: Core) {
  const queryKey = ['contact-links'];
  const invitationRoute = (token: string) => `/api/invitations/${encodeURIComponent(token)}`;

  return {
    query: {
      queryKey,
      queryFn: async () => (await api.get<ContactLinks>('/api/contact-links')).data,
      enabled: !!accountId,
      meta: { saved: true },
      staleTime: 0,
    },
    invitationQuery: (token: string) => ({
      queryKey: ['invitation', token],
      queryFn: async () => (await api.get<{ riderName: string }>(invitationRoute(token))).data,
      gcTime: 0,
    }),
    async invite(contactId: string) {
      // The contact may have been added a moment ago.
      await outbox.syncRecords();
      const { data } = await api.post<{ url: string }>(`/api/emergency-contacts/${contactId}/invitations`);
      await devices.sharing.shareText(i18n.t('safety:invitation.message', { url: data.url }));
    },
    async accept(token: string) {
      await api.post(`${invitationRoute(token)}/accept`);
      await devices.notifications.requestPermission();
      await queries.invalidateQueries({ queryKey });
    },
    async unlink(contactId: string) {
      await api.delete(`/api/contact-links/${contactId}`);
      await queries.invalidateQueries({ queryKey });
    },
  };
}
