import { partition, round, sortBy, sumBy } from 'es-toolkit';
import {
  all,
  dayOf,
  duesOf,
  HORSES,
  isShown,
  keptHorses,
  KINDS,
  meets,
  membersOf,
  plusDays,
  routineKey,
  visitsOf,
  whenIs,
} from './yard';

// An action is given the yard as one phone knows it, a way to choose, and a name that no other step has. It returns
// nothing when it does not apply. Otherwise `call` is what the owner does on the phone, `apply` what that makes of any
// yard, and `claims` what it touches, and how.

const TITLES = ['Blood test', 'Clipping'];
const TIMES = ['07:30', '11:00', '17:00', null];

const idsOf = (events) => events.map(({ id }) => id);
const assign = (yard, events, changes) => events.forEach(({ id }) => Object.assign(yard.events[id], changes));
const someOf = (items, choose) => {
  const sure = choose(items);
  return items.filter((item) => item === sure || choose([true, true, false]));
};

/** A shared cost falls on the horses that are not cancelled. Once the visit is done, a whole bill falls on those seen. */
export function shareCosts(yard) {
  for (const [visit, { shared, isPart, isDone }] of Object.entries<any>(yard.visits)) {
    if (!shared) continue;
    const members = sortBy<any>(membersOf(yard, visit), ['id']);
    const seen = members.filter(({ status }) => status === 'done' && isDone && !isPart);
    const booked = members.filter(({ status }) => status !== 'cancelled');
    const payers = [seen, booked, members].find(({ length }) => length > 0) ?? [];
    const cents = Math.round(shared * 100);
    for (const event of members) event.cost = null;
    for (const [index, event] of payers.entries())
      event.cost = (Math.floor(cents / payers.length) + Number(index < cents % payers.length)) / 100;
  }
}

/** What they take with them is no longer there to share. */
function takeShares(yard, events) {
  const visit = yard.visits[yard.events[events[0].id].visit];
  const taken = visit.shared && sumBy<any>(events, ({ id }) => yard.events[id].cost ?? 0);
  if (taken) Object.assign(visit, { shared: round(visit.shared - taken, 2) || null, isPart: true });
  return taken || null;
}

function moveApart(yard, events, visit: string) {
  const { day, time } = whenIs(yard, yard.events[events[0].id]);
  yard.visits[visit] = { day, time, shared: takeShares(yard, events), isPart: true };
  assign(yard, events, { visit, leftFrom: null });
}

function takeOff(yard, { id, visit }, name: string) {
  if (yard.visits[visit].shared) yard.events[id].cost = null;
  moveApart(yard, [{ id }], `${name} ${id}`);
  yard.events[id].leftFrom = visit;
}

/** An action on a row changes its horses alone. Unless it moves them, they stay with those that share their cost. */
function isolating(known, events, name: string, { isMove = false } = {}) {
  const others = membersOf(known, events[0].visit).filter((event) => !events.includes(event));
  const [shown, archived] = partition(others, (event) => isShown(known, event));
  const mustMove = shown.length > 0 && (isMove || !events[0].cost || !whenIs(known, events[0]).shared);
  return {
    visit: mustMove ? name : events[0].visit,
    isolate(yard) {
      if (mustMove) return moveApart(yard, events, name);
      for (const event of archived) takeOff(yard, event, name);
      assign(yard, events, { leftFrom: null });
    },
  };
}

function markDone(known, events, seen, name: string, { othersWait = false, shared = undefined } = {}) {
  const booked = whenIs(known, events[0]);
  const day = [booked.day, dayOf(known.now)].sort()[0];
  const done = { day, time: booked.time && [`${day} ${booked.time}`, known.now].sort()[0].slice(11) };
  const missed = events.filter((event) => !seen.includes(event));
  const { visit, isolate } = isolating(known, events, name, { isMove: day < booked.day });
  const isSplit = missed.length > 0 && (othersWait || day < booked.day);
  return (yard) => {
    const before = yard.visits[events[0].visit];
    if (!isSplit && shared === null && visit !== name) before.shared = null;
    if (isSplit) moveApart(yard, seen, name);
    else isolate(yard);
    if (isSplit && shared) {
      before.shared = null;
      assign(yard, missed, { cost: null });
    }
    if (isSplit ? shared !== undefined : shared === null)
      Object.assign(yard.visits[isSplit ? name : visit], { shared, isPart: false });
    assign(yard, seen, { status: 'done', done });
    // A move on another phone does not outlast this.
    Object.assign(yard.visits[isSplit ? name : visit], { day: booked.day, time: booked.time, isDone: true });
    for (const event of isSplit ? [] : missed) takeOff(yard, event, name);
    if (!isSplit) assign(yard, missed, { status: 'cancelled' });
  };
}

export function removeEvents(yard, events) {
  for (const { id } of events) {
    if (yard.events[id].status === 'done') takeShares(yard, [{ id }]);
    delete yard.events[id];
  }
}

/** Once a visit is done, each horse's event is handled on its own. */
const handledAsOne = (known, ...statuses: string[]) =>
  visitsOf(known, ...statuses).flatMap((events) =>
    events[0].status === 'done' ? events.map((event) => [event]) : [events],
  );

const onVisit = (statuses: string[], action) => (known, choose, name) => {
  const events = choose(handledAsOne(known, ...statuses).slice(0, 3));
  const step = events && action(events, known, choose, name);
  return step && { ...step, claims: { ...step.claims, [events[0].visit]: step.aspect } };
};

const reschedule = (aspect: string, valuesOf) =>
  onVisit(['planned'], (events, known, choose, name) => {
    const value = choose(valuesOf(known).filter((each) => each !== whenIs(known, events[0])[aspect]));
    const { visit, isolate } = isolating(known, events, name, { isMove: true });
    const isWhole = membersOf(known, events[0].visit).length === events.length;
    return {
      aspect: isWhole ? aspect : 'split',
      call: ['editVisit', events[0].id, aspect === 'day' ? { day: value } : { time: value, allDay: !value }],
      apply(yard) {
        isolate(yard);
        if (yard.events[events[0].id].status !== 'done') yard.visits[visit][aspect] = value;
      },
    };
  });

const turn = (from: string, status: string) =>
  onVisit(
    [from],
    (events) =>
      !events[0].isRoutine && {
        aspect: from === 'done' ? 'reopen' : 'status',
        call: ['setStatus', events[0].id, status],
        apply(yard) {
          assign(yard, events, { status });
          const { visit } = yard.events[events[0].id];
          yard.visits[visit].isDone &&= membersOf(yard, visit).some((event) => event.status === 'done');
        },
      },
  );

function addCare(known, choose, name: string, status: string) {
  const horses = someOf(keptHorses(known), choose);
  const kind = choose(['farrier', 'farrier', ...Object.keys(KINDS)]);
  const title = kind === 'vet' || kind === 'other' ? choose([...TITLES, null]) : null;
  const day = plusDays(dayOf(known.now), choose(status === 'done' ? [0, 0, -1, -5] : [0, 0, 1, 2, 4, 9]));
  const time = choose(status === 'done' ? ['00:00', null] : TIMES);
  const cost = choose([120, 120, null]);
  const isCostShared = horses.length > 1 && choose([true, true, false]);
  return {
    call: [
      'addCare',
      horses,
      { kind, title, status, day, time, allDay: !time, cost, isCostShared, notes: name },
    ],
    apply(yard, ids) {
      yard.visits[name] = { day, time, shared: isCostShared ? cost : null, isDone: status === 'done' };
      for (const [index, id] of ids.entries()) {
        const event = { id, visit: name, horse: horses[index], kind, title, status, cost };
        yard.events[id] = { ...event, done: { day, time }, reminds: true };
      }
    },
  };
}

export const careActions = {
  book: (known, choose, name) => addCare(known, choose, name, 'planned'),
  logAsDone: (known, choose, name) => addCare(known, choose, name, 'done'),
  changeDay: reschedule('day', ({ now }) => [0, 1, 3, 12].map((days) => plusDays(dayOf(now), days))),
  changeTime: reschedule('time', () => TIMES),
  cancel: turn('planned', 'cancelled'),
  restore: turn('cancelled', 'planned'),
  reopen: turn('done', 'planned'),

  retitle: onVisit(['planned'], (events, _, choose) => {
    const title = choose([...TITLES, null].filter((each) => events.every((event) => event.title !== each)));
    if (title === undefined) return undefined;
    return {
      aspect: 'title',
      call: ['editVisit', events[0].id, { title }],
      apply: (yard) => assign(yard, events, { title }),
    };
  }),

  shareCost: onVisit(['planned'], (events, known, choose, name) => {
    if (events.length === 1) return undefined;
    const cost = choose([60, 240, 300].filter((each) => each !== whenIs(known, events[0]).shared));
    const { visit, isolate } = isolating(known, events, name);
    return {
      aspect: membersOf(known, events[0].visit).length === events.length ? 'cost' : 'split',
      call: ['editVisit', events[0].id, { cost, isCostShared: true }],
      apply(yard) {
        isolate(yard);
        Object.assign(yard.visits[visit], { shared: cost, isPart: false });
      },
    };
  }),

  addHorse: onVisit(['planned'], (events, known, choose, name) => {
    const horses = events.map(({ horse }) => horse);
    const horse = choose(keptHorses(known).filter((each) => !horses.includes(each)));
    if (!horse) return undefined;
    const { visit, isolate } = isolating(known, events, name);
    const former = all(known.events).find(
      (event) => event.horse === horse && event.leftFrom === visit && event.status !== 'done',
    );
    const { kind, title, status, cost, reminds } = events[0];
    const isWhole = membersOf(known, events[0].visit).length === events.length;
    return {
      aspect: isWhole ? 'horse' : 'split',
      claims: former && { [former.visit]: 'rejoin' },
      call: ['setHorses', events[0].id, [...horses, horse]],
      apply(yard, ids) {
        isolate(yard);
        if (membersOf(yard, visit).some((event) => event.horse === horse)) return;
        const id = former?.id ?? ids.at(-1);
        yard.events[id] = { ...former, id, visit, horse, kind, title, status, cost, reminds, leftFrom: null };
      },
    };
  }),

  dropHorse: onVisit(['planned'], (events, known, choose, name) => {
    if (events.length === 1) return undefined;
    const dropped = choose(events);
    const { isolate } = isolating(known, events, name);
    const horses = events.filter((event) => event !== dropped).map(({ horse }) => horse);
    return {
      aspect: 'split',
      call: ['setHorses', events[0].id, horses],
      apply(yard) {
        isolate(yard);
        takeOff(yard, yard.events[dropped.id], name);
        assign(yard, [dropped], { status: 'cancelled' });
      },
    };
  }),

  finishVisit: onVisit(['planned'], (events, known, choose, name) => {
    const seen = someOf(events, choose);
    const shared =
      (events.length > 1 &&
        choose([true, true, false]) &&
        events[0].cost &&
        whenIs(known, events[0]).shared) ||
      null;
    return {
      aspect: membersOf(known, events[0].visit).length === seen.length ? 'done' : 'split',
      call: ['finishVisit', events[0].id, idsOf(seen), !!shared],
      apply: markDone(known, events, seen, name, { shared }),
    };
  }),

  remove(known, choose) {
    const ofArchived = all(known.events).flatMap((event) => (isShown(known, event) ? [] : [[event]]));
    const events = choose([
      ...ofArchived,
      ...ofArchived,
      ...handledAsOne(known, 'planned', 'done', 'cancelled'),
    ]);
    return (
      events && {
        claims: { [events[0].visit]: 'remove', ...(events.some(({ row }) => row) && { sheet: 'remove' }) },
        call: ['removeVisit', events[0].id],
        apply: (yard) => removeEvents(yard, events),
      }
    );
  },

  archive(known, choose, name) {
    if (keptHorses(known).length < HORSES.length) return undefined;
    const horse = choose(HORSES);
    const sharing = visitsOf(known, 'planned')
      .filter((events) => events.length > 1 && events[0].cost && whenIs(known, events[0]).shared)
      .flatMap((events) => events.filter((event) => event.horse === horse));
    return {
      claims: { horses: 'archive', ...Object.fromEntries(sharing.map(({ visit }) => [visit, 'split'])) },
      call: ['archive', horse],
      apply(yard) {
        yard.leftOn[horse] = dayOf(known.now);
        for (const event of sharing) takeOff(yard, event, name);
      },
    };
  },

  bringBack(known, choose) {
    const horse = choose(Object.keys(known.leftOn));
    return (
      horse && {
        claims: { horses: 'archive' },
        call: ['bringBack', horse],
        apply: (yard) => delete yard.leftOn[horse],
      }
    );
  },

  addRoutine(known, choose) {
    const startedOn = dayOf(known.now);
    const routine = {
      horse: choose(keptHorses(known)),
      kind: choose(['vet', 'other']),
      title: choose(TITLES),
      every: choose([2, 7, 10]),
      fixedOn: choose([null, plusDays(startedOn, -3), plusDays(startedOn, 2)]),
      startedOn,
    };
    const key = routineKey(routine);
    if (known.routines[key]) return undefined;
    return {
      claims: { [key]: 'add' },
      call: ['addRoutine', routine],
      apply: (yard) => (yard.routines[key] = { ...routine }),
    };
  },

  pauseRoutine(known, choose) {
    const { horse, kind, title, pausedUntil: was = null } = choose(duesOf(known));
    const days = [null, ...[2, 6].map((count) => plusDays(dayOf(known.now), count))];
    const pausedUntil = choose(days.filter((day) => day !== was));
    const key = routineKey({ horse, kind, title });
    return {
      claims: { [key]: 'pause' },
      call: ['pauseRoutine', { horse, kind, title }, pausedUntil],
      apply: (yard) => (yard.routines[key].pausedUntil = pausedUntil),
    };
  },

  finishRoutine(known, choose, name) {
    const { horse, kind, title } = choose(duesOf(known));
    const routine = { horse, kind, title };
    const now = { day: dayOf(known.now), time: known.now.slice(11) };
    const todays = all(known.events).filter(
      (event) =>
        event.status !== 'cancelled' && meets(event, routine) && whenIs(known, event).day === now.day,
    );
    const [done, booked] = partition(todays, ({ status }) => status === 'done');
    const call = ['finishRoutine', routine];
    if (done.length > 0) return { call, apply() {} };
    if (booked.length > 1) return undefined;
    if (booked[0]) {
      const events = visitsOf(known, 'planned').find((each) => each.includes(booked[0]));
      const apply = markDone(known, events, booked, name, { othersWait: true });
      return { claims: { [booked[0].visit]: 'split' }, call, apply };
    }
    const visit = `${routineKey(routine)} ${now.day}`;
    return {
      claims: { [visit]: 'routine' },
      call,
      apply(yard, id) {
        if (membersOf(yard, visit).length > 0) return;
        yard.visits[visit] = { ...now };
        yard.events[id] = { ...routine, id, visit, status: 'done', done: now, cost: null, isRoutine: true };
      },
    };
  },
};
