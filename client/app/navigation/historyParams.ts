import type { Measure } from '@licol/domain/history/measurement';
import type { TimelineFilter } from '@licol/domain/history/timelineSearch';

/** Where `horseId` may be left out, the screen then covers the whole yard. */
export type HistoryParams = {
  History: TimelineFilter;
  Costs: { horseId?: string; year?: string };
  Measurements: { horseId: string; series?: string };
  MeasurementForm: Partial<Measure> & { horseId: string; episodeId?: string; measurementId?: string };
  ExpenseForm: { horseId?: string; expenseId?: string };
  Journal: { horseId: string };
  JournalEntry: { horseId: string; episodeId?: string; entryId?: string };
  Episode: { episodeId: string };
  EpisodeForm: { horseId: string; episodeId?: string };
  CalendarLink: { horseId?: string };
  Papers: { horseId: string };
  Paper: { paperId: string };
  PaperForm: { paperId: string };
  Export: { horseId?: string };
  StableSheet: { horseId: string };
  CareImport: undefined;
};
