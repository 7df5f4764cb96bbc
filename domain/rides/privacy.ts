import { minBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';
import { haversineM, nearestOnLine, toPosition, type LatLng, type Position } from '../common/geo';
import { climbOf } from './climb';
import type { Figures } from './figures';
import { HIDDEN_AREA_M, HIDDEN_M, hiddenAreaAround, wrapped, type HiddenArea } from './hiddenArea';
import { roundDegrees } from './shape';
import { lengthOf, type Line, type TrackPoint } from './track';

const SHORTEST_PROBE_M = 5;
/** Hundredths of a degree, about 1 km. */
const GRID = 100;
const PHOTO_REACH_M = 30;
const distanceStepM = (distanceM: number) => (distanceM < 5000 ? 500 : 100);

export interface PublicShape {
  lines: Line[];
  start: LatLng;
}

const between = (from: LatLng, to: LatLng, share: number): LatLng => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: wrapped(from.lng + wrapped(to.lng - from.lng) * share),
});

/** Negative inside a hidden area. */
const clearanceM = (point: LatLng, areas: HiddenArea[]) =>
  areas.reduce((least, { centre }) => Math.min(least, haversineM(centre, point)), Infinity) - HIDDEN_AREA_M;

/** A yard can lie on a grid point, so this takes the nearest one that gives nothing away. */
function roughPosition(areas: HiddenArea[]): LatLng {
  const { centre } = areas[0]!;
  for (let reach = 1; ; reach++) {
    const around = (degrees: number, limit: number) =>
      [-reach, 0, reach]
        .map((step) => (Math.round(degrees * GRID) + step) / GRID)
        .filter((each) => Math.abs(each) <= limit);
    const grid = around(centre.lat, 90).flatMap((lat) =>
      around(centre.lng, 180).map((lng) => ({ lat, lng })),
    );
    const safe = grid.filter((point) => clearanceM(point, areas) > 0);
    if (safe.length > 0) return minBy(safe, (point) => haversineM(centre, point))!;
  }
}

/** The pieces that may be shown, and the hidden stretch before, between and after them. */
function splitAtAreas(lines: Line[], areas: HiddenArea[]) {
  const totalM = sumBy(lines, lengthOf);
  const shown: Line[] = [];
  const hidden: Line[] = [[]];
  let piece: Line = [];
  let endsOnProbe = false;
  let isHidden = true;
  let doneM = 0;
  let nextProbeM = 0;

  function cut() {
    if (piece.length > 1) {
      shown.push(piece);
      hidden.push([]);
    }
    piece = [];
  }

  function visit(point: TrackPoint, alongM: number, isProbe: boolean) {
    if (alongM > nextProbeM - SHORTEST_PROBE_M) {
      const clearM = Math.min(alongM - HIDDEN_M, totalM - alongM - HIDDEN_M, clearanceM(point, areas));
      isHidden = clearM < 0;
      nextProbeM = alongM + Math.max(SHORTEST_PROBE_M, Math.abs(clearM) / 2);
    }
    if (isHidden) {
      cut();
      return void hidden.at(-1)!.push(point);
    }
    if (endsOnProbe && piece.length > 1) piece.pop();
    piece.push({ lat: roundDegrees(point.lat), lng: roundDegrees(point.lng), ele: point.ele });
    endsOnProbe = isProbe;
  }

  for (const line of lines) {
    nextProbeM = doneM;
    line.forEach((point, index) => {
      // A long straight can cross a hidden area with both of its ends outside.
      const previous = line[index - 1] ?? point;
      const stepM = haversineM(previous, point);
      while (nextProbeM < doneM + stepM)
        visit(between(previous, point, (nextProbeM - doneM) / stepM), nextProbeM, true);
      visit(point, (doneM += stepM), false);
    });
    cut();
  }
  return { shown, hidden };
}

/**
 * The true distance less the line that is shown would be the way to the yard. So the ride is measured as if it began
 * and ended at its areas' centres, and as if it crossed the other areas without calling at their places.
 */
function disguiseM({ shown, hidden }: ReturnType<typeof splitAtAreas>, areas: HiddenArea[]) {
  const toCentreM = (edge: LatLng, { place, centre }: HiddenArea) =>
    haversineM(edge, centre) - haversineM(edge, place);
  const detoursM = hidden.slice(1, -1).map((stretch, index) => {
    if (stretch.length === 0) return 0;
    const [entry, exit, line] = [shown[index]!.at(-1)!, shown[index + 1]![0]!, stretch.map(toPosition)];
    const calls = areas.map(({ place }) => nearestOnLine(place, line));
    const { point } = minBy(calls, ({ distanceM }) => distanceM)!;
    return lengthOf([entry, point, exit]) - haversineM(entry, exit);
  });
  return toCentreM(shown[0]![0]!, areas[0]!) + toCentreM(shown.at(-1)!.at(-1)!, areas[1]!) - sum(detoursM);
}

/** What others may see of a ride: no times, and nothing that leads back to its ends or to the rider's `places`. */
export function publicViewOf(
  { lines, ...figures }: Omit<Figures, 'durationEstimated'> & { lines: Line[] },
  places: LatLng[],
  secret: string,
): PublicShape & { figures: Partial<Figures> } {
  const areas = [lines[0]![0]!, lines.at(-1)!.at(-1)!, ...places].map((place) =>
    hiddenAreaAround(place, secret),
  );
  const split = splitAtAreas(lines, areas);
  if (split.shown.length === 0) return { lines: [], start: roughPosition(areas), figures: {} };

  const disguisedM = figures.distanceM + disguiseM(split, areas);
  const stepM = distanceStepM(disguisedM);
  const distanceM = Math.max(1, Math.round(disguisedM / stepM)) * stepM;
  return {
    lines: split.shown,
    start: split.shown[0]![0]!,
    figures: {
      distanceM,
      durationS: Math.round((figures.durationS * distanceM) / figures.distanceM / 60) * 60,
      elevationGainM: figures.elevationGainM && Math.round(sumBy(split.shown, (line) => climbOf(line) ?? 0)),
    },
  };
}

/** A photo is placed on the line that remains, or nowhere. */
export function publicPhotoPosition(photo: { lat: number | null; lng: number | null }, shown: Position[][]) {
  const { lat, lng } = photo;
  const spots = lat === null || lng === null ? [] : shown.map((line) => nearestOnLine({ lat, lng }, line));
  const nearest = minBy(spots, ({ distanceM }) => distanceM);
  if (!nearest || nearest.distanceM > PHOTO_REACH_M) return { lat: null, lng: null };
  return { lat: roundDegrees(nearest.point.lat), lng: roundDegrees(nearest.point.lng) };
}
