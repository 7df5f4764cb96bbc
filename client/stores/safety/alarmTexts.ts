import type { Alarm } from '@licol/domain/safety/alarm';
import { formatCoordinates } from '@licol/domain/safety/rescue';
import { union, uniq } from 'es-toolkit/array';
import { logFailure } from '../../utils/failureLog';
import { createFormat } from '../../utils/format';
import { languageOf } from '../../utils/i18n';
import type { Core } from '../core';
import type { Alarms } from './alarms';

/** Opens the SMS composer for each alarm that waits for it, as soon as the app is in front. */
export function openAlarmTexts(
  { devices, i18n, records, onStop }: Pick<Core, 'devices' | 'i18n' | 'records' | 'onStop'>,
  alarms: Alarms,
) {
  function textOf(alarm: Alarm) {
    if (alarm.phase === 'cancelled') return i18n.t(`safety:sms.allClear.${alarm.kind}`);
    return i18n.t('safety:sms.fall', {
      time: createFormat(languageOf(i18n), devices.clock.zone()).time(alarm.detectedAt),
      position: formatCoordinates(alarm) ?? i18n.t('safety:alarm.unknown'),
      url: alarm.url,
    });
  }

  async function openComposer() {
    const alarm = alarms.list().findLast(({ composer }) => composer === 'waiting');
    if (!alarm || !devices.system.isInFront()) return;
    const { id, phase, textedTo } = alarm;
    const everyone = uniq(records.list('emergencyContacts').map(({ phoneE164 }) => phoneE164));
    // An all-clear goes to those who had the alert, whatever has become of their cards since.
    const numbers = phase === 'cancelled' && textedTo.length > 0 ? textedTo : everyone;
    void alarms.amend(id, {
      composer: 'opened',
      textedTo: phase === 'raised' ? union(textedTo, numbers) : textedTo,
    });
    try {
      await devices.sms.compose(numbers, textOf(alarm));
    } catch (error) {
      logFailure('alarm.sms', error);
      await alarms.amend(id, { composer: 'failed', textedTo });
    }
  }

  void openComposer();
  onStop(alarms.state.subscribe(openComposer));
  onStop(devices.system.onFrontChange(openComposer));
}
