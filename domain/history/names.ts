import type { Language } from '../common/language';
import type { ExpenseCategory } from './expense';

/** Here and not with the screens' wording, since the spreadsheet writes them and the import reads them. */
export const CATEGORY_NAMES: Record<Language, Record<ExpenseCategory, string>> = {
  en: {
    board: 'Board',
    feed: 'Feed, bedding',
    insurance: 'Insurance',
    tack: 'Tack',
    shows: 'Show fees',
    lessons: 'Lessons',
    transport: 'Transport',
    other: 'Other expense',
  },
  fr: {
    board: 'Pension',
    feed: 'Aliment, litière',
    insurance: 'Assurance',
    tack: 'Matériel',
    shows: 'Engagements',
    lessons: 'Cours',
    transport: 'Transport',
    other: 'Autre dépense',
  },
};
