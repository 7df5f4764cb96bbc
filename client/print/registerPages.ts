import { kindOf } from '@licol/domain/care/careEvent';
import { kindName } from '@licol/domain/care/names';
import { withdrawalEnd } from '@licol/domain/health/given';
import type { Treatment } from '@licol/domain/health/steps';
import { registerOf, type RegisterSources } from '@licol/domain/history/register';
import { dotted } from '../utils/dotted';
import { eventWords } from './carerParts';
import type { CareAuthor } from './horsePage';
import { page, paragraph, section, table, withDetail } from './page';

export function registerPages(sources: RegisterSources, year: string, author: CareAuthor) {
  const { t, format, treatment: words } = author;
  const { day, name } = eventWords(author);
  const { horses, given, visits } = registerOf(sources, year, author.now, format.zone);
  const nothing = paragraph(t('register.nothing'));

  function withdrawal({ treatment }: { treatment: Treatment }) {
    const { withdrawalDays: count } = treatment;
    const end = withdrawalEnd(treatment, sources.ticksOf(treatment));
    return count !== null && withDetail(t('register.days', { count }), end && `→\u00a0${format.day(end)}`);
  }

  const identities = table(author, horses, [
    ['horse', 36, (horse) => withDetail(horse.name, dotted(t(`care:sexes.${horse.sex}`), horse.breed))],
    ['registry', 20, (horse) => horse.registryId],
    ['microchip', 22, (horse) => horse.microchipNumber],
    ['ueln', 22, (horse) => horse.ueln],
  ]);
  const treatments = table(author, given, [
    [
      'firstAndLastDay',
      17,
      ({ firstDay, lastDay }) =>
        withDetail(format.day(firstDay), lastDay ? format.day(lastDay) : t('register.ongoing')),
    ],
    ['horse', 12, author.horse],
    ['productAndPrescription', 19, ({ treatment }) => withDetail(treatment.product, treatment.prescription)],
    [
      'doseAndRoute',
      22,
      (each) => withDetail(words.regimen(each.step), dotted(words.route(each.treatment), words.tally(each))),
    ],
    ['withdrawal', 16, withdrawal],
    ['givenBy', 14, ({ treatment }) => treatment.givenBy],
  ]);
  const seen = table(author, visits, [
    ['date', 17, day],
    ['horse', 12, author.horse],
    [
      'care',
      25,
      (event) =>
        withDetail(
          name(event),
          dotted(
            event.title && kindName(kindOf(event), format.language),
            author.diseases(event),
            event.notes,
          ),
        ),
    ],
    ['productAndBatch', 16, ({ product, batch }) => withDetail(product, batch)],
    ['practitioner', 16, author.practitioner],
    ['signature', 14, () => null],
  ]);
  return page(
    author,
    {
      label: t('register.title'),
      title: t('register.heading', { year }),
      subtitle: t('register.keeper', { name: author.owner }),
      footnote: t('register.footnote'),
    },
    section(t('register.horses'), identities),
    section(t('register.treatments'), treatments || nothing),
    section(t('register.visits'), seen || nothing),
  );
}
