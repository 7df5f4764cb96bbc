import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { addToDay, dayOf, type Day } from '../common/time';
import type { CareEvent } from './careEvent';
import type { Due } from './due';
import { careFor, type Care, type RoutineKind } from './routine';
import { groupVisits, type Visit } from './visit';

const VISITS_SOON = { days: 7 };

/** Routines that one visit would meet. `first` is the one due soonest. */
export interface DueGroup {
  first: Due;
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
  const diseases = kinds.flatMap((kind) => careFor(kind).diseases);
  const horseIds = uniq(dues.map(({ routine }) => routine.horseId));
  return { first, kinds, horseIds, care: { ...careFor(first.routine.kind), diseases } };
}

/** Joins a horse's vaccines, then the horses that want the same care. Only pressing care is joined across days. */
function groupDues(dues: readonly Due[], byDay: boolean): DueGroup[] {
  const when = ({ state, dueOn }: Due) => (byDay || state === 'fine' ? dueOn : state);
  const byHorse = groupBy(
    dues,
    (due) => `${due.routine.horseId} ${careFor(due.routine.kind).type} ${when(due)}`,
  );
  const byCare = groupBy(
    Object.values(byHorse),
    (each) => `${dueGroupOf(each).kinds.join()} ${when(each[0]!)}`,
  );
  return Object.values(byCare).map((horses) => dueGroupOf(horses.flat()));
}

/** Visits, and the routines that no visit stands for, soonest first. */
export function agendaOf(
  events: readonly CareEvent[],
  dues: readonly Due[],
  zone: string,
  { byDay = false } = {},
): AgendaItem[] {
  const visits = groupVisits(events).map((visit) => ({
    key: visit.lead.id,
    day: dayOf(visit.lead.scheduledAt, zone),
    visit,
  }));
  const unbooked = groupDues(
    dues.filter(({ booking, unconfirmed }) => !booking && !unconfirmed),
    byDay,
  ).map((due) => ({ key: due.first.routine.id, day: due.first.dueOn, due }));
  return sortBy<AgendaItem>([...visits, ...unbooked], ['day']);
}

/** What is late, today or soon. `shown` is cut to `room`, but late care never crowds out today's visits. */
export function needsOf(agenda: readonly AgendaItem[], today: Day, room: number) {
  const horizon = addToDay(today, VISITS_SOON);
  const needs = agenda.filter(({ day, due }) => (due ? due.first.state !== 'fine' : day <= horizon));
  const kept = new Set(sortBy(needs, [({ day, visit }) => !(visit && day === today)]).slice(0, room));
  return {
    shown: needs.filter((item) => kept.has(item)),
    more: needs.length - kept.size,
    pressing: needs.filter(({ day }) => day <= today).length,
  };
}
