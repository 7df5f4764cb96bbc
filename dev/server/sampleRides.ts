import { toLatLng } from '@licol/domain/common/geo';
import { DAY, dayOf, SECOND, toInstant } from '@licol/domain/common/time';
import type { LoopAnswer } from '@licol/domain/loops/loop';
import { stepsAlong } from '../standIns/routeReplay';
import { SAMPLE_YARD } from '../standIns/samplePosition';
import type { ApiCaller } from './apiCaller';

const RIDES = [
  { title: 'Sample: an evening walk', distance: 6000, noted: 'mud' },
  { title: 'Sample: woods and fords', distance: 12_000, noted: 'water' },
];

/** Loops of the sample countryside, ridden by one account, and liked and noted by the other. On real map data there are none. */
export async function addSampleRides(rider: ApiCaller, friend: ApiCaller) {
  for (const { title, distance, noted } of RIDES) {
    const [loop] = (
      await rider.call<LoopAnswer>(
        'GET',
        `loops?lat=${SAMPLE_YARD.lat}&lng=${SAMPLE_YARD.lng}&distance=${distance}`,
      )
    ).items;
    if (!loop) return;
    const points = stepsAlong(loop.geometry.coordinates.map(toLatLng), 20).map((point, index) => ({
      ...point,
      at: toInstant(Date.now() - 3 * DAY + index * 10 * SECOND),
    }));
    const rideId = await rider.create('rides', { title, visibility: 'public', segments: [points] });
    await friend.call('PUT', `rides/${rideId}/like`);
    await friend.create(`rides/${rideId}/comments`, { body: 'A sample comment.' });
    const { lat, lng } = points[40]!;
    const seenOn = dayOf(Date.now(), 'UTC');
    await friend.create('path-notes', {
      lat,
      lng,
      seenOn,
      kind: noted,
      text: 'A sample note.',
      shared: true,
    });
  }
}
