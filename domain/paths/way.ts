export type Tags = Readonly<Record<string, string | undefined>>;

export const ACCESS_VALUES = ['allowed', 'unstated', 'restricted', 'forbidden'] as const;
export type Access = (typeof ACCESS_VALUES)[number];

export type AccessReason =
  /** An OpenStreetMap tag says so, such as `horse=no` or `access=forestry`. */
  | { rule: 'tag'; key: 'horse' | 'horse:conditional' | 'access' | 'access:conditional'; value: string }
  /** Nothing is tagged, but a waymarked horse route follows it. */
  | { rule: 'horse_route' }
  /** Nothing is tagged, so this is what its kind usually means. */
  | { rule: 'default'; kind: WayKind };

export type PathKind = 'track' | 'path' | 'bridleway' | 'footway' | 'pedestrian' | 'cycleway' | 'steps';
export type WayKind = PathKind | 'service' | 'quiet_road' | 'busy_road';

export const SURFACES = ['paved', 'gravel', 'dirt', 'grass', 'sand', 'rock', 'unpaved', 'unknown'] as const;
export type Surface = (typeof SURFACES)[number];

/** For a horse. `demanding` deserves a warning, and `dangerous` is never ridden. */
export const TERRAINS = ['easy', 'demanding', 'dangerous'] as const;
export type Terrain = (typeof TERRAINS)[number];

export type ObstacleKind =
  | 'gate'
  | 'locked_gate'
  | 'ford'
  | 'stile'
  | 'horse_stile'
  | 'kissing_gate'
  | 'turnstile'
  | 'cycle_barrier'
  | 'cattle_grid'
  | 'barrier';

export const TRAVEL_MODES = ['horse', 'foot'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** When a way or a gate is open. `when` is what follows the `@` of a conditional tag, and a later rule wins. */
export interface Timetable {
  usuallyOpen: boolean;
  rules: { open: boolean; when: string }[];
}

/** Where a mode has one, it takes the place of the all-year verdict. */
export type Timetables = Partial<Record<TravelMode, Timetable>>;

export interface Obstacle {
  kind: ObstacleKind;
  blocksHorse: boolean;
  blocksFoot: boolean;
  timetables?: Timetables;
}

export interface WaymarkedRoute {
  kind: 'horse' | 'hiking';
  name: string | null;
  ref: string | null;
}

/** What a rider needs to know about one OpenStreetMap way, path or road. */
export interface WayFacts {
  kind: WayKind;
  name: string | null;
  horseAccess: Access;
  accessReason: AccessReason;
  footAccess: Access;
  surface: Surface;
  terrain: Terrain;
  routes: WaymarkedRoute[];
  timetables?: Timetables;
  /** Where it does not follow the ground. */
  structure?: 'bridge' | 'tunnel';
  /** Where a horse may go one way only: along its line, or against it. */
  oneWay?: 'forward' | 'backward';
}
