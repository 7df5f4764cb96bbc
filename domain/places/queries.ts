import { z } from 'zod';
import { decimal, latitude, longitude, text, whole } from '../common/fields';
import { TRAVEL_MODES } from '../paths/way';
import { PLACE_CATEGORIES } from './place';

const MAX_PLACE_RADIUS_M = 500_000;
export const MAX_PLACES_PER_PAGE = 500;
const MAX_PATH_RADIUS_M = 50_000;
export const MAX_PATHS_PER_PAGE = 2000;
/** Paging stops after this many of the nearest. */
export const MAX_NEARBY = 20_000;

const flag = z.stringbool().default(false);
const around = { lat: latitude, lng: longitude, cursor: whole(0, MAX_NEARBY - 1).default(0) };

export const categoryQuery = z.object({ category: z.enum([...PLACE_CATEGORIES, 'paths']) });

export const placesQuery = z.object({
  ...around,
  category: z.enum(PLACE_CATEGORIES),
  radius: decimal(1, MAX_PLACE_RADIUS_M).default(50_000),
  limit: whole(1, MAX_PLACES_PER_PAGE).default(50),
  equine: flag,
});
export type PlacesQuery = z.output<typeof placesQuery>;

export const pathsQuery = z.object({
  ...around,
  radius: decimal(1, MAX_PATH_RADIUS_M).default(5000),
  limit: whole(1, MAX_PATHS_PER_PAGE).default(200),
  mode: z.enum(TRAVEL_MODES).optional(),
  unpaved: flag,
});
export type PathsQuery = z.output<typeof pathsQuery>;

export const searchQuery = z.object({
  q: text(1, 100),
  lat: latitude.optional(),
  lng: longitude.optional(),
  limit: whole(1, 50).default(15),
});
export type SearchQuery = z.output<typeof searchQuery>;
