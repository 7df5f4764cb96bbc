import { haversineM, toPosition, type Position } from '@licol/domain/common/geo';
import { MAX_SPEED_MPS, secondsBetween, type Line } from '@licol/domain/rides/track';
import { createTrackFilter } from '@licol/domain/rides/trackFilter';
import type { RecordedPoint } from './recordingLog';

/** The whole trail is drawn again only this often. In between, its tail alone moves. */
const REDRAW_M = 500;
const TAIL_POINTS = 100;
const SPEED_POINTS = 4;
const STANDING_MPS = 0.6;

export interface LiveFigures {
  distanceM: number;
  speedMps: number;
  trail: Position[][];
}

/** The ride so far, in memory. */
export function createLiveTrack() {
  const filter = createTrackFilter();
  const segments: Line[] = [];
  let last: RecordedPoint | undefined;
  let count = 0;
  let drawn = { key: '', lines: [] as Position[][] };

  function speedMps() {
    const from = segments.at(-1)?.slice(-SPEED_POINTS)[0];
    const speed = last?.speed || (from && last ? haversineM(from, last) / secondsBetween(from, last) : 0);
    return speed > STANDING_MPS && speed <= MAX_SPEED_MPS ? speed : 0;
  }

  return {
    segments,
    count: () => count,
    lastIn: (segment: number) => (last?.segment === segment ? last : undefined),
    add(recorded: RecordedPoint) {
      const { segment, ...point } = recorded;
      if (segment !== last?.segment) {
        filter.pause();
        segments.push([]);
      }
      segments.at(-1)!.push(point);
      filter.add(point);
      last = recorded;
      count++;
    },
    figures(): LiveFigures {
      const distanceM = filter.distanceM();
      const key = `${filter.finishedLines()} ${Math.floor(distanceM / REDRAW_M)}`;
      if (key !== drawn.key) drawn = { key, lines: filter.lines().map((line) => line.map(toPosition)) };
      const trail = [...drawn.lines, filter.tail(TAIL_POINTS).map(toPosition)];
      return { distanceM, speedMps: speedMps(), trail };
    },
  };
}
