import { SECOND, toInstant } from '@licol/domain/common/time';
import {
  cancelled,
  isOver,
  isStanding,
  mostUrgent,
  needsPositions,
  nextChangeAt,
  raised,
  stageOf,
  withAnswer,
  type Alarm,
} from '@licol/domain/safety/alarm';
import { COUNTDOWN_S, type AlertAnswer, type FallReport, type LateReport } from '@licol/domain/safety/alert';
import { GRACE } from '@licol/domain/safety/backBy';
import { uniq } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { safetyApi } from '../../api/safety';
import type { Clock } from '../../device/system';
import type { Unsubscribe } from '../../utils/listeners';
import type { Core } from '../core';
import { createReportedList, type ReportingCore } from './reportedList';

export type Alarms = Awaited<ReturnType<typeof createAlarms>>;

function reportOf(alarm: Alarm, clock: Clock): FallReport | LateReport {
  const { kind, phase, deadline, lat, lng, detectedAt, sessionId, token, revision = 0, route = null } = alarm;
  const state = phase === 'cancelled' ? phase : 'countdown';
  const report = {
    state,
    lat,
    lng,
    sessionId,
    token,
    zone: clock.zone(),
    sentAt: toInstant(clock.now()),
  } as const;
  if (kind === 'late') {
    const backBy = toInstant(deadline - GRACE);
    return { ...report, backBy, revision, seenAt: detectedAt, route: state === 'cancelled' ? null : route };
  }
  const secondsLeft = phase === 'countdown' ? clamp((deadline - clock.now()) / SECOND, 0, COUNTDOWN_S) : 0;
  return { ...report, detectedAt, secondsLeft };
}

/**
 * The rider's falls and Back by times. The server is told of each from its start, and raises it at its deadline unless
 * it hears otherwise. One stays here until the server has confirmed its end, or it has expired.
 */
export async function createAlarms(core: ReportingCore & Pick<Core, 'api' | 'onServerWentBack'>) {
  const { clock, location, system } = core.devices;
  const api = safetyApi(core.api);
  const { state, list, find, amend, forget, reporter } = await createReportedList<Alarm>(core, 'alarms');

  async function hear(answer: AlertAnswer, changes?: Partial<Alarm>) {
    const alarm = find(answer.id);
    if (alarm) await amend(alarm.id, { ...withAnswer(alarm, answer, clock.now()), ...changes });
  }
  async function tellServer(alarm: Alarm) {
    const answer = await api.reportAlert(alarm.kind, alarm.id, reportOf(alarm, clock));
    await hear(answer, { heldDeadline: alarm.deadline });
  }
  // A fall has a lane to itself.
  const reporters = {
    fall: reporter('fallAlarm', 'alerts', tellServer),
    late: reporter('backBy', 'safety', tellServer),
  };
  const report = (alarm: Alarm) => reporters[alarm.kind].report(alarm);

  let cancelTimer: Unsubscribe | undefined;
  /** Makes the first change that is due, which brings it back here for the next. */
  function catchUp() {
    cancelTimer?.();
    const now = clock.now();
    for (const alarm of list()) {
      if (isOver(alarm, now)) return forget(alarm.id);
      if (alarm.phase === 'countdown' && now >= alarm.deadline) return report(raised(alarm, now));
      if (now >= (alarm.showAt ?? Infinity)) return amend(alarm.id, { display: 'card', showAt: undefined });
    }
    const next = Math.min(...list().map(nextChangeAt));
    if (next < Infinity) cancelTimer = clock.at(next, catchUp);
  }
  // The timer sleeps on a locked Android phone, so every other event looks at the clock too.
  for (const subscribe of [state.subscribe, location.onFixes, system.onFrontChange])
    core.onStop(subscribe(catchUp));
  core.onStop(() => cancelTimer?.());
  core.onServerWentBack(async () => void (await Promise.all(list().filter(needsPositions).map(report))));
  await catchUp();

  const displayedAs = (display: Alarm['display']) =>
    mostUrgent(list().filter((alarm) => alarm.display === display));
  const standing = () => list().filter(isStanding);
  const cancelling = () => list().filter((alarm) => stageOf(alarm) === 'cancelling');

  async function bringBack(alarm = displayedAs('bar')) {
    if (alarm) await amend(alarm.id, { display: 'card' });
  }

  return {
    state,
    list,
    amend,
    report,
    standing,
    bringBack,
    /** The server still holds an alarm that the rider has ended. */
    isCancelUnsent: () => cancelling().length > 0,
    /** They name no place and no time of sending, since they may wait long. */
    unsentCancellations: () =>
      cancelling().map((alarm) => ({
        kind: alarm.kind,
        id: alarm.id,
        report: {
          ...reportOf(alarm, clock),
          lat: null,
          lng: null,
          sessionId: null,
          token: null,
          sentAt: null,
        },
      })),
    onCard: () => displayedAs('card'),
    onBar: () => displayedAs('bar'),
    pending: (kind: Alarm['kind']) =>
      list().find((alarm) => alarm.kind === kind && alarm.phase === 'countdown') ?? null,

    /** The rider is OK, so every alert that stands is over. One card and one SMS speak for them all. */
    async giveAllClear() {
      const alarms = standing();
      const first = mostUrgent(alarms);
      const textedTo = uniq(alarms.flatMap((alarm) => alarm.textedTo));
      const ended = alarms.map((alarm): Alarm =>
        alarm === first
          ? cancelled({ ...alarm, textedTo }, clock.now())
          : { ...cancelled(alarm, clock.now()), composer: null, display: 'bar' },
      );
      await Promise.all(ended.map(report));
    },

    /** Asks the server whom it has reached by now. */
    async refresh({ kind, id }: Pick<Alarm, 'kind' | 'id'>) {
      const answer = await api.alert(kind, id);
      await hear(answer);
      return answer;
    },

    /** Puts the card away. An alert that stands, or whose end the server has yet to hear, stays in view as a bar. */
    async dismiss() {
      const shown = displayedAs('card');
      if (!shown) return;
      const display = shown.phase === 'countdown' ? 'none' : 'bar';
      await Promise.all((isStanding(shown) ? standing() : [shown]).map(({ id }) => amend(id, { display })));
    },
  };
}
