import { compact, keyBy, uniq } from 'es-toolkit/array';
import { daysBetween, type Day } from '../common/time';
import type { CompetitionProfile, RuleSet } from '../health/competitionProfile';
import { attestedOn, isStatusUnknown, vaccineDueDay } from '../health/vaccination';
import { dayOfEvent, type CareEvent } from './careEvent';
import { isKept, type Horse } from './horse';
import { doneCare } from './log';
import { afterPause, nextDueDay, noticeDaysFor } from './repeat';
import { isDisease, routinesMetBy, type Routine, type RoutineKind } from './routine';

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

const doneDaysOf = (
  kind: RoutineKind,
  done: readonly CareEvent[],
  profile: HorseLog['profile'],
  zone: string,
) => uniq(compact([...done.map((event) => dayOfEvent(event, zone)), attestedOn(kind, profile)])).sort();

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
  const done = doneCare(events);
  const lastDone = latestOf(done);
  const doneDays = doneDaysOf(kind, fixedOn ? done : compact([lastDone]), profile, zone);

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

  function stateOf(daysLeft: number): DueState {
    if (booking) return 'booked';
    if (routine.pausedUntil && today < routine.pausedUntil) return 'paused';
    if (isDisease(kind) && isStatusUnknown(kind, events, profile, today, zone)) return 'unknown';
    if (daysLeft < 0) return 'overdue';
    return daysLeft <= noticeDays ? 'soon' : 'fine';
  }

  return {
    routine,
    state: stateOf(daysBetween(today, dueOn)),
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

/** The `lastDoneOn` that a horse's usual routine of this kind has, or would have if it were started. */
export function lastDoneOn(kind: RoutineKind, { routines, events, profile }: HorseLog, zone: string) {
  const usual = { kind, title: null, formerTitles: [] };
  const running = [usual, ...routines.filter(({ active, title }) => active && title)];
  const last = latestOf(doneCare(events).filter((event) => routinesMetBy(event, running).includes(usual)));
  return doneDaysOf(kind, compact([last]), profile, zone).at(-1);
}

/** A save changes one horse or a few, and records are never changed in place, so the others' answers still hold. */
const lastAnswers = new WeakMap<object, { inputs: unknown[]; dues: Due[] }>();

function rememberedDues(horse: object, log: HorseLog, today: Day, zone: string) {
  const inputs = ([today, zone, log.profile] as unknown[]).concat(log.routines, log.events);
  const last = lastAnswers.get(horse);
  if (last?.inputs.length === inputs.length && last.inputs.every((each, index) => each === inputs[index]))
    return last.dues;
  const dues = duesOfHorse(log, today, zone);
  lastAnswers.set(horse, { inputs, dues });
  return dues;
}

/** The same for every horse that is not archived, soonest due first. */
export function duesOf(yard: Yard, today: Day, zone: string): Due[] {
  const logs = new Map(
    yard.horses
      .filter(isKept)
      .map((horse) => [horse.id, { horse, routines: [] as Routine[], events: [] as CareEvent[] }]),
  );
  for (const routine of yard.routines) logs.get(routine.horseId)?.routines.push(routine);
  for (const event of yard.events) logs.get(event.horseId)?.events.push(event);
  const profiles = keyBy(yard.profiles, ({ horseId }) => horseId);
  return [...logs.values()]
    .flatMap(({ horse, ...log }) =>
      rememberedDues(horse, { ...log, profile: profiles[horse.id] }, today, zone),
    )
    .sort(soonestDueFirst);
}
