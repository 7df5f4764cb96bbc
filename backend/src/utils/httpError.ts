import { bilingual } from '@licol/domain/common/language';
import type { FieldMessages, InvalidInput } from '@licol/domain/common/validation';
import { ID_TAKEN } from '@licol/domain/records/sync';
import { BEYOND_ROLE } from '@licol/domain/sharing/roles';

/** A refusal. Its message and field messages are bilingual. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldMessages; retryAfterS?: number } = {},
  ) {
    super(message);
  }
}

export const notFound = () => new HttpError(404, 'not_found', bilingual('Not found.', 'Introuvable.'));

export const idTaken = () => new HttpError(404, ID_TAKEN, notFound().message);

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}

export const invalid = ({ message, fields }: InvalidInput) =>
  new HttpError(422, 'invalid', message, { fields });

export const unreadable = () =>
  new HttpError(400, 'unreadable', bilingual('The request could not be read.', 'La requête est illisible.'));

export function tooLarge(maxBytes: number) {
  const megabytes = Math.round(maxBytes / 2 ** 20);
  return new HttpError(
    413,
    'too_large',
    bilingual(`This is over the limit of ${megabytes} MB.`, `La limite de ${megabytes} Mo est dépassée.`),
  );
}

export const serverBusy = () =>
  new HttpError(
    503,
    'busy',
    bilingual(
      'The server is busy. Try again in a moment.',
      'Le serveur est occupé. Réessayez dans un instant.',
    ),
    { retryAfterS: 2 },
  );

export const beyondRole = () => new HttpError(403, 'forbidden', BEYOND_ROLE);
