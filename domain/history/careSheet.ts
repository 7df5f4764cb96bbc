import type { CareEvent, CareType, Disease } from '../care/careEvent';
import { LANGUAGES, type Language } from '../common/language';
import { fold } from '../common/text';

/** The English and French words that an export writes, then the others that an import also takes. */
export type Words<Value extends string> = Record<Value, readonly [en: string, fr: string, ...string[]]>;

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const HEADINGS = {
  horse: ['Horse', 'Cheval', 'horse name', 'nom du cheval', 'équidé', 'pony', 'poney', 'animal'],
  type: ['Type', 'Soin', 'type de soin', 'type of care', 'care type', 'care', 'kind', 'soins', 'acte'],
  date: ['Date', 'Date', 'date du soin', 'day', 'jour'],
  time: ['Time', 'Heure'],
  status: ['Status', 'Statut'],
  practitioner: [
    'Practitioner',
    'Praticien',
    'practitioner name',
    'praticienne',
    'intervenant',
    'professionnel',
  ],
  cost: [
    'Cost',
    'Coût',
    'price',
    'prix',
    'amount',
    'montant',
    'tarif',
    'coût TTC',
    'prix TTC',
    'montant TTC',
  ],
  notes: [
    'Notes',
    'Notes',
    'note',
    'comments',
    'comment',
    'commentaires',
    'commentaire',
    'remarques',
    'remarque',
    'observations',
  ],
  diseases: ['Diseases', 'Maladies', 'disease', 'maladie', 'valences'],
  product: ['Product', 'Produit'],
  batch: ['Batch', 'Lot', 'batch number', 'numéro de lot', 'n° de lot'],
  zone: ['Time zone', 'Fuseau horaire'],
} as const satisfies Words<string>;

export type CareColumn = keyof typeof HEADINGS;
export type CareCells = Record<CareColumn, string>;

export const TYPE_WORDS: Words<CareType> = {
  vet: ['Vet', 'Vétérinaire', 'véto', 'veterinarian', 'veterinary', 'vet visit', 'visite vétérinaire'],
  farrier: [
    'Farrier',
    'Maréchal-ferrant',
    'maréchal',
    'maréchalerie',
    'ferrure',
    'ferrage',
    'parage',
    'pareur',
    'shoeing',
    'trim',
    'trimming',
  ],
  osteopath: ['Osteopath', 'Ostéopathe', 'ostéo', 'osteopathy', 'ostéopathie'],
  dentist: ['Dentist', 'Dentiste', 'dentiste équin', 'dentisterie', 'dents', 'dental', 'teeth'],
  vaccination: [
    'Vaccination',
    'Vaccination',
    'vaccin',
    'vaccins',
    'vaccine',
    'rappel',
    'rappel vaccin',
    'booster',
  ],
  deworming: [
    'Worming',
    'Vermifuge',
    'deworming',
    'wormer',
    'dewormer',
    'vermifugation',
    'coproscopie',
    'egg count',
  ],
  other: ['Other', 'Autre', 'autres', 'divers'],
};

export const STATUS_WORDS: Words<CareEvent['status']> = {
  planned: ['Booked', 'Prévu', 'planned', 'planifié', 'à faire'],
  done: ['Done', 'Fait', 'completed', 'effectué', 'réalisé', 'terminé'],
  cancelled: ['Cancelled', 'Annulé', 'canceled'],
};

export const DISEASE_WORDS: Words<Disease> = {
  influenza: ['Influenza', 'Grippe', 'flu'],
  ehv: ['EHV', 'Rhinopneumonie', 'rhinopneumonitis', 'rhino', 'herpes'],
  tetanus: ['Tetanus', 'Tétanos', 'tet'],
  rabies: ['Rabies', 'Rage'],
  west_nile: ['West Nile', 'West Nile', 'Nil occidental'],
  strangles: ['Strangles', 'Gourme'],
};

export const wordIn = (language: Language, words: readonly string[]) => words[LANGUAGES.indexOf(language)]!;

/** What each word stands for, by its folded form. */
export const meaningsOf = <Value extends string>(words: Words<Value>) =>
  new Map(
    (Object.keys(words) as Value[]).flatMap((value) => words[value].map((word) => [fold(word), value])),
  );

/** A spreadsheet runs a cell that starts like this, unless an apostrophe is put first. */
export const FORMULA = /^'*[=+\-@]/;
export const withoutFormulaGuard = (cell: string) =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
