import { bilingual } from './language';
import { fold } from './text';
import { InvalidInput } from './validation';

export const SEPARATORS = [',', ';', '\t', '|'];
/** Excel saves every row of a column that was formatted to its end. */
export const MAX_EMPTY_ROWS = 2 ** 20;

export const BAD_QUOTES = bilingual(
  'A quotation mark is not closed, or has text after it.',
  'Un guillemet n’est pas refermé, ou est suivi de texte.',
);
export const TOO_MANY_CELLS = bilingual(
  'This row has more cells than there are headings.',
  'Cette ligne a plus de cellules qu’il n’y a d’en-têtes.',
);
export const tooLong = (maxRows: number) =>
  new InvalidInput(
    bilingual(
      `This file has more than ${maxRows} rows. Split it.`,
      `Ce fichier dépasse ${maxRows} lignes. Scindez-le.`,
    ),
  );

/** "Coût (€)" is the heading "cout". */
export const headingKey = (cell: string) => fold(cell.replace(/[([].*|[€£]/g, '')).replaceAll(' ', '');
