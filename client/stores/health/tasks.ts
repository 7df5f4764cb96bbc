import { duesOf } from '@licol/domain/care/due';
import { dayOf } from '@licol/domain/common/time';
import { openTasks, type Task } from '@licol/domain/health/reminders/tasks';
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
  return openTasks({ ...yard, ...tickReaders(records), dues, treatments: treatmentsIn(records) }, now, zone);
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
