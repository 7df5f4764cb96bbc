import { toInstant } from '@licol/domain/common/time';
import type { RideEdit } from '@licol/domain/rides/rideEdits';
import type { AxiosRequestConfig } from 'axios';
import { TRANSFER_TIMEOUT } from '../../utils/api';

export function requestFor(edit: RideEdit): AxiosRequestConfig {
  const url = `/api/rides/${edit.rideId}`;
  switch (edit.action) {
    case 'create': {
      const segments = edit.segments.map((line) =>
        line.map((point) => ({ ...point, at: toInstant(point.at!) })),
      );
      return { method: 'put', url, data: { ...edit.fields, segments }, timeout: TRANSFER_TIMEOUT };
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
