import type { Horse } from '@licol/domain/care/horse';
import type { Trade } from '@licol/domain/care/practitioner';
import type { Care } from '@licol/domain/care/routine';
import type { Day } from '@licol/domain/common/time';

/** What a new visit starts with. */
export interface VisitDraft extends Partial<Care> {
  horseIds?: string[];
  practitionerId?: string;
  status?: 'planned' | 'done';
  day?: Day;
  time?: string;
  allDay?: boolean;
  episodeId?: string;
  /** It comes from the Done button of a routine. */
  isRoutine?: boolean;
}

export interface PractitionerDraft {
  trade?: Trade;
  /** The horse whose usual practitioner this will be. */
  horseId?: string;
}

export interface NewHorse {
  draft?: Partial<Horse>;
  /** The screen behind was waiting for a horse, so it shows next, in place of the horse's page. */
  thenGoBack?: boolean;
}

export type CareParams = {
  Agenda: undefined;
  ArchivedHorses: undefined;
  CareEventForm: (VisitDraft & { eventId?: string }) | undefined;
  CareEvent: { eventId: string };
  CoveringForm: { horseId: string; coveringId?: string };
  HorseDetail: { horseId: string };
  HorseForm: (NewHorse & { horseId?: string }) | undefined;
  PractitionerForm: (PractitionerDraft & { practitionerId?: string }) | undefined;
  Practitioner: { practitionerId: string };
  Practitioners: undefined;
  RoutineForm: { horseId: string; routineId?: string };
  Routines: { horseId: string };
  VisitDone: { eventId: string; isOnlySeen?: boolean };
};
