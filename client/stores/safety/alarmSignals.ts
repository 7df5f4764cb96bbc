import { formatCoordinates } from '@licol/domain/safety/rescue';
import { noop } from 'es-toolkit/function';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import type { Unsubscribe } from '../../utils/listeners';
import type { Core } from '../core';
import type { Alarm, FallAlarm } from './fallAlarm';

const NOTICE = { id: 'fall-alarm', channel: 'safety' } as const;
const IM_OK = 'im-ok';

/** Makes the phone follow the alarm's phase: its deadline, its siren, its notification and its SMS. */
export function signalAlarms({ devices, i18n, records, onStop }: Core, fallAlarm: FallAlarm) {
  const { clock, notifications, system } = devices;
  let running: Unsubscribe[] = [];

  function quieten() {
    for (const stop of running) stop();
    running = [];
  }

  function announce(alarm: Alarm | null) {
    quieten();
    if (!alarm || alarm.phase === 'cancelled') return notifications.cancel(NOTICE.id);
    if (alarm.phase === 'countdown') {
      running = [clock.at(alarm.deadline, fallAlarm.raise), devices.soundAlarm()];
      devices.haptics.signal('error');
    }
    return notifications.show({
      ...NOTICE,
      title: i18n.t(`safety:notification.${alarm.phase}.title`),
      body: i18n.t(`safety:notification.${alarm.phase}.body`),
      actions: [{ id: IM_OK, title: i18n.t('safety:alarm.imOk') }],
    });
  }

  function smsText(alarm: Alarm) {
    if (alarm.phase === 'cancelled') return i18n.t('safety:sms.allClear');
    return i18n.t('safety:sms.fall', {
      time: createFormat(languageOf(i18n), clock.zone()).time(alarm.detectedAt),
      position: formatCoordinates(alarm) ?? i18n.t('safety:alarm.unknown'),
      url: alarm.url,
    });
  }

  async function openComposer() {
    const alarm = fallAlarm.current();
    if (alarm?.composer !== 'waiting' || !system.isInFront()) return;
    const numbers = records.list('emergencyContacts').map(({ phoneE164 }) => phoneE164);
    await fallAlarm.amend(alarm.id, { composer: 'opened' });
    await devices.sms
      .compose(numbers, smsText(alarm))
      .catch(() => fallAlarm.amend(alarm.id, { composer: 'failed' }));
  }

  /** The deadline's timer sleeps on a locked Android phone, so every other event looks at the clock too. */
  async function catchUp() {
    if (clock.now() >= (fallAlarm.current()?.deadline ?? Infinity)) await fallAlarm.raise();
    void openComposer();
  }

  if (fallAlarm.current()?.phase === 'countdown') announce(fallAlarm.current()).catch(noop);
  void openComposer();
  onStop(
    fallAlarm.state.subscribe(({ current }, { current: before }) => {
      if (current?.phase !== before?.phase) announce(current).catch(noop);
      void openComposer();
    }),
  );
  onStop(devices.location.onFixes(catchUp));
  onStop(system.onFrontChange(catchUp));
  onStop(notifications.onResponse(({ actionId }) => actionId === IM_OK && fallAlarm.cancel()));
  onStop(quieten);
}
