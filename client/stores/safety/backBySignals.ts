import { mostUrgent, needsPositions, type Alarm } from '@licol/domain/safety/alarm';
import { ASK_BEFORE, GRACE } from '@licol/domain/safety/backBy';
import type { Notice } from '../../device/notifications';
import { loggingFailure } from '../../utils/failureLog';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Core } from '../core';
import type { Alarms } from './alarms';
import type { BackBy } from './backBy';

const MORE_TIME = 'more-time';
const NOTICE_IDS = { backBy: 'back-by-question', late: 'back-by-late' };

/** Schedules the question and the word that the contacts are being told, so that both come with the app asleep. */
export function signalBackBy(
  { devices, i18n, onStop }: Pick<Core, 'devices' | 'i18n' | 'onStop'>,
  alarms: Alarms,
  backBy: BackBy,
) {
  const { clock, notifications } = devices;
  const inTurn = oneAtATime();
  const running = () =>
    mostUrgent(alarms.list().filter((alarm) => alarm.kind === 'late' && needsPositions(alarm)));
  let announced = running();

  function noticeOf(name: keyof typeof NOTICE_IDS, { deadline }: Alarm): Notice {
    const { time } = createFormat(languageOf(i18n), clock.zone());
    const times = { backBy: time(deadline - GRACE), deadline: time(deadline) };
    return {
      id: NOTICE_IDS[name],
      channel: 'safety',
      title: i18n.t(`safety:notification.${name}.title`, times),
      body: i18n.t(`safety:notification.${name}.body`, times),
      actions: [{ id: MORE_TIME, title: i18n.t('safety:backBy.more'), opensApp: true }],
    };
  }

  async function announce(alarm: Alarm | null) {
    await Promise.all(Object.values(NOTICE_IDS).map(notifications.cancel));
    if (!alarm) return;
    if (alarm.phase === 'raised') return notifications.show(noticeOf('late', alarm));
    const notices = [
      { ...noticeOf('backBy', alarm), at: alarm.deadline - GRACE - ASK_BEFORE },
      { ...noticeOf('late', alarm), at: alarm.deadline },
    ];
    for (const notice of notices) if (notice.at > clock.now()) await notifications.schedule(notice);
  }
  const announceInTurn = (alarm: Alarm | null) =>
    inTurn(() => announce(alarm)).catch(loggingFailure('backBy.notify'));

  function follow() {
    const [before, alarm] = [announced, (announced = running())];
    if (alarm?.phase !== before?.phase || alarm?.deadline !== before?.deadline) void announceInTurn(alarm);
  }

  // Signing out takes every notification away, and the alarm may have outlasted that.
  if (announced?.showAt) void announceInTurn(announced);
  onStop(alarms.state.subscribe(follow));
  onStop(notifications.onResponse(({ actionId }) => actionId === MORE_TIME && backBy.extend()));
}
