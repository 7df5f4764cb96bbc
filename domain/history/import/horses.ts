import { groupBy, maxBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { horseSchema, isKept, SEXES, type Horse } from '../../care/horse';
import { bilingual } from '../../common/language';
import { fold } from '../../common/text';
import { CellFault } from './cellFault';
import { importedId } from './ids';
import { LEAVE_OUT, type Ask } from './questions';

const EVERY_HORSE = /^(?:tous|toutes|tous les chevaux|(?:l )?ecurie|troupeau|all|all horses|(?:the )?yard)$/;
const BETWEEN_NAMES = /[,;+&/\n]|\s(?:et|and)\s/i;

const NO_SUCH_HORSE = bilingual(
  'None of your horses has this name. Add the horse, or correct the name.',
  'Aucun de vos chevaux ne porte ce nom. Ajoutez le cheval ou corrigez le nom.',
);
const NAMESAKES = bilingual(
  'Several of your horses have this name. Rename one of them.',
  'Plusieurs de vos chevaux portent ce nom. Renommez l’un d’eux.',
);

export type HorseFinder = ReturnType<typeof horseFinder>;

/** The answer about an unknown name is a horse's id, a sex to add the horse with, or LEAVE_OUT. */
export function horseFinder(horses: readonly Horse[], importId: string, ask: Ask) {
  const byFoldedName = groupBy(horses, ({ name }) => `:${fold(name)}`);
  const keptIds = horses
    .filter(isKept)
    .map(({ id }) => id)
    .sort();
  const added = new Map<string, Omit<Horse, 'createdAt'>>();
  const folded = memoize(fold);

  /** By the exact name, or else without accents and case. */
  const named = memoize((typed: string) => {
    const alike = (typed && byFoldedName[`:${folded(typed)}`]) || [];
    const exact = alike.filter(({ name }) => name === typed);
    return exact.length > 0 ? exact : alike;
  });
  const namesIn = memoize((typed: string) =>
    named(typed).length > 0 || !folded(typed)
      ? [typed]
      : typed
          .split(BETWEEN_NAMES)
          .map((name) => name.trim())
          .filter(Boolean),
  );

  function add(name: string, sex: string) {
    if (!added.has(folded(name))) {
      const { data, error } = horseSchema.safeParse({ name, sex });
      if (error) throw new CellFault('horse', error.issues[0]!.message);
      added.set(folded(name), { ...data, id: importedId(importId, `horse ${folded(name)}`) });
    }
    return added.get(folded(name))!.id;
  }

  function idOf(name: string): string | null {
    const found = named(name);
    if (found.length === 1) return found[0]!.id;
    const { answer } = ask(
      { about: 'horse' },
      folded(name),
      name,
      !name && horses.length === 1 ? horses[0]!.id : undefined,
    );
    if (answer === LEAVE_OUT) return null;
    if (SEXES.some((sex) => sex === answer)) return add(name, answer!);
    if (horses.some(({ id }) => id === answer)) return answer!;
    throw new CellFault('horse', found.length > 1 ? NAMESAKES : NO_SUCH_HORSE);
  }

  const isEveryHorse = (typed: string) => named(typed).length === 0 && EVERY_HORSE.test(folded(typed));

  return {
    keptIds,
    isEveryHorse,
    isHorse: (typed: string) => named(typed).length > 0,
    /** The name of the horse that a title such as "Carnet de soins de Comète" is about. */
    mentionedIn(title: string) {
      const mentions = (text: string, name: string) =>
        !!folded(name) && ` ${fold(text)} `.includes(` ${folded(name)} `);
      const names = horses.map(({ name }) => name).filter((name) => mentions(title, name));
      const longest = maxBy(names, ({ length }) => length);
      return names.every((name) => mentions(longest!, name)) ? longest : undefined;
    },
    /** The horses of a cell. Null stands for one that the owner leaves out. */
    idsOf: (typed: string): (string | null)[] =>
      isEveryHorse(typed) && keptIds.length > 0 ? keptIds : uniq(namesIn(typed)).map(idOf),
    added: () => [...added.values()],
  };
}
