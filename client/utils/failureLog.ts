import { createListeners } from './listeners';

export interface Failure {
  where: string;
  what: string;
}

/** An error's text may quote a token, a position or a note, so only these phrases of it are kept. */
const SAFE_PHRASES =
  /disk is full|no space|locked|constraint|no such \w{1,6}\b|malformed|permission|denied|not allowed|not found|unavailable|unsupported|timeout|timed out|cancell?ed|network|is not a function|of undefined|of null|out of memory|invalid time/gi;
const CODE = /^[a-z_]{2,48}$/i;

function summaryOf(error: unknown): string {
  if (!(error instanceof Error)) return '';
  const { name, code, status, message } = error as Error & { code?: unknown; status?: unknown };
  return [
    ...[name, code].filter((word) => typeof word === 'string' && CODE.test(word)),
    ...(Number.isInteger(status) ? [`HTTP ${status}`] : []),
    ...(String(message).match(SAFE_PHRASES) ?? []).slice(0, 3),
  ].join(', ');
}

const listeners = createListeners<Failure>();

export const onFailure = listeners.add;

/** Notes a failure in the log that the rider can share. `where` is a literal, such as "reminders.replan". */
export const logFailure = (where: string, error: unknown) =>
  void listeners.emit({ where, what: summaryOf(error) || 'unknown' });

/** For `promise.catch(loggingFailure('siren.play'))`. */
export const loggingFailure = (where: string) => (error: unknown) => logFailure(where, error);
