import { createListeners } from '../../client/utils/listeners';
import { locationStandIn } from './location';
import { notificationsStandIn } from './notifications';
import { handOver, type Phone } from './phoneState';
import { safetyStandIns } from './safety';
import { clockStandIn, networkStandIn, secretsStandIn, systemStandIn } from './system';

export type Controls = ReturnType<typeof createStandIns>['controls'];

/** The stand-ins that need no browser, and the controls that drive them. */
export function createStandIns(phone: Phone) {
  const clock = clockStandIn(phone);
  const notifications = notificationsStandIn(phone, clock);
  const location = locationStandIn(phone, clock);
  const safety = safetyStandIns(phone);
  const incoming = createListeners<string>();

  return {
    devices: {
      clock,
      system: systemStandIn(phone),
      network: networkStandIn(phone),
      secrets: secretsStandIn(phone),
      links: { open: async (url: string) => handOver(phone, 'link', url), onIncoming: incoming.add },
      haptics: { signal: (kind: string) => handOver(phone, 'vibration', kind) },
      notifications: notifications.device,
      location: location.device,
      ...safety.devices,
    },
    controls: {
      phone,
      now: clock.now,
      setClock: (moment: number) => phone.setState({ clockOffset: moment - Date.now() }),
      advanceClock: (by: number) => phone.setState(({ clockOffset }) => ({ clockOffset: clockOffset + by })),
      openLink: incoming.emit,
      ...notifications.controls,
      ...location.controls,
      ...safety.controls,
    },
  };
}
