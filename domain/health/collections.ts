import { defineCollection, OF_HORSE } from '../records/collection';
import { competitionProfileSchema } from './competitionProfile';
import { checkTreatment, doseSchema, treatmentSchema } from './treatment';

export const healthCollections = {
  competitionProfiles: defineCollection({
    schema: competitionProfileSchema,
    limit: 1000,
    references: OF_HORSE,
  }),
  treatments: defineCollection({
    schema: treatmentSchema,
    limit: 50_000,
    references: OF_HORSE,
    check: checkTreatment,
  }),
  doses: defineCollection({
    schema: doseSchema,
    limit: 250_000,
    references: { treatmentId: { collection: 'treatments', onDelete: 'delete' } },
  }),
};
