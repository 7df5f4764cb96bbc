import type { CareEvent, Disease } from '@licol/domain/care/careEvent';
import { kindName } from '@licol/domain/care/names';
import { fromCents } from '@licol/domain/common/money';
import type { Day } from '@licol/domain/common/time';
import { episodeDayOf, type Episode } from '@licol/domain/history/episode';
import type { Expense, ExpenseCategory } from '@licol/domain/history/expense';
import type { Measure, MeasurementKind, Reading } from '@licol/domain/history/measurement';
import { CATEGORY_NAMES } from '@licol/domain/history/names';
import type { Paper } from '@licol/domain/history/paper';
import { RECORD_KINDS, type EntryKind } from '@licol/domain/history/timeline';
import type { Names } from '@licol/domain/history/yard';
import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';
import type { i18n as I18n } from 'i18next';
import type { Format } from '../format';
import { treatmentWords } from '../health/treatmentWords';

export type Wording = ReturnType<typeof createWording>;

type RecordKind = (typeof RECORD_KINDS)[number];
const isRecordKind = (kind: EntryKind): kind is RecordKind => RECORD_KINDS.includes(kind as RecordKind);

/** How records are put into words, the same on screen and on paper. */
export function createWording(i18n: I18n, format: Format, names: Names) {
  const t = i18n.getFixedT(format.language, ['history', 'care', 'health', 'common']);
  const disease = (code: Disease) => t(`care:diseases.${code}`);
  const treatments = treatmentWords(i18n, format);
  const paper = (kind: Paper['kind']) => t(`papers.kinds.${kind}`);
  const measurement = memoize((kind: MeasurementKind) => t(`measurements.kinds.${kind}`));
  const category = (code: ExpenseCategory) => CATEGORY_NAMES[format.language][code];
  const readingUnit = ({ kind, unit }: Measure) =>
    kind === 'other' ? (unit ?? '') : t(`measurements.units.${kind}`);
  return {
    ...names,
    t,
    format,
    disease: memoize(disease),
    paper: memoize(paper),
    kind: memoize((kind: EntryKind) =>
      isRecordKind(kind) ? t(`timeline.kinds.${kind}`) : kindName(kind, format.language),
    ),
    measurement,
    category,
    readingUnit,
    readingName: ({ kind, name }: Measure) => (kind === 'other' && name) || measurement(kind),
    horseOrYard: (record: { horseId: string | null }) =>
      record.horseId ? names.horse(record) : t('expenses.yard'),
    expenseTitle: (expense: Expense) => expense.title ?? category(expense.category),
    episodeSpan: ({ startedOn, endedOn }: Episode) =>
      endedOn
        ? uniq([startedOn, endedOn])
            .map((day) => format.day(day))
            .join(' – ')
        : t('episodes.since', { day: format.day(startedOn) }),
    episodeDay(episode: Episode, day: Day) {
      const number = episodeDayOf(episode, day);
      return number ? t('episodes.day', { number }) : '';
    },
    doses: treatments.summary,
    course: treatments.period,
    diseases: ({ diseases }: Pick<CareEvent, 'diseases'>) => diseases.map(disease).join(', '),
    paperTitle: ({ title, kind }: Paper) => title ?? paper(kind),
    cents: (cents: number) => format.money(fromCents(cents)),
    /** A year, or a month given as `YYYY-MM`. */
    period: (period: string) =>
      period.length > 4 ? upperFirst(format.day(`${period}-01`, 'monthYear')) : period,
    reading: (reading: Reading) => `${format.number(reading.value, 3)}\u00a0${readingUnit(reading)}`.trim(),
  };
}
