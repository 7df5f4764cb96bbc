import { defineCollection, OF_HORSE } from '../records/collection';
import { checkMeasurement, measurementSchema } from './measurement';
import { paperSchema } from './paper';
import { stableSheetSchema } from './stableSheet';

export const historyCollections = {
  measurements: defineCollection({
    schema: measurementSchema,
    limit: 100_000,
    references: OF_HORSE,
    check: checkMeasurement,
  }),
  papers: defineCollection({
    schema: paperSchema,
    limit: 50_000,
    references: { ...OF_HORSE, careEventId: { collection: 'careEvents', onDelete: 'clear' } },
  }),
  stableSheets: defineCollection({ schema: stableSheetSchema, limit: 1000, references: OF_HORSE }),
};
