import { haversineM, type LatLng } from '@licol/domain/common/geo';
import { worldX, worldY } from '@licol/domain/common/mercator';
import { once } from 'es-toolkit/function';
import Flatbush from 'flatbush';
import { worldTowns } from './worldTowns';

const LOCAL_TOWN_WITHIN_M = 5000;
const ANY_TOWN_WITHIN_M = 30_000;

export type NamedPoint = LatLng & { name: string };

/** Returns a function that names the nearest of these towns. They are read and indexed at its first call. */
export function townFinder(readTowns: () => NamedPoint[]) {
  const indexed = once(() => {
    const towns = readTowns();
    if (towns.length === 0) return null;
    const index = new Flatbush(towns.length);
    for (const { lat, lng } of towns) index.add(worldX(lng), worldY(lat));
    index.finish();
    return ({ lat, lng }: LatLng) => towns[index.neighbors(worldX(lng), worldY(lat), 1)[0]!];
  });
  return (from: LatLng, withinM: number) => {
    const town = indexed()?.(from);
    return town && haversineM(from, town) <= withinM ? town.name : null;
  };
}

const nearestWorldTown = townFinder(worldTowns);

export function fillInTowns(
  places: (LatLng & { town: string | null })[],
  localTowns: NamedPoint[] = [],
): void {
  const nearestLocalTown = townFinder(() => localTowns);
  for (const place of places) {
    place.town ??= nearestLocalTown(place, LOCAL_TOWN_WITHIN_M) ?? nearestWorldTown(place, ANY_TOWN_WITHIN_M);
  }
}
