import { CompetitionFormScreen } from '../screens/health/CompetitionFormScreen';
import { DoseFormScreen } from '../screens/health/DoseFormScreen';
import { DosesScreen } from '../screens/health/DosesScreen';
import { NotificationSettingsScreen } from '../screens/health/NotificationSettingsScreen';
import { RationFormScreen } from '../screens/health/RationFormScreen';
import { RationsScreen } from '../screens/health/RationsScreen';
import { StockFormScreen } from '../screens/health/StockFormScreen';
import { TreatmentFormScreen } from '../screens/health/TreatmentFormScreen';
import { TreatmentScreen } from '../screens/health/TreatmentScreen';
import { TreatmentsScreen } from '../screens/health/TreatmentsScreen';
import { VaccinationsScreen } from '../screens/health/VaccinationsScreen';
import { YardSheetScreen } from '../screens/health/YardSheetScreen';
import type { ScreenTable } from './screenTable';
import type { HealthParams } from './healthParams';

export const healthScreens: ScreenTable<HealthParams> = {
  NotificationSettings: { screen: NotificationSettingsScreen },
  Doses: { screen: DosesScreen, link: 'doses' },
  Treatments: { screen: TreatmentsScreen },
  Treatment: { screen: TreatmentScreen, link: 'treatments/:treatmentId' },
  TreatmentForm: { screen: TreatmentFormScreen },
  DoseForm: { screen: DoseFormScreen },
  StockForm: { screen: StockFormScreen },
  Rations: { screen: RationsScreen },
  RationForm: { screen: RationFormScreen },
  YardSheet: { screen: YardSheetScreen },
  Vaccinations: { screen: VaccinationsScreen, link: 'horses/:horseId/vaccinations' },
  CompetitionForm: { screen: CompetitionFormScreen },
};
