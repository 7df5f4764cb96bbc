import { duesOf, type Due, type Yard } from '../../care/due';
import { kindsMetBy } from '../../care/routine';
import { groupVisits, visitKey, type Visit } from '../../care/visit';
import { dayOf, type Day } from '../../common/time';
import { dosesOn, type DoseSlot } from '../doses';
import type { Dose, Treatment } from '../treatment';

/** Something to be done that a reminder can speak of. */
export type Task =
  { kind: 'visit'; visit: Visit } | { kind: 'due'; due: Due } | { kind: 'dose'; dose: DoseSlot };

/** Names a task in a notification or a snooze. It no longer matches once the task has moved. */
export type TaskKey =
  | [kind: 'visit', visitKey: string, scheduledAt: string]
  | [kind: 'due', routineId: string, dueOn: Day]
  | [kind: 'dose', treatmentId: string, day: Day, time: string];

export function keyOf(task: Task): TaskKey {
  if (task.kind === 'visit') return ['visit', visitKey(task.visit.lead), task.visit.lead.scheduledAt];
  if (task.kind === 'due') return ['due', task.due.routine.id, task.due.dueOn];
  return ['dose', task.dose.treatment.id, task.dose.day, task.dose.time];
}

interface CareRecords extends Yard {
  treatments: readonly Treatment[];
  ticksOn(day: Day): readonly Dose[];
}

export type OpenTasks = ReturnType<typeof openTasks>;

/** All that is still to be done for the horses that are not archived. */
export function openTasks(records: CareRecords, now: number, zone: string) {
  const today = dayOf(now, zone);
  const kept = new Set(records.horses.filter(({ archiveReason }) => !archiveReason).map(({ id }) => id));
  const visits = groupVisits(
    records.events.filter(({ status, horseId }) => status === 'planned' && kept.has(horseId)),
  );
  const dues = duesOf(records, today, zone);
  const treatments = records.treatments.filter(({ reminds, horseId }) => reminds && kept.has(horseId));

  const lastBookings = new Map<string, string>();
  for (const event of visits.flatMap(({ events }) => events))
    for (const kind of kindsMetBy(event)) lastBookings.set(event.horseId + kind, event.scheduledAt);

  /** A routine is silent up to the day of its last booking. */
  function bookedUntil({ routine }: Due): Day | undefined {
    const scheduledAt = lastBookings.get(routine.horseId + routine.kind);
    return scheduledAt && dayOf(scheduledAt, zone);
  }

  const doses = (day: Day) =>
    treatments
      .flatMap((each) => dosesOn(each, day, records.ticksOn(day)))
      .filter(({ state }) => state === 'open');

  /** The task that a key names, if it is still open. */
  function find([kind, id, when, time]: TaskKey): Task[] {
    if (kind === 'visit')
      return visits
        .filter(({ lead }) => visitKey(lead) === id && lead.scheduledAt === when)
        .map((visit) => ({ kind, visit }));
    if (kind === 'due')
      return dues
        .filter(({ routine, dueOn, booking }) => routine.id === id && dueOn === when && !booking)
        .map((due) => ({ kind, due }));
    return doses(when)
      .filter((dose) => dose.treatment.id === id && dose.time === time)
      .map((dose) => ({ kind, dose }));
  }

  return { now, zone, today, visits, dues, treatments, bookedUntil, doses, find };
}
