import type { MeasurementKind } from '@licol/domain/history/measurement';
import type { TimelineFilter } from '@licol/domain/history/timeline';
import { CareImportScreen } from '../screens/history/CareImportScreen';
import { CostsScreen } from '../screens/history/CostsScreen';
import { ExportScreen } from '../screens/history/ExportScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MeasurementFormScreen } from '../screens/history/MeasurementFormScreen';
import { MeasurementsScreen } from '../screens/history/MeasurementsScreen';
import { PaperFormScreen } from '../screens/history/PaperFormScreen';
import { PaperScreen } from '../screens/history/PaperScreen';
import { PapersScreen } from '../screens/history/PapersScreen';
import { StableSheetScreen } from '../screens/history/StableSheetScreen';
import type { ScreenTable } from './screenTable';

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

export const historyScreens: ScreenTable<HistoryParams> = {
  History: { screen: HistoryScreen },
  Costs: { screen: CostsScreen },
  Measurements: { screen: MeasurementsScreen },
  MeasurementForm: { screen: MeasurementFormScreen },
  Papers: { screen: PapersScreen },
  Paper: { screen: PaperScreen },
  PaperForm: { screen: PaperFormScreen },
  Export: { screen: ExportScreen },
  StableSheet: { screen: StableSheetScreen },
  CareImport: { screen: CareImportScreen },
};
