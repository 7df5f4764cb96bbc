import { dayOf } from '@licol/domain/common/time';
import type { HorseFile } from '../../stores/history/horseFile';
import { horsePage } from './horsePage';
import { markup } from './html';
import { facts, paragraph, section, table, withDetail, type Author } from './page';
import { dotted } from '../dotted';

const VISITS_SHOWN = 3;
const LINES_IN_A_COLUMN = 8;
const LINE_TO_FILL = markup`<span class="blank"></span>`;

function instructions(text: string | null | undefined) {
  if (!text) return Array.from({ length: LINES_IN_A_COLUMN }, () => LINE_TO_FILL);
  const isLongList = text.split('\n').length > LINES_IN_A_COLUMN;
  return markup`<div class="${isLongList && 'columns'}">${paragraph(text)}</div>`;
}

/** One page for the stable door: who to call, what to give and who is coming. */
export function stableSheet(file: HorseFile, author: Author) {
  const { t, format, today, owner } = author;
  const { sheet, vet, farrier } = file;
  const current = file.treatments.filter(({ lastDay }) => !lastDay || lastDay >= today);
  const coming = file.events
    .filter(({ status, scheduledAt }) => status === 'planned' && dayOf(scheduledAt, format.zone) >= today)
    .reverse()
    .slice(0, VISITS_SHOWN);

  const contacts = facts([
    [t('stableSheet.owner'), withDetail(sheet?.phone ?? LINE_TO_FILL, owner)],
    [t('care:trades.vet'), withDetail(vet?.phone ?? LINE_TO_FILL, vet?.name)],
    [t('care:trades.farrier'), withDetail(farrier?.phone ?? LINE_TO_FILL, farrier?.name)],
  ]);
  const medicines = table(author, current, [
    ['product', 28, ({ product, notes }) => withDetail(product, notes)],
    ['dose', 22, ({ dose, route }) => withDetail(dose, t(`health:routes.${route}`))],
    ['times', 19, ({ times }) => times.join(', ')],
    ['period', 31, author.course],
  ]);
  const visits = table(author, coming, [
    ['date', 28, ({ scheduledAt }) => dotted(format.date(scheduledAt), format.time(scheduledAt))],
    ['care', 41, (event) => dotted(author.kind(event.type), author.diseases(event))],
    ['practitioner', 31, author.practitioner],
  ]);
  return horsePage(
    'stableSheet',
    file,
    author,
    section(t('stableSheet.contacts'), markup`<div class="contacts">${contacts}</div>`),
    section(t('stableSheet.medicines'), medicines || paragraph(t('stableSheet.noMedicine'))),
    section(t('stableSheet.instructions'), instructions(sheet?.instructions)),
    section(t('stableSheet.visits'), visits),
  );
}
