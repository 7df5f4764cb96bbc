import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { addToDay, type Day } from '../common/time';
import { dayOfEvent, type CareEvent } from './careEvent';
import { isPressing, type Due } from './due';
import { careFor, isDisease, type Care, type RoutineKind } from './routine';
import { groupVisits, type Visit } from './visit';

const VISITS_SOON = { days: 7 };

/** Routines that one visit would meet. `first` is the one due soonest, and the last is due on `lastDueOn`. */
export interface DueGroup {
  first: Due;
  lastDueOn: Day;
  kinds: RoutineKind[];
  horseIds: string[];
  care: Care;
}

export type AgendaItem = { key: string; day: Day } & (
  { visit: Visit; due?: never } | { due: DueGroup; visit?: never }
);

export function dueGroupOf(dues: readonly Due[]): DueGroup {
  const first = dues[0]!;
  const kinds = uniq(dues.map(({ routine }) => routine.kind)).sort();
  return {
    first,
    lastDueOn: dues.reduce((last, { dueOn }) => (dueOn > last ? dueOn : last), first.dueOn),
    kinds,
    horseIds: uniq(dues.map(({ routine }) => routine.horseId)),
    care: { ...careFor(first.routine.kind, first.routine.title), diseases: kinds.filter(isDisease) },
  };
}

interface Grouping {
  byDay?: boolean;
  /** Horses that the reader may only look at, whose care must not be booked with the others'. */
  watchedIds?: readonly string[];
}

/**
 * Joins a horse's vaccines, then the horses that want the same care. Only pressing care is joined across days, and an
 * unknown status is a question about one horse.
 */
function groupDues(dues: readonly Due[], { byDay, watchedIds }: Grouping): DueGroup[] {
  function when(due: Due) {
    const { state, dueOn, routine } = due;
    const apart = [state === 'unknown' && routine.horseId, (byDay || !isPressing(due)) && dueOn];
    return [state, ...apart, routine.title, watchedIds?.includes(routine.horseId)].join();
  }
  const byHorse = groupBy(dues, (due) => {
    const { horseId, kind } = due.routine;
    return `${horseId} ${isDisease(kind) || kind} ${when(due)}`;
  });
  const byCare = groupBy(
    Object.values(byHorse),
    (each) =>
      `${each
        .map(({ routine }) => routine.kind)
        .sort()
        .join()} ${when(each[0]!)}`,
  );
  return Object.values(byCare).map((horses) => dueGroupOf(horses.flat()));
}

/** Visits, and the routines that no visit stands for, soonest first. */
export function agendaOf(
  events: readonly CareEvent[],
  dues: readonly Due[],
  zone: string,
  grouping: Grouping = {},
): AgendaItem[] {
  const visits = groupVisits(events).map((visit) => ({
    key: visit.lead.id,
    day: dayOfEvent(visit.lead, zone),
    visit,
  }));
  const unbooked = groupDues(
    dues.filter(({ booking, unconfirmed }) => !booking && !unconfirmed),
    grouping,
  ).map((due) => ({ key: due.first.routine.id, day: due.first.dueOn, due }));
  return sortBy<AgendaItem>([...visits, ...unbooked], ['day', ({ visit }) => !visit?.lead.allDay]);
}

/** What is late, today or soon. `shown` is cut to `room`, but late care never crowds out today's visits. */
export function needsOf(agenda: readonly AgendaItem[], today: Day, room: number) {
  const horizon = addToDay(today, VISITS_SOON);
  const isUnknown = ({ due }: AgendaItem) => due?.first.state === 'unknown';
  const needs = agenda.filter((item) =>
    item.due ? isPressing(item.due.first) || isUnknown(item) : item.day <= horizon,
  );
  const kept = new Set(sortBy(needs, [({ day, visit }) => !(visit && day === today)]).slice(0, room));
  return {
    shown: needs.filter((item) => kept.has(item)),
    more: needs.length - kept.size,
    pressing: needs.filter((item) => item.day <= today && !isUnknown(item)).length,
  };
}
