import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { haversineM, METRES_PER_DEGREE, nearestOnLine, type LatLng, type Position } from '../common/geo';
import { lengthOf } from './figures';
import { roundDegrees } from './shape';
import type { Line, TrackPoint } from './track';

/** 200 m, and enough over that neither rounding nor the line between two probes comes nearer. */
const HIDDEN_M = 202;
const PROBE_M = 10;
/** Hundredths of a degree, about 1 km. */
const GRID = 100;
const PHOTO_REACH_M = 30;

export interface PublicShape {
  lines: Line[];
  start: LatLng;
}

function between(from: LatLng, to: LatLng, share: number): LatLng {
  const wrapped = (degrees: number) => ((degrees + 540) % 360) - 180;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: wrapped(from.lng + wrapped(to.lng - from.lng) * share),
  };
}

/** A yard can lie on a grid point, so this takes the nearest one that gives nothing away. */
function roughPosition(start: LatLng, isSecret: (point: LatLng) => boolean): LatLng {
  for (let reach = 1; ; reach++) {
    const around = (degrees: number, limit: number) =>
      [-reach, 0, reach]
        .map((step) => (Math.round(degrees * GRID) + step) / GRID)
        .filter((each) => Math.abs(each) <= limit);
    const grid = around(start.lat, 90).flatMap((lat) => around(start.lng, 180).map((lng) => ({ lat, lng })));
    const safe = grid.filter((point) => !isSecret(point));
    if (safe.length > 0) return minBy(safe, (point) => haversineM(start, point))!;
  }
}

/** What others may see of a ride: no times, not its first and last 200 m, and nothing near its ends or `places`. */
export function publicShapeOf(lines: Line[], places: LatLng[]): PublicShape {
  const start = lines[0]![0]!;
  const secrets = [start, lines.at(-1)!.at(-1)!, ...places];
  const isSecret = (point: LatLng) =>
    secrets.some(
      (secret) =>
        Math.abs(secret.lat - point.lat) * METRES_PER_DEGREE < HIDDEN_M &&
        haversineM(secret, point) < HIDDEN_M,
    );
  const totalM = sumBy(lines, lengthOf);

  const shown: Line[] = [];
  let piece: Line = [];
  let endsOnProbe = false;
  let doneM = 0;

  function cut() {
    if (piece.length > 1) shown.push(piece);
    piece = [];
  }

  function visit({ lat, lng, ele }: TrackPoint, alongM: number, isProbe: boolean) {
    if (alongM < HIDDEN_M || totalM - alongM < HIDDEN_M || isSecret({ lat, lng })) return cut();
    if (endsOnProbe && piece.length > 1) piece.pop();
    piece.push({ lat: roundDegrees(lat), lng: roundDegrees(lng), ele });
    endsOnProbe = isProbe;
  }

  for (const line of lines) {
    line.forEach((point, index) => {
      // A long straight can cross a hidden circle with both of its ends outside.
      const previous = line[index - 1] ?? point;
      const stepM = haversineM(previous, point);
      for (let probeM = PROBE_M; probeM < stepM; probeM += PROBE_M) {
        visit(between(previous, point, probeM / stepM), doneM + probeM, true);
      }
      visit(point, (doneM += stepM), false);
    });
    cut();
  }
  return { lines: shown, start: shown[0]?.[0] ?? roughPosition(start, isSecret) };
}

/** A photo is placed on the line that remains, or nowhere. */
export function publicPhotoPosition(photo: { lat: number | null; lng: number | null }, shown: Position[][]) {
  const { lat, lng } = photo;
  const spots = lat === null || lng === null ? [] : shown.map((line) => nearestOnLine({ lat, lng }, line));
  const nearest = minBy(spots, ({ distanceM }) => distanceM);
  if (!nearest || nearest.distanceM > PHOTO_REACH_M) return { lat: null, lng: null };
  return { lat: roundDegrees(nearest.point.lat), lng: roundDegrees(nearest.point.lng) };
}
