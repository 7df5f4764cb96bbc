import type { Language } from '@licol/domain/common/language';
import { deburr } from 'es-toolkit/string';
import { createInstance, type i18n as I18n } from 'i18next';
import { en, fr } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** In French wording, `{{name, de}}` gives "de Comète" or "d’Hermès". */
const ELIDED_WORDS = ['de', 'que'];

/** The h of a name is taken as mute. A y is a vowel only before a consonant: "d’Ysée", but "de Yann". */
const elide = (word: string, name: string) =>
  /^(h?[aeiou]|h?y[^aeiou])/i.test(deburr(name)) ? `${word.slice(0, -1)}’${name}` : `${word} ${name}`;

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // Translations go into Text, never into HTML, so there is nothing to escape.
  void i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { en, fr },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const word of ELIDED_WORDS) i18n.services.formatter!.add(word, (name) => elide(word, String(name)));
  return i18n;
}

export const languageOf = (i18n: I18n) => i18n.language as Language;
