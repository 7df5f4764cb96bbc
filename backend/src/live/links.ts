import { toInstant } from '@licol/domain/common/time';
import type { AlertKind } from '@licol/domain/safety/alert';
import { liveToken, type LiveSession, type LiveView } from '@licol/domain/safety/live';
import { pick } from 'es-toolkit';
import type { Queryable } from '../config/db';
import type { CoreServices } from '../coreServices';
import { viewedAlertsOf } from '../models/alerts';
import {
  endSessions,
  expireSessions,
  findViewedSession,
  releaseSession,
  trailOf,
  type StoppedSessions,
} from '../models/liveSessions';
import { followersOf } from '../models/safetyNotices';
import type { Relay } from './relay';
import type { Sockets } from './sockets';

const NOTHING = { riderName: null, lastLat: null, lastLng: null, lastAt: null, trail: [], fallAlert: null };

async function alertsOn(
  db: Queryable,
  sessionId: string,
): Promise<Pick<LiveView, 'fallAlert' | 'lateAlert'>> {
  const alerts = await viewedAlertsOf(db, sessionId);
  const [fall, late] = ['fall', 'late'].map((kind) => alerts.find((alert) => alert.kind === kind));
  return {
    fallAlert: fall ? pick(fall, ['lat', 'lng', 'detectedAt', 'cancelled']) : null,
    lateAlert: late && pick(late, ['backBy', 'route', 'cancelled']),
  };
}

async function readView(db: Queryable, time: number, token: string): Promise<LiveView> {
  const now = toInstant(time);
  const viewed = await findViewedSession(db, time, token);
  if (!viewed) return { state: 'ended', reason: 'unknown', now, ...NOTHING };
  const { id, ...session } = viewed;
  const alerts = await alertsOn(db, id);
  if (session.state === 'active') return { ...session, ...alerts, now, trail: await trailOf(db, id) };
  const past = [alerts.fallAlert ?? [], alerts.lateAlert ?? []].flat();
  const reason = past.every(({ cancelled }) => cancelled) ? 'cleared' : 'alert_expired';
  return { state: session.state, ...(past.length > 0 && { reason }), now, ...NOTHING };
}

export type Links = ReturnType<typeof createLinks>;

/** What a live link shows, and how it stops showing it. */
export function createLinks({ db, clock, heavyReads }: CoreServices, { io, appsOf }: Sockets, relay: Relay) {
  async function announce({ ids, closedTokens }: StoppedSessions) {
    relay.closeRooms(closedTokens);
    if (ids.length > 0) (await appsOf(await followersOf(db, ids)))?.emit('notices-changed');
  }

  return {
    /** Ends one of a rider's sessions, or all of them. A link on which an alert stands closes only with that alert. */
    end: async (userId: string, id?: string) => announce(await endSessions(db, clock.now(), userId, id)),
    release: async (id: string) => announce(await releaseSession(db, clock.now(), id)),
    expire: async () => announce(await expireSessions(db, clock.now())),

    async showAlert({ id, token }: LiveSession, kind: AlertKind) {
      const { fallAlert, lateAlert } = await alertsOn(db, id);
      if (kind === 'fall' && fallAlert) io.to(token).emit('fall-alert', fallAlert);
      if (kind === 'late' && lateAlert) io.to(token).emit('late-alert', lateAlert);
    },

    /** Anyone may ask, so it takes turns with the other heavy reads and leaves safety's connections alone. */
    async view(caller: string, token: unknown, isAwaited = () => true): Promise<LiveView> {
      const { data: wellFormed } = liveToken.safeParse(token);
      const ended: LiveView = { state: 'ended', now: toInstant(clock.now()), ...NOTHING };
      if (!wellFormed) return ended;
      // What the room was shown before this viewer joined it must be in the trail.
      await relay.flush();
      return heavyReads.run(caller, async (reader) =>
        isAwaited() ? readView(reader, clock.now(), wellFormed) : ended,
      );
    },
  };
}
