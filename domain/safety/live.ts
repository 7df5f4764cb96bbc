import { z } from 'zod';
import { id, instant, latitude, longitude, optional } from '../common/fields';
import { HOUR, SECOND } from '../common/time';
import type { PlannedRoute } from './backBy';
import { MAX_CONTACTS } from './contact';
import type { Push } from './notice';

export const POSITION_EVERY = 15 * SECOND;
export const SESSION_LIFETIME = 12 * HOUR;
const MAX_POSITIONS_AT_ONCE = 5000;
/** Ten times what a whole session sends. */
export const MAX_TRAIL_POINTS = 30_000;
/** More than a whole session sends. A longer trail is shown thinned. */
export const MAX_VIEWED_POINTS = 3000;

export const liveToken = z.string().regex(/^[0-9a-f]{32}$/);
const livePosition = z.object({ lat: latitude, lng: longitude, at: instant });

/** A phone may bring its own token, so that it has a link to put in an SMS when it cannot reach the server. */
export const liveSessionSchema = z.object({ token: optional(liveToken), rideId: optional(id) });
/** `sentAt` is what the phone's clock read as they left. */
export const positionsSchema = z.object({
  positions: z.array(livePosition).max(MAX_POSITIONS_AT_ONCE),
  sentAt: optional(instant),
});
export const positionEventSchema = livePosition.extend({ token: liveToken, sentAt: optional(instant) });
export const followersSchema = z.object({ contactIds: z.array(id).max(MAX_CONTACTS) });

export type LivePosition = z.output<typeof livePosition>;

export interface LiveSession {
  id: string;
  userId: string;
  rideId: string | null;
  token: string;
  state: 'active' | 'ended' | 'expired';
  startedAt: string;
  endsAt: string;
  lastLat: number | null;
  lastLng: number | null;
  lastAt: string | null;
}

export interface ViewedFall {
  lat: number | null;
  lng: number | null;
  detectedAt: string;
  cancelled: boolean;
}

export interface ViewedLateness {
  backBy: string;
  route: PlannedRoute | null;
  cancelled: boolean;
}

/** What a link shows. Once its session is over, it names nobody and no place. */
export interface LiveView extends Pick<LiveSession, 'state' | 'lastLat' | 'lastLng' | 'lastAt'> {
  /** The server's time. */
  now: string;
  riderName: string | null;
  trail: LivePosition[];
  fallAlert: ViewedFall | null;
  lateAlert?: ViewedLateness;
  /** Why a link shows nothing, where there is more to say than that sharing ended. */
  reason?: 'unknown' | 'cleared' | 'alert_expired';
}

export type PositionAnswer = 'stored' | 'refused' | 'retry';

export interface EventsToServer {
  join(token: string, answer: (view: LiveView | 'retry') => void): void;
  position(
    event: LivePosition & { token: string; sentAt?: string },
    answer: (outcome: PositionAnswer) => void,
  ): void;
}

export interface EventsFromServer {
  position(event: LivePosition & { now: string }): void;
  'fall-alert'(alert: ViewedFall): void;
  'late-alert'(alert: ViewedLateness): void;
  ended(): void;
  'notices-changed'(): void;
  'records-changed'(): void;
  push(push: Push, answer: (wasShown: boolean) => void): void;
}

/** Browsers never send a fragment, so the token reaches no proxy's log and no referrer. */
export const viewerUrl = (serverUrl: string, token: string) => `${serverUrl}/live#${token}`;
