import { withdrawalEnd, type Treatment } from '@licol/domain/health/treatment';
import { registerOf, type RegisterSources } from '@licol/domain/history/register';
import { page, paragraph, section, table, withDetail, type Author } from './page';
import { dotted } from '../dotted';

export function registerPages(sources: RegisterSources, year: string, author: Author) {
  const { t, format } = author;
  const { horses, treatments, visits } = registerOf(sources, year, format.zone);
  const nothing = paragraph(t('register.nothing'));

  function withdrawal(treatment: Treatment) {
    const { withdrawalDays: count } = treatment;
    const end = withdrawalEnd(treatment);
    return count !== null && withDetail(t('register.days', { count }), end && `→\u00a0${format.day(end)}`);
  }

  const identities = table(author, horses, [
    ['horse', 36, ({ name, sex, breed }) => withDetail(name, dotted(t(`care:sexes.${sex}`), breed))],
    ['registry', 20, (horse) => horse.registryId],
    ['microchip', 22, (horse) => horse.microchipNumber],
    ['ueln', 22, (horse) => horse.ueln],
  ]);
  const given = table(author, treatments, [
    [
      'firstAndLastDay',
      15,
      ({ firstDay, lastDay }) =>
        withDetail(format.day(firstDay), lastDay ? format.day(lastDay) : t('register.ongoing')),
    ],
    ['horse', 14, author.horse],
    ['productAndPrescription', 19, ({ product, prescription }) => withDetail(product, prescription)],
    ['doseAndRoute', 22, (each) => withDetail(author.dailyDose(each), t(`health:routes.${each.route}`))],
    ['withdrawal', 16, withdrawal],
    ['givenBy', 14, ({ givenBy }) => givenBy],
  ]);
  const seen = table(author, visits, [
    ['date', 15, (event) => format.date(event.scheduledAt)],
    ['horse', 14, author.horse],
    ['care', 25, (event) => withDetail(author.kind(event.type), dotted(author.diseases(event), event.notes))],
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
    section(t('register.treatments'), given || nothing),
    section(t('register.visits'), seen || nothing),
  );
}
