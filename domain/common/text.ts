import { deburr } from 'es-toolkit/string';

/** Text as a search compares it: no accents, ligatures, case or punctuation. */
export const fold = (text: string): string =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~’‘«»–—]+/g, ' ')
    .trim();
