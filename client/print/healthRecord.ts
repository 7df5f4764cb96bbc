import { kindOf, type CareEvent } from '@licol/domain/care/careEvent';
import { doneCare } from '@licol/domain/care/log';
import { kindName, routineName } from '@licol/domain/care/names';
import { spacedPhone } from '@licol/domain/common/phone';
import { givenSteps } from '@licol/domain/health/given';
import { allSeriesOf, readingsOf } from '@licol/domain/history/measurement';
import { compact, partition } from 'es-toolkit/array';
import type { HorseFile } from '../stores/health/horseFile';
import { dotted } from '../utils/dotted';
import { eventWords, stepsToGive } from './carerParts';
import { horsePage, type CareAuthor } from './horsePage';
import { paragraph, section, table, withDetail } from './page';
import { rationSections } from './stableSheet';

const READINGS_OF_EACH_KIND = 6;

/** What is planned, marked as such, and then what was given, newest first. */
function treatmentTable(file: HorseFile, author: CareAuthor) {
  const { t, format, now, today, treatment: words } = author;
  const given = file.treatments.flatMap((treatment) => {
    const ticks = file.ticksOf(treatment);
    return givenSteps(treatment, ticks, now, format.zone)
      .map((each) => {
        const { step, lastDay } = each;
        const until =
          !lastDay && step.lastDay && t('health:print.plannedUntil', { day: format.day(step.lastDay) });
        return { treatment, step, days: words.days(each, today), detail: dotted(words.tally(each), until) };
      })
      .reverse();
  });
  const planned = stepsToGive(file, today)
    .filter(({ step }) => !given.some((each) => each.step === step))
    .map((each) => ({ ...each, days: words.days(each.step), detail: t('health:print.notYetGiven') }))
    .reverse();
  return table(
    author,
    [...planned, ...given],
    [
      ['product', 34, ({ treatment }) => withDetail(treatment.product, treatment.notes)],
      ['dailyDose', 35, ({ treatment, step }) => withDetail(words.regimen(step), words.route(treatment))],
      ['period', 31, ({ days, detail }) => withDetail(days, detail)],
    ],
  );
}

/** For a new vet or a buyer, so it leaves the costs out. */
export function healthRecord(file: HorseFile, author: CareAuthor) {
  const { t, format } = author;
  const { day, name: nameOf } = eventWords(author);
  const done = doneCare(file.events).filter(({ subtype }) => subtype !== 'show');
  const [vaccinations, otherCare] = partition(done, ({ type }) => type === 'vaccination');
  const detailOf = (event: CareEvent) =>
    dotted(
      event.title && kindOf(event) !== 'other' && kindName(kindOf(event), format.language),
      event.product,
      event.eggsPerGram !== null && t('health:print.eggsPerGram', { eggs: format.number(event.eggsPerGram) }),
    );
  const readings = allSeriesOf(readingsOf(file.measurements, file.events)).flatMap((series) =>
    series.slice(0, READINGS_OF_EACH_KIND),
  );

  const sections = {
    notes: paragraph(file.horse.notes),
    routines: table(author, file.dues, [
      ['care', 34, ({ routine }) => routineName(routine, format.language)],
      ['lastDone', 20, ({ lastDoneOn }) => (lastDoneOn ? format.day(lastDoneOn) : '—')],
      ['nextDue', 20, ({ dueOn, state }) => (state === 'unknown' ? '—' : format.day(dueOn))],
      ['state', 26, ({ state, booking }) => dotted(t(`care:states.${state}`), booking && day(booking))],
    ]),
    vaccinations: table(author, vaccinations, [
      ['date', 18, day],
      ['diseases', 27, (event) => withDetail(author.diseases(event), dotted(event.title, event.notes))],
      ['product', 20, (event) => event.product],
      ['batch', 13, (event) => event.batch],
      ['practitioner', 22, author.practitioner],
    ]),
    treatments: treatmentTable(file, author),
    care: table(author, otherCare, [
      ['date', 18, day],
      ['care', 24, (event) => withDetail(nameOf(event), detailOf(event))],
      ['notes', 36, (event) => event.notes],
      ['practitioner', 22, author.practitioner],
    ]),
    measurements: table(author, readings, [
      ['date', 18, ({ takenAt }) => format.date(takenAt)],
      ['measurement', 18, author.readingName],
      ['value', 18, author.reading],
      ['notes', 46, ({ notes }) => notes],
    ]),
    practitioners: table(author, compact([file.vet, file.farrier]), [
      ['practitioner', 34, ({ name, trade }) => withDetail(name, t(`care:trades.${trade}`))],
      ['contact', 66, ({ phone, email }) => dotted(phone && spacedPhone(phone), email)],
    ]),
  };
  const names = Object.keys(sections) as (keyof typeof sections)[];
  return horsePage(
    'healthRecord',
    file,
    author,
    names.map((name) => section(t(`healthRecord.${name}`), sections[name])),
    rationSections(file, author),
  );
}
