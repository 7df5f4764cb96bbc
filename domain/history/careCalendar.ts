import { compact, uniq } from 'es-toolkit/array';
import ICAL from 'ical.js';
import { dayOfEvent, leadsOf, momentOfEvent } from '../care/careEvent';
import { duesOf } from '../care/due';
import { bookedCare } from '../care/log';
import { careName, routineName } from '../care/names';
import type { Routine } from '../care/routine';
import { groupVisits, type Visit } from '../care/visit';
import type { Language } from '../common/language';
import { addToDay, dayOf, MINUTE, momentAt, toInstant, type Day } from '../common/time';
import type { CompetitionProfile } from '../health/competitionProfile';
import { namesIn, type CareLog, type Names } from './yard';

const VISIT_LENGTH = 'PT1H';
const REFRESH_EVERY = 'PT1H';
const DUE = { en: 'Due:', fr: 'À prévoir :' };
/** iCalendar text may hold no control character but a tab or an escaped line feed. */
const CONTROL_CHARACTERS = /\r\n|[\0-\b\v-\x1f\x7f]/g;

export interface CalendarSources extends CareLog {
  routines: readonly Routine[];
  competitionProfiles: readonly CompetitionProfile[];
}

interface CalendarOptions {
  language: Language;
  zone: string;
  now: number;
  /** A feed has no notes, since its address may get out, and no alarms, since the app gives its own. */
  as: 'file' | 'feed';
}

const text = (name: string, value: string) => [name, {}, 'text', value.replace(CONTROL_CHARACTERS, '\n')];
const time = (name: string, instant: string) => [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
const duration = (name: string, value: string) => [name, {}, 'duration', value];
const extension = (name: string, value: string) => [name, {}, 'unknown', value];
const wholeDay = (day: Day) => [
  ['dtstart', {}, 'date', day],
  ['dtend', {}, 'date', addToDay(day, { days: 1 })],
];

function visitEntry({ lead, events }: Visit, names: Names, { language, zone, as }: CalendarOptions) {
  const isFile = as === 'file';
  const day = dayOfEvent(lead, zone);
  const title = uniq(events.map((event) => careName(event, language))).join(', ');
  const summary = `${title} · ${events.map(names.horse).sort().join(', ')}`;
  const details = uniq(compact([names.practitioner(lead), ...events.map(({ notes }) => isFile && notes)]));
  // A calendar counts an all-day entry's alarms from midnight.
  const sinceStart = lead.allDay ? (momentOfEvent(lead, zone) - momentAt(day, '00:00', zone)) / MINUTE : 0;
  const alarm = (minutesAhead: number) => [
    text('action', 'DISPLAY'),
    text('description', summary),
    duration('trigger', `${minutesAhead < 0 ? '' : '-'}PT${Math.abs(minutesAhead)}M`),
  ];
  return {
    properties: [
      text('uid', lead.id),
      ...(lead.allDay
        ? wholeDay(day)
        : [time('dtstart', lead.scheduledAt), duration('duration', VISIT_LENGTH)]),
      text('summary', summary),
      text('description', details.join('\n')),
    ],
    alarms: isFile ? uniq(leadsOf(lead)).map((minutes) => ['valarm', alarm(minutes - sinceStart), []]) : [],
  };
}

/** The booked visits and the due days of what is not booked, as iCalendar text. */
export function careCalendar(sources: CalendarSources, options: CalendarOptions) {
  const { horses, careEvents: events, routines, competitionProfiles: profiles } = sources;
  const { language, zone, now } = options;
  const names = namesIn(sources);
  const visits = groupVisits(bookedCare(events, horses)).map((visit) => visitEntry(visit, names, options));
  const dueDays = duesOf({ horses, routines, events, profiles }, dayOf(now, zone), zone)
    .filter(({ booking, state }) => !booking && state !== 'unknown')
    .map(({ routine, dueOn }) => ({
      properties: [
        text('uid', routine.id),
        ...wholeDay(dueOn),
        text('summary', `${DUE[language]} ${routineName(routine, language)} · ${names.horse(routine)}`),
        text('transp', 'TRANSPARENT'),
      ],
      alarms: [],
    }));

  const stamp = time('dtstamp', toInstant(now));
  const entries = [...visits, ...dueDays].map(({ properties, alarms }) => [
    'vevent',
    [stamp, ...properties],
    alarms,
  ]);
  const heading = [
    text('version', '2.0'),
    text('prodid', '-//Licol//Care//EN'),
    extension('x-wr-calname', 'Licol'),
    extension('x-published-ttl', REFRESH_EVERY),
    duration('refresh-interval', REFRESH_EVERY),
  ];
  return { isEmpty: entries.length === 0, text: ICAL.stringify(['vcalendar', heading, entries]) };
}
