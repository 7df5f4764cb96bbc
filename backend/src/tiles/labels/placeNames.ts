import { lengthOf } from '@licol/domain/common/grid';
import { fromWorld, toWorld, worldSideM, type Tile, type WorldPoint } from '@licol/domain/common/mercator';
import type { MapFeature } from '../../models/mapFeatures';
import { WORLD_UNITS } from '../../utils/shapes';
import { pointsPerMetre, tileBox, worldPoints } from '../frame';
import { atZoom } from '../style';
import { countries, largestTowns } from './gazetteer';
import { isDrawable } from './lettering';
import type { Label } from './label';
import { POINT_LABEL_REACH } from './placement';
import { pointLabel } from './pointLabel';
import { COUNTRY_TYPE, POINT_TYPE } from './typefaces';

type PlaceKind = keyof typeof POINT_TYPE;

interface Place extends WorldPoint {
  kind: PlaceKind;
  name: string | null;
  population: number;
}

/** A town of the gazetteer this close to an imported one is taken to be the same. */
const SAME_TOWN_M = 1500;

const KINDS = Object.keys(POINT_TYPE);
const SETTLEMENTS: PlaceKind[] = ['city', 'town', 'village'];
const TOWN_CELL_POINTS = 48;
const MIN_POPULATION = { 3: 3e6, 4: 8e5, 5: 2e5, 6: 6e4, 7: 18e3, 8: 6e3, 9: 2e3, 10: 500 };
const FIRST_TOWN_ZOOM = 3;
const LAST_COUNTRY_ZOOM = 7;
const LAST_DOT_ZOOM = 10;
/** A country is named while it is about this many points wide. */
const COUNTRY_EXTENT = { min: 19, max: 420 };

/** Where the places lie that have a bearing on a tile's labels. */
export const placesBox = (tile: Tile) =>
  tileBox(tile, POINT_LABEL_REACH + SAME_TOWN_M * pointsPerMetre(tile));

function countryLabels(zoom: number): Label[] {
  if (zoom > LAST_COUNTRY_ZOOM) return [];
  return countries().flatMap((country) => {
    const extent = country.extent * worldPoints(zoom);
    if (extent < COUNTRY_EXTENT.min || extent > COUNTRY_EXTENT.max) return [];
    return pointLabel(country, zoom, country.name, COUNTRY_TYPE, -country.population);
  });
}

function gazetteerTowns(tile: Tile): Place[] {
  if (tile.z < FIRST_TOWN_ZOOM) return [];
  const minPopulation = tile.z > LAST_DOT_ZOOM ? 0 : atZoom(MIN_POPULATION, tile.z);
  const towns = largestTowns(placesBox(tile), TOWN_CELL_POINTS / worldPoints(tile.z), minPopulation);
  return towns.map(({ name, population, ...position }) => {
    const kind = population >= 100_000 ? 'city' : population >= 8_000 ? 'town' : 'village';
    return { ...toWorld(position), kind, name, population };
  });
}

/** Countries, the gazetteer's towns everywhere, and the imported places, which are better placed and spelt. */
export function placeNames(tile: Tile, features: MapFeature[]): Label[] {
  const imported = features.flatMap(({ kind, name, shapes }) =>
    shapes.map(([x = 0, y = 0]): Place => ({
      x: x / WORLD_UNITS,
      y: y / WORLD_UNITS,
      kind: kind as PlaceKind,
      name,
      population: 0,
    })),
  );
  const importedTowns = imported.filter(({ kind }) => SETTLEMENTS.includes(kind));
  const others = gazetteerTowns(tile).filter((town) => {
    const reach = SAME_TOWN_M / worldSideM(fromWorld(town).lat);
    const twins = importedTowns.filter(({ x, y }) => lengthOf(x - town.x, y - town.y) < reach);
    for (const twin of twins) twin.population = Math.max(twin.population, town.population);
    return twins.length === 0;
  });

  const labels = [...imported, ...others].flatMap((place) => {
    const { kind, name, population } = place;
    if (!isDrawable(name)) return [];
    const mark = kind === 'peak' ? 'summit' : tile.z <= LAST_DOT_ZOOM && kind !== 'lake' ? 'dot' : undefined;
    return pointLabel(
      place,
      tile.z,
      name,
      POINT_TYPE[kind],
      KINDS.indexOf(kind) + 1 / (2 + population),
      mark,
    );
  });
  return [...countryLabels(tile.z), ...labels];
}
