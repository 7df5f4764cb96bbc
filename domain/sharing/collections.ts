import { defineCollection, OF_HORSE } from '../records/collection';
import { deletionSchema } from './deletion';
import { horseMemberSchema } from './member';

export const sharingCollections = {
  horseMembers: defineCollection({
    schema: horseMemberSchema,
    limit: 10_000,
    references: OF_HORSE,
    together: [['lastDay', 'zone']],
  }),
  deletions: defineCollection({ schema: deletionSchema, limit: 10_000, references: OF_HORSE }),
};
