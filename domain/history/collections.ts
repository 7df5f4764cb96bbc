import { defineCollection } from '../records/collection';
import { checkMeasurement, measurementSchema } from './measurement';
import { paperSchema } from './paper';
import { stableSheetSchema } from './stableSheet';

const horseId = { collection: 'horses', onDelete: 'delete' } as const;

export const historyCollections = {
  measurements: defineCollection({
    schema: measurementSchema,
    limit: 100_000,
    references: { horseId },
    check: checkMeasurement,
  }),
  papers: defineCollection({
    schema: paperSchema,
    limit: 50_000,
    references: { horseId, careEventId: { collection: 'careEvents', onDelete: 'clear' } },
  }),
  stableSheets: defineCollection({ schema: stableSheetSchema, limit: 1000, references: { horseId } }),
};
