import { haversineM, nearestOnLine, toPosition } from '../common/geo';
import { isTimed, type Line, type TrackPoint } from './track';

/** Fixes this close to their common centre are one place, seen through noise. */
const NOISE_M = 14;
/** A line that stays this close to a short straight is measured as that straight. */
const WOBBLE_M = 4;
const STRAIGHT_M = 60;

function isStraight(from: TrackPoint, by: Line, to: TrackPoint) {
  if (!isTimed(to) || haversineM(from, to) > STRAIGHT_M || by.length > STRAIGHT_M / NOISE_M) return false;
  const straight = [toPosition(from), toPosition(to)];
  return by.every((point) => nearestOnLine(point, straight).distanceM <= WOBBLE_M);
}

export type SteadyLine = ReturnType<typeof startSteadyLine>;

/** One unbroken line without its noise: the first fix, the centre of each place passed through, and the last fix. */
export function startSteadyLine(first: TrackPoint) {
  const centres = [first];
  let bend = { index: 0, alongM: 0 };
  let place = { centre: first, fixes: 1, isFirst: true };
  let last = first;
  let fixes = 1;

  function lastBendBefore(point: TrackPoint) {
    const from = centres[bend.index]!;
    if (isStraight(from, centres.slice(bend.index + 1), point)) return bend;
    return { index: centres.length - 1, alongM: bend.alongM + haversineM(from, centres.at(-1)!) };
  }

  function add(point: TrackPoint) {
    const { centre } = place;
    if (isTimed(point) && haversineM(centre, point) <= NOISE_M && Math.abs(centre.lng - point.lng) < 180) {
      const share = 1 / ++place.fixes;
      const blend = (from: number, to: number) => from + (to - from) * share;
      place.centre = {
        lat: blend(centre.lat, point.lat),
        lng: blend(centre.lng, point.lng),
        at: Math.round(blend(centre.at ?? point.at!, point.at!)),
        ele: point.ele,
      };
    } else {
      if (!place.isFirst) {
        bend = lastBendBefore(centre);
        centres.push(centre);
      }
      place = { centre: point, fixes: 1, isFirst: false };
    }
    last = point;
    fixes++;
  }

  return {
    add,
    last: () => last,
    fixes: () => fixes,
    points: (most = Infinity): Line => (place.isFirst ? [] : [...centres.slice(-most), last]),
    lengthM() {
      if (place.isFirst) return 0;
      const { index, alongM } = lastBendBefore(last);
      return alongM + haversineM(centres[index]!, last);
    },
  };
}
