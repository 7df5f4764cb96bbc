import type { LatLng } from '@licol/domain/common/geo';
import { SECOND } from '@licol/domain/common/time';
import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { Fix, Location } from '../../client/device/location';
import type { Clock } from '../../client/device/system';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, permissionOf, watch, type Phone } from './phoneState';
import { stepsAlong, windingPath, withNoise } from './routeReplay';

const PERMISSION = { foreground: 'location', background: 'backgroundLocation' } as const;
const BATCH_S = 5;

interface Replay {
  /** A path to follow, or how many metres to ride from where the phone is. */
  route: LatLng[] | number;
  speedKmh?: number;
  noiseM?: number;
  /** How many times faster than life. By default it takes no real time. */
  pace?: number;
}

export function locationStandIn(phone: Phone, clock: Clock) {
  const listeners = createListeners<Fix[]>();
  let tracking = false;
  let replays = 0;

  const fixAt = (position: LatLng, at: number): Fix => ({ ...position, at, accuracyM: 5, ele: null });
  const sendFixes = async (fixes: Fix[]) => tracking && listeners.emit(fixes);

  const device: Location = {
    permission: async (scope) => permissionOf(phone, PERMISSION[scope]),
    requestPermission: async (scope) => askPermission(phone, PERMISSION[scope]),
    isOn: async () => true,
    current: async () =>
      permissionOf(phone, 'location') === 'granted' ? fixAt(phone.getState().position, clock.now()) : null,
    watch(listener) {
      const tell = (position: LatLng) => listener(fixAt(position, clock.now()));
      tell(phone.getState().position);
      return watch(phone, 'position', tell);
    },
    startTracking: async () => void (tracking = true),
    stopTracking: async () => void (tracking = false),
    onFixes: listeners.add,
  };

  /** Moves the phone and its clock along a route, with a fix each second. A new replay ends the one before. */
  async function replay({ route, speedKmh = 6, noiseM = 3, pace }: Replay) {
    const thisReplay = ++replays;
    const path = typeof route === 'number' ? windingPath(phone.getState().position, route) : route;
    let sent = 0;
    for (const batch of chunk(stepsAlong(path, speedKmh / 3.6), BATCH_S)) {
      const endsAt = clock.now() + batch.length * SECOND;
      if (pace) await delay((BATCH_S * SECOND) / pace);
      if (thisReplay !== replays) return;
      phone.setState({ position: batch.at(-1), clockOffset: endsAt - Date.now() });
      const atOf = (index: number) => endsAt - (batch.length - 1 - index) * SECOND;
      await sendFixes(
        batch.map((position, index) => fixAt(withNoise(position, noiseM, sent++), atOf(index))),
      );
    }
  }

  return { device, controls: { sendFixes, replay } };
}
