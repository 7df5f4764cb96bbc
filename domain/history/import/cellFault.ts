import { memoize } from 'es-toolkit/function';
import type { z } from 'zod';
import { bilingual, inLanguage, type Language } from '../../common/language';
import { REQUIRED } from '../../common/validation';
import { HEADINGS, wordIn, type Cells, type Column, type Words } from './columns';

const LONGEST_QUOTE = 40;

/** As English and French spreadsheets show a formula that failed. */
const FORMULA_ERROR =
  /^(?:#(?:REF|DIV\/0|VALUE|VALEUR|NUM|NOMBRE|NULL?|SPILL|PROPAGATION|CALC|ERROR)!|#(?:NAME|NOM) ?\?|#N\/A|Err ?:\d{3})$/;
const FORMULA_FAILED = bilingual(
  'The spreadsheet’s formula failed here. Write the value that it should give.',
  'La formule du tableur est en erreur ici. Écrivez la valeur attendue.',
);

export const isFormulaError = (cell: string) => cell !== '' && FORMULA_ERROR.test(cell);

const inBoth = (say: (language: Language) => string) => bilingual(say('en'), say('fr'));

export const quote = (typed: string) =>
  typed.length > LONGEST_QUOTE ? `${typed.slice(0, LONGEST_QUOTE)}…` : typed;

export const oneOf = (words: Words<string>) =>
  inBoth((language) => {
    const choices = Object.values(words).map((each) => wordIn(language, each));
    return `${wordIn(language, ['Use one of:', 'Choisissez parmi\u00a0:'])} ${choices.join(', ')}.`;
  });

/** A cell that cannot be read. The message is bilingual. */
export class CellFault extends Error {
  constructor(
    readonly column: Column,
    message: string,
  ) {
    super(message);
  }

  /** Names the column and what it holds, then the reason. */
  describe(typed: string) {
    const [en, fr] = HEADINGS[this.column];
    const subject = typed
      ? [`${en} “${quote(typed)}”:`, `${fr} «\u00a0${quote(typed)}\u00a0»\u00a0:`]
      : [`${en}:`, `${fr}\u00a0:`];
    return inBoth(
      (language) => `${wordIn(language, subject)} ${inLanguage(typed ? this.message : REQUIRED, language)}`,
    );
  }
}

const COLUMN_OF: Record<string, Column> = {
  practitionerName: 'practitioner',
  scheduledAt: 'date',
  takenAt: 'date',
  notedAt: 'date',
  day: 'date',
  amount: 'cost',
  eggsPerGram: 'value',
  name: 'title',
};

const columnOf = (field: string) => COLUMN_OF[field] ?? (field as Column);

export function refuse(column: Column, reason: string): never {
  throw new CellFault(column, reason);
}

/** A horse that cannot be read has a question of its own. */
export function refuseFormulaErrors(cells: Cells) {
  for (const column in cells)
    if (column !== 'horse' && isFormulaError(cells[column as Column]))
      refuse(column as Column, FORMULA_FAILED);
}

export function parsed<Schema extends z.ZodType>(schema: Schema, input: z.input<Schema>, column?: Column) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { path, message } = error.issues[0]!;
  return refuse(column ?? columnOf(String(path[0])), message);
}

/** Like `parsed`, for a schema with no rule across fields. Rows repeat most of their values, so each is checked once. */
export function fieldByField<Schema extends z.ZodObject>(schema: Schema) {
  const fields = Object.entries(schema.shape).map(([field, rule]) => ({
    field,
    parse: memoize((value: unknown) => parsed(rule as z.ZodType, value, columnOf(field))),
  }));
  const defaults: Record<string, unknown> = Object.fromEntries(
    Object.entries(schema.shape).map(([field, rule]) => [
      field,
      (rule as z.ZodType).safeParse(undefined).data,
    ]),
  );
  return (input: z.input<Schema>) => {
    const output = { ...defaults };
    for (const { field, parse } of fields)
      if (input[field] !== undefined || output[field] === undefined) output[field] = parse(input[field]);
    return output as z.output<Schema>;
  };
}
