import { z } from 'zod';
import { text } from '../common/fields';
import { LOOP_LABELS, LOOP_MODES, type Loop } from '../loops/loop';
import { SURFACES } from '../paths/way';
import type { RouteToFollow } from '../rides/guidance';
import { MAX_ROUTE_M, MAX_WAYPOINTS } from '../routing/query';
import { MARK_KINDS, MAX_PROFILE_POINTS, STRETCH_KINDS } from '../routing/route';

const MAX_POINTS = 20_000;
const MAX_STRETCHES = 3000;

const metres = z
  .number()
  .min(0)
  .max(2 * MAX_ROUTE_M);
const share = z.number().min(0).max(1);
const count = z.int().min(0);
const place = { lng: z.number().min(-180).max(180), lat: z.number().min(-90).max(90) };
const position = z.tuple([place.lng, place.lat]);
const mapName = text(0, 255).nullable();

/** Missing from loops that an earlier release saved. Only a drawn route has `waypoints`. */
const details = z
  .object({
    ascentM: metres.nullable(),
    descentM: metres.nullable(),
    profile: z
      .array(z.object({ atM: metres, heightM: z.number(), ...place }))
      .max(MAX_PROFILE_POINTS)
      .nullable(),
    steepest: z.object({ percent: z.number(), fromM: metres, toM: metres, ...place }).nullable(),
    stretches: z
      .array(
        z.object({
          from: count,
          to: count,
          lengthM: metres,
          kind: z.enum(STRETCH_KINDS),
          wayId: z.int().nullable(),
          name: mapName,
          repeated: z.boolean(),
        }),
      )
      .max(MAX_STRETCHES),
    marks: z.array(z.object({ kind: z.enum(MARK_KINDS), atM: metres, ...place })).max(MAX_STRETCHES),
    straightM: metres,
    wrongWayM: metres,
    towards: mapName,
    label: z.enum(LOOP_LABELS),
    waypoints: z.array(z.object({ ...place, straight: z.boolean(), index: count })).max(MAX_WAYPOINTS),
  })
  .partial();

const loopSchema = details.extend({
  geometry: z.object({
    type: z.literal('LineString'),
    coordinates: z.array(position).min(2).max(MAX_POINTS),
  }),
  distanceM: metres,
  durationS: count,
  approachM: metres,
  roadShare: share,
  unstatedShare: share,
  repeatedShare: share,
  surfaces: z.array(z.object({ surface: z.enum(SURFACES), lengthM: metres })).max(SURFACES.length),
  busyRoadM: metres,
  difficultM: metres,
  gates: count,
  fords: count,
  busyCrossings: count,
  wayIds: z.array(z.int()).max(MAX_POINTS),
}) satisfies z.ZodType<Loop>;

export const savedLoopSchema = z.object({
  name: text(1, 80),
  mode: z.enum(LOOP_MODES).default('horse'),
  loop: loopSchema,
});

export type NamedLoop = z.output<typeof savedLoopSchema>;

export function unusedName(name: string, taken: string[]) {
  let unused = name;
  for (let count = 2; taken.includes(unused); count++) unused = `${name} (${count})`;
  return unused;
}

export const toFollow = ({ name, mode, loop: { geometry, stretches, marks } }: NamedLoop): RouteToFollow => ({
  title: name,
  lines: [geometry.coordinates],
  mode,
  stretches,
  marks,
});
