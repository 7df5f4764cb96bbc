import { mediaUrl } from '@licol/domain/common/media';
import type { Push, PushAnswer, SyncPage } from '@licol/domain/records/sync';
import type { AxiosInstance } from 'axios';
import { hasStatus, TRANSFER_TIMEOUT } from '../utils/api';

/** What one bar of signal carries within the usual time limit. */
const SMALL_BODY = 20_000;

export const syncApi = (api: AxiosInstance) => ({
  pull: async (params: { cursor: string | null; phoneId: string; turn: number }) =>
    (await api.get<SyncPage>('/api/sync', { params })).data,

  async push(body: Push) {
    const isLarge = JSON.stringify(body).length > SMALL_BODY;
    return (await api.post<PushAnswer>('/api/sync', body, isLarge ? { timeout: TRANSFER_TIMEOUT } : {})).data;
  },

  async uploadFile(mediaId: string, kind: string, file: Blob) {
    const form = new FormData();
    form.append('id', mediaId);
    form.append('kind', kind);
    form.append('file', file);
    await api.postForm('/api/media', form, { timeout: TRANSFER_TIMEOUT });
  },

  async downloadFile(mediaId: string) {
    const options = { responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT } as const;
    return new Uint8Array((await api.get<ArrayBuffer>(mediaUrl(mediaId), options)).data);
  },

  hasFile: (mediaId: string) =>
    api.head(mediaUrl(mediaId)).then(
      () => true,
      (error: unknown) => (hasStatus(error, 404) ? false : Promise.reject(error)),
    ),
});
