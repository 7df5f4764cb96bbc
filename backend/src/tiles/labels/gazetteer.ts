import { worldX, worldY, type WorldBox } from '@licol/domain/common/mercator';
import { groupBy, once, sumBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import { worldTowns, type WorldTown } from '../../places/worldTowns';

/** Leaves out scattered islands, whose middle is open sea. */
const MIN_COUNTRY_POPULATION = 500_000;

const townIndex = once(() => {
  const index = new Flatbush(worldTowns().length);
  for (const { lat, lng } of worldTowns()) index.add(worldX(lng), worldY(lat));
  index.finish();
  return index;
});

/** The largest town of each cell of a grid over the whole world, for the cells that touch the box. */
export function largestTowns(box: WorldBox, cellSide: number, minPopulation: number): WorldTown[] {
  const towns = worldTowns();
  const cellOf = (value: number) => Math.floor(value / cellSide);
  const found = townIndex().search(
    cellOf(box.minX) * cellSide,
    cellOf(box.minY) * cellSide,
    (cellOf(box.maxX) + 1) * cellSide,
    (cellOf(box.maxY) + 1) * cellSide,
    (index) => towns[index]!.population >= minPopulation,
  );
  const smallestFirst = found
    .map((index) => towns[index]!)
    .sort((a, b) => a.population - b.population || a.cityId - b.cityId);
  const byCell = new Map(
    smallestFirst.map((town) => [`${cellOf(worldX(town.lng))} ${cellOf(worldY(town.lat))}`, town]),
  );
  return [...byCell.values()];
}

/** The middle and the extent of values, leaving out those far from the rest. */
function spread(values: number[]) {
  const sorted = Float64Array.from(values).sort();
  const [low, high] = [0.05, 0.95].map((share) => sorted[Math.floor(sorted.length * share)]) as [
    number,
    number,
  ];
  return { middle: (low + high) / 2, extent: high - low };
}

/** Each country, placed amid its towns. `extent` is its rough width on the unit square. */
export const countries = once(() => {
  // One tile serves every language, and Licol is for France first.
  const names = new Intl.DisplayNames('fr', { type: 'region' });
  return Object.entries(groupBy(worldTowns(), (town) => town.country)).flatMap(([code, towns]) => {
    const population = sumBy(towns, (town) => town.population);
    if (population < MIN_COUNTRY_POPULATION) return [];
    const across = spread(towns.map((town) => worldX(town.lng)));
    const down = spread(towns.map((town) => worldY(town.lat)));
    const extent = Math.sqrt(across.extent * down.extent);
    return { name: names.of(code)!, x: across.middle, y: down.middle, extent, population };
  });
});
