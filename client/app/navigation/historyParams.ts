import type { MeasurementKind } from '@licol/domain/history/measurement';
import type { TimelineFilter } from '@licol/domain/history/timeline';

/** Where `horseId` may be left out, the screen then covers the whole yard. */
export type HistoryParams = {
  History: TimelineFilter;
  Costs: { horseId?: string; year?: string };
  Measurements: { horseId: string; kind?: MeasurementKind };
  MeasurementForm: { horseId: string; kind: MeasurementKind; measurementId?: string };
  Papers: { horseId: string };
  Paper: { paperId: string };
  PaperForm: { paperId: string };
  Export: { horseId?: string };
  StableSheet: { horseId: string };
  CareImport: undefined;
};
