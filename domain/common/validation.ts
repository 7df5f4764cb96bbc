import { z } from 'zod';
import { bilingual } from './language';

export type FieldMessages = Record<string, string>;

export const NOT_YET = bilingual('This is in the future.', 'Cette date est dans le futur.');
export const REQUIRED = bilingual('This is required.', 'Ce champ est obligatoire.');
const CHECK_FIELDS = bilingual('Some fields need correcting.', 'Certains champs sont à corriger.');

/** Input that a person can correct. The message and the field messages are bilingual. */
export class InvalidInput extends Error {
  constructor(
    message: string,
    readonly fields?: FieldMessages,
  ) {
    super(message);
  }
}

export const invalidFields = (fields: FieldMessages) => new InvalidInput(CHECK_FIELDS, fields);

z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
    if (issue.code === 'too_big') {
      return issue.origin === 'string'
        ? bilingual(`At most ${issue.maximum} characters.`, `${issue.maximum} caractères au plus.`)
        : bilingual(`At most ${issue.maximum}.`, `${issue.maximum} au plus.`);
    }
    if (issue.code === 'too_small') {
      return issue.origin === 'string'
        ? bilingual(`At least ${issue.minimum} characters.`, `${issue.minimum} caractères au moins.`)
        : bilingual(`At least ${issue.minimum}.`, `${issue.minimum} au moins.`);
    }
    if (issue.code === 'invalid_value') {
      const choices = issue.values.join(', ');
      return bilingual(`Choose one of: ${choices}.`, `Choisissez parmi : ${choices}.`);
    }
    return bilingual('This value is not valid.', 'Cette valeur n’est pas valide.');
  },
});

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields: FieldMessages = {};
  for (const issue of result.error.issues.slice(0, 50))
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw invalidFields(fields);
}
