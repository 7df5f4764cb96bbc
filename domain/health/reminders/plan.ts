import { compact, difference, groupBy, partition, sortBy, uniqBy } from 'es-toolkit/array';
import { momentOfEvent } from '../../care/careEvent';
import { addToDay, DAY, MINUTE, momentAt, SECOND } from '../../common/time';
import { doseCalls, dueCalls, stockCalls, visitCalls, type Call } from './calls';
import { keyOf, type OpenTasks, type Task, type TaskKey } from './tasks';

const SNOOZE = 30 * MINUTE;
/** More routines than this at one moment come as a single list. */
const MOST_ROUTINE_REMINDERS = 3;
/** Reminders that come this soon get their slots first. */
const NEAR = 21 * DAY;
/** The part of the free slots that doses and nudges cannot take from appointments and due days. */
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
  if (task.kind === 'stock') return task.shortage.treatment.id;
  if (task.kind === 'dose') return 'all';
  const { routine, dueOn, state } = task.due;
  return compact([routine.kind, dueOn, routine.title, state === 'unknown' && state]).join('-');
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

type Wanted = ReturnType<typeof gather>;

function choose(wanted: Wanted, room: number): Wanted {
  const reserved = wanted.filter(({ repeats }) => !repeats).slice(0, Math.ceil(room * RESERVED_SHARE));
  return [...reserved, ...difference(wanted, reserved)].slice(0, room);
}

/** Keeps what fits, and asks for the app to be opened before the first reminder that does not. */
function cutTo(limit: number, wanted: Wanted, now: number): Reminder[] {
  const [near, far] = partition(wanted, ({ at }) => at <= now + NEAR);
  const kept = choose(near, limit - 1);
  kept.push(...choose(far, limit - 1 - kept.length));
  const runsOutAt = difference(wanted, kept)[0]!.at;
  const lastBefore = wanted.filter(({ at }) => at < runsOutAt).at(-1);
  const at = lastBefore ? Math.max(lastBefore.at + SECOND, runsOutAt - DAY) : runsOutAt;
  return sortBy([...kept, { id: `top-up-${at}`, at, tasks: [] }], ['at']);
}

/** The reminders that the phone should hold, soonest first. */
export function planReminders(open: OpenTasks, { dueTime, snoozes, limit }: PlanOptions): Reminder[] {
  const calls = [
    ...visitCalls(open),
    ...dueCalls(open, dueTime, limit + 1),
    ...stockCalls(open, dueTime),
    ...doseCalls(open, limit + 1),
    ...snoozes.flatMap(({ at, keys }) =>
      keys.flatMap(open.find).map((task) => ({ at, task, repeats: false })),
    ),
  ];
  const wanted = sortBy(gather(calls.filter(({ at }) => at > open.now)), ['at', 'id']);
  return wanted.length > limit ? cutTo(limit, wanted, open.now) : wanted;
}

/** A routine or a stock comes back tomorrow, the rest in half an hour, and an appointment never after it has begun. */
export function snoozedUntil(task: Task, { now, today, zone }: OpenTasks, dueTime: string): number {
  if (task.kind === 'due' || task.kind === 'stock')
    return momentAt(addToDay(today, { days: 1 }), dueTime, zone);
  const start = task.kind === 'visit' ? momentOfEvent(task.visit.lead, zone) : now;
  return start > now ? Math.min(start, now + SNOOZE) : now + SNOOZE;
}
