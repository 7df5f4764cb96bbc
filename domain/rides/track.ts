import { haversineM, type LatLng } from '../common/geo';
import { SECOND } from '../common/time';

/** A planned route has no times, and some receivers give no heights. */
export interface TrackPoint extends LatLng {
  at?: number | null;
  ele?: number | null;
}

export type Line = TrackPoint[];

export const MAX_SPEED_MPS = 60 / 3.6;

export const isTimed = (point: TrackPoint) => typeof point.at === 'number';
export const secondsBetween = (from: TrackPoint, to: TrackPoint) => (to.at! - from.at!) / SECOND;

export const isWorthRecording = (last: TrackPoint | undefined, fix: TrackPoint) =>
  !last || Math.abs(secondsBetween(last, fix)) >= 5 || haversineM(last, fix) >= 10;
