import type { Fix, Location } from '../../client/device/location';
import type { Clock } from '../../client/device/system';
import { createListeners } from '../../client/utils/listeners';
import { askPermission, permissionOf, type Phone } from './phoneState';

const PERMISSION = { foreground: 'location', background: 'backgroundLocation' } as const;

export function locationStandIn(phone: Phone, clock: Clock) {
  const listeners = createListeners<Fix[]>();
  let tracking = false;

  const device: Location = {
    permission: async (scope) => permissionOf(phone, PERMISSION[scope]),
    requestPermission: async (scope) => askPermission(phone, PERMISSION[scope]),
    current: async () =>
      permissionOf(phone, 'location') === 'granted'
        ? { ...phone.getState().position, at: clock.now(), accuracyM: 5, ele: null }
        : null,
    startTracking: async () => void (tracking = true),
    stopTracking: async () => void (tracking = false),
    onFixes: listeners.add,
  };

  return { device, controls: { sendFixes: async (fixes: Fix[]) => tracking && listeners.emit(fixes) } };
}
