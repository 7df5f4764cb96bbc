import { maxBy } from 'es-toolkit/array';
import { z } from 'zod';
import { latitude, longitude, text } from '../common/fields';

export const SAVED_PLACE_KINDS = ['home', 'yard', 'other'] as const;

export const savedPlaceSchema = z.object({
  name: text(1, 60),
  kind: z.enum(SAVED_PLACE_KINDS).default('other'),
  lat: latitude,
  lng: longitude,
});

export type SavedPlace = z.output<typeof savedPlaceSchema> & { id: string; createdAt: string };

/** Two phones may each have saved a home while offline: the later one counts. */
export const homeOf = (places: readonly SavedPlace[]) =>
  maxBy(
    places.filter(({ kind }) => kind === 'home'),
    ({ createdAt }) => Date.parse(createdAt),
  );
