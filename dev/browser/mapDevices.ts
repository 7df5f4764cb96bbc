import type { MapDevices } from '../../client/device/mapDevices';
import type { Phone } from '../standIns/phoneState';

export const browserMapDevices = (_phone: Phone): MapDevices => ({});
