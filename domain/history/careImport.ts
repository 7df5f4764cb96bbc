import { countBy, groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { CareEvent } from '../care/careEvent';
import { bilingual, type Language } from '../common/language';
import { readSpreadsheet } from '../common/spreadsheet';
import { fold } from '../common/text';
import { dayOf } from '../common/time';
import { InvalidInput } from '../common/validation';
import { careRowReader, cellFault } from './careRow';
import { HEADINGS, MAX_IMPORT_ROWS, withoutFormulaGuard, type CareCells } from './careSheet';
import { dateOrderOf } from './dateOrder';
import { readDate, type DateOrder } from './typedDate';
import { namesIn, type Yard } from './yard';

export type ImportedEvent = Omit<CareEvent, 'id' | 'createdAt'>;
export type CareSheet = ReturnType<typeof readCareSheet>;
export type ImportPlan = ReturnType<typeof planCareImport>;

interface ImportOptions {
  language: Language;
  zone: string;
  now: number;
  /** Replaces the language's order. */
  dateOrder?: DateOrder | null;
}

const TOTAL = /^(?:grand |sous.|sub.?)?tota(?:l|ls|ux)\b/i;
const NO_SUCH_HORSE = bilingual(
  'None of your horses has this name. Add the horse, or correct the name.',
  'Aucun de vos chevaux ne porte ce nom. Ajoutez le cheval ou corrigez le nom.',
);
const NAMESAKES = bilingual(
  'Several of your horses have this name. Rename one of them.',
  'Plusieurs de vos chevaux portent ce nom. Renommez l’un d’eux.',
);

export const readCareSheet = (bytes: Uint8Array) =>
  readSpreadsheet(bytes, {
    headings: HEADINGS,
    required: ['horse', 'type', 'date'],
    maxRows: MAX_IMPORT_ROWS,
  });

/** The sum under a table is no care. */
const isTotal = ({ horse, type, date, practitioner, notes }: CareCells) =>
  [horse, type, date].every((cell) => !cell || TOTAL.test(cell)) &&
  [horse, type, date, practitioner, notes].some((cell) => TOTAL.test(cell));

/** Finds by the exact name, or else without accents and case. */
function finderByName<Item extends { name: string }>(items: readonly Item[]) {
  const byFoldedName = groupBy(items, ({ name }) => `:${fold(name)}`);
  return memoize((typed: string) => {
    const alike = (typed && byFoldedName[`:${fold(typed)}`]) || [];
    const exact = alike.filter(({ name }) => name === typed);
    return exact.length > 0 ? exact : alike;
  });
}

/** Works out what a sheet adds to the yard, and stores nothing. */
export function planCareImport(
  { rows }: CareSheet,
  yard: Yard,
  { language, zone, now, dateOrder }: ImportOptions,
) {
  const today = dayOf(now, zone);
  const dateOf = memoize((typed: string) => readDate(typed, Number(today.slice(0, 4))));
  const { order, doubt } = dateOrderOf(
    rows.map(({ cells }) => cells.date),
    dateOf,
    language,
    dateOrder,
  );
  const readRow = careRowReader({ today, zone, dateOf, order });

  const names = namesIn(yard);
  const horsesNamed = finderByName(yard.horses);
  const practitionersNamed = finderByName(yard.practitioners);
  const folded = memoize(fold);
  const identity = (horse: string, practitioner: string | null, care: Omit<ImportedEvent, 'horseId'>) =>
    [horse, care.type, dayOf(care.scheduledAt, zone), folded(practitioner ?? ''), care.cost, care.notes].join(
      '\0',
    );
  // Counted, so that two like visits on one day are two events after any number of imports.
  const unmatched = countBy(yard.careEvents, (event) =>
    identity(names.horse(event), names.practitioner(event), event),
  );

  const events: ImportedEvent[] = [];
  const faults: { line: number; message: string }[] = [];
  let skipped = 0;
  for (const { line, cells, fault } of rows) {
    try {
      if (fault) throw new InvalidInput(fault);
      if (isTotal(cells)) continue;
      const [horse, namesake] = horsesNamed(withoutFormulaGuard(cells.horse));
      if (!horse) throw new InvalidInput(cellFault(cells, 'horse', NO_SUCH_HORSE));
      const care = readRow(cells);
      const key = identity(horse.name, care.practitionerName, care);
      if (unmatched[key]) {
        unmatched[key]--;
        skipped++;
        continue;
      }
      if (namesake) throw new InvalidInput(cellFault(cells, 'horse', NAMESAKES));
      const practitionerId = practitionersNamed(care.practitionerName ?? '')[0]?.id ?? null;
      events.push({ ...care, horseId: horse.id, practitionerId });
    } catch (error) {
      if (!(error instanceof InvalidInput)) throw error;
      faults.push({ line, message: error.message });
    }
  }

  return {
    events,
    /** How many rows the yard already has. */
    skipped,
    faults,
    doubt,
  };
}
