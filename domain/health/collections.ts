import { defineCollection } from '../records/collection';
import { competitionProfileSchema } from './competitionProfile';
import { checkTreatment, doseSchema, treatmentSchema } from './treatment';

const ofHorse = { horseId: { collection: 'horses', onDelete: 'delete' } } as const;

export const healthCollections = {
  competitionProfiles: defineCollection({
    schema: competitionProfileSchema,
    limit: 1000,
    references: ofHorse,
  }),
  treatments: defineCollection({
    schema: treatmentSchema,
    limit: 50_000,
    references: ofHorse,
    check: checkTreatment,
  }),
  doses: defineCollection({
    schema: doseSchema,
    limit: 250_000,
    references: { treatmentId: { collection: 'treatments', onDelete: 'delete' } },
  }),
};
