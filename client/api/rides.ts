import type { LatLng } from '@licol/domain/common/geo';
import type { Page } from '@licol/domain/common/page';
import { toInstant } from '@licol/domain/common/time';
import type {
  BlockedRider,
  FeedSort,
  ImportedRide,
  Report,
  Ride,
  RideComment,
  RideSummary,
} from '@licol/domain/rides/ride';
import type { RideEdit } from '@licol/domain/rides/rideEdits';
import type { RideSource } from '@licol/domain/rides/track';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { TRANSFER_TIMEOUT } from '../utils/api';

export interface FeedFilters extends Partial<LatLng> {
  sort: FeedSort;
  horseFirst?: boolean;
  activity?: 'horse';
  radius?: number;
  minLength?: number;
  maxLength?: number;
}

/** A ride answers with all its stamps, and a photo with its own. */
export type EditAnswer = Pick<Ride, 'stamps'> & { stamp?: number };

const TRANSFER = { timeout: TRANSFER_TIMEOUT };

function requestFor(edit: RideEdit): AxiosRequestConfig {
  const url = `/api/rides/${edit.rideId}`;
  switch (edit.action) {
    case 'create': {
      const segments = edit.segments.map((line) =>
        line.map((point) => ({ ...point, at: toInstant(point.at!) })),
      );
      return { method: 'put', url, data: { ...edit.fields, segments }, ...TRANSFER };
    }
    case 'update':
      return { method: 'patch', url, data: edit.fields };
    case 'delete':
      return { method: 'delete', url };
    case 'putPhoto':
      return { method: 'put', url: `${url}/photos/${edit.fields.id}`, data: edit.fields };
    case 'deletePhoto':
      return { method: 'delete', url: `${url}/photos/${edit.photoId}` };
    case 'like':
      return { method: edit.liked ? 'put' : 'delete', url: `${url}/like` };
    case 'comment':
      return { method: 'put', url: `${url}/comments/${edit.comment.id}`, data: edit.fields };
    case 'deleteComment':
      return { method: 'delete', url: `${url}/comments/${edit.commentId}` };
  }
}

export function ridesApi(api: AxiosInstance) {
  const get = async <Answer>(path: string, config?: AxiosRequestConfig) =>
    (await api.get<Answer>(path, config)).data;
  const pages =
    <Item>(path: string, params?: object) =>
    (cursor: string | null) =>
      get<Page<Item>>(path, { params: { ...params, cursor } });
  return {
    feed: (filters: FeedFilters) => pages<RideSummary>('/api/rides', filters),
    comments: (rideId: string) => pages<RideComment>(`/api/rides/${rideId}/comments`),
    blocked: pages<BlockedRider>('/api/blocks'),
    async own() {
      const rides: Ride[] = [];
      let cursor: string | null = null;
      do {
        const page: Page<Ride> = await pages<Ride>('/api/me/rides')(cursor);
        rides.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return rides;
    },
    ride: (id: string) => get<Ride>(`/api/rides/${id}`),
    source: (id: string) => get<RideSource>(`/api/rides/${id}/source`, TRANSFER),
    gpx: (id: string) => get<string>(`/api/rides/${id}/gpx`, { responseType: 'text', ...TRANSFER }),
    importFile: async (form: FormData) =>
      (await api.postForm<ImportedRide>('/api/rides/import', form, TRANSFER)).data,
    edit: async (edit: RideEdit, editId: string) =>
      (await api.request<EditAnswer>({ ...requestFor(edit), headers: { 'Idempotency-Key': editId } })).data,
    putCopy: (ride: Ride, source?: RideSource) =>
      api.put(`/api/rides/${ride.id}/copy`, { ...ride, source }, TRANSFER),
    deleteAgain: (ids: string[]) => api.post('/api/me/deleted-rides', { ids }),
    report: (rideId: string, report: Report) => api.post(`/api/rides/${rideId}/reports`, report),
    setBlocked: (riderId: string, blocked: boolean) =>
      api[blocked ? 'put' : 'delete'](`/api/blocks/${riderId}`),
  };
}
