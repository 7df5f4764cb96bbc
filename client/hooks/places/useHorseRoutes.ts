import type { LatLng } from '@licol/domain/common/geo';
import type { HorseRoute } from '@licol/domain/places/horseRoute';
import { round } from 'es-toolkit/math';
import { useState } from 'react';
import { useAnswer } from '../map/useMapLookup';

/** Those around a point, asked for anew every 10 km or so. The last ones stay until the next have come. */
export function useHorseRoutes(point: LatLng | null | undefined): HorseRoute[] {
  const around = point && { lat: round(point.lat, 1), lng: round(point.lng, 1) };
  const { answer } = useAnswer(
    ['horseRoutes', around],
    around ? (source, signal) => source.horseRoutes(around, signal) : null,
  );
  const [last, setLast] = useState<HorseRoute[]>([]);
  if (answer && answer.items !== last) setLast(answer.items);
  return last;
}
