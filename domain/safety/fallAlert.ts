import { IANAZone } from 'luxon';
import { z } from 'zod';
import { decimal, id, instant, latitude, longitude, optional, text } from '../common/fields';
import type { ContactDelivery } from './notice';

export const COUNTDOWN_S = 30;

export const fallReportSchema = z.object({
  state: z.enum(['countdown', 'cancelled']).default('countdown'),
  /** A length rather than a moment, so that a phone with a wrong clock still gets its 30 s. */
  secondsLeft: decimal(0, COUNTDOWN_S).default(COUNTDOWN_S),
  detectedAt: instant,
  /** Null when the phone has no fix. The alert goes out all the same. */
  lat: optional(latitude),
  lng: optional(longitude),
  sessionId: optional(id),
  zone: text(1, 64).refine(IANAZone.isValidZone).default('Europe/Paris'),
});

export type FallReport = z.output<typeof fallReportSchema>;

export interface FallAlert extends Pick<FallReport, 'detectedAt' | 'lat' | 'lng' | 'sessionId' | 'zone'> {
  id: string;
  userId: string;
  state: 'countdown' | 'cancelled' | 'sent' | 'failed';
  /** When the server began to tell the contacts. Null if it never did. */
  raisedAt: string | null;
  sentTo: ContactDelivery[];
  allClearTo: ContactDelivery[];
}

/** With no linked contact the server has sent nothing, so that is a failure too. */
export const outcomeOf = (sentTo: readonly ContactDelivery[]) =>
  sentTo.length > 0 && sentTo.every(({ status }) => status !== 'failed') ? 'sent' : 'failed';
