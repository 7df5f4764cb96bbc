import { z } from 'zod';
import { decimal, latitude, longitude, whole } from '../common/fields';
import type { Page } from '../common/page';
import { TRAVEL_MODES, type TravelMode } from '../paths/way';
import { pointParameter, rideRuleParameters } from '../routing/query';
import type { DrawnRoute, Route, RouteFigures } from '../routing/route';

export { MAX_APPROACH_M } from '../routing/query';

export const MIN_LOOP_M = 2_000;
export const MAX_LOOP_M = 40_000;
/** A loop further than this from the asked length is not offered. */
export const LOOP_TOLERANCE = 0.15;

export const LOOP_MODES = TRAVEL_MODES;
export type LoopMode = TravelMode;

export const loopQuerySchema = z.object({
  lat: latitude,
  lng: longitude,
  distance: decimal(MIN_LOOP_M, MAX_LOOP_M),
  /** 0 for the first loops, and one more for each "Other loops". */
  variant: whole(0, 1_000_000).optional(),
  via: pointParameter.optional(),
  ...rideRuleParameters,
});

export type LoopQuery = z.output<typeof loopQuerySchema>;

/** A loop or a drawn route as it is saved. One that an earlier release saved has its figures alone. */
export type Loop = RouteFigures & Partial<DrawnRoute & OfferedLoop>;

/** The first loop is `safest`. Any other label says how a loop differs from that one. */
export const LOOP_LABELS = [
  'safest',
  'flatter',
  'fewer_crossings',
  'softer',
  'less_repeated',
  'no_gates',
  'hillier',
  'north',
  'east',
  'south',
  'west',
  'shorter',
  'longer',
  'other_paths',
] as const;
export type LoopLabel = (typeof LOOP_LABELS)[number];

export interface OfferedLoop extends Route {
  label: LoopLabel;
}

export interface LoopAnswer extends Page<OfferedLoop> {
  /** Why there is none: no usable way near the start, none that leads to `via`, or no loop near the length. */
  reason: 'no_way_nearby' | 'via_unreachable' | 'no_such_length' | null;
  /** With `no_such_length`, the nearest length that did make a loop. */
  closestM: number | null;
  /** There are no other loops, so these are those of variant 0 again. */
  exhausted?: true;
}
