import { MINUTE } from '@licol/domain/common/time';
import { holdsLink, needsPositions } from '@licol/domain/safety/alarm';
import { SESSION_LIFETIME, viewerUrl } from '@licol/domain/safety/live';
import { safetyApi } from '../../api/safety';
import { isRefusal } from '../../utils/api';
import type { Unsubscribe } from '../../utils/listeners';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
import type { Alarms } from './alarms';
import { createReportedList, type ReportingCore } from './reportedList';
import { isOnRide, onRideEnd } from './rideEnd';

const REOPEN_AFTER = MINUTE;

export interface Share {
  id: string;
  token: string;
  url: string;
  rideId: string | null;
  endsAt: number;
  ended: boolean;
  /** The rider turned it on. Otherwise it runs for an alarm, and ends with that. */
  wanted: boolean;
  /** The link works only once the server has heard of it. */
  confirmed: boolean;
  /** The time of the newest position that the server has stored. */
  lastSentAt: string | null;
}

export type LiveShare = Awaited<ReturnType<typeof createLiveShare>>;

/** The one live session of this phone. It runs while the rider wants it or an alarm needs it. */
export async function createLiveShare(
  core: ReportingCore & Pick<Core, 'api' | 'serverUrl'>,
  recorder: Recorder,
  alarms: Alarms,
) {
  const { serverUrl, onStop } = core;
  const { clock, system, location } = core.devices;
  const api = safetyApi(core.api);
  const shares = await createReportedList<Share>(core, 'liveShares');
  const active = () => shares.list().find(({ ended }) => !ended) ?? null;
  const isHeld = () => alarms.list().some(holdsLink);
  const isNeeded = () => alarms.list().some(needsPositions);
  let openedAt = -Infinity;

  async function tellServer({ id, token, rideId, ended, confirmed }: Share) {
    try {
      // Even one that ended with no signal is made known, so that its link says that it ended.
      const session = ended && confirmed ? null : await api.openSession(id, { token, rideId });
      if (ended) await api.endSession(id);
      else if (session?.state === 'active')
        return await shares.amend(id, { confirmed: true, url: session.url });
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    await shares.forget(id);
  }
  const { report } = shares.reporter('liveShare', 'safety', tellServer);

  /** The link is made here, so that there is one to send with no signal. */
  function newShare(wanted: boolean): Share {
    const token = system.newId().replaceAll('-', '');
    openedAt = clock.now();
    return {
      id: system.newId(),
      token,
      url: viewerUrl(serverUrl, token),
      rideId: recorder.state.getState().rideId,
      endsAt: openedAt + SESSION_LIFETIME,
      ended: false,
      wanted,
      confirmed: false,
      lastSentAt: null,
    };
  }

  async function end() {
    const share = active();
    if (share) await report({ ...share, ended: true });
  }

  /** A Back by time goes on under a link that nobody has. */
  async function reopenForBackBy() {
    if (!active() && alarms.pending('late') && isOnRide(recorder.state.getState()))
      await report(newShare(false));
  }

  async function start(): Promise<Share> {
    const running = active();
    if (running && (running.wanted || isHeld())) {
      await shares.amend(running.id, { wanted: true });
      return running;
    }
    // Followers get a link of their own, without the trail that was kept for a Back by time.
    const share = newShare(true);
    await Promise.all([end(), report(share)]);
    return share;
  }

  async function stop() {
    const share = active();
    if (!share) return;
    if (!isHeld()) await Promise.all([end(), reopenForBackBy()]);
    else if (share.wanted) await shares.amend(share.id, { wanted: false });
  }

  let cancelExpiry: Unsubscribe | undefined;
  function awaitExpiry() {
    cancelExpiry?.();
    const share = active();
    if (share) cancelExpiry = clock.at(share.endsAt, stop);
  }
  awaitExpiry();
  onStop(shares.state.subscribe(awaitExpiry));
  onStop(() => cancelExpiry?.());

  let wasHeld = isHeld();
  function followAlarms() {
    const isReleased = wasHeld && !isHeld();
    wasHeld = isHeld();
    if (active()?.wanted === false && (isReleased || !isNeeded())) void stop();
  }
  followAlarms();
  onStop(alarms.state.subscribe(followAlarms));
  onStop(onRideEnd(recorder, stop));
  onStop(location.onFixes(() => Math.abs(clock.now() - openedAt) >= REOPEN_AFTER && reopenForBackBy()));

  return {
    state: shares.state,
    amend: shares.amend,
    active,
    start,
    stop,
    isHeld,
    /** Asks the server about a session that it would not add to. It may have ended it, or lost it in a restore. */
    async recheck(id: string) {
      const share = active();
      if (share?.id === id) await report({ ...share, confirmed: false });
    },
    /** Does not wait for the disk: the alarm that asks must follow at once. */
    linkForAlert() {
      const share = active() ?? newShare(false);
      if (!active()) void report(share);
      return { sessionId: share.id, token: share.token, url: share.url };
    },
    stoppedIds: () => shares.list().flatMap(({ id, ended }) => (ended ? id : [])),
    /** A link that was stopped here goes on working until the server hears of it. */
    stillWorking: () =>
      shares.list().find(({ ended, confirmed, wanted }) => ended && confirmed && wanted) ?? null,
  };
}
