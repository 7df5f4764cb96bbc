import { SECOND } from '@licol/domain/common/time';
import type { CarePage } from '@licol/domain/sharing/carePage';
import { words } from './careTexts';
import { language, token } from './page';

const TIMEOUT = 12 * SECOND;

/** The server said no, and why. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** With a body, it writes. Either way it resolves to the page as it now is. */
export async function callServer(path = '', body?: object): Promise<CarePage> {
  // Older phones have no AbortSignal.timeout.
  const waiting = new AbortController();
  setTimeout(() => waiting.abort(), TIMEOUT);
  const response = await fetch(`api/care-pages/${encodeURIComponent(token)}${path}`, {
    method: body ? 'PUT' : 'GET',
    headers: { 'Content-Type': 'application/json', 'Accept-Language': language },
    body: body && JSON.stringify(body),
    signal: waiting.signal,
  });
  const answer = (await response.json()) as CarePage & { error: { code: string; message: string } };
  if (!response.ok) throw new Refusal(answer.error.code, answer.error.message);
  return answer;
}

export const faultWords = (error: unknown, unsent: string) =>
  error instanceof Refusal ? words.notSaved(error.message) : unsent;
