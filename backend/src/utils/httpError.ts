import { bilingual } from '@licol/domain/common/language';
import type { FieldMessages } from '@licol/domain/common/validation';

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

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw notFound();
  return value;
}
