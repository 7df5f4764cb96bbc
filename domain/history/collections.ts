import { defineCollection, OF_HORSE } from '../records/collection';
import { checkEpisode, episodeSchema, IN_EPISODE } from './episode';
import { checkJournalEntry, journalEntrySchema } from './journal';
import { checkMeasurement, measurementSchema } from './measurement';
import { paperSchema } from './paper';
import { stableSheetSchema } from './stableSheet';

export const historyCollections = {
  episodes: defineCollection({
    schema: episodeSchema,
    limit: 10_000,
    references: OF_HORSE,
    check: checkEpisode,
  }),
  journalEntries: defineCollection({
    schema: journalEntrySchema,
    limit: 100_000,
    references: { ...OF_HORSE, ...IN_EPISODE },
    check: checkJournalEntry,
  }),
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
