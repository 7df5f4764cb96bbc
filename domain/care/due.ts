import { compact, groupBy, uniq } from 'es-toolkit/array';
import { daysBetween, type Day } from '../common/time';
import type { CompetitionProfile, RuleSet } from '../health/competitionProfile';
import { attestedOn, vaccineDueDay } from '../health/vaccination';
import { dayOfEvent, type CareEvent } from './careEvent';
import { isKept, type Horse } from './horse';
import { afterPause, nextDueDay, noticeDaysFor } from './repeat';
import { isDisease, routinesMetBy, type Routine } from './routine';

export type DueState = 'overdue' | 'soon' | 'unknown' | 'booked' | 'fine' | 'paused';

export interface Due {
  routine: Routine;
  /** `unknown` is for a vaccine whose rules cannot be applied until the owner says whether a dose was a booster. */
  state: DueState;
  dueOn: Day;
  /** The competition rules that set the due day, when the interval does not. */
  ruleSet?: RuleSet | null;
  /** It is "soon" this many days before the due day. */
  noticeDays: number;
  /** By the log or by the passport, whichever is later. */
  lastDoneOn?: Day;
  lastDone?: CareEvent;
  /** The next planned event, today or later. One that has passed books nothing, so it cannot hide missed care. */
  booking?: CareEvent;
  /** The day of the last planned event, until which nobody needs reminding. */
  bookedUntil?: Day;
  /** A planned event since the last done one, which has passed with nobody saying whether it took place. */
  unconfirmed?: CareEvent;
}

export interface Yard {
  horses: readonly Pick<Horse, 'id' | 'archiveReason'>[];
  routines: readonly Routine[];
  events: readonly CareEvent[];
  profiles: readonly CompetitionProfile[];
}

export interface HorseLog extends Pick<Yard, 'routines' | 'events'> {
  profile?: CompetitionProfile;
}

export const isPressing = ({ state }: Due) => state === 'overdue' || state === 'soon';

export const soonestDueFirst = (a: Due, b: Due) => (a.dueOn < b.dueOn ? -1 : a.dueOn > b.dueOn ? 1 : 0);

const latestOf = (events: readonly CareEvent[]) =>
  events.reduce<CareEvent | undefined>(
    (latest, event) => (latest && latest.scheduledAt >= event.scheduledAt ? latest : event),
    undefined,
  );

function unbookedState({ pausedUntil }: Routine, daysLeft: number, noticeDays: number, today: Day): DueState {
  if (pausedUntil && today < pausedUntil) return 'paused';
  if (daysLeft < 0) return 'overdue';
  return daysLeft <= noticeDays ? 'soon' : 'fine';
}

/** `events` are those that meet the routine. */
function dueOf(
  routine: Routine,
  events: readonly CareEvent[],
  profile: CompetitionProfile | undefined,
  today: Day,
  zone: string,
): Due {
  const { kind, fixedOn } = routine;
  const dayOf = (event: CareEvent) => dayOfEvent(event, zone);
  const done = events.filter(({ status }) => status === 'done');
  const lastDone = latestOf(done);
  const counted = fixedOn ? done : compact([lastDone]);
  const doneDays = uniq(compact([...counted.map(dayOf), attestedOn(kind, profile)])).sort();

  const dueByRules = isDisease(kind) && vaccineDueDay(kind, events, profile, zone);
  const dueOn = afterPause(compact([nextDueDay(routine, doneDays), dueByRules]).sort()[0]!, routine);
  const sincePause = routine.pausedUntil ? daysBetween(routine.pausedUntil, dueOn) : Infinity;
  const noticeDays = Math.min(noticeDaysFor(routine), sincePause);

  // A mare's vaccines are pencilled in months ahead, which must not hide a booster that she needs before then.
  const isInTime = (event: CareEvent) =>
    !event.coveringId || dayOf(event) <= dueOn || daysBetween(today, dayOf(event)) <= noticeDays;
  const planned = events
    .filter((event) => event.status === 'planned' && isInTime(event))
    .sort((a, b) => (a.scheduledAt < b.scheduledAt ? -1 : 1));
  const booking = planned.find((event) => dayOf(event) >= today);
  const unconfirmed = latestOf(
    planned.filter((event) => dayOf(event) < today && event.scheduledAt > (lastDone?.scheduledAt ?? '')),
  );

  return {
    routine,
    state: booking ? 'booked' : unbookedState(routine, daysBetween(today, dueOn), noticeDays, today),
    dueOn,
    ruleSet: dueOn === dueByRules ? profile?.ruleSet : null,
    noticeDays,
    lastDoneOn: doneDays.at(-1),
    lastDone,
    booking,
    bookedUntil: planned.map(dayOf).at(-1),
    unconfirmed,
  };
}

/** Where each running routine of one horse stands. Competition rules may bring a vaccine forward. */
export function duesOfHorse({ routines, events, profile }: HorseLog, today: Day, zone: string): Due[] {
  const running = routines.filter(({ active }) => active);
  const meeting = new Map(running.map((routine) => [routine, [] as CareEvent[]]));
  for (const event of events)
    for (const routine of routinesMetBy(event, running)) meeting.get(routine)!.push(event);
  return running
    .map((routine) => dueOf(routine, meeting.get(routine)!, profile, today, zone))
    .sort(soonestDueFirst);
}

/** The same for every horse that is not archived, soonest due first. */
export function duesOf(yard: Yard, today: Day, zone: string): Due[] {
  const routines = groupBy(yard.routines, ({ horseId }) => horseId);
  const events = groupBy(yard.events, ({ horseId }) => horseId);
  const profiles = groupBy(yard.profiles, ({ horseId }) => horseId);
  return yard.horses
    .filter(isKept)
    .flatMap(({ id }) =>
      duesOfHorse(
        { routines: routines[id] ?? [], events: events[id] ?? [], profile: profiles[id]?.[0] },
        today,
        zone,
      ),
    )
    .sort(soonestDueFirst);
}
