import { sumBy } from 'es-toolkit/math';
import { getTimes } from 'suncalc';
import { z } from 'zod';
import { latitude, longitude, text } from '../common/fields';
import { lineLengthM, type LatLng, type Position } from '../common/geo';
import { HOUR, MINUTE, SECOND } from '../common/time';
import { timeAtWalkS } from '../loops/pace';

export const ASK_BEFORE = 10 * MINUTE;
export const GRACE = 15 * MINUTE;
export const MORE_TIME = 30 * MINUTE;
export const BACK_BY_STEP = 15 * MINUTE;
export const FURTHEST_BACK_BY = 12 * HOUR;

const RIDE_WITH_NO_ROUTE = 90 * MINUTE;
/** Gates, halts and wrong turns. */
const SLACK = 1.2;
const MAX_LINES = 20;
const MAX_POINTS = 1000;
const MAX_TITLE = 200;

export const plannedRouteSchema = z.object({
  title: text(1, MAX_TITLE),
  lines: z
    .array(z.array(z.tuple([longitude, latitude])).max(MAX_POINTS))
    .max(MAX_LINES)
    .refine((lines) => sumBy(lines, (line) => line.length) <= MAX_POINTS),
});

export interface PlannedRoute {
  title: string;
  lines: Position[][];
}

/** Enough of a route to search along, and little enough for one bar of signal. */
export function toPlannedRoute({ title, lines }: PlannedRoute): PlannedRoute {
  const longest = [...lines].sort((a, b) => b.length - a.length).slice(0, MAX_LINES);
  const step = Math.ceil(sumBy(longest, (line) => line.length) / (MAX_POINTS - 2 * MAX_LINES));
  return {
    title: [...title].slice(0, MAX_TITLE / 2).join(''),
    lines: longest.map((line) =>
      line
        .filter((_, index) => index % step === 0 || index === line.length - 1)
        .map(([lng, lat]): Position => [+lng.toFixed(5), +lat.toFixed(5)]),
    ),
  };
}

const nextStep = (moment: number) => Math.ceil(moment / BACK_BY_STEP) * BACK_BY_STEP;

/** The times that can be chosen. The earliest still leaves the phone time to ask. */
export const backByRange = (now: number) => ({
  earliest: nextStep(now + ASK_BEFORE + MINUTE),
  latest: nextStep(now + FURTHEST_BACK_BY) - 2 * BACK_BY_STEP,
});

export const expectedDuration = (route?: PlannedRoute | null) =>
  route ? timeAtWalkS(sumBy(route.lines, lineLengthM), 'horse') * SECOND * SLACK : RIDE_WITH_NO_ROUTE;

export function proposeBackBy(now: number, duration: number) {
  const { earliest, latest } = backByRange(now);
  return Math.min(latest, Math.max(earliest, nextStep(now + duration)));
}

/** Null where the sun does not set that day. */
export const sunsetAt = (now: number, { lat, lng }: LatLng) =>
  getTimes(new Date(now), lat, lng).sunset?.getTime() ?? null;
