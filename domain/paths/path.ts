import { nearestOnLine, toRadians, type LatLng, type Position } from '../common/geo';
import type { Page } from '../common/page';
import type { Place } from '../places/place';
import type { Slope } from '../terrain/profile';
import type { Obstacle, PathKind, Surface, TravelMode, WayFacts, WayKind } from './way';

export const UNNAMED_PATHS: Record<PathKind, string> = {
  track: 'Track',
  path: 'Path',
  bridleway: 'Bridleway',
  footway: 'Footpath',
  pedestrian: 'Pedestrian street',
  cycleway: 'Cycle path',
  steps: 'Steps',
};

/** Ways joined end to end. Its kind, surface and reason are those of most of its length; its terrain is the worst. */
export interface Path
  extends
    Omit<WayFacts, 'name' | 'timetables' | 'structure'>,
    Pick<Place, 'name' | 'unnamed' | 'address' | 'phone' | 'fetchedAt'> {
  /** `way/` and its lowest way id: the same from wherever it is asked for. */
  sourceId: string;
  category: 'paths';
  kind: PathKind;
  geometry: { type: 'LineString'; coordinates: Position[] };
  lengthM: number;
  wayIds: number[];
  /** Longest first. */
  surfaces: { surface: Surface; lengthM: number }[];
  /** In order along the line. */
  obstacles: (Obstacle & LatLng)[];
  /** An obstacle or the terrain stops a horse somewhere, whatever the access says. */
  noWayThrough: boolean;
  /** In the direction of its line. Null without heights, and missing from a path that a phone kept before it had any. */
  slope?: Slope | null;
  /** `YYYY-MM-DD`, or null when the extract does not tell its date. */
  dataDate: string | null;
  sample: boolean;
}

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
type CompassPoint = (typeof COMPASS)[number];

/** `lat` and `lng` are the line's nearest point. */
export interface NearbyPath extends Path, LatLng {
  distanceM: number;
  /** Where that point lies, seen from the place asked about. */
  direction: CompassPoint;
}

export interface PathPage extends Page<NearbyPath> {
  /** False where no region was imported: an empty list then means "no data", not "no paths". */
  covered: boolean;
}

export function locatePath(from: LatLng, path: Path): NearbyPath {
  const { point, distanceM } = nearestOnLine(from, path.geometry.coordinates);
  const bearing = Math.atan2((point.lng - from.lng) * Math.cos(toRadians(from.lat)), point.lat - from.lat);
  return Object.assign({}, path, {
    lat: Math.round(point.lat * 1e6) / 1e6,
    lng: Math.round(point.lng * 1e6) / 1e6,
    distanceM: Math.round(distanceM),
    direction: COMPASS[(Math.round((bearing * 4) / Math.PI) + 8) % 8]!,
  });
}

export interface PathFilter {
  mode?: TravelMode;
  unpaved?: boolean;
}

const RARELY_PAVED: readonly WayKind[] = ['track', 'path', 'bridleway'];

export const isUnpaved = ({ surface, kind }: WayFacts) =>
  surface === 'unknown' ? RARELY_PAVED.includes(kind) : surface !== 'paved';

export function matchesPathFilter(path: WayFacts, { mode, unpaved }: PathFilter): boolean {
  if (mode === 'horse' && (path.horseAccess === 'forbidden' || path.terrain === 'dangerous')) return false;
  if (mode === 'foot' && path.footAccess === 'forbidden') return false;
  return !unpaved || isUnpaved(path);
}
