import { z } from 'zod';
import { decimal, latitude, longitude } from '../common/fields';
import type { Position } from '../common/geo';
import type { Page } from '../common/page';
import type { Surface } from '../paths/way';

export const MIN_LOOP_M = 2_000;
export const MAX_LOOP_M = 40_000;
/** A loop further than this from the asked length is not offered. */
export const LOOP_TOLERANCE = 0.15;
/** How far from the asked point a loop may begin. */
export const MAX_APPROACH_M = 1_000;

export const LOOP_MODES = ['horse', 'foot'] as const;
export type LoopMode = (typeof LOOP_MODES)[number];

export const loopQuerySchema = z.object({
  lat: latitude,
  lng: longitude,
  distance: decimal(MIN_LOOP_M, MAX_LOOP_M),
  mode: z.enum(LOOP_MODES).default('horse'),
});

export type LoopQuery = z.output<typeof loopQuerySchema>;

export interface Loop {
  /** Closed: its last position is its first. */
  geometry: { type: 'LineString'; coordinates: Position[] };
  distanceM: number;
  /** At a walk. */
  durationS: number;
  /** From the asked point to the start of the loop, as the crow flies. */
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

export interface LoopAnswer extends Page<Loop> {
  /** Why there is none: no usable way near the point, or no loop near the length. */
  reason: 'no_way_nearby' | 'no_such_length' | null;
  /** With `no_such_length`, the nearest length that did make a loop. */
  closestM: number | null;
}
