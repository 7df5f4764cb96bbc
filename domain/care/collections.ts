import { defineCollection } from '../records/collection';
import { careEventSchema } from './careEvent';
import { horseSchema } from './horse';
import { practitionerSchema } from './practitioner';

export const careCollections = {
  horses: defineCollection({ schema: horseSchema, limit: 1000 }),
  practitioners: defineCollection({ schema: practitionerSchema, limit: 1000 }),
  careEvents: defineCollection({
    schema: careEventSchema,
    limit: 250_000,
    references: {
      horseId: { collection: 'horses', onDelete: 'delete' },
      practitionerId: { collection: 'practitioners', onDelete: 'clear' },
    },
  }),
};
