import { toLatLng } from '@licol/domain/common/geo';
import { laterStamps, SOURCE_STAMP, type Ride } from '@licol/domain/rides/ride';
import { omit } from 'es-toolkit/object';
import { ridesApi } from '../../api/rides';
import { hasStatus, isRefusal } from '../../utils/api';
import type { Core } from '../core';
import type { OwnRides, OwnRideStorage } from './ownRides';

/** Gives a restored server, or a new account, what this phone holds and it lacks. It can be repeated. */
export async function sendRidesAgain(
  core: Pick<Core, 'api' | 'media'>,
  storage: OwnRideStorage,
  { confirmed, deletedIds, blockedIds }: OwnRides & { blockedIds: string[] },
) {
  const api = ridesApi(core.api);
  const failures: unknown[] = [];
  /** One ride that fails must not cost the others. A 404 is a ride or a rider that is gone for good. */
  function noteFailure(error: unknown) {
    if (hasStatus(error, null)) throw error;
    if (!isRefusal(error) || error.status !== 404) failures.push(error);
  }

  async function sendCopy(ride: Ride, stored: Ride | undefined) {
    const later = new Map(laterStamps(ride.stamps, stored?.stamps));
    if (stored && !later.has(SOURCE_STAMP)) return later.size > 0 && api.putCopy(ride);
    const source = await storage.sourceOf(ride.id);
    if (source) return api.putCopy(ride, source);
    // Without its stamp, the outline gives way to the points of a phone that has them.
    const outline = { segments: ride.outline.map((line) => line.map(toLatLng)), waypoints: [] };
    return api.putCopy({ ...ride, stamps: omit(ride.stamps ?? {}, [SOURCE_STAMP]) }, outline);
  }

  await api.deleteAgain(deletedIds);
  for (const riderId of blockedIds) await api.setBlocked(riderId, true).catch(noteFailure);
  const stored = new Map((await api.own()).map((ride) => [ride.id, ride]));
  // The rides that the server has go first, since it may be showing one that was made private.
  for (const ride of [...confirmed].sort((a, b) => Number(stored.has(b.id)) - Number(stored.has(a.id))))
    await sendCopy(ride, stored.get(ride.id)).catch(noteFailure);
  await core.media.sendAgain(confirmed.flatMap(({ photos }) => photos.map(({ mediaId }) => mediaId)));
  if (failures.length > 0) throw failures[0];
}
