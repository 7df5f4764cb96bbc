import { sortBy } from 'es-toolkit/array';
import { bilingual } from '../../common/language';
import { headingKey } from '../../common/spreadsheet';
import { fold } from '../../common/text';
import { InvalidInput } from '../../common/validation';
import { quote } from './cellFault';
import type { Column } from './columns';
import { columnHeaded, type Row } from './header';
import type { HorseFinder } from './horses';
import { LEAVE_OUT, type Ask } from './questions';
import { datesIn, isDate } from './typedDate';
import { meaningOf } from './words';

/** In a column `ofKind` or `ofHorse` the heading says what or who, and each cell gives a date or an amount. */
export type Role = Column | 'ofKind' | 'ofHorse' | typeof LEAVE_OUT;

const CELLS_SAMPLED = 20;
/** Dates that are no care given. */
const NOT_CARE =
  /\b(?:prochaine?s?|next|due|echeance|a faire|a prevoir|avant|naissance|nee?|birth|born|dob|achat|arrivee|total|paye|paid)\b/;
const A_NAME = /^(?:nom|name)$/;
const A_PERSON = /^(?:qui|par|who|by|pro|veto|vet|veterinaire|marechal|farrier)$/;

function sampleOf(rows: readonly Row[], at: number) {
  const sample: string[] = [];
  for (const { cells } of rows) if (cells[at] && sample.push(cells[at]) === CELLS_SAMPLED) break;
  return sample;
}

/** Where two headings could be one column, the better word has it. */
function knownRoles(headings: string[]) {
  const roles: (Role | undefined)[] = headings.map(() => undefined);
  const known = headings.flatMap((heading, at) => {
    const column = columnHeaded(heading);
    return column ? [{ ...column, at }] : [];
  });
  for (const { value, at } of sortBy(known, ['rank'])) {
    const holder = headings[roles.indexOf(value)];
    if (holder === undefined || (value === 'notes' && holder !== headings[at])) roles[at] = value;
    else if (headingKey(holder) === headingKey(headings[at]!))
      throw new InvalidInput(
        bilingual(
          `Two columns are headed “${holder}”.`,
          `Deux colonnes s’appellent «\u00a0${holder}\u00a0».`,
        ),
      );
  }
  return roles;
}

interface Table {
  headings: string[];
  rows: readonly Row[];
  /** Whether the sheet's name or title says which horse it is about. */
  namesHorse: boolean;
}

/** What each column holds. An unknown heading is guessed from its cells, and asked. Null for a table with no dates. */
export function rolesOf({ headings, rows, namesHorse }: Table, horses: HorseFinder, ask: Ask): Role[] | null {
  const roles = knownRoles(headings);
  const has = (...wanted: Role[]) => wanted.some((role) => roles.includes(role));
  const unknown = headings
    .map((heading, at) => ({
      heading,
      at,
      folded: fold(heading),
      sample: roles[at] ? [] : sampleOf(rows, at),
    }))
    .filter(({ sample }) => sample.length > 0);
  type Unknown = (typeof unknown)[number];
  const mostly = ({ sample }: Unknown, test: (cell: string) => unknown) =>
    2 * sample.filter(test).length > sample.length;
  const holdsDates = (column: Unknown) =>
    !NOT_CARE.test(column.folded) && mostly(column, (cell) => datesIn(cell)[0]);
  const certain = new Set<Unknown>();

  function guess(role: Role, fits: (column: Unknown) => unknown) {
    const column = has(role) ? undefined : unknown.find((each) => !roles[each.at] && fits(each));
    if (column) roles[column.at] = role;
  }

  guess('horse', (column) => mostly(column, horses.isHorse) || (!namesHorse && A_NAME.test(column.folded)));
  for (const column of unknown) if (roles[column.at] && A_NAME.test(column.folded)) certain.add(column);
  guess(
    'type',
    (column) =>
      !has('title') &&
      !meaningOf(column.heading) &&
      !horses.isHorse(column.heading) &&
      mostly(column, (cell) => meaningOf(cell)),
  );
  for (const column of unknown.filter(({ at, folded }) => !roles[at] && !NOT_CARE.test(folded))) {
    const isKind = !has('type', 'title') && meaningOf(column.heading);
    const role = horses.isHorse(column.heading) ? !has('horse') && 'ofHorse' : isKind && 'ofKind';
    if (!role || !(has('date') || holdsDates(column))) continue;
    roles[column.at] = role;
    certain.add(column);
  }
  if (has('ofKind') && !has('date'))
    for (const column of unknown) if (column.heading && holdsDates(column)) roles[column.at] ??= 'ofKind';
  if (!has('ofKind', 'ofHorse')) guess('date', (column) => holdsDates(column) && mostly(column, isDate));
  guess('title', ({ heading }) => columnHeaded(heading)?.value === 'type');
  guess('practitioner', ({ folded }) => A_PERSON.test(folded));
  if (!has('date', 'ofKind', 'ofHorse')) return null;

  for (const { heading, folded, at, sample } of unknown.filter((column) => !certain.has(column))) {
    const subject = { about: 'heading', example: quote(sample[0]!) } as const;
    roles[at] = ask(subject, folded || String(at), heading, roles[at] ?? LEAVE_OUT).answer as Role;
  }
  return roles.map((role) => role ?? LEAVE_OUT);
}
