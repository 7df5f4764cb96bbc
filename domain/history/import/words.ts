import { uniq, uniqBy } from 'es-toolkit/array';
import { CARE_KINDS, type CareKind, type Disease } from '../../care/careEvent';
import { KIND_NAMES } from '../../care/names';
import { LANGUAGES, type Language } from '../../common/language';
import { fold } from '../../common/text';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../expense';
import type { MeasurementKind } from '../measurement';
import { CATEGORY_NAMES } from '../names';
import { meaningsOf, wordIn, type Words } from './columns';

type Noted = `reading:${MeasurementKind}` | 'journal';

/** What a row becomes. */
export type Meaning = CareKind | `expense:${ExpenseCategory}` | Noted;

const NOTED_NAMES: Words<Noted> = {
  'reading:weight': ['Weight', 'Poids'],
  'reading:temperature': ['Temperature', 'Température'],
  'reading:egg_count': ['Eggs per gram', 'Œufs par gramme'],
  'reading:other': ['Reading', 'Mesure'],
  journal: ['Journal', 'Journal'],
};

export const DISEASE_WORDS: Words<Disease> = {
  influenza: ['Influenza', 'Grippe', 'flu, antigrippal'],
  ehv: ['EHV', 'Rhinopneumonie', 'rhinopneumonitis, rhino, herpes'],
  tetanus: ['Tetanus', 'Tétanos', 'tet, antitétanique'],
  rabies: ['Rabies', 'Rage', 'antirabique'],
  west_nile: ['West Nile', 'West Nile', 'Nil occidental'],
  strangles: ['Strangles', 'Gourme'],
};

export const categoryOf = (meaning: Meaning) =>
  meaning.startsWith('expense:') ? (meaning.slice(8) as ExpenseCategory) : null;
export const readingKindOf = (meaning: Meaning) =>
  meaning.startsWith('reading:') ? (meaning.slice(8) as MeasurementKind) : null;

/** The word that an export writes. */
export function meaningName(meaning: Meaning, language: Language) {
  if (meaning in NOTED_NAMES) return wordIn(language, NOTED_NAMES[meaning as Noted]);
  const category = categoryOf(meaning);
  return category ? CATEGORY_NAMES[language][category] : KIND_NAMES[language][meaning as CareKind];
}

const MEANINGS: Meaning[] = [
  ...CARE_KINDS,
  ...EXPENSE_CATEGORIES.map((category) => `expense:${category}` as const),
  ...(Object.keys(NOTED_NAMES) as Noted[]),
];

/** Our own names and codes, which say no more than the kind does. */
const OUR_WORDS = new Map<string, Meaning>([
  ['marechal ferrant', 'farrier'],
  ['autre', 'other'],
  ...MEANINGS.flatMap((meaning) =>
    [meaning, ...LANGUAGES.map((language) => meaningName(meaning, language))].map(
      (word) => [fold(word), meaning] as const,
    ),
  ),
]);

/** Whole words, folded. A final * stands for any ending. */
const anyOf = (words: string, flags?: string) =>
  new RegExp(`\\b(?:${words.replaceAll('*', '\\w*').replaceAll(', ', '|')})\\b`, flags);

const WORMERS =
  'equest, pramox, eqvalan, equimax, eraquell, furexel, noromectin*, hippomectin, bimectine, divamectin, panacur, strongid, ivermectin*, moxidectin*, pyrantel, praziquantel, fenbendazole';

/** The first that a text mentions wins: "vaccin par le véto" is a vaccination, and "rappel dentiste" is not. */
const CLUES = (
  [
    ['expense:insurance', 'assurance*, mutuelle, insurance'],
    ['egg_count', 'copro*, egg count*, worm count*, fec, crottin*, opg'],
    ['vaccination', 'vaccin*, vacc, jab*'],
    ['deworming', `vermif*, worm*, deworm*, ${WORMERS}`],
    ['dentist', 'dentist*, dentaire*, dent, dents, dental, teeth, tooth'],
    ['osteopath', 'osteo, osteopath*'],
    [
      'farrier',
      'marechal*, mf, ferrure*, ferrage, ferre, ferree, referr*, deferr*, fer, fers, parage*, pareur, pareuse, podolog*, farrier*, shoe*, shod, trim, trimming, trimmer',
    ],
    [
      'vet',
      'veto, veterina*, vet, vets, clinique, clinic, prise de sang, bilan sanguin, blood test, radio, radios, radiographie*, x ray*, echo, echographie*, infiltration*, colique*, colic, boiterie, lameness, suture*, castration',
    ],
    ['expense:board', 'pension*, board, boarding, livery'],
    [
      'expense:feed',
      'foin*, paille, enrubanne, granule*, floconne*, aliment*, nourriture, cereales, orge, avoine, luzerne, cmv, complement*, pierre a sel, copeaux, litiere, hay, haylage, straw, feed, supplement*, bedding, shavings',
    ],
    [
      'expense:tack',
      'materiel, sellerie, sellier, selle, filet, bridon, mors, licol, couverture*, tapis, guetres, tack, saddle*, bridle, rug, rugs, headcollar',
    ],
    ['expense:transport', 'transport*, van, camion, trailer'],
    ['expense:shows', 'engagement*, licence, entry fee*, entries'],
    ['expense:lessons', '^cours, lecon*, stage, coach*, lesson*'],
    ['reading:weight', 'poids, pesee, weight, weigh*'],
    ['reading:temperature', 'temperature'],
    ['show', 'concours, cso, cce, competition, show'],
    ['covering', 'saillie, insemination, covering'],
    ['foaling', 'poulinage, foaling'],
    ['vaccination', 'rappel*, booster*, primo*'],
    [
      'other',
      'shiatsu, massage*, masso*, kine*, physio*, acupunct*, chiropra*, reiki, balneo*, tonte, clipping, autres, divers',
    ],
  ] satisfies [Meaning, string][]
).map(([meaning, words]) => ({ meaning, pattern: anyOf(words) }));

const DISEASE_NAMED = meaningsOf(DISEASE_WORDS);
const DISEASE = anyOf([...DISEASE_NAMED.keys()].join(', '), 'g');
const FLU_AND_TETANUS = anyOf('gt, tg, g t', 'g');
const FILLER = anyOf('et, and, la, le, contre, equine, annuel*, annual, injection*, dose, \\d*', 'g');
const WORMER = anyOf(WORMERS, 'i');
const JOINED = /\s*[+&]\s*|\s(?:et|and)\s/i;

/** The diseases that a text names, and whether it says anything else. */
export function diseasesIn(typed: string) {
  const folded = fold(typed).replace(FLU_AND_TETANUS, 'grippe tetanos');
  return {
    diseases: uniq((folded.match(DISEASE) ?? []).map((word) => DISEASE_NAMED.get(word)!.value)),
    saysMore: folded.replace(DISEASE, '').replace(FILLER, '').trim() !== '',
  };
}

/** "Equest Pramox" in "vermifuge (Equest Pramox)". */
export function wormerIn(typed: string) {
  const start = typed.search(WORMER);
  return start < 0
    ? ''
    : typed
        .slice(start, start + 60)
        .split(/[,;()+\n]/)[0]!
        .trim();
}

export const isOurWord = (typed: string) => OUR_WORDS.has(fold(typed));

/** Null when the words are unknown. Only our own export says "Échographie" for a pregnancy scan alone. */
export function meaningOf(typed: string, isOurExport = false): Meaning | null {
  const folded = fold(typed);
  const ours = OUR_WORDS.get(folded);
  if (ours && (isOurExport || ours !== 'scan')) return ours;
  const clue = CLUES.find(({ pattern }) => pattern.test(folded));
  if (clue) return clue.meaning;
  // "Grippe" alone is its vaccine, and "suspicion de gourme" is not.
  const { diseases, saysMore } = diseasesIn(typed);
  return diseases.length > 0 && !saysMore ? 'vaccination' : null;
}

const MEETS_A_ROUTINE: (Meaning | null)[] = [
  'vaccination',
  'deworming',
  'egg_count',
  'farrier',
  'dentist',
  'osteopath',
];

/** "Vaccin + vermifuge" is two cares, since each meets its own routine. "Parage + fers" is one. */
export function caresIn(typed: string): string[] {
  const parts = typed.split(JOINED).map((words) => ({ words, meaning: meaningOf(words) }));
  const kinds = uniqBy(parts, ({ meaning }) => meaning);
  if (kinds.length < 2 || !kinds.every(({ meaning }) => MEETS_A_ROUTINE.includes(meaning))) return [typed];
  return kinds.map((kind) =>
    parts
      .filter(({ meaning }) => meaning === kind.meaning)
      .map(({ words }) => words)
      .join(' + '),
  );
}
