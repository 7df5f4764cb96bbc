import { haversineM, lineLengthM, toPosition, type LatLng } from '../common/geo';
import { SECOND } from '../common/time';

/** A planned route has no times, and some receivers give no heights. */
export interface TrackPoint extends LatLng {
  at?: number | null;
  ele?: number | null;
  /** Metres a second, as the receiver reported it. */
  speed?: number | null;
}

export type Line = TrackPoint[];

export interface Waypoint extends TrackPoint {
  name?: string | null;
  description?: string | null;
  symbol?: string | null;
}

/** Everything that was recorded or imported, before any point is left out. */
export interface RideSource {
  segments: Line[];
  waypoints: Waypoint[];
}

export const MAX_SPEED_MPS = 60 / 3.6;

export const lengthOf = (line: Line) => lineLengthM(line.map(toPosition));
export const isTimed = (point: TrackPoint) => typeof point.at === 'number';
export const secondsBetween = (from: TrackPoint, to: TrackPoint) => (to.at! - from.at!) / SECOND;

export const isWorthRecording = (last: TrackPoint | undefined, fix: TrackPoint) =>
  !last || Math.abs(secondsBetween(last, fix)) >= 5 || haversineM(last, fix) >= 10;
