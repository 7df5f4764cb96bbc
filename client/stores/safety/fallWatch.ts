import { SECOND } from '@licol/domain/common/time';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../utils/listeners';
import type { Core } from '../core';
import type { Recorder } from '../rides/recorder';
import type { FallAlarm } from './fallAlarm';
import { watchSensor } from './sensorWatch';

/** In place of the screen's own timeout. */
const BACK_IN_POCKET_AFTER = 30 * SECOND;

interface FallWatchState {
  /** `ready` is switched on with no ride recording. Only `watching` protects: samples are really coming. */
  status: 'off' | 'ready' | 'starting' | 'watching' | 'paused';
  /** Android's screen has to stay on, so it is blacked out and guarded against touches. */
  inPocket: boolean;
}

/** Keeps the sensor watched while the rider wants it, has a contact and is recording. The choice lasts between rides. */
export async function createFallWatch(
  core: Pick<Core, 'devices' | 'i18n' | 'records' | 'saved' | 'onStop'>,
  recorder: Recorder,
  fallAlarm: FallAlarm,
) {
  const { devices, records, saved, onStop } = core;
  const choice = await saved.store('fallWatch', { wanted: false });
  const state = createStore<FallWatchState>(() => ({ status: 'off', inPocket: false }));
  const hasContact = () => records.list('emergencyContacts').length > 0;
  let stopWatching: Unsubscribe | undefined;
  let cancelTimeout: Unsubscribe | undefined;

  const cover = () => state.setState({ inPocket: !!stopWatching && devices.system.os() === 'android' });
  /** A rider who follows a route is reading the screen. */
  const coverUnasked = () => !recorder.state.getState().follow && cover();

  function noteTouch() {
    cancelTimeout?.();
    if (stopWatching)
      cancelTimeout = devices.clock.at(devices.clock.now() + BACK_IN_POCKET_AFTER, coverUnasked);
  }

  function stop() {
    cancelTimeout?.();
    stopWatching?.();
    stopWatching = undefined;
  }

  function follow() {
    const isOn = choice.getState().wanted && hasContact();
    if (!isOn || recorder.state.getState().status !== 'recording') {
      stop();
      state.setState({ status: isOn ? 'ready' : 'off', inPocket: false });
    } else if (!stopWatching) {
      state.setState({ status: 'starting' });
      stopWatching = watchSensor(core, fallAlarm, (isSampling) =>
        state.setState({ status: isSampling ? 'watching' : 'paused' }),
      );
      coverUnasked();
    }
  }

  follow();
  for (const source of [choice, records, recorder.state]) onStop(source.subscribe(follow));
  onStop(stop);

  return {
    state,
    cover,
    noteTouch,
    uncover() {
      state.setState({ inPocket: false });
      noteTouch();
    },
    turnOff: () => choice.save({ wanted: false }),
    /** Resolves to what stands in the way, if anything does. */
    async turnOn() {
      if (!hasContact()) return 'noContact';
      const sensor = await devices.motion.request();
      if (sensor !== 'granted') return sensor;
      await devices.notifications.requestPermission();
      await choice.save({ wanted: true });
      return null;
    },
  };
}
