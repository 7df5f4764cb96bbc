import { defineCollection } from '../records/collection';
import { savedLoopSchema } from './savedLoop';
import { savedPlaceSchema } from './savedPlace';

export const mapCollections = {
  savedPlaces: defineCollection({ schema: savedPlaceSchema, limit: 100 }),
  savedLoops: defineCollection({ schema: savedLoopSchema, limit: 200 }),
};
