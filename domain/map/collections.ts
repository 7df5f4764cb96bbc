import { placeSuggestions } from '../places/suggestion';
import { defineCollection } from '../records/collection';
import { checkNote, noteVoteSchema, pathNoteSchema } from './pathNote';
import { savedLoopSchema } from './savedLoop';
import { savedPlaceSchema } from './savedPlace';
import { avoidedPathSchema } from './steering';

export const mapCollections = {
  savedPlaces: defineCollection({ schema: savedPlaceSchema, limit: 100, together: [['lat', 'lng']] }),
  savedLoops: defineCollection({ schema: savedLoopSchema, limit: 200, together: [['mode', 'loop']] }),
  placeSuggestions,
  avoidedPaths: defineCollection({ schema: avoidedPathSchema, limit: 200 }),
  pathNotes: defineCollection({
    schema: pathNoteSchema,
    limit: 500,
    past: ['seenOn'],
    together: [
      ['lat', 'lng'],
      ['kind', 'text'],
      ['firstDay', 'lastDay'],
    ],
    check: checkNote,
  }),
  noteVotes: defineCollection({
    schema: noteVoteSchema,
    limit: 5000,
    past: ['day'],
    together: [['verdict', 'day']],
  }),
};
