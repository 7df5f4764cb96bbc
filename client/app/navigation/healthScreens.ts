import { CompetitionFormScreen } from '../screens/health/CompetitionFormScreen';
import { DosesScreen } from '../screens/health/DosesScreen';
import { NotificationSettingsScreen } from '../screens/health/NotificationSettingsScreen';
import { TreatmentFormScreen } from '../screens/health/TreatmentFormScreen';
import { TreatmentScreen } from '../screens/health/TreatmentScreen';
import { TreatmentsScreen } from '../screens/health/TreatmentsScreen';
import { VaccinationsScreen } from '../screens/health/VaccinationsScreen';
import type { ScreenTable } from './screenTable';
import type { HealthParams } from './healthParams';

export const healthScreens: ScreenTable<HealthParams> = {
  NotificationSettings: { screen: NotificationSettingsScreen },
  Doses: { screen: DosesScreen, link: 'doses' },
  Treatments: { screen: TreatmentsScreen },
  Treatment: { screen: TreatmentScreen, link: 'treatments/:treatmentId' },
  TreatmentForm: { screen: TreatmentFormScreen },
  Vaccinations: { screen: VaccinationsScreen },
  CompetitionForm: { screen: CompetitionFormScreen },
};
