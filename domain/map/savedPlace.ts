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
