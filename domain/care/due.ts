import { compact, groupBy } from 'es-toolkit/array';
import { addToDay, dayOf, daysBetween, momentAt, toInstant, type Day } from '../common/time';
import type { CompetitionProfile, RuleSet } from '../health/competitionProfile';
import { attestedOn, vaccineDueDay } from '../health/vaccination';
import type { CareEvent } from './careEvent';
import type { Horse } from './horse';
import { isDisease, kindsMetBy, type Interval, type Routine, type RoutineKind } from './routine';

const LONGEST_NOTICE_DAYS = 30;

export type DueState = 'overdue' | 'soon' | 'booked' | 'fine';

export interface Due {
  routine: Routine;
  state: DueState;
  dueOn: Day;
  /** The competition rules that set the due day, when the interval does not. */
  ruleSet?: RuleSet | null;
  /** It is "soon" this many days before the due day. */
  noticeDays: number;
  lastDone?: CareEvent;
  /** The next planned event, today or later. One that has passed books nothing, so it cannot hide missed care. */
  booking?: CareEvent;
  /** A planned event since the last done one, which has passed with nobody saying whether it took place. */
  unconfirmed?: CareEvent;
}

export interface Yard {
  horses: readonly Pick<Horse, 'id' | 'archiveReason'>[];
  routines: readonly Routine[];
  events: readonly CareEvent[];
  profiles: readonly CompetitionProfile[];
}

type Progress = Pick<Due, 'routine' | 'lastDone' | 'booking' | 'unconfirmed'>;

export const dueAfter = (doneOn: Day, { every, unit }: Interval) => addToDay(doneOn, { [unit]: every });

const noticeDaysFor = ({ every, unit }: Interval) =>
  Math.min(LONGEST_NOTICE_DAYS, Math.floor((every * (unit === 'weeks' ? 7 : 30)) / 3));

const isAfter = (event: CareEvent, other?: CareEvent) => !other || event.scheduledAt > other.scheduledAt;

function progressOf({ horses, routines, events }: Yard, startOfToday: string): Progress[] {
  const kept = horses.filter(({ archiveReason }) => !archiveReason);
  const byHorse = new Map(kept.map(({ id }) => [id, new Map<RoutineKind, Progress>()]));
  for (const routine of routines) {
    if (routine.active) byHorse.get(routine.horseId)?.set(routine.kind, { routine });
  }
  for (const event of events) {
    const { horseId, status, scheduledAt } = event;
    for (const kind of kindsMetBy(event)) {
      const progress = byHorse.get(horseId)?.get(kind);
      if (!progress) continue;
      if (status === 'done' && isAfter(event, progress.lastDone)) progress.lastDone = event;
      if (status !== 'planned') continue;
      if (scheduledAt >= startOfToday) {
        if (!progress.booking || isAfter(progress.booking, event)) progress.booking = event;
      } else if (isAfter(event, progress.unconfirmed)) progress.unconfirmed = event;
    }
  }
  return [...byHorse.values()].flatMap((byKind) => [...byKind.values()]);
}

/**
 * Where each routine stands, soonest due first. Competition rules may bring a vaccine forward.
 * Stopped routines and archived horses are left out.
 */
export function duesOf(yard: Yard, today: Day, zone: string): Due[] {
  const vaccinations = groupBy(
    yard.events.filter(({ type }) => type === 'vaccination'),
    ({ horseId }) => horseId,
  );

  return progressOf(yard, toInstant(momentAt(today, '00:00', zone)))
    .map((progress): Due => {
      const { routine, lastDone, booking, unconfirmed } = progress;
      const { horseId, kind } = routine;
      const profile = yard.profiles.find((each) => each.horseId === horseId);
      const doneOn = compact([lastDone && dayOf(lastDone.scheduledAt, zone), attestedOn(kind, profile)])
        .sort()
        .at(-1);
      const dueByRules = isDisease(kind) && vaccineDueDay(kind, vaccinations[horseId] ?? [], profile, zone);
      const dueOn = compact([doneOn && dueAfter(doneOn, routine), dueByRules]).sort()[0] ?? routine.startedOn;
      const noticeDays = noticeDaysFor(routine);
      const daysLeft = daysBetween(today, dueOn);
      const unbooked = daysLeft < 0 ? 'overdue' : daysLeft <= noticeDays ? 'soon' : 'fine';
      const isOpen = unconfirmed && isAfter(unconfirmed, lastDone);
      return {
        ...progress,
        unconfirmed: isOpen ? unconfirmed : undefined,
        dueOn,
        ruleSet: dueOn === dueByRules ? profile?.ruleSet : null,
        noticeDays,
        state: booking ? 'booked' : unbooked,
      };
    })
    .sort((a, b) => daysBetween(b.dueOn, a.dueOn));
}
