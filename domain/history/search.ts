import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { fold } from '../common/text';

const ACCENTED_LETTERS = range(0xc0, 0x180).map((code) => String.fromCharCode(code));
const LOOSE_ACCENT = '[\\u0300-\\u036f]?';

/**
 * A pattern for each word, which finds it whatever its accents, ligatures and case.
 * Widening the few words typed is far quicker than folding years of notes.
 */
export function searchPatterns(query: string): RegExp[] {
  const spellings = groupBy([...ACCENTED_LETTERS, ...query], (letter) => fold(letter));
  const letter = (plain: string) => `[${plain}${spellings[plain]?.join('') ?? ''}]${LOOSE_ACCENT}`;
  const widen = (part: string) =>
    part.length === 1 ? letter(part) : `(?:${part.replace(/./g, letter)}|${spellings[part]!.join('|')})`;
  return fold(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => new RegExp(word.replace(/oe|ae|ss|./g, widen), 'i'));
}
