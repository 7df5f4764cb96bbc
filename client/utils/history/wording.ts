import type { CareEvent, Disease } from '@licol/domain/care/careEvent';
import { fromCents } from '@licol/domain/common/money';
import type { Treatment } from '@licol/domain/health/treatment';
import type { Measurement, MeasurementKind } from '@licol/domain/history/measurement';
import type { Paper } from '@licol/domain/history/paper';
import type { EntryKind } from '@licol/domain/history/timeline';
import type { Names } from '@licol/domain/history/yard';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';
import type { i18n as I18n } from 'i18next';
import type { Format } from '../format';

export type Wording = ReturnType<typeof createWording>;

/** How records are put into words, the same on screen and on paper. */
export function createWording(i18n: I18n, format: Format, names: Names) {
  const t = i18n.getFixedT(format.language, ['history', 'care', 'health', 'common']);
  const disease = (code: Disease) => t(`care:diseases.${code}`);
  const paper = (kind: Paper['kind']) => t(`papers.kinds.${kind}`);
  return {
    ...names,
    t,
    format,
    disease: memoize(disease),
    paper: memoize(paper),
    kind: memoize((kind: EntryKind) =>
      kind === 'treatment' || kind === 'measurement' || kind === 'paper'
        ? t(`timeline.kinds.${kind}`)
        : t(`care:types.${kind}`),
    ),
    measurement: memoize((kind: MeasurementKind) => t(`measurements.kinds.${kind}`)),
    diseases: ({ diseases }: Pick<CareEvent, 'diseases'>) => diseases.map(disease).join(', '),
    paperTitle: ({ title, kind }: Paper) => title ?? paper(kind),
    cents: (cents: number) => format.money(fromCents(cents)),
    /** A year, or a month given as `YYYY-MM`. */
    period: (period: string) =>
      period.length > 4 ? upperFirst(format.day(`${period}-01`, 'monthYear')) : period,
    reading: ({ kind, value }: Pick<Measurement, 'kind' | 'value'>) =>
      `${format.number(value, 2)}\u00a0${t(`measurements.units.${kind}`)}`,
    dailyDose: ({ dose, times }: Treatment) => t('treatment.daily', { dose, count: times.length }),
    course: ({ firstDay, lastDay }: Treatment) =>
      lastDay
        ? uniq([firstDay, lastDay])
            .map((day) => format.day(day))
            .join(' – ')
        : t('treatment.since', { day: format.day(firstDay) }),
  };
}
