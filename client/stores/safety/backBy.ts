import { toInstant } from '@licol/domain/common/time';
import { cancelled, isStanding, needsPositions } from '@licol/domain/safety/alarm';
import {
  ASK_BEFORE,
  backByRange,
  GRACE,
  MORE_TIME,
  proposeBackBy,
  toPlannedRoute,
} from '@licol/domain/safety/backBy';
import { createStore } from 'zustand/vanilla';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
import type { Alarms } from './alarms';
import type { LiveShare } from './liveShare';
import { isOnRide, onRideEnd } from './rideEnd';

export type BackBy = ReturnType<typeof createBackBy>;

/** The time by which the rider means to be back: a plan until the ride starts, and an alarm from then on. */
export function createBackBy(
  { devices, onStop }: Pick<Core, 'devices' | 'onStop'>,
  recorder: Recorder,
  alarms: Alarms,
  liveShare: LiveShare,
) {
  const { clock } = devices;
  const state = createStore<{ plan: { at: number; duration: number } | null }>(() => ({ plan: null }));
  const lateAlarms = () => alarms.list().filter((alarm) => alarm.kind === 'late' && needsPositions(alarm));

  /** A plan on which the rider did not set off in time keeps its length. */
  function planned(now: number) {
    const { plan } = state.getState();
    return plan && (plan.at > now + ASK_BEFORE ? plan.at : proposeBackBy(now, plan.duration));
  }

  function time(now = clock.now()) {
    const alarm = alarms.pending('late');
    if (alarm) return alarm.deadline - GRACE;
    return isOnRide(recorder.state.getState()) ? null : planned(now);
  }

  function whereabouts() {
    const { lastFix, follow } = recorder.state.getState();
    return {
      ...liveShare.linkForAlert(),
      route: follow && toPlannedRoute(follow),
      detectedAt: toInstant(lastFix?.at ?? clock.now()),
      lat: lastFix?.lat ?? null,
      lng: lastFix?.lng ?? null,
    };
  }

  async function set(at: number) {
    state.setState({ plan: { at, duration: at - clock.now() } });
    if (!isOnRide(recorder.state.getState())) return;
    const where = whereabouts();
    const known = alarms.pending('late');
    await alarms.report({
      ...(known ?? { id: devices.system.newId(), composer: null, textedTo: [], answer: null }),
      ...where,
      kind: 'late',
      phase: 'countdown',
      revision: (known?.revision ?? 0) + 1,
      deadline: at + GRACE,
      display: 'none',
      showAt: at - ASK_BEFORE,
    });
  }

  /** The all-clear says that the rider is OK, which nothing but their own word may say while a fall stands. */
  async function end() {
    const hasFallen = alarms.standing().some(({ kind }) => kind === 'fall');
    const ended = lateAlarms().filter((alarm) => !(hasFallen && isStanding(alarm)));
    await Promise.all(
      ended.map((alarm) => alarms.report(cancelled(alarm, clock.now(), { quietly: !isStanding(alarm) }))),
    );
  }

  function tellWhereabouts() {
    const alarm = alarms.pending('late');
    if (alarm) void alarms.report({ ...alarm, ...whereabouts(), revision: (alarm.revision ?? 0) + 1 });
  }

  onStop(onRideEnd(recorder, end));
  onStop(
    recorder.state.subscribe((ride, before) => {
      const startsWith = isOnRide(ride) && !isOnRide(before) && planned(clock.now());
      if (ride.status === 'idle' && before.status !== 'idle') state.setState({ plan: null });
      else if (startsWith) void set(startsWith);
      else if (ride.follow !== before.follow) tellWhereabouts();
    }),
  );
  onStop(
    liveShare.state.subscribe(() => {
      const [share, alarm] = [liveShare.active(), alarms.pending('late')];
      if (share && alarm && share.id !== alarm.sessionId) tellWhereabouts();
    }),
  );
  // The app may have died between stopping the ride and noting that here.
  if (!isOnRide(recorder.state.getState())) void end();

  return {
    state,
    time,
    set,
    async turnOff() {
      state.setState({ plan: null });
      await end();
    },
    /** If the contacts have been told already, they get the all-clear first. */
    async extend() {
      const now = clock.now();
      const from = Math.max(now, time() ?? now);
      if (lateAlarms().length === 0) return;
      const ending = !alarms.pending('late') && end();
      await Promise.all([ending, set(Math.min(from + MORE_TIME, backByRange(now).latest))]);
    },
  };
}
