import { CARE_TYPES } from '@licol/domain/care/careEvent';
import { horseSchema, SEXES, type Horse } from '@licol/domain/care/horse';
import { EXPENSE_CATEGORIES } from '@licol/domain/history/expense';
import { quote } from '@licol/domain/history/import/cellFault';
import { HEADINGS, wordIn, type Column } from '@licol/domain/history/import/columns';
import { ADD_TOO, SAME_CARE } from '@licol/domain/history/import/plan';
import { LEAVE_OUT, type Question } from '@licol/domain/history/import/questions';
import { DATE_ORDERS } from '@licol/domain/history/import/typedDate';
import { meaningName, type Meaning } from '@licol/domain/history/import/words';
import type { history } from '../../locales/en/history';
import { byName } from '../byName';
import { dotted } from '../dotted';
import type { Wording } from './wording';

const COLUMNS: Column[] = [
  'notes',
  'horse',
  'type',
  'date',
  'cost',
  'practitioner',
  'title',
  'product',
  'weight',
  'value',
];
const MEANINGS: Meaning[] = [
  ...CARE_TYPES,
  'egg_count',
  'show',
  ...EXPENSE_CATEGORIES.map((category) => `expense:${category}` as const),
  'reading:weight',
  'reading:other',
  'journal',
];

/** A question of the import's preview, with its possible answers. One about a cell has none: the value is typed. */
export function questionWords(question: Question, horses: readonly Horse[], wording: Wording) {
  const { t, format } = wording;
  const typed = quote(question.typed);
  const rows = t('import.rows', { count: question.rows });
  const heading = (column: Column) => wordIn(format.language, HEADINGS[column]);
  const fixed = (...values: (keyof typeof history.import.answers)[]) =>
    values.map((value) => ({ value: value as string, label: t(`import.answers.${value}`) }));

  switch (question.about) {
    case 'horse':
      return {
        title: t(typed ? 'import.ask.horse' : 'import.ask.noHorse', { typed }),
        detail: rows,
        options: [
          ...(horseSchema.shape.name.safeParse(question.typed).success ? fixed(...SEXES) : []),
          ...byName(horses).map(({ id, name }) => ({ value: id, label: name })),
          ...fixed(LEAVE_OUT),
        ],
      };
    case 'heading':
      return {
        title: t(typed ? 'import.ask.heading' : 'import.ask.noHeading', { typed }),
        detail: t('import.example', { example: question.example }),
        options: [
          ...COLUMNS.map((value) => ({ value, label: heading(value) })),
          ...fixed('ofKind', 'ofHorse', LEAVE_OUT),
        ],
      };
    case 'word':
      return {
        title: t(typed ? 'import.ask.word' : 'import.ask.noWord', { typed }),
        detail: rows,
        options: [
          ...MEANINGS.map((value) => ({ value, label: meaningName(value, format.language) })),
          ...fixed(LEAVE_OUT),
        ],
      };
    case 'dateOrder':
      return {
        title: t('import.ask.dateOrder', { typed }),
        detail: t('import.sameOrder'),
        options: DATE_ORDERS.map((value, index) => ({ value, label: format.day(question.days[index]!) })),
      };
    case 'likeness': {
      const costs = { cost: format.money(question.cost), loggedCost: format.money(question.loggedCost) };
      return {
        title: t('import.ask.likeness', { typed }),
        detail: dotted(wording.horse(question), format.day(question.day), t('import.likeness', costs)),
        options: fixed(SAME_CARE, ADD_TOO),
      };
    }
    case 'cell':
      return {
        title: t(typed ? 'import.ask.cell' : 'import.ask.noCell', {
          typed,
          column: heading(question.column),
        }),
        detail: dotted(question.row, question.rows > 1 && rows),
        options: [],
      };
  }
}
