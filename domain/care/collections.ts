import { defineCollection, OF_HORSE } from '../records/collection';
import { careEventSchema } from './careEvent';
import { horseSchema } from './horse';
import { practitionerSchema } from './practitioner';
import { routineSchema } from './routine';
import { usualPractitionerSchema } from './usualPractitioner';

const practitionerId = { collection: 'practitioners', onDelete: 'clear' } as const;

export const careCollections = {
  horses: defineCollection({ schema: horseSchema, limit: 1000, past: ['birthDate', 'birthYear'] }),
  practitioners: defineCollection({ schema: practitionerSchema, limit: 1000 }),
  careEvents: defineCollection({
    schema: careEventSchema,
    limit: 250_000,
    references: { ...OF_HORSE, practitionerId },
  }),
  routines: defineCollection({ schema: routineSchema, limit: 20_000, references: OF_HORSE }),
  usualPractitioners: defineCollection({
    schema: usualPractitionerSchema,
    limit: 10_000,
    references: { ...OF_HORSE, practitionerId },
  }),
};
