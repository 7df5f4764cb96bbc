import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import type { Horse } from '../../care/horse';
import { bilingual, type Language } from '../../common/language';
import { tooLong } from '../../common/spreadsheet';
import type { Steps } from '../../common/steps';
import { fold } from '../../common/text';
import { dayOf } from '../../common/time';
import { InvalidInput } from '../../common/validation';
import type { Import } from '../importRecord';
import { CellFault, isFormulaError, quote, refuseFormulaErrors } from './cellFault';
import { MAX_IMPORT_ROWS, type Cells, type Column } from './columns';
import { dateOrderOf } from './dateOrder';
import { draftReader, type Draft } from './drafts';
import { horseFinder } from './horses';
import { identifyImport, importedId } from './ids';
import { readLayout } from './layout';
import { createQuestions, type Answers, type Question } from './questions';
import { DATE_ORDERS, readDate, type DateOrder } from './typedDate';
import type { Sheet } from './workbook';

const LAYOUT_SHARE = 0.25;
const NO_TABLE = bilingual(
  'No table with dates was found. Its first row needs headings, such as Horse, Type and Date.',
  'Aucun tableau avec des dates n’a été trouvé. Sa première ligne doit porter des en-têtes, comme Cheval, Soin et Date.',
);

export interface ImportOptions {
  accountId: string;
  language: Language;
  zone: string;
  now: number;
  /** Replaces the language's order. */
  dateOrder?: DateOrder | null;
  answers?: Answers;
}

interface Place {
  /** Null when the file has only one. */
  sheet: string | null;
  line: number;
}

/** A row that is left out. With `isAsked`, the answer to a question can bring it in. */
export type Fault = Place & { message: string; isAsked: boolean };

/** `exportedId` is the record that our own export wrote this row from. */
export type IdentifiedDraft = Draft & { id: string; exportedId: string };

export type ReadRows = ReturnType<typeof readRows> extends Steps<infer Result> ? Result : never;

/** Works out the records that a file asks for, and what it leaves in doubt. It does not look at what is logged. */
export function* readRows(
  sheets: readonly Sheet[],
  yard: { horses: readonly Horse[]; imports: readonly Import[] },
  { accountId, language, zone, now, dateOrder, answers }: ImportOptions,
) {
  const identity = identifyImport(sheets, accountId, yard.imports);
  const { ask, nextRow, list } = createQuestions(answers);
  const horses = horseFinder(yard.horses, identity.id, ask);
  const today = dayOf(now, zone);
  const dateOf = memoize((typed: string) => readDate(typed, Number(today.slice(0, 4))));
  const faults: Fault[] = [];
  const unreadSheets: string[] = [];
  const found: (Place & { cells: Cells })[] = [];

  const filled = sheets.filter(({ rows }) => rows.length > 0);
  const rowCount = sumBy(filled, ({ rows }) => rows.length);
  let rowsRead = 0;
  for (const each of filled) {
    const layout = readLayout(each, horses, ask);
    const sheet = filled.length > 1 ? each.name : null;
    if (!layout) unreadSheets.push(each.name ?? '');
    for (const row of layout?.rows ?? []) {
      const { line } = row;
      const message = layout!.whyUnreadable(row);
      if (message) faults.push({ sheet, line, message, isAsked: false });
      for (const cells of message ? [] : layout!.cellsOf(row)) {
        // Read here, between two steps, and remembered.
        dateOf(cells.date);
        if (found.push({ sheet, line, cells }) > MAX_IMPORT_ROWS) throw tooLong(MAX_IMPORT_ROWS);
      }
      yield (LAYOUT_SHARE * ++rowsRead) / rowCount;
    }
  }
  if (unreadSheets.length === filled.length) throw new InvalidInput(NO_TABLE);

  const { order: likelyOrder, doubt } = dateOrderOf(
    found.map(({ cells }) => cells.date),
    dateOf,
    language,
    dateOrder,
  );
  const order = doubt
    ? (ask(
        { about: 'dateOrder', days: DATE_ORDERS.map((each) => doubt.date[each]!) },
        '',
        doubt.typed,
        doubt.order,
      ).answer as DateOrder)
    : likelyOrder;
  const draftsOf = draftReader({ now, today, zone, order, dateOf, horses, ask });

  /** Tries again with the owner's answer in place of each cell that cannot be read. */
  function mendedDrafts(
    cells: Cells,
    { sheet, line }: Place,
    mended: Partial<Record<Column, Question>> = {},
  ): Draft[] {
    try {
      refuseFormulaErrors(cells);
      return draftsOf(cells);
    } catch (fault) {
      if (!(fault instanceof CellFault)) throw fault;
      const { column, message: reason } = fault;
      const typed = cells[column];
      let question = mended[column];
      if (column !== 'horse' && !question) {
        const row = [cells.horse, cells.type || cells.title, cells.date, cells.notes]
          .filter(Boolean)
          .map(quote)
          .join(' · ');
        const isOfThisRow = !typed || isFormulaError(typed);
        question = ask(
          { about: 'cell', column, reason, row },
          `${column} ${isOfThisRow ? `${sheet} ${line}` : typed}`,
          typed,
        );
        if (question.answer !== undefined)
          return mendedDrafts(
            { ...cells, [column]: question.answer },
            { sheet, line },
            { ...mended, [column]: question },
          );
      }
      if (question) Object.assign(question, { isOpen: true, reason });
      faults.push({ sheet, line, message: fault.describe(typed), isAsked: true });
      return [];
    }
  }

  const folded = memoize(fold);
  const timesSeen = new Map<string, number>();
  /** Like rows are counted, so that two like visits on one day are two events after any number of imports. */
  function idOf(
    { fields, words, day }: Draft,
    { title, time, cost, value, weight, notes, practitioner }: Cells,
  ) {
    const content = JSON.stringify([
      fields.horseId,
      folded(words),
      day,
      title + time + cost + value + weight + practitioner + notes,
    ]);
    const times = timesSeen.get(content) ?? 0;
    timesSeen.set(content, times + 1);
    return importedId(identity.id, content + times);
  }

  const drafts: IdentifiedDraft[] = [];
  for (const [index, place] of found.entries()) {
    const { cells } = place;
    nextRow();
    const ofRow = mendedDrafts(cells, place).map((draft) =>
      Object.assign(draft, { id: idOf(draft, cells), exportedId: cells.id.toLowerCase() }),
    );
    for (const draft of ofRow.length > 1 ? ofRow : []) {
      const visit = ofRow.filter(
        ({ collection, words }) => collection === 'careEvents' && words === draft.words,
      );
      if (draft.collection === 'careEvents' && visit.length > 1)
        draft.fields.visitId = importedId(identity.id, visit[0]!.id);
    }
    if (drafts.push(...ofRow) > MAX_IMPORT_ROWS) throw tooLong(MAX_IMPORT_ROWS);
    yield LAYOUT_SHARE + ((1 - LAYOUT_SHARE) * index) / found.length;
  }
  return { ...identity, drafts, faults, unreadSheets, newHorses: horses.added(), questions: list() };
}
