import type { CareEvent } from '../../care/careEvent';
import { LANGUAGES, type Language } from '../../common/language';
import { fold } from '../../common/text';

/** The English and French words that an export writes, then the others that an import also takes, best first. */
export type Words<Value extends string> = Record<Value, readonly [en: string, fr: string, others?: string]>;

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const HEADINGS = {
  horse: [
    'Horse',
    'Cheval',
    'horse name, nom du cheval, horses, chevaux, équidé, pony, poney, jument, animal',
  ],
  type: [
    'Type',
    'Soin',
    'type de soin, type of care, care type, care, kind, soins, acte, intervention, prestation, catégorie, category, poste, nature, dépense, expense, quoi, what, événement, event',
  ],
  date: ['Date', 'Date', 'date du soin, dates, day, jour, fait le, quand, when, mois, month'],
  time: ['Time', 'Heure'],
  status: ['Status', 'Statut'],
  practitioner: [
    'Practitioner',
    'Praticien',
    'practitioner name, praticienne, intervenant, professionnel, prestataire',
  ],
  cost: [
    'Cost',
    'Coût',
    'price, prix, amount, montant, tarif, coût TTC, prix TTC, montant TTC, somme, euros',
  ],
  notes: [
    'Notes',
    'Notes',
    'note, comments, comment, remarks, remark, commentaires, commentaire, remarques, remarque, observations, observation, détails, détail',
  ],
  diseases: ['Diseases', 'Maladies', 'disease, maladie, valences'],
  product: ['Product', 'Produit', 'médicament'],
  batch: ['Batch', 'Lot', 'batch number, numéro de lot, n° de lot'],
  zone: ['Time zone', 'Fuseau horaire'],
  title: ['Title', 'Titre', 'libellé, intitulé, désignation, objet, motif, description'],
  value: ['Value', 'Valeur', 'OPG, EPG'],
  unit: ['Unit', 'Unité'],
  id: ['Licol ID', 'Identifiant Licol'],
  weight: ['Weight', 'Poids', 'poids kg, poids en kg, weight kg, kg'],
  temperature: ['Temperature', 'Température', 'temp, T°'],
} as const satisfies Words<string>;

export type Column = keyof typeof HEADINGS;
export type Cells = Record<Column, string>;

export const COLUMNS = Object.keys(HEADINGS) as Column[];
export const NO_CELLS = Object.fromEntries(COLUMNS.map((column) => [column, ''])) as Cells;

export const STATUS_WORDS: Words<CareEvent['status']> = {
  planned: ['Planned', 'Prévu', 'booked, planifié, à faire, à venir'],
  done: ['Done', 'Fait', 'completed, effectué, réalisé, terminé, ok, payé, paid'],
  cancelled: ['Cancelled', 'Annulé', 'canceled'],
};

export const wordIn = (language: Language, words: readonly (string | undefined)[]) =>
  words[LANGUAGES.indexOf(language)]!;

/** What each word stands for, by its folded form, and how far down its list it comes. */
export const meaningsOf = <Value extends string>(words: Words<Value>, keyOf = fold) =>
  new Map(
    (Object.keys(words) as Value[]).flatMap((value) =>
      words[value]
        .join(', ')
        .split(', ')
        .map((word, rank) => [keyOf(word), { value, rank }] as const),
    ),
  );

/** A spreadsheet runs a cell that starts like this, unless an apostrophe is put first. */
export const FORMULA = /^'*[=+\-@]/;
export const withoutFormulaGuard = (cell: string) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
