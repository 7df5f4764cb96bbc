import type {
  HandOverChoices,
  InvitationLink,
  InvitationPreview,
  OpenInvitation,
} from '@licol/domain/sharing/invitation';
import type { Terms } from '@licol/domain/sharing/member';
import type { AxiosInstance } from 'axios';
import { TRANSFER_TIMEOUT } from '../utils/api';

const invitationPath = (token: string) => `/api/invitations/${encodeURIComponent(token)}`;
/** These copy a whole history. */
const LONG = { timeout: TRANSFER_TIMEOUT };

export const sharingApi = (api: AxiosInstance) => ({
  invite: async ([horseId, ...otherHorseIds]: readonly string[], terms: Partial<Terms>) =>
    (await api.post<InvitationLink>(`/api/horses/${horseId}/invitations`, { ...terms, otherHorseIds })).data,
  offerHorse: async (horseId: string, choices: Partial<HandOverChoices> & { zone: string }) =>
    (await api.post<InvitationLink>(`/api/horses/${horseId}/hand-overs`, choices)).data,
  invitations: async () => (await api.get<{ items: OpenInvitation[] }>('/api/horse-invitations')).data.items,
  withdraw: (invitationId: string) => api.delete(`/api/horse-invitations/${invitationId}`),
  preview: async (token: string) => (await api.get<InvitationPreview>(invitationPath(token))).data,
  accept: (token: string) => api.post(`${invitationPath(token)}/accept`, undefined, LONG),
  change: (memberId: string, terms: Partial<Terms>) => api.patch(`/api/horse-members/${memberId}`, terms),
  end: (memberId: string) => api.delete(`/api/horse-members/${memberId}`),
  undoDeletion: (deletionId: string) => api.post(`/api/deletions/${deletionId}/undo`, undefined, LONG),
});
