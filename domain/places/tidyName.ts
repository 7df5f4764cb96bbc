import { capitalize } from 'es-toolkit/string';
import { fold } from '../common/text';

export const LEGAL_FORMS =
  'earl ei eirl eurl gaec sarl sas sasu sc scea sce scm scp selarl selas seleurl'.split(' ');
export const SMALL_WORDS = 'a au aux d de des du en et l la le les sous sur'.split(' ');

const LEADING_FORM = new RegExp(`^(${LEGAL_FORMS.join('|')}) (?!(de|du|des|d)\\b)`, 'i');
const ACCENTED = new Map(
  'écurie écuries école équestre équitation équin équine vétérinaire vétérinaires maréchal maréchalerie ostéopathe ostéopathie allée'
    .split(' ')
    .map((word) => [fold(word), word]),
);

/** Registers write in capitals, with no accents. A name that has a small letter is left as its owner wrote it. */
export function tidyName(typed: string): string {
  const name = typed.replace(/\s+/g, ' ').trim();
  if (name !== name.toUpperCase()) return name;
  return name.replace(LEADING_FORM, '').replace(/[^\s'’(),."/-]+/g, (word, at: number) => {
    const small = word.toLowerCase();
    if (at > 0 && SMALL_WORDS.includes(small)) return small;
    const isInitials = !/[aeiouy]/.test(fold(word)) && !['st', 'dr', 'bd'].includes(small);
    return isInitials || LEGAL_FORMS.includes(small) ? word : capitalize(ACCENTED.get(small) ?? small);
  });
}
