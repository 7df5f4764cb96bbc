import { SECOND } from '@licol/domain/common/time';
import type { MotionSample } from '@licol/domain/safety/fallRule';
import type { SafetyDevices } from '../../client/device/safetyDevices';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, handOver, watch, type Phone } from './phoneState';

const DELIVER_EVERY_MS = 100;
/** Android 12 gives 5 Hz to an app that may not sample fast. */
const SAMPLE_EVERY_MS = { working: 20, slow: 200, silent: Infinity, missing: Infinity };

type SensorState = keyof typeof SAMPLE_EVERY_MS;

export function safetyStandIns(phone: Phone) {
  const listeners = createListeners<MotionSample>();
  let sensor: SensorState = 'working';
  let canText = true;
  let volume = 1;
  let [sensorTime, sampledAt] = [0, 0];
  // The two states of expo-sensors on Android: whether it means to listen, and whether it does.
  let [isObserving, isRegistered] = [false, false];
  watch(
    phone,
    'inFront',
    (inFront) => (isRegistered = isObserving && (inFront || phone.getState().os === 'ios')),
  );

  function play(duration: number, g = 1) {
    for (const until = sensorTime + duration; sensorTime < until;) {
      sensorTime += SAMPLE_EVERY_MS.working;
      if (!isRegistered || sensorTime - sampledAt < SAMPLE_EVERY_MS[sensor]) continue;
      void listeners.emit({ at: (sampledAt = sensorTime), x: 0, y: 0, z: g });
    }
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
        isObserving = isRegistered = true;
        const timer = setInterval(() => play(DELIVER_EVERY_MS), DELIVER_EVERY_MS);
        const stops = [
          listeners.add(listener),
          // A real sensor would have gone on through the time that the clock skips.
          watch(phone, 'clockOffset', () => play(SECOND)),
          () => clearInterval(timer),
          () => (isObserving = isRegistered = false),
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
    alarmVolume: async () => volume,
    soundAlarm: () => switchOn('alarm'),
    keepScreenOn: () => switchOn('screen kept'),
  };

  const controls = {
    /** Plays an impact and the stillness after it into the sensor, all at once. */
    simulateFall() {
      play(SAMPLE_EVERY_MS.working, 5);
      play(11 * SECOND);
    },
    /** Android destroys the activity, while the ride's service keeps JavaScript alive. */
    swipeAway() {
      phone.setState({ inFront: false });
      isObserving = isRegistered = false;
    },
    setVolume: (level: number) => void (volume = level),
    setSensor: (state: SensorState) => void (sensor = state),
    setCanText: (can: boolean) => void (canText = can),
  };

  return { devices, controls };
}
