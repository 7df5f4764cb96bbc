import { CalendarLinkScreen } from '../screens/history/CalendarLinkScreen';
import { CareImportScreen } from '../screens/history/CareImportScreen';
import { CostsScreen } from '../screens/history/CostsScreen';
import { EpisodeFormScreen } from '../screens/history/EpisodeFormScreen';
import { EpisodeScreen } from '../screens/history/EpisodeScreen';
import { ExpenseFormScreen } from '../screens/history/ExpenseFormScreen';
import { ExportScreen } from '../screens/history/ExportScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { JournalEntryScreen } from '../screens/history/JournalEntryScreen';
import { JournalScreen } from '../screens/history/JournalScreen';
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
  CalendarLink: { screen: CalendarLinkScreen },
  Episode: { screen: EpisodeScreen },
  EpisodeForm: { screen: EpisodeFormScreen },
  ExpenseForm: { screen: ExpenseFormScreen },
  Journal: { screen: JournalScreen },
  JournalEntry: { screen: JournalEntryScreen },
  Papers: { screen: PapersScreen },
  Paper: { screen: PaperScreen },
  PaperForm: { screen: PaperFormScreen },
  Export: { screen: ExportScreen },
  StableSheet: { screen: StableSheetScreen },
  CareImport: { screen: CareImportScreen },
};
