import type { SafetyDevices } from '../../client/device/safetyDevices';
import type { Clock } from '../../client/device/system';
import type { Phone } from './phoneState';

export function safetyStandIns(_phone: Phone, _clock: Clock) {
  const devices: SafetyDevices = {};
  return { devices, controls: {} };
}
