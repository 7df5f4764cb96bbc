import { ageOf } from '@licol/domain/care/age';
import { isKept } from '@licol/domain/care/horse';
import { pregnancyOf } from '@licol/domain/care/pregnancy';
import { seriesOf } from '@licol/domain/history/measurement';
import { compact } from 'es-toolkit/array';
import type { HorseFile } from '../stores/health/horseFile';
import { dotted } from '../utils/dotted';
import type { TreatmentWords } from '../utils/health/treatmentWords';
import { markup, type Content } from './html';
import { facts, page, paragraph, withDetail, type Author } from './page';

export interface CareAuthor extends Author {
  treatment: TreatmentWords;
  now: number;
}

/** What anyone who treats or feeds the horse must know first. */
export function warningsOf({ horse, events }: HorseFile, { t, format }: Author) {
  const pregnancy = isKept(horse) && pregnancyOf(events, format.zone);
  const inFoal =
    pregnancy &&
    dotted(
      t(pregnancy.isConfirmed ? 'care:mare.inFoal' : 'care:mare.covered'),
      t('care:mare.termAbout', { day: format.day(pregnancy.termOn) }),
    );
  return compact([horse.allergies, inFoal]);
}

/** A document that opens with who the horse is and what it must not be given. */
export function horsePage(
  kind: 'healthRecord' | 'stableSheet',
  file: HorseFile,
  author: Author,
  ...body: Content[]
) {
  const { t, format, today } = author;
  const { horse, photo, measurements } = file;
  const warnings = warningsOf(file, author).join('\n');
  const age = ageOf(horse, today);
  const [weight] = seriesOf(measurements, 'weight');
  const subtitle = dotted(
    t(`care:sexes.${horse.sex}`),
    age !== null && t('care:horse.years', { count: age }),
    horse.breed,
    horse.colour,
  );
  return page(
    author,
    { label: t(`${kind}.title`), title: horse.name, subtitle, photo, footnote: t(`${kind}.footnote`) },
    facts([
      [t('care:horse.born'), horse.birthDate ? format.day(horse.birthDate) : horse.birthYear?.toString()],
      [t('columns.microchip'), horse.microchipNumber],
      [t('columns.registry'), horse.registryId],
      [t('columns.ueln'), horse.ueln],
      [t('care:horse.height'), !!horse.heightCm && `${horse.heightCm}\u00a0cm`],
      [
        author.measurement('weight'),
        weight && withDetail(author.reading(weight), format.date(weight.takenAt)),
      ],
    ]),
    warnings &&
      markup`<div class="alert"><p class="label">${t('care:horse.allergies')}</p>${paragraph(warnings)}</div>`,
    body,
  );
}
