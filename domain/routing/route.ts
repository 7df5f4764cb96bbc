import type { LatLng, Position } from '../common/geo';
import type { Surface } from '../paths/way';

export const MAX_PROFILE_POINTS = 101;
export const STRETCH_KINDS = ['path', 'road', 'busy_road', 'straight'] as const;
export const MARK_KINDS = ['gate', 'ford', 'crossing'] as const;

/** A part of a route on one way. `from` and `to` are indexes into the route's positions. */
export interface Stretch {
  from: number;
  to: number;
  lengthM: number;
  /** `straight` is drawn across ground where the map has no way. */
  kind: (typeof STRETCH_KINDS)[number];
  wayId: number | null;
  name: string | null;
  /** The route has been here before. */
  repeated: boolean;
}

export interface RouteMark extends LatLng {
  kind: (typeof MARK_KINDS)[number];
  /** From the start, along the route. */
  atM: number;
}

export interface ProfilePoint extends LatLng {
  atM: number;
  heightM: number;
}

/** Its position is its middle. */
export interface SteepestPart extends LatLng {
  /** Negative downhill. */
  percent: number;
  fromM: number;
  toM: number;
}

export interface RouteFigures {
  geometry: { type: 'LineString'; coordinates: Position[] };
  distanceM: number;
  /** At the asked pace, with time for the climb. */
  durationS: number;
  /** From the asked point to the start, as the crow flies. */
  approachM: number;
  /** Shares of the length, from 0 to 1. */
  roadShare: number;
  unstatedShare: number;
  repeatedShare: number;
  /** Longest first. */
  surfaces: { surface: Surface; lengthM: number }[];
  busyRoadM: number;
  /** On ground that the data calls mountainous or demanding. */
  difficultM: number;
  gates: number;
  fords: number;
  busyCrossings: number;
  /** OpenStreetMap ways, in the order they are first met. */
  wayIds: number[];
}

/** All null where no heights were imported. */
export interface RouteClimb {
  ascentM: number | null;
  descentM: number | null;
  profile: ProfilePoint[] | null;
  steepest: SteepestPart | null;
}

export interface RouteDetails extends RouteClimb {
  /** End to end, they cover the whole line. */
  stretches: Stretch[];
  marks: RouteMark[];
  straightM: number;
  /** Against one-way streets. */
  wrongWayM: number;
  /** The town or hamlet nearest to its furthest point. */
  towards: string | null;
}

export type Route = RouteFigures & RouteDetails;

export interface Waypoint extends LatLng {
  /** It is reached in a straight line from the point before. */
  straight?: boolean;
}

export interface DrawnRoute extends Route {
  /** The asked points, moved onto the ways. `index` is that of their position in the line. */
  waypoints: (Required<Waypoint> & { index: number })[];
}
