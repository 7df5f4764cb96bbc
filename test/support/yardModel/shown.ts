import { agendaOf, needsOf } from '@licol/domain/care/agenda';
import { timeOfEvent } from '@licol/domain/care/careEvent';
import { bookedCare } from '@licol/domain/care/log';
import { careName, routineName } from '@licol/domain/care/names';
import { doseStatus } from '@licol/domain/health/doses';
import { stockLevel } from '@licol/domain/health/stock';
import { costsByYear } from '@licol/domain/history/costs';
import { uniq } from 'es-toolkit';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { tickReaders } from '../../../client/stores/health/doses';
import { keysIn } from '../../../client/stores/health/reminderNotice';
import { tasksAt } from '../../../client/stores/health/tasks';
import { calendarFile, listsOf, spreadsheetFile } from '../../../client/stores/history/exports';
import { printsOf, tablesOf } from '../prints';
import { doseLine, line, REMINDER_DAYS, SHEET_DAYS, totalsOf } from './expected';
import { dayOf, HORSES, plusDays, timeAt, ZONE } from './yard';

const printedDay = (words?: string) =>
  /\d/.test(words ?? '') && new Date(`${words.split(' · ')[0]} UTC`).toISOString().slice(0, 10);

const amountsIn = ({ title, body }) =>
  [...`${title} ${body}`.matchAll(/(Drug #\d+).*?([\d.]+ ml)/g)].map(([, product, amount]) =>
    line(product, amount),
  );

export const calendarLines = (text: string) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((entry) => {
    const { startDate, summary } = new ICAL.Event(entry);
    const start = startDate.isDate ? startDate.toString() : timeAt(startDate.toUnixTime() * 1000);
    const [names, horses] = summary.split(' · ');
    return line(dayOf(start), start.slice(11), names.split(', ').sort().join(', '), horses);
  });

function onScreens({ app, today, horseId, horseName, treatments, dosesOn, missed }) {
  const { records, i18n } = app.stores;
  const { dues } = tasksAt(records, app.now(), ZONE);
  const agenda = agendaOf(bookedCare(records.list('careEvents'), records.list('horses')), dues, ZONE);

  function rowLines({ day, visit, due: group }: any) {
    const sorted = (read) => uniq(visit.events.map(read)).sort().join(', ');
    if (visit) {
      const horses = visit.events
        .map((event) => horseName(event.horseId))
        .sort()
        .join(', ');
      return line(
        day,
        timeOfEvent(visit.lead, ZONE),
        sorted((event) => careName(event, 'en')),
        horses,
      );
    }
    const name = routineName(group.first.routine, 'en');
    return group.horseIds.map((id) => {
      const { dueOn } = dues.find(
        ({ routine }) =>
          routine.horseId === id && routine.kind === group.kinds[0] && routine.title === group.care.title,
      );
      const isInRange = dueOn >= day && dueOn <= group.lastDueOn;
      return line(isInRange && dueOn, name, horseName(id), i18n.t(`care:states.${group.first.state}`));
    });
  }
  const slotLine = (dose) =>
    doseLine({
      at: `${dose.day} ${dose.time}`,
      horse: horseName(dose.treatment.horseId),
      product: dose.treatment.product,
      amount: dose.step.dose,
      status: doseStatus(dose, app.now(), ZONE),
    });
  const careOf = (id: string) => records.where('careEvents', 'horseId', id);
  const spending = { ...listsOf(records, ['horses', 'expenses']), careOf };

  return {
    'home: needs': needsOf(agenda, today(), Infinity).shown.flatMap(rowLines),
    'home: doses': dosesOn(today()).map(slotLine),
    'home: to catch up': missed().map(slotLine),
    'home: low stock': treatments().flatMap((treatment) => {
      const level = stockLevel(treatment, tickReaders(records).ticksOf(treatment), app.now(), ZONE);
      return level && level.state !== 'enough'
        ? line(treatment.product, level.lastDoseOn ?? level.shortOn)
        : [];
    }),
    agenda: agenda.flatMap(rowLines),
    costs: totalsOf(
      HORSES.flatMap((horse) =>
        [...costsByYear(spending, today(), ZONE, horseId(horse)).values()]
          .flatMap(({ byMonth }) => [...byMonth])
          .map(([month, cents]): any => [line(horse, month), cents / 100]),
      ),
    ),
  };
}

function inReminders({ app, today, dosesInTray }) {
  const ahead = app.phone
    .getState()
    .scheduled.map((notice) => ({ ...notice, at: timeAt(notice.at), kind: keysIn(notice)[0]?.[0] }))
    .filter(({ at }) => dayOf(at) <= plusDays(today(), REMINDER_DAYS));
  const linesOf = (kind: string, read) =>
    ahead.flatMap((notice) =>
      notice.kind === kind ? read(notice).map((each) => line(notice.at, each)) : [],
    );
  const dueLines = ({ title, body }) =>
    (title === 'Care to book' ? body.split('\n') : [title]).flatMap((each) => {
      const [name, horses] = each.split(' · ');
      return horses.split(', ').map((horse) => line(name, horse));
    });
  return {
    reminders: [
      ...linesOf('visit', ({ title }) => [line('visit', title.split(' · ')[1])]),
      ...linesOf('stock', ({ title }) => [line('stock', title.split(' · ')[0])]),
      ...linesOf('dose', amountsIn),
      ...uniq(linesOf('due', dueLines)),
    ],
    tray: dosesInTray().flatMap((notice) =>
      notice.hasButtons ? amountsIn(notice) : notice.doses.map(({ product }) => line(product, null)),
    ),
  };
}

function onPaper({ app, today, horseId, inYard }) {
  const prints = printsOf(app, tablesOf);
  const [records, sheets] = [prints.healthRecord, prints.stableSheet].map((print) =>
    HORSES.map((horse) => print(horseId(horse))),
  );
  const under = (pages, heading: string, read) =>
    pages.flatMap((page, index) => (page[heading] ?? []).map((row) => line(HORSES[index], ...read(row))));
  const register = prints.register(today().slice(0, 4));
  const lastDay = plusDays(today(), SHEET_DAYS - 1);
  const week: any = Object.values(prints.yardSheet({ horseIds: inYard(), firstDay: today(), lastDay })).at(
    -1,
  );

  return {
    'health record: routines': under(records, 'Routine care', ([[name], [last], [next], [standing]]) => {
      const [state, booked] = standing.split(' · ');
      return [name, printedDay(last), printedDay(next), state, printedDay(booked)];
    }),
    'health record: care': under(records, 'Visits and care', ([[day], [name]]) => [printedDay(day), name]),
    'health record: treatments': under(records, 'Treatments', ([[product], [regimen], [, detail]]) => [
      product,
      regimen.split(', ')[0],
      ...(detail === app.stores.i18n.t('health:print.notYetGiven') ? ['planned'] : []),
    ]),
    'stable sheet: medicines': under(sheets, 'Medicines to give', ([[product], [amount]]) => [
      product,
      amount,
    ]),
    'stable sheet: visits': under(sheets, 'Next visits', ([[when]]) => [printedDay(when)]),
    'yard sheet': week
      .filter((row) => row.length === SHEET_DAYS + 2)
      .flatMap(([[horse], [name, detail], ...boxes]) => {
        const [product, amount] = name.split(' · ');
        return boxes.flatMap(([box], index) => {
          const at = `${plusDays(today(), index)} ${detail.slice(0, 5)}`;
          return box === '–'
            ? []
            : doseLine({ at, horse, product, amount, status: box === '✓' ? 'given' : 'open' });
        });
      }),
    'register: treatments': register.Treatments.map(([, [horse], [product], [regimen]]) =>
      line(horse, product, regimen.split(', ')[0]),
    ),
    'register: visits': register['Vet visits, vaccinations and worming'].map(([[day], [horse], [name]]) =>
      line(horse, printedDay(day), name),
    ),
  };
}

function inFiles({ app }) {
  const scope = { language: 'en' as const, zone: ZONE, now: app.now() };
  const { data } = Papa.parse<any>(spreadsheetFile(app.stores.records, scope), {
    header: true,
    skipEmptyLines: true,
  });
  return {
    csv: data.map(({ Horse, Date: day, Type, Title, Status, Cost, Notes }) =>
      line(Horse, day, Title || (Status ? Type : Notes), Status.toLowerCase(), Number(Cost)),
    ),
    calendar: calendarLines(calendarFile(app.stores.records, scope).text),
  };
}

/** What a phone's outputs say, in the lines of `expectedOf`. */
export const shownOn = (phone) => ({
  ...onScreens(phone),
  ...inReminders(phone),
  ...onPaper(phone),
  ...inFiles(phone),
});
