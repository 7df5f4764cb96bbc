import type { Language } from '@licol/domain/common/language';
import { createInstance, type i18n as I18n } from 'i18next';
import { en, fr } from '../locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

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
  return i18n;
}

export const languageOf = (i18n: I18n) => i18n.language as Language;
