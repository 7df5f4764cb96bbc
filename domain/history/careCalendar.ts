import { compact, uniq } from 'es-toolkit/array';
import ICAL from 'ical.js';
import { leadsOf, type CareType } from '../care/careEvent';
import { groupVisits } from '../care/visit';
import { toInstant } from '../common/time';
import { namesIn, type Yard } from './yard';

const VISIT_LENGTH = 'PT1H';
/** iCalendar text may hold no control character but a tab or an escaped line feed. */
const CONTROL_CHARACTERS = /\r\n|[\0-\b\v-\x1f\x7f]/g;

const text = (name: string, value: string) => [name, {}, 'text', value.replace(CONTROL_CHARACTERS, '\n')];
const time = (name: string, instant: string) => [name, {}, 'date-time', `${instant.slice(0, 19)}Z`];
const duration = (name: string, value: string) => [name, {}, 'duration', value];

/** The booked visits as an .ics file: one entry a visit, with its reminders. */
export function careCalendar(yard: Yard, labelOf: (type: CareType) => string, now: number): string {
  const names = namesIn(yard);
  const visits = groupVisits(yard.careEvents.filter(({ status }) => status === 'planned')).map(
    ({ lead, events }) => {
      const summary = `${labelOf(lead.type)} · ${events.map(names.horse).sort().join(', ')}`;
      const details = uniq(compact([names.practitioner(lead), ...events.map(({ notes }) => notes)]));
      const alarms = uniq(leadsOf(lead)).map((minutes) => [
        'valarm',
        [text('action', 'DISPLAY'), text('description', summary), duration('trigger', `-PT${minutes}M`)],
        [],
      ]);
      const properties = [
        text('uid', lead.id),
        time('dtstamp', toInstant(now)),
        time('dtstart', lead.scheduledAt),
        duration('duration', VISIT_LENGTH),
        text('summary', summary),
        text('description', details.join('\n')),
      ];
      return ['vevent', properties, alarms];
    },
  );
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Licol//Care//EN')],
    visits,
  ]);
}
