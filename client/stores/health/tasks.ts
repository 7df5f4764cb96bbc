import { duesOf } from '@licol/domain/care/due';
import { addToDay, dayOf } from '@licol/domain/common/time';
import type { DoseSlot } from '@licol/domain/health/doses';
import { openTasks, type Task } from '@licol/domain/health/reminders/tasks';
import { DEFAULT_REMINDER_SETTINGS, isReminded, remindersFor } from '@licol/domain/health/reminderSettings';
import { memoize } from 'es-toolkit/function';
import { markHorseSeen, markRoutineDone, markVisitDone } from '../care/markDone';
import type { Core } from '../core';
import type { Records } from '../sync/records';
import { markDose, tickReaders } from './doses';
import { treatmentsIn } from './treatments';

export function tasksAt(records: Records, now: number, zone: string) {
  const yard = {
    horses: records.list('horses'),
    routines: records.list('routines'),
    events: records.list('careEvents'),
    profiles: records.list('competitionProfiles'),
  };
  const dues = duesOf(yard, dayOf(now, zone), zone);
  const settings = records.list('reminderSettings')[0] ?? DEFAULT_REMINDER_SETTINGS;
  const chosenFor = memoize((horseId: string) =>
    remindersFor(settings, horseId, records.accessTo(horseId).role),
  );
  return openTasks(
    {
      ...yard,
      ...tickReaders(records),
      dues,
      treatments: treatmentsIn(records),
      isWanted: (kind, horseId, day) => isReminded(chosenFor(horseId), kind, day),
    },
    now,
    zone,
  );
}

/** Whether someone else may give this dose: a member, or whoever gave some the day before through a link. */
export const isSharedDose = (records: Records, { treatment: { horseId }, day }: DoseSlot) =>
  records.where('horseMembers', 'horseId', horseId).length > 0 ||
  [addToDay(day, { days: -1 }), day]
    .flatMap((each) => records.where('doses', 'day', each))
    .some(
      (tick) => tick.horseId === horseId && tick.doneBy && tick.doneBy !== records.accessTo(horseId).userId,
    );

export const markTasksDone = (core: Core, tasks: Task[]) =>
  core.records.save((batch) => {
    for (const task of tasks) {
      if (task.kind === 'visit') markVisitDone(batch, core, task.visit.lead.id);
      else if (task.kind === 'dose') markDose(batch, task.dose, 'given', core.devices.clock.now());
      else if (task.kind !== 'due') continue;
      else if (task.due.unconfirmed) markHorseSeen(batch, core, task.due.unconfirmed.id);
      else markRoutineDone(batch, core, task.due.routine.id);
    }
  });
