import { haversineM } from '@licol/domain/common/geo';
import { fromWorld, toWorld, type Tile, type WorldPoint } from '@licol/domain/common/mercator';
import type { MapFeature } from '../../models/mapFeatures';
import { WORLD_UNITS } from '../../utils/shapes';
import { tileBox, worldPoints } from '../frame';
import { atZoom } from '../style';
import { countries, largestTowns } from './gazetteer';
import { isDrawable, MARK_GAP, setInType } from './lettering';
import { POINT_LABEL_REACH, type Label } from './placement';
import { COUNTRY_TYPE, POINT_TYPE, type Typeface } from './typefaces';

type PlaceKind = keyof typeof POINT_TYPE;

interface Place extends WorldPoint {
  kind: PlaceKind;
  name: string | null;
  population: number;
}

/** A town of the gazetteer this close to an imported one is taken to be the same. */
export const SAME_TOWN_M = 1500;

const KINDS = Object.keys(POINT_TYPE);
const SETTLEMENTS: PlaceKind[] = ['city', 'town', 'village'];
const WRAP_AT_EMS = 7.5;
const TOWN_CELL_POINTS = 48;
const MIN_POPULATION = { 3: 3e6, 4: 8e5, 5: 2e5, 6: 6e4, 7: 18e3, 8: 6e3, 9: 2e3, 10: 500 };
const FIRST_TOWN_ZOOM = 3;
const LAST_DOT_ZOOM = 10;
const PADDING = { 3: 4, 7: 7 };
/** A country is named while it is about this many points wide. */
const COUNTRY_EXTENT = { min: 19, max: 420 };

function labelAt(
  point: WorldPoint,
  zoom: number,
  name: string,
  type: Typeface,
  rank: number,
  mark?: Label['mark'],
): Label {
  const lettering = setInType(name, type, zoom, WRAP_AT_EMS);
  const x = point.x * worldPoints(zoom);
  const y = point.y * worldPoints(zoom);
  const padding = atZoom(PADDING, zoom);
  const aside = lettering.width / 2 + padding;
  const above = (mark ? lettering.height + MARK_GAP : lettering.height / 2) + padding;
  const below = (mark ? 0 : lettering.height / 2) + padding;
  const boxes = [{ minX: x - aside, minY: y - above, maxX: x + aside, maxY: y + below }];
  return { x, y, lettering, angle: 0, mark, rank, boxes };
}

function countryLabels(zoom: number): Label[] {
  if (zoom > LAST_DOT_ZOOM - 3) return [];
  return countries().flatMap((country) => {
    const extent = country.extent * worldPoints(zoom);
    if (extent < COUNTRY_EXTENT.min || extent > COUNTRY_EXTENT.max) return [];
    return labelAt(country, zoom, country.name, COUNTRY_TYPE, -country.population);
  });
}

function gazetteerTowns(tile: Tile): Place[] {
  if (tile.z < FIRST_TOWN_ZOOM) return [];
  const minPopulation = tile.z > LAST_DOT_ZOOM ? 0 : atZoom(MIN_POPULATION, tile.z);
  const towns = largestTowns(
    tileBox(tile, POINT_LABEL_REACH),
    TOWN_CELL_POINTS / worldPoints(tile.z),
    minPopulation,
  );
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
  const importedTowns = imported.filter(({ kind }) => SETTLEMENTS.includes(kind)).map(fromWorld);
  const others = gazetteerTowns(tile).filter((town) => {
    const position = fromWorld(town);
    return !importedTowns.some((other) => haversineM(position, other) < SAME_TOWN_M);
  });

  const labels = [...imported, ...others].flatMap(({ kind, name, population, ...point }) => {
    if (!isDrawable(name)) return [];
    const mark = kind === 'peak' ? 'summit' : tile.z <= LAST_DOT_ZOOM ? 'dot' : undefined;
    return labelAt(point, tile.z, name, POINT_TYPE[kind], KINDS.indexOf(kind) + 1 / (2 + population), mark);
  });
  return [...countryLabels(tile.z), ...labels];
}
