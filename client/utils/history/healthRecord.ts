import { MEASUREMENT_KINDS, seriesOf } from '@licol/domain/history/measurement';
import { compact, partition } from 'es-toolkit/array';
import type { HorseFile } from '../../stores/history/horseFile';
import { horsePage } from './horsePage';
import { paragraph, section, table, withDetail, type Author } from './page';
import { dotted } from '../dotted';

const READINGS_OF_EACH_KIND = 6;

/** For a new vet or a buyer, so it leaves the costs out. */
export function healthRecord(file: HorseFile, author: Author) {
  const { t, format } = author;
  const done = file.events.filter(({ status }) => status === 'done');
  const [vaccinations, otherCare] = partition(done, ({ type }) => type === 'vaccination');
  const readings = MEASUREMENT_KINDS.flatMap((kind) =>
    seriesOf(file.measurements, kind).slice(0, READINGS_OF_EACH_KIND),
  );

  const sections = {
    notes: paragraph(file.horse.notes),
    routines: table(author, file.dues, [
      ['care', 34, ({ routine }) => t(`care:kinds.${routine.kind}`)],
      ['lastDone', 20, ({ lastDone }) => (lastDone ? format.date(lastDone.scheduledAt) : '—')],
      ['nextDue', 20, ({ dueOn }) => format.day(dueOn)],
      [
        'state',
        26,
        ({ state, booking }) =>
          dotted(t(`care:states.${state}`), booking && format.date(booking.scheduledAt)),
      ],
    ]),
    vaccinations: table(author, vaccinations, [
      ['date', 16, (event) => format.date(event.scheduledAt)],
      ['diseases', 29, (event) => withDetail(author.diseases(event), event.notes)],
      ['product', 20, (event) => event.product],
      ['batch', 13, (event) => event.batch],
      ['practitioner', 22, author.practitioner],
    ]),
    treatments: table(author, file.treatments, [
      ['product', 34, ({ product, notes }) => withDetail(product, notes)],
      ['dailyDose', 35, (each) => withDetail(author.dailyDose(each), t(`health:routes.${each.route}`))],
      ['period', 31, author.course],
    ]),
    care: table(author, otherCare, [
      ['date', 16, (event) => format.date(event.scheduledAt)],
      ['care', 18, (event) => withDetail(author.kind(event.type), event.product)],
      ['notes', 44, (event) => event.notes],
      ['practitioner', 22, author.practitioner],
    ]),
    measurements: table(author, readings, [
      ['date', 16, ({ takenAt }) => format.date(takenAt)],
      ['measurement', 18, ({ kind }) => author.measurement(kind)],
      ['value', 18, author.reading],
      ['notes', 48, ({ notes }) => notes],
    ]),
    practitioners: table(author, compact([file.vet, file.farrier]), [
      ['practitioner', 34, ({ name, trade }) => withDetail(name, t(`care:trades.${trade}`))],
      ['contact', 66, ({ phone, email }) => dotted(phone, email)],
    ]),
  };
  const names = Object.keys(sections) as (keyof typeof sections)[];
  return horsePage(
    'healthRecord',
    file,
    author,
    names.map((name) => section(t(`healthRecord.${name}`), sections[name])),
  );
}
