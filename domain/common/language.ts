export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const SEPARATOR = '\u001f';

/** Both wordings in one string, since zod issues and errors carry a string and don't know their reader. */
export function bilingual(en: string, fr: string): string {
  return [en, fr].map((wording) => wording.replaceAll(SEPARATOR, ' ')).join(SEPARATOR);
}

export function inLanguage(message: string, language: Language): string {
  return message.split(SEPARATOR)[LANGUAGES.indexOf(language)] ?? message;
}

/** French says "1er mars", which Intl does not. */
export const withFirstOfMonth = (date: string, language: Language) =>
  language === 'fr' ? date.replace(/\b1\b/, '1er') : date;
