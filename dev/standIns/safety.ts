import { SECOND } from '@licol/domain/common/time';
import type { MotionSample } from '@licol/domain/safety/fallRule';
import type { SafetyDevices } from '../../client/device/safetyDevices';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, handOver, watch, type Phone } from './phoneState';

const SAMPLE_EVERY_MS = 100;

type SensorState = 'working' | 'silent' | 'missing';

export function safetyStandIns(phone: Phone) {
  const listeners = createListeners<MotionSample>();
  let sensor: SensorState = 'working';
  let canText = true;
  let sensorTime = 0;

  function sample(g = 1) {
    const { os, inFront } = phone.getState();
    sensorTime += SAMPLE_EVERY_MS;
    if (sensor === 'working' && (inFront || os === 'ios'))
      void listeners.emit({ at: sensorTime, x: 0, y: 0, z: g });
  }

  /** Notes that something was switched on, and returns the function that switches it off. */
  function switchOn(kind: string) {
    handOver(phone, kind, 'on');
    return () => handOver(phone, kind, 'off');
  }

  const devices: SafetyDevices = {
    motion: {
      async request() {
        if (sensor === 'missing') return sensor;
        return askPermission(phone, 'motion') === 'granted' ? 'granted' : 'denied';
      },
      watch(listener) {
        const timer = setInterval(() => sample(), SAMPLE_EVERY_MS);
        // A real sensor would have gone on through the time that the clock skips.
        const stops = [
          listeners.add(listener),
          watch(phone, 'clockOffset', () => sample()),
          () => clearInterval(timer),
        ];
        return () => stops.forEach((stop) => stop());
      },
    },
    sms: {
      region: () => 'FR',
      async compose(numbers, text) {
        if (!canText || !phone.getState().inFront) throw new Error('The composer cannot open.');
        handOver(phone, 'sms', `${numbers.join(', ')}: ${text}`);
      },
    },
    soundAlarm: () => switchOn('alarm'),
    keepScreenOn: () => switchOn('screen kept'),
  };

  const controls = {
    /** Plays an impact and the stillness after it into the sensor, all at once. */
    simulateFall() {
      sample(5);
      for (let elapsed = 0; elapsed < 11 * SECOND; elapsed += SAMPLE_EVERY_MS) sample();
    },
    setSensor: (state: SensorState) => void (sensor = state),
    setCanText: (can: boolean) => void (canText = can),
  };

  return { devices, controls };
}
