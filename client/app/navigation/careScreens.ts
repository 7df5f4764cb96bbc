import type { CareType, Disease } from '@licol/domain/care/careEvent';
import type { Trade } from '@licol/domain/care/practitioner';
import { HorsesScreen } from '../screens/care/HorsesScreen';
import type { ScreenTable } from './screenTable';

export type CareParams = {
  HorseDetail: { horseId: string };
  CareEvent: { eventId: string };
  CareEventForm:
    | {
        eventId?: string;
        horseIds?: string[];
        type?: CareType;
        practitionerId?: string;
        status?: 'planned' | 'done';
        day?: string;
        diseases?: Disease[];
      }
    | undefined;
  Practitioners: undefined;
  PractitionerForm: { practitionerId?: string; trade?: Trade } | undefined;
};

export const careScreens: ScreenTable<CareParams> = {
  HorseDetail: { screen: HorsesScreen, link: 'horses/:horseId' },
  CareEvent: { screen: HorsesScreen, link: 'care-events/:eventId' },
  CareEventForm: { screen: HorsesScreen },
  Practitioners: { screen: HorsesScreen },
  PractitionerForm: { screen: HorsesScreen },
};
