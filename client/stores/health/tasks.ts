import { duesOf } from '@licol/domain/care/due';
import { addToDay, dayOf, type Day } from '@licol/domain/common/time';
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

/** The horses whose doses someone else may give: those with members, or ticked through a link since yesterday. */
export function horsesWithOtherCarers(records: Records, today: Day) {
  const { userId } = records.accessTo();
  const ticks = [addToDay(today, { days: -1 }), today].flatMap((day) => records.where('doses', 'day', day));
  const byOthers = ticks.filter(({ doneBy }) => doneBy && doneBy !== userId);
  return new Set([...records.list('horseMembers'), ...byOthers].map(({ horseId }) => horseId));
}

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
