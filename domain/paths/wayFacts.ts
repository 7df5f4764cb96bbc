import { footAccessOf, horseAccessOf, isPassable } from './access';
import { tagTable } from './tagTable';
import { timetablesOf, variesByDay } from './timetable';
import type { Surface, Tags, Terrain, WayFacts, WayKind, WaymarkedRoute } from './way';

const KINDS = tagTable<WayKind>({
  track: 'track',
  path: 'path',
  bridleway: 'bridleway',
  footway: 'footway',
  pedestrian: 'pedestrian',
  cycleway: 'cycleway',
  steps: 'steps',
  service: 'service',
  quiet_road: 'residential living_street unclassified tertiary tertiary_link',
  busy_road: 'secondary secondary_link primary primary_link trunk trunk_link',
});
const ROADS: readonly WayKind[] = ['service', 'quiet_road', 'busy_road'];
const STREET_PARTS = new Set<string | undefined>(['sidewalk', 'crossing', 'traffic_island', 'access_aisle']);

/** Values of `surface`, and the grades of `tracktype`. */
const SURFACES = tagTable<Surface>({
  paved:
    'paved asphalt chipseal concrete concrete:lanes concrete:plates paving_stones sett cobblestone unhewn_cobblestone bricks metal metal_grid wood grade1',
  gravel: 'gravel fine_gravel compacted pebblestone grade2',
  dirt: 'dirt earth ground mud clay woodchips',
  grass: 'grass grass_paver',
  sand: 'sand',
  rock: 'rock stone scree bare_rock',
  unpaved: 'unpaved grade3 grade4 grade5',
});

/** Values of `sac_scale` and of `horse_scale`. */
const SCALES = tagTable<Terrain>({
  demanding: 'mountain_hiking demanding difficult critical',
  dangerous:
    'demanding_mountain_hiking alpine_hiking demanding_alpine_hiking difficult_alpine_hiking dangerous impossible',
});

function terrainOf(tags: Tags): Terrain {
  const forHorses = SCALES.get(tags.horse_scale);
  return forHorses === 'dangerous' ? forHorses : (SCALES.get(tags.sac_scale) ?? forHorses ?? 'easy');
}

const STRUCTURES = ['tunnel', 'bridge'] as const;

const ONE_WAYS = tagTable<NonNullable<WayFacts['oneWay']>>({ forward: 'yes true 1', backward: '-1 reverse' });
const ROUNDABOUTS = new Set<string | undefined>(['roundabout', 'circular']);
/** A rider is a driver, and obeys the signs of these. On any other path, `oneway` is meant for cyclists or walkers. */
const DRIVEN: readonly WayKind[] = [...ROADS, 'track', 'bridleway'];

function oneWayOf(tags: Tags, kind: WayKind) {
  const forDrivers = tags.oneway ?? (ROUNDABOUTS.has(tags.junction) ? 'yes' : undefined);
  return ONE_WAYS.get(tags['oneway:horse'] ?? (DRIVEN.includes(kind) ? forDrivers : undefined));
}

type AccessFacts = Pick<WayFacts, 'horseAccess' | 'accessReason' | 'footAccess' | 'timetables'>;

/** A way that is open on some days only is shown as restricted. */
function accessOf(tags: Tags, kind: WayKind, onHorseRoute: boolean): AccessFacts {
  const [horseAccess, accessReason] = horseAccessOf(tags, kind, onHorseRoute);
  const facts: AccessFacts = { horseAccess, accessReason, footAccess: footAccessOf(tags, kind) };
  const timetables = timetablesOf(tags, (rights, mode) =>
    isPassable(mode === 'horse' ? horseAccessOf(rights, kind, onHorseRoute)[0] : footAccessOf(rights, kind)),
  );
  if (!timetables) return facts;
  const key = tags['horse:conditional'] ? 'horse:conditional' : 'access:conditional';
  if (key === 'horse:conditional' || variesByDay(timetables.horse)) {
    facts.horseAccess = 'restricted';
    facts.accessReason = { rule: 'tag', key, value: tags[key]! };
  }
  if (variesByDay(timetables.foot)) facts.footAccess = 'restricted';
  return { ...facts, timetables };
}

/** Null for what nobody rides, walks or crosses, such as a motorway or a road yet to be built. */
export function wayFactsOf(tags: Tags, routes: WaymarkedRoute[] = []): WayFacts | null {
  const kind = KINDS.get(tags.highway);
  if (!kind) return null;
  // Never used, but kept so that a loop can count crossing it.
  const isFastRoad = tags.motorroad === 'yes' || tags.highway!.startsWith('trunk');
  const onHorseRoute = routes.some((route) => route.kind === 'horse');
  const structure = STRUCTURES.find((key) => (tags[key] ?? 'no') !== 'no');
  const oneWay = oneWayOf(tags, kind);
  return {
    kind,
    name: tags.name ?? null,
    ...accessOf(isFastRoad ? { access: 'no' } : tags, kind, onHorseRoute),
    surface: SURFACES.get(tags.surface) ?? SURFACES.get(tags.tracktype) ?? 'unknown',
    terrain: terrainOf(tags),
    routes,
    ...(structure && { structure }),
    ...(oneWay && { oneWay }),
  };
}

/** Roads, pavements and crossings join paths in a loop, but are not paths to list. */
export const isListedPath = (tags: Tags, kind: WayKind) =>
  !ROADS.includes(kind) &&
  tags.indoor !== 'yes' &&
  ![tags.footway, tags.cycleway, tags.path].some((part) => STREET_PARTS.has(part));

export const ROUTE_KINDS = tagTable<WaymarkedRoute['kind']>({ horse: 'horse', hiking: 'hiking foot' });

export const waymarkedRouteOf = (tags: Tags): WaymarkedRoute => ({
  kind: ROUTE_KINDS.get(tags.route)!,
  name: tags.name ?? null,
  ref: tags.ref ?? null,
});
