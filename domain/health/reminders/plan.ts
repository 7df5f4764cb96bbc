import { difference, groupBy, sortBy, uniqBy } from 'es-toolkit/array';
import { addToDay, DAY, MINUTE, momentAt, SECOND } from '../../common/time';
import { doseCalls, dueCalls, visitCalls, type Call } from './calls';
import { keyOf, type OpenTasks, type Task, type TaskKey } from './tasks';

const SNOOZE = 30 * MINUTE;
/** More routines than this at one moment come as a single list. */
const MOST_ROUTINE_REMINDERS = 3;
/** The part of the phone's slots that doses and nudges cannot take from appointments and due days. */
const RESERVED_SHARE = 2 / 3;

export interface Reminder {
  id: string;
  at: number;
  /** All of one kind. With none, it asks the rider to open the app so that more can be scheduled. */
  tasks: Task[];
}

export interface Snooze {
  at: number;
  keys: TaskKey[];
}

interface PlanOptions {
  dueTime: string;
  snoozes: readonly Snooze[];
  /** The most reminders that may be pending. */
  limit: number;
}

/** Tasks of one kind that call at the same moment about the same subject share a reminder. */
function subjectOf({ task }: Call): string {
  if (task.kind === 'visit') return task.visit.lead.id;
  return task.kind === 'due' ? `${task.due.routine.kind}-${task.due.dueOn}` : 'all';
}

function gather(calls: Call[]) {
  const rounds = Object.entries(groupBy(calls, ({ task, at }) => `${task.kind}-${at}`));
  return rounds.flatMap(([round, together]) => {
    const { at, task } = together[0]!;
    const subjects = Object.entries(groupBy(together, subjectOf));
    const isList = task.kind === 'due' && subjects.length > MOST_ROUTINE_REMINDERS;
    return (isList ? [['all', together] as const] : subjects).map(([subject, group]) => ({
      id: `${round}-${subject}`,
      at,
      tasks: uniqBy(group, (call) => keyOf(call.task).join()).map((call) => call.task),
      repeats: group.every(({ repeats }) => repeats),
    }));
  });
}

/** Keeps what fits, and asks for the app to be opened before the first reminder that does not. */
function cutTo(limit: number, wanted: ReturnType<typeof gather>): Reminder[] {
  const reserved = wanted.filter(({ repeats }) => !repeats).slice(0, (limit - 1) * RESERVED_SHARE);
  const others = difference(wanted, reserved);
  const room = limit - 1 - reserved.length;
  const runsOutAt = others[room]!.at;
  const lastBefore = wanted.filter(({ at }) => at < runsOutAt).at(-1);
  const at = lastBefore ? Math.max(lastBefore.at + SECOND, runsOutAt - DAY) : runsOutAt;
  return sortBy([...reserved, ...others.slice(0, room), { id: `top-up-${at}`, at, tasks: [] }], ['at']);
}

/** The reminders that the phone should hold, soonest first. */
export function planReminders(open: OpenTasks, { dueTime, snoozes, limit }: PlanOptions): Reminder[] {
  const calls = [
    ...visitCalls(open),
    ...dueCalls(open, dueTime, limit + 1),
    ...doseCalls(open, limit + 1),
    ...snoozes.flatMap(({ at, keys }) =>
      keys.flatMap(open.find).map((task) => ({ at, task, repeats: false })),
    ),
  ];
  const wanted = sortBy(gather(calls.filter(({ at }) => at > open.now)), ['at', 'id']);
  return wanted.length > limit ? cutTo(limit, wanted) : wanted;
}

/** A routine comes back tomorrow, the rest in half an hour, and an appointment never after it has begun. */
export function snoozedUntil(task: Task, { now, today, zone }: OpenTasks, dueTime: string): number {
  if (task.kind === 'due') return momentAt(addToDay(today, { days: 1 }), dueTime, zone);
  const start = task.kind === 'visit' ? Date.parse(task.visit.lead.scheduledAt) : now;
  return start > now ? Math.min(start, now + SNOOZE) : now + SNOOZE;
}
