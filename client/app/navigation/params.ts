import type { CareType, Disease } from '@licol/domain/care/careEvent';
import type { Trade } from '@licol/domain/care/practitioner';
import type { RoutineKind } from '@licol/domain/care/routine';
import type { LatLng } from '@licol/domain/common/geo';
import type { Day } from '@licol/domain/common/time';
import type { MeasurementKind } from '@licol/domain/history/measurement';
import type { TimelineFilter } from '@licol/domain/history/timeline';
import type { LoopWish } from '@licol/domain/map/loopWish';
import type { Place } from '@licol/domain/places/place';
import type { RouteToFollow } from '@licol/domain/rides/guidance';
import type { NavigatorScreenParams } from '@react-navigation/native';

/** What a new visit starts with. */
export interface VisitDraft {
  horseIds?: string[];
  type?: CareType;
  practitionerId?: string;
  status?: 'planned' | 'done';
  day?: Day;
  time?: string;
  diseases?: Disease[];
}

export interface PractitionerDraft {
  trade?: Trade;
  /** The horse whose usual practitioner this will be. */
  horseId?: string;
}

/** All in the route, so that a guest who signs in to save a loop comes back to it. */
export interface LoopsParams {
  start: LatLng & { name: string | null };
  wish: LoopWish;
  chosen?: number;
}

export type AccountParams = {
  Welcome: undefined;
  ForgotPassword: { email: string };
  EditProfile: undefined;
  ChangePassword: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
  RefusedChanges: undefined;
};

export type CareParams = {
  Agenda: undefined;
  ArchivedHorses: undefined;
  CareEventForm: (VisitDraft & { eventId?: string }) | undefined;
  CareEvent: { eventId: string };
  HorseDetail: { horseId: string };
  HorseForm: { horseId?: string } | undefined;
  PractitionerForm: (PractitionerDraft & { practitionerId?: string }) | undefined;
  Practitioner: { practitionerId: string };
  Practitioners: undefined;
  Routines: { horseId: string; kind?: RoutineKind };
  VisitDone: { eventId: string };
};

export type HealthParams = {
  NotificationSettings: undefined;
  Doses: { horseId?: string } | undefined;
  Treatments: { horseId: string };
  Treatment: { treatmentId: string };
  TreatmentForm: { horseId: string; treatmentId?: string };
  Vaccinations: { horseId: string };
  CompetitionForm: { horseId: string };
};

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

export type MapParams = {
  MapSearch: undefined;
  PlaceDetail: { place: Place };
  Loops: LoopsParams;
  SavedPlaces: undefined;
  SavedPlaceForm: { placeId?: string } | undefined;
  SavedLoop: { loopId: string };
  SavedLoopForm: { loopId: string };
  DataCredits: undefined;
};

export type RideParams = {
  RecordRide: { follow?: RouteToFollow } | undefined;
  SaveRide: undefined;
  MyRides: { horseId?: string } | undefined;
  RideDetail: { rideId: string };
  EditRide: { rideId: string };
  RideComments: { rideId: string };
  RidePhoto: { rideId: string; photoId: string };
  BlockedRiders: undefined;
};

export type SafetyParams = {
  EmergencyContacts: undefined;
  EmergencyContactForm: { contactId?: string };
  Invitation: { token: string };
  LiveShare: undefined;
};

export type TabParams = { Horses: undefined; Rides: undefined; Map: undefined; Profile: undefined };

export type RootParams = { Home: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  CareParams &
  HealthParams &
  HistoryParams &
  MapParams &
  RideParams &
  SafetyParams;
