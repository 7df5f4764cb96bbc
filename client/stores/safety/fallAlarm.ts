import { MINUTE, SECOND, toInstant } from '@licol/domain/common/time';
import { COUNTDOWN_S, type FallAlert, type FallReport } from '@licol/domain/safety/fallAlert';
import type { ComposerState } from '@licol/domain/safety/notice';
import { clamp } from 'es-toolkit/math';
import type { Core } from '../core';
import type { RideStores } from '../rides';
import type { LiveShare } from './liveShare';
import { createReported } from './reported';

const STALE_FIX = MINUTE;

export interface Alarm extends Pick<FallReport, 'lat' | 'lng' | 'detectedAt'> {
  id: string;
  phase: 'countdown' | 'raised' | 'cancelled';
  deadline: number;
  sessionId: string;
  url: string;
  /** The rider was not sharing: the session was opened for this alarm. */
  openedShare: boolean;
  /** The SMS of this phase: the alert, or its all-clear. Null when none is called for. */
  composer: ComposerState | null;
  /** The last that the server said of it. */
  answer: FallAlert | null;
  /** Raised, but put away so that the rider can use the app. */
  aside: boolean;
}

export type FallAlarm = Awaited<ReturnType<typeof createFallAlarm>>;

/** The server is told when the countdown starts, and sends the alert at the deadline unless it hears otherwise. */
export async function createFallAlarm(core: Core, { recorder }: RideStores, liveShare: LiveShare) {
  const { api, devices } = core;
  const { clock } = devices;
  const routeOf = (id: string) => `/api/fall-alerts/${id}`;

  const alarms = await createReported<Alarm>(core, 'fallAlarm', async (alarm) => {
    const { id, phase, deadline, lat, lng, detectedAt, sessionId } = alarm;
    const report: FallReport = {
      state: phase === 'cancelled' ? phase : 'countdown',
      secondsLeft: phase === 'countdown' ? clamp((deadline - clock.now()) / SECOND, 0, COUNTDOWN_S) : 0,
      zone: clock.zone(),
      ...{ lat, lng, detectedAt, sessionId },
    };
    return { answer: (await api.put<FallAlert>(routeOf(id), report)).data };
  });

  async function locate(id: string) {
    const fix = await devices.location.current();
    const alarm = alarms.current();
    if (fix && alarm?.id === id) await alarms.report({ ...alarm, lat: fix.lat, lng: fix.lng });
  }

  function shown() {
    const alarm = alarms.current();
    return alarm?.aside ? null : alarm;
  }
  const isUnderWay = () => (shown()?.phase ?? 'cancelled') !== 'cancelled';

  async function bringBack() {
    const alarm = alarms.current();
    if (alarm?.aside) await alarms.amend(alarm.id, { aside: false });
  }
  // A rider who ends the ride is probably well, and should get the chance to say so.
  core.onStop(liveShare.state.subscribe(({ current }) => current?.ended && bringBack()));

  return {
    state: alarms.state,
    current: alarms.current,
    amend: alarms.amend,
    shown,
    isUnderWay,
    bringBack,

    async begin() {
      if (isUnderWay()) return;
      const id = devices.system.newId();
      const { lastFix } = recorder.state.getState();
      const openedShare = !liveShare.active();
      const share = await liveShare.start();
      await alarms.report({
        id,
        phase: 'countdown',
        detectedAt: toInstant(clock.now()),
        deadline: clock.now() + COUNTDOWN_S * SECOND,
        lat: lastFix?.lat ?? null,
        lng: lastFix?.lng ?? null,
        sessionId: share.id,
        url: share.url,
        openedShare,
        composer: null,
        answer: null,
        aside: false,
      });
      if (!lastFix || clock.now() - lastFix.at > STALE_FIX) void locate(id);
    },

    async raise() {
      const alarm = alarms.current();
      if (alarm?.phase === 'countdown')
        await alarms.report({ ...alarm, phase: 'raised', composer: 'waiting' });
    },

    async cancel() {
      const alarm = alarms.current();
      if (!alarm || alarm.phase === 'cancelled') return;
      await alarms.report({
        ...alarm,
        phase: 'cancelled',
        composer: alarm.composer === 'opened' ? 'waiting' : null,
      });
      if (alarm.openedShare && alarm.phase === 'countdown') await liveShare.stop();
    },

    /** Asks the server whom it has reached by now. */
    async refresh(id: string) {
      const { data: answer } = await api.get<FallAlert>(routeOf(id));
      await alarms.amend(id, { answer });
      return answer;
    },

    /** Puts the card away. Whatever is still queued goes out all the same. */
    dismiss() {
      const alarm = alarms.current();
      return alarm?.phase === 'raised' && liveShare.active()
        ? alarms.amend(alarm.id, { aside: true })
        : alarms.forget();
    },
  };
}
