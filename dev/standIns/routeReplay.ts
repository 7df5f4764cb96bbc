import { haversineM, METRES_PER_DEGREE, toRadians, type LatLng } from '@licol/domain/common/geo';

export const offset = ({ lat, lng }: LatLng, northM: number, eastM: number): LatLng => ({
  lat: lat + northM / METRES_PER_DEGREE,
  lng: lng + eastM / METRES_PER_DEGREE / Math.cos(toRadians(lat)),
});

/** A sample path of the given length that winds away from `start`. */
export function windingPath(start: LatLng, metres: number): LatLng[] {
  const path = [start];
  for (let doneM = 0; doneM < metres; doneM += 50) {
    const heading = 0.6 + Math.sin(doneM / 220);
    const stepM = Math.min(50, metres - doneM);
    path.push(offset(path.at(-1)!, stepM * Math.cos(heading), stepM * Math.sin(heading)));
  }
  return path;
}

/** Positions about `stepM` apart along a path, both ends included. */
export const stepsAlong = (path: LatLng[], stepM: number): LatLng[] =>
  path.flatMap((to, index) => {
    const from = path[index - 1] ?? to;
    const steps = Math.max(1, Math.round(haversineM(from, to) / stepM));
    return Array.from({ length: steps }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * (step + 1)) / steps,
      lng: from.lng + ((to.lng - from.lng) * (step + 1)) / steps,
    }));
  });

/** Up to `noiseM` off in each direction, and the same for the same `index`. */
export const withNoise = (position: LatLng, noiseM: number, index: number) =>
  offset(position, noiseM * Math.sin(index * index * 12.9898), noiseM * Math.sin(index * index * 78.233));
