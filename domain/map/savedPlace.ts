import { compact, maxBy } from 'es-toolkit/array';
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

const latestOfKind = (places: readonly SavedPlace[], wanted: SavedPlace['kind']) =>
  maxBy(
    places.filter(({ kind }) => kind === wanted),
    ({ createdAt }) => Date.parse(createdAt),
  );

/** Two phones may each have saved a home while offline: the later one counts. */
export const homeOf = (places: readonly SavedPlace[]) => latestOfKind(places, 'home');

/** Where the rider's rides begin: the latest yard, then home. */
export const startingPlaces = (places: readonly SavedPlace[]) =>
  compact([latestOfKind(places, 'yard'), homeOf(places)]);
