import { memoize } from 'es-toolkit/function';
import { fold } from '../../common/text';
import type { Cells } from './columns';
import { LEAVE_OUT, type Ask } from './questions';
import { caresIn, isOurWord, meaningOf, type Meaning } from './words';

const LONGEST_TITLE = 120;

/** One thing that a row tells of. */
export interface RowSubject {
  meaning: Meaning;
  words: string;
  /** The owner's words, unless they only repeat the kind's name. */
  title: string | null;
  notes: string;
}

function subjectOf(meaning: Meaning, words: string, title: string, notes: string): RowSubject {
  if (title.length <= LONGEST_TITLE) return { meaning, words, title: title || null, notes };
  const start = title.slice(0, LONGEST_TITLE - 1).replace(/[\ud800-\udbff]$/, '');
  return { meaning, words, title: `${start}…`, notes: `${title}\n${notes}` };
}

/** Makes the function that says what a row is about. The answer about unknown words is a Meaning, or LEAVE_OUT. */
export function subjectReader(ask: Ask) {
  const exported = memoize((words: string) => meaningOf(words, true));
  const read = memoize((words: string) => {
    const meaning = meaningOf(words);
    return {
      words,
      meaning,
      folded: fold(words),
      title: isOurWord(words) && meaning === exported(words) ? '' : words,
    };
  });
  const partsOf = memoize((words: string) =>
    (words.length > LONGEST_TITLE ? [words] : caresIn(words)).map(read),
  );

  return ({ id, type, title, product, notes, cost, value, weight, temperature }: Cells): RowSubject[] => {
    const ours = id && exported(type);
    if (ours) return [subjectOf(ours, type, title || (isOurWord(type) ? '' : type), notes)];

    const words = type || title || product;
    if (!words && (weight || temperature))
      return [subjectOf(weight ? 'reading:weight' : 'reading:temperature', '', '', notes)];
    if (!words && notes && !cost && !value) return [subjectOf('journal', '', '', notes)];

    return partsOf(words || notes).flatMap((part) => {
      const meaning =
        part.meaning ??
        read(title).meaning ??
        read(product).meaning ??
        ask({ about: 'word' }, part.folded, part.words, 'other').answer;
      if (meaning === LEAVE_OUT) return [];
      const bothTitles =
        type && title && part.title ? `${part.title} · ${title}` : (type && title) || part.title;
      return [subjectOf(meaning as Meaning, part.words, bothTitles, words ? notes : '')];
    });
  };
}
