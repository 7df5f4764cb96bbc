import { z } from 'zod';
import { text } from '../common/fields';
import { LOOP_MODES, MAX_LOOP_M, type Loop } from '../loops/loop';
import { SURFACES } from '../paths/way';

const MAX_POINTS = 20_000;

const metres = z
  .number()
  .min(0)
  .max(2 * MAX_LOOP_M);
const share = z.number().min(0).max(1);
const count = z.int().min(0);
const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);

const loopSchema = z.object({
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
