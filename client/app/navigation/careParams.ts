import type { CareType, Disease } from '@licol/domain/care/careEvent';
import type { Trade } from '@licol/domain/care/practitioner';
import type { RoutineKind } from '@licol/domain/care/routine';
import type { Day } from '@licol/domain/common/time';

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
