import { dayOfEvent } from '@licol/domain/care/careEvent';
import { groupVisits } from '@licol/domain/care/visit';
import { daysBetween, type Day } from '@licol/domain/common/time';
import { MEALS, rationsFrom } from '@licol/domain/health/ration';
import { plusDays, WEEKDAYS, weekdayOf } from '@licol/domain/health/schedule';
import { choresOf, type Chore, type YardSheet } from '@licol/domain/health/yardSheet';
import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { HorseFile } from '../stores/health/horseFile';
import { dotted } from '../utils/dotted';
import { eventWords, stepsToGive, visitsFrom, whoToCall } from './carerParts';
import { warningsOf, type CareAuthor } from './horsePage';
import { markup } from './html';
import { page, section, table, withDetail } from './page';

const CELLS = {
  open: markup`<td><span class="box"></span></td>`,
  given: markup`<td><span class="box">✓</span></td>`,
  skipped: markup`<td class="off">–</td>`,
};

function weekOfChores(files: HorseFile[], days: Day[], { t, treatment: words }: CareAuthor) {
  const describe = ({ feed, dose }: Chore) =>
    dose
      ? withDetail(
          markup`<b>${dotted(dose.treatment.product, dose.step.dose)}</b>`,
          dotted(dose.time, words.route(dose.treatment), dose.treatment.notes),
        )
      : feed;
  const rows = files.flatMap((file) =>
    choresOf(file, days).map((chore) => ({
      meal: chore.meal,
      row: markup`<tr><td>${file.horse.name}</td><td>${describe(chore)}</td>${days.map((day) => CELLS[chore.days.get(day) ?? 'skipped'])}</tr>`,
    })),
  );
  const rounds = MEALS.map((meal) => {
    const own = rows.filter((each) => each.meal === meal).map(({ row }) => row);
    const heading = markup`<tr class="round"><td colspan="${String(days.length + 2)}">${t(`health:ration.parts.${meal}`)}</td></tr>`;
    return own.length > 0 && [heading, own];
  });
  const headings = days.map(
    (day) =>
      markup`<th class="day">${words.weekday(weekdayOf(day))}<b>${String(Number(day.slice(8)))}</b></th>`,
  );
  return section(
    words.days({ firstDay: days[0]!, lastDay: days.at(-1)! }),
    markup`<table class="chores">
      <thead><tr><th style="width: 17%">${t('columns.horse')}</th><th>${t('health:yardSheet.toGive')}</th>${headings}</tr></thead>
      <tbody>${rounds}<tr><td colspan="2">${t('health:yardSheet.check')}</td>${days.map(() => CELLS.open)}</tr></tbody>
    </table>`,
  );
}

/** What holds for a horse all day: warnings, forage, medicines for when they are needed, the owner's instructions. */
function standingNotes(file: HorseFile, { firstDay, lastDay }: YardSheet, author: CareAuthor) {
  const { t, treatment: words } = author;
  const line = (label: string, text: string | null | undefined) =>
    text && markup`<p><b>${label}</b> · ${text}</p>`;
  const from = (day: Day) => day > firstDay && words.days({ firstDay: day, lastDay: null });
  return [
    markup`<div class="warning">${line(t('care:horse.allergies'), dotted(...warningsOf(file, author)))}</div>`,
    rationsFrom(file.rations, firstDay, lastDay).map((ration) =>
      line(dotted(t('health:ration.title'), from(ration.firstDay)), dotted(ration.forage, ration.notes)),
    ),
    stepsToGive(file, firstDay)
      .filter(({ step }) => step.schedule.kind === 'needed' && step.firstDay <= lastDay)
      .map(({ treatment, step }) =>
        line(
          treatment.product,
          dotted(words.regimen(step), step.lastDay ? words.days(step) : from(step.firstDay), treatment.notes),
        ),
      ),
    file.sheet?.instructions,
  ];
}

/** For whoever minds the yard: each round's meals and doses, with a box for each day. */
export function yardSheet(files: HorseFile[], sheet: YardSheet, author: CareAuthor) {
  const { t, format } = author;
  const { firstDay, lastDay } = sheet;
  const event = eventWords(author);
  const days = range(daysBetween(firstDay, lastDay) + 1).map((index) => plusDays(firstDay, index));
  const booked = files
    .flatMap((file) => visitsFrom(file, firstDay, format.zone))
    .filter((each) => dayOfEvent(each, format.zone) <= lastDay);

  const horses = table(author, files, [
    ['horse', 24, ({ horse }) => withDetail(horse.name, dotted(t(`care:sexes.${horse.sex}`), horse.colour))],
    ['notes', 76, (file) => standingNotes(file, sheet, author)],
  ]);
  const visits = table(author, groupVisits(booked), [
    ['date', 24, ({ lead }) => dotted(event.day(lead), event.time(lead))],
    ['care', 28, ({ lead }) => event.nameAndDiseases(lead)],
    ['horse', 26, ({ events }) => events.map(author.horse).join(', ')],
    ['practitioner', 22, ({ lead }) => author.practitioner(lead)],
  ]);
  return page(
    author,
    {
      label: t('health:yardSheet.title'),
      title: t('health:yardSheet.days', { first: format.day(firstDay, 'short'), last: format.day(lastDay) }),
      subtitle: files.map(({ horse }) => horse.name).join(', '),
      footnote: t('stableSheet.footnote'),
    },
    whoToCall(files, sheet.phone, author),
    section(t('health:yardSheet.horses'), horses),
    section(t('stableSheet.visits'), visits),
    chunk(days, WEEKDAYS.length).map(
      (week) => markup`<div class="week">${weekOfChores(files, week, author)}</div>`,
    ),
  );
}
