import { randomUUID } from 'node:crypto';
import { METRES_PER_DEGREE, toRadians } from '@licol/domain/common/geo';
import { meanBy, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { offset, stepsAlong } from '../../dev/standIns/routeReplay';

export const YARD = { lat: 48, lng: 2 };
const START = Date.parse('2026-06-01T08:00:00Z');

/** A path through corners given as metres north and east of `from`. */
export const pathFrom = (from, ...corners: number[][]) =>
  corners.map(([north, east]) => offset(from, north, east));

/** `turn` is a share of the full circle, from north. */
export const outAndBack = (from, metres: number, turn: number) => [
  from,
  offset(from, metres * Math.cos(2 * Math.PI * turn), metres * Math.sin(2 * Math.PI * turn)),
  from,
];

/** The centre of the least-squares circle through some points, as a stranger would look for a yard. */
export function fittedCentre(points) {
  const mean = { lat: meanBy(points, ({ lat }) => lat), lng: meanBy(points, ({ lng }) => lng) };
  const metres = points.map(({ lat, lng }) => [
    (lat - mean.lat) * METRES_PER_DEGREE,
    (lng - mean.lng) * METRES_PER_DEGREE * Math.cos(toRadians(mean.lat)),
  ]);
  const moment = (ofNorth: number, ofEast: number) =>
    sumBy(metres, ([north, east]) => north ** ofNorth * east ** ofEast);
  const [north, east] = [(moment(3, 0) + moment(1, 2)) / 2, (moment(0, 3) + moment(2, 1)) / 2];
  const determinant = moment(2, 0) * moment(0, 2) - moment(1, 1) ** 2;
  return offset(
    mean,
    (north * moment(0, 2) - east * moment(1, 1)) / determinant,
    (east * moment(2, 0) - north * moment(1, 1)) / determinant,
  );
}

/** A sample segment as the API takes it: a point every 20 m, at a walk. */
export const segmentAlong = (path) =>
  stepsAlong(path, 20).map((point, index) => ({
    ...point,
    at: new Date(START + index * 12_000).toISOString(),
  }));

export const publishRide = (rider, path = pathFrom(YARD, [0, 0], [1000, 0]), fields = {}) =>
  rider.create('rides', {
    title: 'Sample ride',
    visibility: 'public',
    segments: [segmentAlong(path)],
    ...fields,
  });

export const samplePhoto = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'seagreen' } })
    .jpeg()
    .toBuffer();

export async function addPhoto(rider, rideId: string, fields = {}) {
  const { mediaId } = (await rider.upload('/api/media', await samplePhoto())).body;
  return rider.create(`rides/${rideId}/photos`, {
    mediaId,
    takenAt: new Date(START).toISOString(),
    ...fields,
  });
}

export const comment = (rider, rideId: string, body: string, id = randomUUID()) =>
  rider.put(`/api/rides/${rideId}/comments/${id}`, { body });

export async function wholeFeed(viewer, query: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await viewer.get(`/api/rides?${query}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}
