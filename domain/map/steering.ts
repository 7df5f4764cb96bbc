import { z } from 'zod';
import { latitude, longitude, text } from '../common/fields';
import type { LatLng } from '../common/geo';
import type { Day } from '../common/time';
import type { RideRules } from '../routing/query';
import { appliesOn, isBlocking, type PathNote } from './pathNote';

export const avoidedPathSchema = z.object({
  name: text(1, 300),
  wayIds: z.array(z.int()).min(1).max(500),
  /** A point on it. */
  lat: latitude,
  lng: longitude,
});

export type AvoidedPath = z.output<typeof avoidedPathSchema>;

/** What keeps a rider's routes off some ways on a day. Other riders' notes have no part in it. */
export const steeringOn = (
  day: Day,
  ownNotes: readonly PathNote[],
  avoided: readonly AvoidedPath[],
): Pick<RideRules, 'day' | 'avoid' | 'blocked'> => ({
  day,
  avoid: avoided.flatMap(({ wayIds }) => wayIds),
  blocked: ownNotes
    .filter((note) => isBlocking(note) && appliesOn(note, day))
    .map(({ lat, lng }): LatLng => ({ lat, lng })),
});
