import { DAY, MINUTE, toInstant } from '../common/time';
import { SESSION_LIFETIME, type LivePosition } from './live';

/** Less than this may be the time that a request took. */
const SMALLEST_LAG = MINUTE;
const LARGEST_GUESS = 7 * DAY;

/**
 * How far a phone's clock is behind the server's. In whole minutes, so that a repeated request gives the same times.
 * With no `sentAt`, it is guessed from something that must be `recent`, and yet is older than any session.
 */
export function clockLag(now: number, sentAt: string | null, recent?: string) {
  const reading = sentAt ?? recent;
  const lag = reading ? now - Date.parse(reading) : 0;
  const isWrong = sentAt ? Math.abs(lag) >= SMALLEST_LAG : lag > SESSION_LIFETIME && lag < LARGEST_GUESS;
  return isWrong ? Math.round(lag / MINUTE) * MINUTE : 0;
}

export const later = (instant: string, lag: number) => toInstant(Date.parse(instant) + lag);

/** `positions` are oldest first. */
export function onServerClock(positions: LivePosition[], now: number, sentAt: string | null): LivePosition[] {
  const newest = positions.at(-1)?.at;
  const lag = clockLag(now, sentAt, newest);
  // Android may date a fix by the satellites, which are right whatever the phone's clock says.
  if (!newest || lag === 0 || (lag > 0 && Date.parse(newest) + lag > now + SMALLEST_LAG)) return positions;
  return positions.map((position) => ({ ...position, at: later(position.at, lag) }));
}
