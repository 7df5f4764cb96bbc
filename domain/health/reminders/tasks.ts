import { memoize } from 'es-toolkit/function';
import { dayOfEvent, type CareEvent } from '../../care/careEvent';
import type { Due, Yard } from '../../care/due';
import { keptIds } from '../../care/horse';
import { bookedCare } from '../../care/log';
import { groupVisits, visitKey, type Visit } from '../../care/visit';
import { dayOf, type Day } from '../../common/time';
import type { DoseSlot } from '../doses';
import type { ReminderKind } from '../reminderSettings';
import { yardDosesOn, type TicksOn } from '../rounds';
import type { Treatment } from '../steps';
import { stockLevel, type StockLevel } from '../stock';
import type { Dose } from '../treatment';

/** A stock that will not see its treatment out. */
export interface Shortage {
  treatment: Treatment;
  level: StockLevel;
}

/** Something to be done that a reminder can speak of. */
export type Task =
  | { kind: 'visit'; visit: Visit }
  | { kind: 'due'; due: Due }
  | { kind: 'dose'; dose: DoseSlot }
  | { kind: 'stock'; shortage: Shortage };

/** Names a task in a notification or a snooze. It no longer matches once the task has moved. */
export type TaskKey =
  | [kind: 'visit', visitKey: string, scheduledAt: string]
  | [kind: 'due', routineId: string, dueOn: Day]
  | [kind: 'dose', treatmentId: string, day: Day, time: string]
  | [kind: 'stock', treatmentId: string, count: string];

const countOf = ({ stock }: Treatment) => `${stock?.countedAt} ${stock?.left}`;

export function keyOf(task: Task): TaskKey {
  switch (task.kind) {
    case 'visit':
      return ['visit', visitKey(task.visit.lead), task.visit.lead.scheduledAt];
    case 'due':
      return ['due', task.due.routine.id, task.due.dueOn];
    case 'dose':
      return ['dose', task.dose.treatment.id, task.dose.day, task.dose.time];
    case 'stock':
      return ['stock', task.shortage.treatment.id, countOf(task.shortage.treatment)];
  }
}

export function horseIdsOf(task: Task) {
  if (task.kind === 'visit') return task.visit.events.map(({ horseId }) => horseId);
  if (task.kind === 'due') return [task.due.routine.horseId];
  return [(task.kind === 'dose' ? task.dose : task.shortage).treatment.horseId];
}

interface CareRecords {
  horses: Yard['horses'];
  events: readonly CareEvent[];
  dues: readonly Due[];
  treatments: readonly Treatment[];
  ticksOn: TicksOn;
  ticksOf(treatment: Treatment): readonly Dose[];
  /** Leaves out what this person has not asked to be reminded of. */
  isWanted?(kind: ReminderKind, horseId: string, day?: Day): boolean;
}

export type OpenTasks = ReturnType<typeof openTasks>;

/** All that is still to be done for the horses that are not archived. */
export function openTasks(records: CareRecords, now: number, zone: string) {
  const { isWanted = () => true } = records;
  const dues = records.dues.filter(({ routine }) => isWanted('due', routine.horseId));
  const kept = keptIds(records.horses);
  const visits = groupVisits(
    bookedCare(records.events, records.horses).filter((event) =>
      isWanted('visit', event.horseId, dayOfEvent(event, zone)),
    ),
  );
  const running = records.treatments.filter(({ horseId, stoppedAt }) => kept.has(horseId) && !stoppedAt);
  const treatments = running.filter(({ reminds, horseId }) => reminds && isWanted('dose', horseId));
  const shortages = running.flatMap((treatment) => {
    const level = treatment.stock && stockLevel(treatment, records.ticksOf(treatment), now, zone);
    return level?.shortOn && isWanted('stock', treatment.horseId) ? { treatment, level } : [];
  });

  const doses = memoize((day: Day) =>
    yardDosesOn(treatments, day, records.ticksOn(day)).filter(
      ({ state, treatment }) => state === 'open' && isWanted('dose', treatment.horseId, day),
    ),
  );

  /** The task that a key names, if it is still open. */
  function find([kind, id, when, time]: TaskKey): Task[] {
    switch (kind) {
      case 'visit':
        return visits
          .filter(({ lead }) => visitKey(lead) === id && lead.scheduledAt === when)
          .map((visit) => ({ kind, visit }));
      case 'due':
        return dues
          .filter(({ routine, dueOn, booking }) => routine.id === id && dueOn === when && !booking)
          .map((due) => ({ kind, due }));
      case 'dose':
        return doses(when)
          .filter((dose) => dose.treatment.id === id && dose.time === time)
          .map((dose) => ({ kind, dose }));
      case 'stock':
        return shortages
          .filter(({ treatment }) => treatment.id === id && countOf(treatment) === when)
          .map((shortage) => ({ kind, shortage }));
    }
  }

  return { now, zone, today: dayOf(now, zone), visits, dues, treatments, shortages, doses, find };
}
