import { inLanguage } from '@licol/domain/common/language';
import { InvalidInput, type FieldMessages } from '@licol/domain/common/validation';
import type { i18n as I18n } from 'i18next';
import { ApiError, hasStatus } from './api';
import { logFailure } from './failureLog';
import { languageOf } from './i18n';

export function fieldMessagesOf(error: unknown): FieldMessages {
  if (error instanceof InvalidInput) return error.fields ?? {};
  return (error instanceof ApiError && error.body?.fields) || {};
}

/** Input to correct and a lack of signal are no faults. */
export function logIfFault(where: string, error: unknown) {
  if (!(error instanceof InvalidInput || hasStatus(error, null) || hasStatus(error, 422)))
    logFailure(where, error);
}

/** One sentence for the rider, whatever went wrong. */
export function describeError(error: unknown, i18n: I18n): string {
  if (error instanceof InvalidInput || (error instanceof ApiError && error.body)) {
    return inLanguage(Object.values(fieldMessagesOf(error))[0] ?? error.message, languageOf(i18n));
  }
  if (error instanceof ApiError) return i18n.t(error.status ? 'errors.server' : 'errors.unreachable');
  return i18n.t('errors.phone');
}
