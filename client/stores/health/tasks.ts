import { openTasks, type Task } from '@licol/domain/health/reminders/tasks';
import { markRoutineDone, markVisitDone } from '../care/markDone';
import type { Core } from '../core';
import { markDose } from './treatments';

export const tasksAt = ({ records, devices }: Core, now: number) =>
  openTasks(
    {
      horses: records.list('horses'),
      routines: records.list('routines'),
      events: records.list('careEvents'),
      profiles: records.list('competitionProfiles'),
      treatments: records.list('treatments'),
      ticksOn: (day) => records.where('doses', 'day', day),
    },
    now,
    devices.clock.zone(),
  );

export const markTasksDone = (core: Core, tasks: Task[]) =>
  core.records.save((batch) => {
    for (const task of tasks) {
      if (task.kind === 'visit') markVisitDone(batch, core, task.visit.lead.id);
      else if (task.kind === 'dose') markDose(batch, task.dose, 'given', core.devices.clock.now());
      else if (task.due.unconfirmed) batch.update('careEvents', task.due.unconfirmed.id, { status: 'done' });
      else markRoutineDone(batch, core, task.due.routine.id);
    }
  });
