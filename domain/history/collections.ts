import { defineCollection, OF_HORSE } from '../records/collection';
import { checkEpisode, episodeSchema, IN_EPISODE } from './episode';
import { checkExpense, expenseSchema } from './expense';
import { importChangeSchema, importSchema } from './importRecord';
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
    past: ['notedAt'],
    files: ['mediaId'],
    check: checkJournalEntry,
  }),
  measurements: defineCollection({
    schema: measurementSchema,
    limit: 100_000,
    references: { ...OF_HORSE, ...IN_EPISODE },
    past: ['takenAt'],
    check: checkMeasurement,
  }),
  papers: defineCollection({
    schema: paperSchema,
    limit: 50_000,
    files: ['mediaId'],
    fetchesFilesAhead: { field: 'kind', oneOf: ['passport', 'prescription'] },
    references: { ...OF_HORSE, ...IN_EPISODE, careEventId: { collection: 'careEvents', onDelete: 'clear' } },
  }),
  expenses: defineCollection({
    schema: expenseSchema,
    limit: 100_000,
    references: OF_HORSE,
    check: checkExpense,
  }),
  imports: defineCollection({ schema: importSchema, limit: 10_000 }),
  importChanges: defineCollection({
    schema: importChangeSchema,
    limit: 250_000,
    references: {
      importId: { collection: 'imports', onDelete: 'delete' },
      careEventId: { collection: 'careEvents', onDelete: 'delete' },
    },
  }),
  stableSheets: defineCollection({ schema: stableSheetSchema, limit: 1000, references: OF_HORSE }),
};
