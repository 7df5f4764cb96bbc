import { RATION_PARTS, rationsFrom } from '@licol/domain/health/ration';
import type { HorseFile } from '../stores/health/horseFile';
import { dotted } from '../utils/dotted';
import { eventWords, LINE_TO_FILL, stepsToGive, visitsFrom, whoToCall } from './carerParts';
import { horsePage, type CareAuthor } from './horsePage';
import { markup } from './html';
import { facts, paragraph, section, table, withDetail } from './page';

const VISITS_SHOWN = 3;
const LINES_IN_A_COLUMN = 8;

function instructions(text: string | null | undefined, linesToFill: number) {
  if (!text) return Array.from({ length: linesToFill }, () => LINE_TO_FILL);
  const isLongList = text.split('\n').length > LINES_IN_A_COLUMN;
  return markup`<div class="${isLongList && 'columns'}">${paragraph(text)}</div>`;
}

/** Today's ration, and any that is to replace it. */
export const rationSections = ({ rations }: HorseFile, { t, format, today }: CareAuthor) =>
  rationsFrom(rations, today).map((ration) =>
    section(
      t('health:ration.from', { day: format.day(ration.firstDay) }),
      markup`<div class="ration">${facts(RATION_PARTS.map((part) => [t(`health:ration.parts.${part}`), ration[part]]))}</div>`,
    ),
  );

/** One page for the stable door: who to call, what to give and who is coming. */
export function stableSheet(file: HorseFile, author: CareAuthor) {
  const { t, format, today, treatment: words } = author;
  const event = eventWords(author);
  const rations = rationSections(file, author);

  const medicines = table(author, stepsToGive(file, today), [
    ['product', 28, ({ treatment }) => withDetail(treatment.product, treatment.notes)],
    ['dose', 22, ({ treatment, step }) => withDetail(step.dose, words.route(treatment))],
    ['times', 19, ({ step }) => withDetail(step.times.join(', '), words.rhythm(step.schedule))],
    ['period', 31, ({ step }) => withDetail(words.days(step), words.nextDays(step, today))],
  ]);
  const visits = table(author, visitsFrom(file, today, format.zone).slice(0, VISITS_SHOWN), [
    ['date', 28, (each) => dotted(event.day(each), event.time(each))],
    ['care', 41, event.nameAndDiseases],
    ['practitioner', 31, author.practitioner],
  ]);
  return horsePage(
    'stableSheet',
    file,
    author,
    whoToCall([file], file.sheet?.phone, author),
    section(t('stableSheet.medicines'), medicines || paragraph(t('stableSheet.noMedicine'))),
    rations,
    section(
      t('stableSheet.instructions'),
      instructions(file.sheet?.instructions, LINES_IN_A_COLUMN / (rations.length > 0 ? 2 : 1)),
    ),
    section(t('stableSheet.visits'), visits),
  );
}
