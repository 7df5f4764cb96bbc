import type { CareLink, CareLinkTerms } from '@licol/domain/sharing/careLink';
import type { AxiosInstance } from 'axios';

export const careLinksApi = (api: AxiosInstance) => ({
  list: async () => (await api.get<{ items: CareLink[] }>('/api/care-links')).data.items,
  create: async (terms: CareLinkTerms) => (await api.post<CareLink>('/api/care-links', terms)).data,
  withdraw: (linkId: string) => api.delete(`/api/care-links/${linkId}`),
});
