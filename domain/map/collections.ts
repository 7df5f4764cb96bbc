import { defineCollection } from '../records/collection';
import { savedPlaceSchema } from './savedPlace';

export const mapCollections = {
  savedPlaces: defineCollection({ schema: savedPlaceSchema, limit: 100 }),
};
