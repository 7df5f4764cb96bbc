import { memoize } from 'es-toolkit';
import { DateTime } from 'luxon';

// A yard as the user docs describe it. Nothing in the model imports the app's rules.
// A time is the yard's clock, as `2027-03-22 08:00`, and money is whole euros.

export const ZONE = 'Europe/Paris';
export const HORSES = ['Comète', 'Nougat', 'Ulysse'];
export const KINDS = {
  farrier: 'Farrier',
  deworming: 'Worming',
  egg_count: 'Egg count',
  vet: 'Vet',
  other: 'Other care',
};
export const USUAL_ROUTINES = { farrier: 9, deworming: 20 };
const DUE_MINUTES = 120;
const NEVER = '9999';

const minuteOf = memoize((time: string) => Date.parse(`${time.replace(' ', 'T')}Z`) / 60_000);
const timeOf = memoize((minute: number) =>
  new Date(minute * 60_000).toISOString().slice(0, 16).replace('T', ' '),
);
export const plusMinutes = (time: string, minutes: number) => timeOf(minuteOf(time) + minutes);
export const dayOf = (time: string) => time.slice(0, 10);
export const plusDays = (day: string, days: number) => dayOf(plusMinutes(`${day} 00:00`, days * 1440));
export const daysFrom = (first: string, last: string) => (Date.parse(last) - Date.parse(first)) / 86_400_000;
export const eachDay = (first: string, last: string) =>
  Array.from({ length: daysFrom(first, last) + 1 }, (_, index) => plusDays(first, index));
export const momentOf = memoize((time: string) => DateTime.fromSQL(time, { zone: ZONE }).toMillis());
export const timeAt = memoize((moment: number) =>
  DateTime.fromMillis(moment, { zone: ZONE }).toFormat('yyyy-MM-dd HH:mm'),
);

export const all = (byKey: object): any[] => Object.values(byKey);
export const nameOf = ({ title, kind }) => title ?? KINDS[kind];
export const routineKey = ({ horse, kind, title }) => `${horse} ${kind} ${title}`;

export function newYard(startedOn: string) {
  const routines = HORSES.flatMap((horse) =>
    Object.entries(USUAL_ROUTINES).map(([kind, every]) => ({ horse, kind, title: null, every, startedOn })),
  );
  return {
    now: '',
    /** The day on which each archived horse left. */
    leftOn: {},
    /** `{day, time, shared, isPart, isDone}`. Even one horse's event has a visit. */
    visits: {},
    /** `{id, visit, horse, kind, title, status, cost}`, and `done: {day, time}` once it is. */
    events: {},
    routines: Object.fromEntries(routines.map((routine) => [routineKey(routine), routine])) as any,
    /** By product. */
    treatments: {},
    expenses: {},
    notes: [],
    imports: {},
    snoozes: [],
  };
}

export const keptHorses = (yard) => HORSES.filter((horse) => !yard.leftOn[horse]);
export const isShown = (yard, { status, horse }) => status !== 'planned' || !yard.leftOn[horse];
export const whenIs = (yard, event) => (event.status === 'done' ? event.done : yard.visits[event.visit]);
export const membersOf = (yard, visit: string) => all(yard.events).filter((event) => event.visit === visit);
export const doneEvents = (yard) => all(yard.events).filter(({ status }) => status === 'done');

/** Each is the events that show as one row. */
export function visitsOf(yard, ...statuses: string[]) {
  const shown = all(yard.events).filter((event) => isShown(yard, event) && statuses.includes(event.status));
  const rows = {};
  for (const event of shown) (rows[`${event.visit} ${event.status}`] ??= []).push(event);
  return all(rows);
}

export const meets = (event, { horse, kind, title }) =>
  event.horse === horse &&
  (title
    ? event.kind === kind && event.title === title
    : event.kind.replace('egg_count', 'deworming') === kind);

export function dueOf(yard, routine) {
  const { every, fixedOn, startedOn, pausedUntil } = routine;
  const today = dayOf(yard.now);
  const timesOf = (status: string) =>
    all(yard.events)
      .filter((event) => event.status === status && meets(event, routine))
      .map((event) => whenIs(yard, event))
      .map(({ day, time }) => (time ? `${day} ${time}` : timeAt(Date.parse(`${day}T12:00Z`))))
      .sort();
  const [done, planned] = [timesOf('done'), timesOf('planned')];
  const lastDoneOn = done.map(dayOf).at(-1);
  const third = Math.floor(every / 3);

  let dueOn = fixedOn ?? (lastDoneOn ? plusDays(lastDoneOn, every) : startedOn);
  for (const day of fixedOn ? new Set(done.map(dayOf)) : []) {
    if ((day < fixedOn && day < startedOn) || daysFrom(day, dueOn) > third) continue;
    do dueOn = plusDays(dueOn, every);
    while (dueOn <= day);
  }
  while (pausedUntil && dueOn < pausedUntil) dueOn = fixedOn ? plusDays(dueOn, every) : pausedUntil;

  const soonFrom = [plusDays(dueOn, -third), pausedUntil ?? ''].sort()[1];
  const booked = planned.map(dayOf).filter((day) => day >= today);
  const states = {
    Planned: booked.length > 0,
    Paused: today < (pausedUntil ?? ''),
    Overdue: dueOn < today,
    'Due soon': soonFrom <= today,
    Fine: true,
  };
  return {
    ...routine,
    dueOn,
    soonFrom,
    lastDoneOn,
    booked,
    state: Object.keys(states).find((state) => states[state]),
    isUnconfirmed: planned.some((time) => dayOf(time) < today && time > (done.at(-1) ?? '')),
  };
}

export const duesOf = (yard) =>
  all(yard.routines)
    .filter(({ horse }) => !yard.leftOn[horse])
    .map((routine) => dueOf(yard, routine));

export const isRunning = (yard, { horse, lastDay, stoppedAt }) =>
  !stoppedAt && !yard.leftOn[horse] && (lastDay ?? NEVER) >= dayOf(yard.now);

export const stepAt = ({ steps }, time: string) => steps.findLast(({ from }) => from <= time) ?? steps[0];

/** Each is `{product, horse, at, step, amount, status}`. */
export function dosesOn(yard, treatment, day: string) {
  const { product, horse, firstDay, lastDay, every, weekdays, stoppedAt, ticks, steps } = treatment;
  const isOnSchedule =
    day >= firstDay &&
    day <= (lastDay ?? NEVER) &&
    day < (yard.leftOn[horse] ?? NEVER) &&
    (weekdays ? weekdays.includes(new Date(day).getUTCDay()) : daysFrom(firstDay, day) % every === 0);

  function statusOf(at: string, { enteredAt }) {
    if (yard.now < at) return 'later';
    if (yard.now < plusMinutes(at, DUE_MINUTES)) return 'due';
    return at <= enteredAt ? 'unrecorded' : 'missed';
  }

  return [...new Set(steps.flatMap(({ times }) => times))].sort().flatMap((time) => {
    const at = `${day} ${time}`;
    const step = stepAt(treatment, at);
    const dose = { product, horse, at, step, amount: step.amount };
    const tick = ticks[at];
    if (tick?.status === 'given' || (tick && isOnSchedule && day <= (stoppedAt ?? NEVER)))
      return { ...dose, ...tick };
    const isWithdrawn = stoppedAt && plusMinutes(at, DUE_MINUTES) > stoppedAt;
    return isOnSchedule && step.times.includes(time) && !isWithdrawn
      ? { ...dose, status: statusOf(at, step) }
      : [];
  });
}

export const dosesFrom = (yard, treatment, first: string, last: string) =>
  eachDay(first, last).flatMap((day) => dosesOn(yard, treatment, day));

/** What a carer is shown over some days: of a stopped treatment, only what was given. */
export const yardDoses = (yard, first: string, last = first) =>
  all(yard.treatments).flatMap((treatment) =>
    dosesFrom(yard, treatment, first, last).filter(
      ({ horse, status }) => !yard.leftOn[horse] && (status === 'given' || !treatment.stoppedAt),
    ),
  );

export const isOpen = ({ status }) => status !== 'given' && status !== 'skipped';

/** Back to the last week with nothing missed. */
export function dosesToCatchUp(yard) {
  const doses = [];
  for (let back = 1, clean = 0; clean < 7 && back <= 62; back++) {
    const day = plusDays(dayOf(yard.now), -back);
    const missed = yardDoses(yard, day).filter(({ status }) => status === 'missed' || status === 'due');
    clean = missed.length > 0 ? 0 : clean + 1;
    doses.push(...missed);
  }
  return doses;
}

/** Just after the last of today's doses that was ticked or missed. */
export function endOfPast(yard, treatment) {
  const today = dayOf(yard.now);
  const last = dosesOn(yard, treatment, today).findLast(({ status, at }) =>
    status === 'skipped' ? at <= yard.now : status === 'given' || status === 'missed',
  );
  return last ? plusMinutes(last.at, 1) : `${today} 00:00`;
}

/** Null for a stock that sees its treatment out. A dose uses one. */
export function shortageOf(yard, treatment) {
  if (!treatment.stock || !isRunning(yard, treatment)) return null;
  const { left, countedAt } = treatment.stock;
  const using = dosesFrom(yard, treatment, dayOf(countedAt), plusDays(dayOf(yard.now), 4 * left + 21)).filter(
    ({ at, status }) => at >= countedAt && status !== 'skipped',
  );
  return using.length > left ? { lastDoseOn: dayOf(using[Math.max(0, left - 1)].at) } : null;
}

/** Each is `{title, day, amount, horses}`. */
export const paymentsOf = (yard) =>
  all(yard.expenses).flatMap(({ title, horses: named, day: first, isWeekly, prices }) =>
    eachDay(first, dayOf(yard.now))
      .filter((_, index) => (isWeekly ? index % 7 === 0 : index === 0))
      .flatMap((day) => {
        const isOwn = named.length === 1;
        const horses = named.filter(
          (horse) => (isOwn && day === first) || day <= (yard.leftOn[horse] ?? NEVER),
        );
        const { amount } = prices.findLast(({ from }) => from <= day);
        return isOwn && horses.length === 0 ? [] : { title, day, amount, horses };
      }),
  );
