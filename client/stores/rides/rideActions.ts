import { toLatLng, type LatLng } from '@licol/domain/common/geo';
import { toInstant } from '@licol/domain/common/time';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { MAX_TRACK_BYTES, type Report, type Ride, type RideDetails } from '@licol/domain/rides/ride';
import type { RideEdit } from '@licol/domain/rides/rideEdits';
import { linesOf, outlineOf, trackOf } from '@licol/domain/rides/shape';
import { GPX_TYPE, writeRideGpx } from '@licol/domain/rides/writeGpx';
import type { PickedFile } from '../../device/pickers';
import { TRANSFER_TIMEOUT } from '../../utils/api';
import type { Core } from '../core';
import type { Recorder } from './recorder';
import type { RideSync } from './rideSync';

export function createRideActions(core: Core, sync: RideSync, recorder: Recorder) {
  const { api, devices, media, profile, queries } = core;
  const now = () => toInstant(devices.clock.now());
  const rider = () => profile.state.getState().user!;
  const edit = (change: RideEdit) => sync.save([change]);

  const keepPhoto = async (file: PickedFile, at?: LatLng | null) => ({
    id: devices.system.newId(),
    mediaId: await media.add(file),
    takenAt: now(),
    lat: at?.lat ?? null,
    lng: at?.lng ?? null,
    caption: null,
  });

  /** The ride as the server will answer it, since both measure by the same rule. */
  function recordedRide(id: string, details: RideDetails): Ride {
    const { lines, ends: _, ...figures } = measureRide(recorder.segments());
    const start = lines[0]![0]!;
    return {
      ...details,
      ...figures,
      ...{ id, ownerId: rider().id, ownerName: rider().displayName, credit: null, licence: null },
      ...{ startLat: start.lat, startLng: start.lng, track: trackOf(lines), outline: outlineOf(lines) },
      ...{ photos: [], coverMediaId: null, likeCount: 0, commentCount: 0, liked: false },
      activity: 'horse',
      status: 'saved',
      startedAt: toInstant(start.at!),
      createdAt: now(),
    };
  }

  return {
    edit,

    /** Moves the recording into the queue in one transaction, so it is neither lost nor saved twice. */
    async saveRecording(fields: RideDetails): Promise<string> {
      const { photos, rideId: recordingId } = recorder.state.getState();
      const rideId = recordingId!;
      const edits: RideEdit[] = [
        {
          action: 'create',
          rideId,
          fields,
          segments: recorder.segments(),
          ride: recordedRide(rideId, fields),
        },
        ...photos.map((photo) => ({ action: 'putPhoto' as const, rideId, fields: photo })),
      ];
      await recorder.finish((statements) => sync.save(edits, statements));
      return rideId;
    },

    addPhotoToRecording: async (file: PickedFile) =>
      recorder.addPhoto(await keepPhoto(file, recorder.state.getState().lastFix)),

    addPhoto: async (rideId: string, file: PickedFile) =>
      edit({ action: 'putPhoto', rideId, fields: await keepPhoto(file) }),

    comment(rideId: string, body: string) {
      const author = { authorId: rider().id, authorName: rider().displayName };
      const comment = { ...author, id: devices.system.newId(), body, deleted: false, createdAt: now() };
      return edit({ action: 'comment', rideId, fields: { body }, comment });
    },

    report: (rideId: string, report: Report) => api.post(`/api/rides/${rideId}/reports`, report),

    async setBlocked(riderId: string, blocked: boolean) {
      await api[blocked ? 'put' : 'delete'](`/api/blocks/${riderId}`);
      await queries.invalidateQueries({ queryKey: ['rides'] });
    },

    async importGpx(file: PickedFile): Promise<string> {
      if (file.size > MAX_TRACK_BYTES) throw new InvalidInput(core.i18n.t('rides:mine.tooLarge'));
      const path = `${core.folder}/import.gpx`;
      await devices.files.write(path, await file.bytes());
      const form = new FormData();
      form.append('name', file.name);
      form.append('file', await devices.files.uploadPart(path));
      const { data } = await api
        .postForm<Ride>('/api/rides/import', form, { timeout: TRANSFER_TIMEOUT })
        .finally(() => devices.files.remove(path));
      void queries.invalidateQueries({ queryKey: ['rides', 'own'] });
      return data.id;
    },

    /** The server's file has times and heights. With no signal, the line on this phone is enough to follow. */
    async exportGpx(ride: Ride) {
      const { data: content } = await api
        .get<string>(`/api/rides/${ride.id}/gpx`, { responseType: 'text', timeout: TRANSFER_TIMEOUT })
        .catch((error: unknown) => {
          if (!ride.track) throw error;
          const lines = linesOf(ride.track).map((line) => line.map(toLatLng));
          return { data: writeRideGpx(ride, lines) };
        });
      await devices.sharing.shareFile({ name: `${ride.title}.gpx`, mimeType: GPX_TYPE, content });
    },
  };
}
