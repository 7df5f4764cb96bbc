import { id } from '@licol/domain/common/fields';
import { LANGUAGES, type Language } from '@licol/domain/common/language';
import { invalidFields } from '@licol/domain/common/validation';
import type { Request } from 'express';

export const languageOf = (request: Request) => (request.acceptsLanguages(...LANGUAGES) || 'en') as Language;

/** The route's pattern. Unlike the address, it holds no token and no position. */
export const routeOf = (request: Request) => (request.route as { path: string } | undefined)?.path;

function parseId(field: string, value: unknown): string {
  const result = id.safeParse(value);
  if (!result.success) throw invalidFields({ [field]: result.error.issues[0]!.message });
  return result.data;
}

export const idParam = (request: Request, name = 'id') => parseId(name, request.params[name]);

export function editIdOf(request: Request) {
  const key = request.get('Idempotency-Key');
  return key && parseId('Idempotency-Key', key);
}
