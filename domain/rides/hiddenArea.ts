import { derivedId } from '../common/derivedId';
import { EARTH_RADIUS_M, toRadians, type LatLng } from '../common/geo';

/** 200 m, and enough over that neither rounding nor the line between two probes comes nearer. */
export const HIDDEN_M = 202;
/** Twice the longest offset stays under half of the step to which public distances are rounded. */
const OFFSET_M = { least: 104, most: 124 };
export const HIDDEN_AREA_M = HIDDEN_M + OFFSET_M.most;
/** Places a hundredth of a degree apart, about 1 km, have offsets of their own. */
const CELLS_PER_DEGREE = 100;

/** A circle that holds the 200 m around a place, and is not centred on it. */
export interface HiddenArea {
  place: LatLng;
  centre: LatLng;
}

export const wrapped = (degrees: number) => ((degrees + 540) % 360) - 180;

function moved(from: LatLng, metres: number, bearing: number): LatLng {
  const [lat, arc] = [toRadians(from.lat), metres / EARTH_RADIUS_M];
  const up = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const out = Math.cos(lat) * Math.cos(arc) - Math.sin(lat) * Math.sin(arc) * Math.cos(bearing);
  const east = Math.sin(arc) * Math.sin(bearing);
  return {
    lat: Math.atan2(up, Math.hypot(out, east)) / toRadians(1),
    lng: wrapped(from.lng + Math.atan2(east, out) / toRadians(1)),
  };
}

/**
 * The rider's secret gives an offset at each corner of a grid, and a place blends the four around it. So every start
 * from one yard gets all but the same offset, with no list of places to keep, and averaging many rides gains nothing.
 */
export function hiddenAreaAround(place: LatLng, secret: string): HiddenArea {
  const [y, x] = [place.lat * CELLS_PER_DEGREE, place.lng * CELLS_PER_DEGREE];
  let [north, east, reach] = [0, 0, 0];
  for (const row of [Math.floor(y), Math.floor(y) + 1]) {
    for (const column of [Math.floor(x), Math.floor(x) + 1]) {
      const digest = derivedId(secret, `${row} ${column}`);
      const share = (at: number) => parseInt(digest.slice(at, at + 4), 16) / 0x10000;
      const weight = (1 - Math.abs(y - row)) * (1 - Math.abs(x - column));
      north += weight * Math.cos(2 * Math.PI * share(0));
      east += weight * Math.sin(2 * Math.PI * share(0));
      reach += weight * share(4);
    }
  }
  const metres = OFFSET_M.least + reach * (OFFSET_M.most - OFFSET_M.least);
  return { place, centre: moved(place, metres, Math.atan2(east, north)) };
}
