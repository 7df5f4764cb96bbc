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
import type { HistoryParams } from './historyParams';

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
