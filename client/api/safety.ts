import type { Page } from '@licol/domain/common/page';
import type { AlertAnswer, AlertKind, FallReport, LateReport } from '@licol/domain/safety/alert';
import type { ContactLinks } from '@licol/domain/safety/contact';
import type { LivePosition, LiveSession } from '@licol/domain/safety/live';
import type { ContactDelivery, SafetyNotice } from '@licol/domain/safety/notice';
import type { InvitationPreview } from '@licol/domain/sharing/invitation';
import type { AxiosInstance } from 'axios';

const alertRoute = (kind: AlertKind, id: string) => `/api/${kind}-alerts/${id}`;
const sessionRoute = (id: string) => `/api/live-sessions/${id}`;
const invitationRoute = (token: string) => `/api/invitations/${encodeURIComponent(token)}`;

export const safetyApi = (http: AxiosInstance) => ({
  contactLinks: async () => (await http.get<ContactLinks>('/api/contact-links')).data,
  unlink: (contactId: string) => http.delete(`/api/contact-links/${contactId}`),
  invite: async (contactId: string) =>
    (await http.post<{ url: string }>(`/api/emergency-contacts/${contactId}/invitations`)).data,
  invitation: async (token: string) => (await http.get<InvitationPreview>(invitationRoute(token))).data,
  acceptInvitation: (token: string) => http.post(`${invitationRoute(token)}/accept`),

  openSession: async (id: string, session: Pick<LiveSession, 'token' | 'rideId'>) =>
    (await http.put<LiveSession & { url: string }>(sessionRoute(id), session)).data,
  endSession: (id: string) => http.delete(sessionRoute(id)),
  addPositions: (id: string, positions: LivePosition[], sentAt: string) =>
    http.post(`${sessionRoute(id)}/positions`, { positions, sentAt }),
  tellFollowers: async (id: string, contactIds: string[]) =>
    (await http.post<{ sentTo: ContactDelivery[] }>(`${sessionRoute(id)}/notices`, { contactIds })).data
      .sentTo,

  reportAlert: async (kind: AlertKind, id: string, report: FallReport | LateReport) =>
    (await http.put<AlertAnswer>(alertRoute(kind, id), report)).data,
  alert: async (kind: AlertKind, id: string) => (await http.get<AlertAnswer>(alertRoute(kind, id))).data,

  notices: async () => (await http.get<Page<SafetyNotice>>('/api/safety-notices')).data.items,
  dismissNotice: (id: string) => http.delete(`/api/safety-notices/${id}`),
});
