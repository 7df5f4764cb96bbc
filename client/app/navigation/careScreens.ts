import { AgendaScreen } from '../screens/care/AgendaScreen';
import { ArchivedHorsesScreen } from '../screens/care/ArchivedHorsesScreen';
import { CareEventFormScreen } from '../screens/care/CareEventFormScreen';
import { CareEventScreen } from '../screens/care/CareEventScreen';
import { CoveringFormScreen } from '../screens/care/CoveringFormScreen';
import { HorseDetailScreen } from '../screens/care/HorseDetailScreen';
import { HorseFormScreen } from '../screens/care/HorseFormScreen';
import { PractitionerFormScreen } from '../screens/care/PractitionerFormScreen';
import { PractitionerScreen } from '../screens/care/PractitionerScreen';
import { PractitionersScreen } from '../screens/care/PractitionersScreen';
import { RoutineFormScreen } from '../screens/care/RoutineFormScreen';
import { RoutinesScreen } from '../screens/care/RoutinesScreen';
import { VisitDoneScreen } from '../screens/care/VisitDoneScreen';
import type { ScreenTable } from './screenTable';
import type { CareParams } from './careParams';

export const careScreens: ScreenTable<CareParams> = {
  Agenda: { screen: AgendaScreen, link: 'agenda' },
  ArchivedHorses: { screen: ArchivedHorsesScreen },
  CareEventForm: { screen: CareEventFormScreen },
  CareEvent: { screen: CareEventScreen, link: 'care-events/:eventId' },
  CoveringForm: { screen: CoveringFormScreen },
  HorseDetail: { screen: HorseDetailScreen, link: 'horses/:horseId' },
  HorseForm: { screen: HorseFormScreen },
  PractitionerForm: { screen: PractitionerFormScreen },
  Practitioner: { screen: PractitionerScreen },
  Practitioners: { screen: PractitionersScreen },
  RoutineForm: { screen: RoutineFormScreen },
  Routines: { screen: RoutinesScreen },
  VisitDone: { screen: VisitDoneScreen },
};
