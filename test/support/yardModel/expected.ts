import { uniq, round } from 'es-toolkit';
import {
  all,
  dayOf,
  doneEvents,
  dosesFrom,
  dosesToCatchUp,
  duesOf,
  daysFrom,
  eachDay,
  isOpen,
  isRunning,
  isShown,
  momentOf,
  nameOf,
  paymentsOf,
  plusDays,
  shortageOf,
  stepAt,
  timeAt,
  visitsOf,
  whenIs,
  yardDoses,
} from './yard';

/** Reminders are compared this many days ahead, which any phone has room for. */
export const REMINDER_DAYS = 2;
export const SHEET_DAYS = 7;

export const line = (...parts: unknown[]) => parts.map((part) => part || '-').join(' | ');
const horsesOf = (events) =>
  events
    .map(({ horse }) => horse)
    .sort()
    .join(', ');

export const doseLine = ({ at, horse, product, amount, status }) =>
  line(at, horse, product, status !== 'skipped' && amount, status);

export function totalsOf(spent: [key: string, euros: number][]) {
  const totals = new Map();
  for (const [key, euros] of spent) if (euros) totals.set(key, round((totals.get(key) ?? 0) + euros, 2));
  return [...totals].map((total) => line(...total));
}

function remindersOf(yard, dues, shortages) {
  const today = dayOf(yard.now);
  const lastDay = plusDays(today, REMINDER_DAYS);
  const ofDose = (at: string, { product, amount }) => line(at, product, amount);
  const ofVisits = visitsOf(yard, 'planned').flatMap((events) => {
    const { day, time } = whenIs(yard, events[0]);
    const start = momentOf(`${day} ${time ?? '09:00'}`);
    const leads = events.some(({ reminds }) => reminds) ? [60, 1440] : [];
    return leads.map((minutes) => line(timeAt(start - minutes * 60_000), 'visit', horsesOf(events)));
  });
  const ofDues = dues.flatMap((due) =>
    eachDay(today, lastDay)
      .filter((day) => day > (due.booked.at(-1) ?? ''))
      .filter((day) => day === due.soonFrom || (day >= due.dueOn && daysFrom(due.dueOn, day) % 7 === 0))
      .map((day) => line(`${day} 09:00`, nameOf(due), due.horse)),
  );
  const ofStocks = shortages.flatMap(({ product, lastDoseOn }) =>
    [-14, -7, 0].map((days) => line(`${plusDays(lastDoseOn, days)} 09:00`, 'stock', product)),
  );
  const snoozed = yard.snoozes.flatMap(({ at, doses }) =>
    yardDoses(yard, dayOf(doses[0].at))
      .filter(
        (dose) => isOpen(dose) && doses.some((each) => each.product === dose.product && each.at === dose.at),
      )
      .map((dose) => ofDose(at, dose)),
  );
  const ofDoses = yardDoses(yard, today, lastDay)
    .filter(isOpen)
    .map((dose) => ofDose(dose.at, dose));
  return [...ofVisits, ...uniq(ofDues), ...ofStocks, ...snoozed, ...ofDoses].filter(
    (each: string) => each.slice(0, 16) > yard.now && dayOf(each) <= lastDay,
  );
}

/** What each output should say, as lines in any order. `tray` is the doses that reminders on the screen name. */
export function expectedOf(yard, tray) {
  const today = dayOf(yard.now);
  const dues = duesOf(yard);
  const treatments = all(yard.treatments);
  const booked = visitsOf(yard, 'planned').map((events) => ({ ...whenIs(yard, events[0]), events }));
  const unbooked = dues.filter(({ state }) => state !== 'Planned');
  const toPlan = unbooked.filter(({ isUnconfirmed }) => !isUnconfirmed);
  const done = doneEvents(yard);
  const payments = paymentsOf(yard);
  const shortages = treatments.flatMap((treatment) => {
    const shortage = shortageOf(yard, treatment);
    return shortage ? { ...treatment, ...shortage } : [];
  });

  const visitLine = ({ day, time, events }) =>
    line(day, time, uniq(events.map(nameOf)).sort().join(', '), horsesOf(events));
  const dueLine = (due) => line(due.dueOn, nameOf(due), due.horse, due.state);
  const careLine = (event) => line(event.horse, whenIs(yard, event).day, nameOf(event));
  const stepLine = ({ horse, product }, { amount }) => line(horse, product, amount);

  const given = treatments.flatMap((treatment) =>
    uniq(
      dosesFrom(yard, treatment, treatment.firstDay, today)
        .filter(({ status }) => ['given', 'missed', 'unrecorded'].includes(status))
        .map((dose) => stepLine(treatment, dose)),
    ),
  );
  const toGive = treatments
    .filter((treatment) => isRunning(yard, treatment))
    .flatMap((treatment) =>
      treatment.steps
        .filter(({ from }) => from >= stepAt(treatment, `${today} 23:59`).from)
        .map((step) => stepLine(treatment, step)),
    );

  return {
    'home: needs': [
      ...booked.filter(({ day }) => day <= plusDays(today, 7)).map(visitLine),
      ...toPlan.filter(({ state }) => state === 'Overdue' || state === 'Due soon').map(dueLine),
    ],
    'home: doses': yardDoses(yard, today).map(doseLine),
    'home: to catch up': dosesToCatchUp(yard).map(doseLine),
    'home: low stock': shortages
      .filter(({ lastDoseOn }) => lastDoseOn <= plusDays(today, 14))
      .map(({ product, lastDoseOn }) => line(product, lastDoseOn)),
    agenda: [...booked.map(visitLine), ...toPlan.map(dueLine)],
    reminders: remindersOf(yard, dues, shortages),
    tray: tray.flatMap(({ product, at, hasButtons }) =>
      yardDoses(yard, dayOf(at))
        .filter((dose) => isOpen(dose) && dose.product === product && dose.at === at)
        .map(({ amount }) => line(product, hasButtons && amount)),
    ),
    'health record: routines': dues.map((due) =>
      line(due.horse, nameOf(due), due.lastDoneOn, due.dueOn, due.state, due.booked[0]),
    ),
    'health record: care': done.map(careLine),
    'health record: treatments': [
      ...given,
      ...toGive.filter((step) => !given.includes(step)).map((step) => line(step, 'planned')),
    ],
    'stable sheet: medicines': toGive,
    'stable sheet: visits': uniq(booked.flatMap(({ events }) => events.map(({ horse }) => horse))).flatMap(
      (horse) =>
        booked
          .filter(({ day, events }) => day >= today && horsesOf(events).includes(horse))
          .map(({ day }) => line(horse, day))
          .sort()
          .slice(0, 3),
    ),
    'yard sheet': yardDoses(yard, today, plusDays(today, SHEET_DAYS - 1))
      .filter(({ status }) => status !== 'skipped')
      .map((dose) => doseLine({ ...dose, status: isOpen(dose) ? 'open' : 'given' })),
    'register: treatments': given,
    'register: visits': done.filter(({ kind }) => kind === 'vet' || kind === 'deworming').map(careLine),
    costs: totalsOf([
      ...done.map((event) => [line(event.horse, event.done.day.slice(0, 7)), event.cost]),
      ...payments.flatMap(({ day, amount, horses }) =>
        horses.map((horse) => [line(horse, day.slice(0, 7)), amount / horses.length]),
      ),
    ] as any),
    csv: [
      ...all(yard.events)
        .filter((event) => isShown(yard, event))
        .map((event) => line(careLine(event), event.status, event.cost)),
      ...payments.map(({ horses, day, title, amount }) => line(horses.join(' + '), day, title, null, amount)),
      ...yard.notes.map(({ horse, day, text }) => line(horse, day, text, null, null)),
    ],
    calendar: [
      ...booked.map(visitLine),
      ...unbooked.map((due) => line(due.dueOn, null, `Due: ${nameOf(due)}`, due.horse)),
    ],
  };
}
