import { toLatLng, type LatLng } from '@licol/domain/common/geo';
import { toInstant } from '@licol/domain/common/time';
import { InvalidInput } from '@licol/domain/common/validation';
import { measureRide } from '@licol/domain/rides/figures';
import { MAX_TRACK_BYTES, type Ride, type RideDetails } from '@licol/domain/rides/ride';
import type { RideEdit } from '@licol/domain/rides/rideEdits';
import { linesOf, outlineOf, trackOf } from '@licol/domain/rides/shape';
import { GPX_TYPE, writeRideGpx } from '@licol/domain/rides/writeGpx';
import { ridesApi } from '../../api/rides';
import type { PickedFile } from '../../device/pickers';
import { loggingFailure } from '../../utils/failureLog';
import type { Core } from '../core';
import type { Recorder } from './recorder';
import type { RideQueries } from './rideQueries';
import type { RideSync } from './rideSync';

export function createRideActions(
  core: Pick<Core, 'api' | 'devices' | 'media' | 'profile' | 'queries' | 'folder' | 'i18n'>,
  {
    rideSync: sync,
    rideQueries,
    recorder,
  }: { rideSync: RideSync; rideQueries: RideQueries; recorder: Recorder },
) {
  const { devices, media, profile, queries } = core;
  const api = ridesApi(core.api);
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
    const { lines, ends: _, startedAt, ...figures } = measureRide(recorder.segments());
    const start = lines[0]![0]!;
    return {
      ...details,
      ...figures,
      ...{ id, ownerId: rider().id, ownerName: rider().displayName, credit: null, licence: null },
      ...{ startLat: start.lat, startLng: start.lng, track: trackOf(lines), outline: outlineOf(lines) },
      ...{ photos: [], coverMediaId: null, likeCount: 0, commentCount: 0, liked: false },
      activity: 'horse',
      status: 'saved',
      startedAt: toInstant(startedAt!),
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

    report: api.report,

    async setBlocked(riderId: string, blocked: boolean) {
      await sync.setBlocked(riderId, blocked);
      if (blocked) rideQueries.dropFromFeeds(({ ownerId }) => ownerId === riderId);
      await queries.invalidateQueries({ queryKey: ['rides'] });
    },

    async deleteRide({ id, photos }: Ride) {
      await edit({ action: 'delete', rideId: id });
      await Promise.all(photos.map(({ mediaId }) => media.forget(mediaId)));
    },

    /** Makes a ride of all the file's tracks, or of the one at `track`. */
    async importFile(file: PickedFile, track?: number) {
      if (file.size > MAX_TRACK_BYTES) throw new InvalidInput(core.i18n.t('rides:mine.tooLarge'));
      const path = `${core.folder}/import.gpx`;
      await devices.files.write(path, await file.bytes());
      const form = new FormData();
      form.append('name', file.name);
      if (track !== undefined) form.append('track', String(track));
      form.append('file', await devices.files.uploadPart(path));
      const ride = await api.importFile(form).finally(() => devices.files.remove(path));
      await sync.pull().catch(loggingFailure('rides.pullAfterImport'));
      return ride;
    },

    /** The server's file has every point. With no signal, what this phone holds is enough to follow. */
    async exportGpx(ride: Ride) {
      const content = await api.gpx(ride.id).catch(async (error: unknown) => {
        const segments = linesOf(ride.track ?? null).map((line) => line.map(toLatLng));
        const source = (await sync.sourceOf(ride.id)) ?? { segments, waypoints: [] };
        if (source.segments.length === 0) throw error;
        return writeRideGpx(ride, source);
      });
      await devices.sharing.shareFile({ name: `${ride.title}.gpx`, mimeType: GPX_TYPE, content });
    },
  };
}
