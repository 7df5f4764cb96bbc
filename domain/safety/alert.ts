import { IANAZone } from 'luxon';
import { z } from 'zod';
import { decimal, id, instant, latitude, longitude, optional, text, whole } from '../common/fields';
import { HOUR, MINUTE, SECOND } from '../common/time';
import { plannedRouteSchema, type PlannedRoute } from './backBy';
import { liveToken } from './live';
import type { ContactDelivery } from './notice';

export const COUNTDOWN_S = 30;
/** A raised alert stands until the rider gives the all-clear, or for this long. */
export const ALERT_LIFETIME = 12 * HOUR;

export type AlertKind = 'fall' | 'late';

const reportSchema = z.object({
  state: z.enum(['countdown', 'cancelled']).default('countdown'),
  /** Null when the phone has no fix. The alert goes out all the same. */
  lat: optional(latitude),
  lng: optional(longitude),
  sessionId: optional(id),
  /** That session's token, so that the report can open it without waiting for another request. */
  token: optional(liveToken),
  zone: text(1, 64).refine(IANAZone.isValidZone).default('Europe/Paris'),
  /** What the phone's clock read as the request left. */
  sentAt: optional(instant),
});

export const fallReportSchema = reportSchema.extend({
  /** A length rather than a moment, so that a phone with a wrong clock still gets its 30 s. */
  secondsLeft: decimal(0, COUNTDOWN_S).default(COUNTDOWN_S),
  detectedAt: instant,
});

export const lateReportSchema = reportSchema.extend({
  backBy: instant,
  /** Rises with each new time, so that a delayed request cannot undo a later one. */
  revision: whole(0, 1_000_000).default(0),
  /** When the rider was at `lat`, `lng`. */
  seenAt: optional(instant),
  route: optional(plannedRouteSchema),
});

export type FallReport = z.output<typeof fallReportSchema>;
export type LateReport = z.output<typeof lateReportSchema>;

/** An alert as the server holds it. Its times are by the server's clock. */
export interface Alert extends Pick<FallReport, 'lat' | 'lng' | 'sessionId' | 'zone'> {
  id: string;
  kind: AlertKind;
  userId: string;
  state: 'countdown' | 'cancelled' | 'sent' | 'failed';
  /** When the rider fell, or was last seen. */
  detectedAt: string;
  backBy: string | null;
  routeTitle: PlannedRoute['title'] | null;
  /** When the server began to tell the contacts. Null if it never did. */
  raisedAt: string | null;
  standsUntil: string | null;
  /** When the alert, or its all-clear, next goes out. Null once nothing is left to send. */
  dueAt: string | null;
}

export interface AlertAnswer extends Alert {
  now: string;
  sentTo: ContactDelivery[];
  allClearTo: ContactDelivery[];
  /** Each contact's number as the server knows it. A phone may have changed one since. */
  numbers: Record<string, string>;
}

export const missedSomeone = (sentTo: readonly ContactDelivery[]) =>
  sentTo.some(({ status }) => status === 'failed');

/** With no linked contact the server has sent nothing, so that is a failure too. */
export const outcomeOf = (sentTo: readonly ContactDelivery[]) =>
  sentTo.length === 0 || missedSomeone(sentTo) ? 'failed' : 'sent';

export const retryDelay = (earlierTries: number) => Math.min(10 * MINUTE, 15 * SECOND * 2 ** earlierTries);
