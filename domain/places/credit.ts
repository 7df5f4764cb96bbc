import type { Language } from '../common/language';

export const RIDERS_CREDIT = 'Licol riders';

const PHRASES: Record<Language, string>[] = [
  { en: 'OpenStreetMap contributors', fr: 'contributeurs OpenStreetMap' },
  { en: 'compiled by', fr: 'compilé par' },
  { en: 'Public domain', fr: 'Domaine public' },
  { en: 'French Ministry of Sport', fr: 'Ministère des Sports' },
  { en: ': French postcodes', fr: '\u00a0: codes postaux' },
  { en: RIDERS_CREDIT, fr: 'Cavaliers Licol' },
];

/** A credit or a licence in the rider's language. Names stay as their owners write them. */
export const creditIn = (credit: string, language: Language) =>
  PHRASES.reduce(
    (text, phrase) => text.replaceAll(phrase[language === 'fr' ? 'en' : 'fr'], phrase[language]),
    credit,
  );
